import { useAtom } from 'jotai';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { pendingConfirmationAtom } from '../libs/hooks/useConfirmation';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';

/** Shows the confirmation that `useConfirmation` requested. The app mounts one. */
export default function ConfirmationDialog(): ReactElement | null {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useAtom(pendingConfirmationAtom);
  const [answer, setAnswer] = useState<boolean | null>(null);

  if (!confirmation) {
    return null;
  }
  return (
    <BottomSheet
      isVisible={answer === null}
      title={confirmation.title}
      // The second tap of a double tap reaches the backdrop while the sheet slides out.
      onClose={() => setAnswer(answer ?? false)}
      onClosed={() => {
        confirmation.resolve(answer === true);
        setConfirmation(null);
        setAnswer(null);
      }}
      footer={
        <>
          <Button
            label={confirmation.confirmLabel}
            variant={confirmation.isDestructive ? 'danger' : 'primary'}
            onPress={() => setAnswer(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={() => setAnswer(false)}
          />
        </>
      }
    >
      <AppText color="mutedText">{confirmation.message}</AppText>
    </BottomSheet>
  );
}
