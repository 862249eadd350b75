import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { Keyboard } from 'react-native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';

/**
 * Asks before the screen is left while `hasChanges` is true.
 * Returns `allowLeaving`, to call between a successful save and the navigation.
 */
export function useDiscardPrompt(hasChanges: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    Keyboard.dismiss();
    return requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLeavingAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
