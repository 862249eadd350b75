import { useTranslation } from 'react-i18next';
import { useConfirmation } from './useConfirmation';
import { useDevice } from './useDevice';

/** Returns `offerSettings`, which explains a denied permission and opens the system settings on request. */
export function useSettingsPrompt(): (
  title: string,
  message: string,
) => Promise<void> {
  const { t } = useTranslation();
  const { permissions } = useDevice();
  const requestConfirmation = useConfirmation();
  return async (title, message) => {
    const confirmLabel = t('common.openSettings');
    if (await requestConfirmation({ title, message, confirmLabel })) {
      await permissions.openSettings();
    }
  };
}
