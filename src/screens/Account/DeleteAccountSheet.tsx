import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import BottomSheet from '../../components/BottomSheet';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import IconList from '../../components/IconList';
import SwitchRow from '../../components/SwitchRow';
import { useAction } from '../../libs/hooks/useAction';
import { useSessionActions } from '../../libs/hooks/useSessionActions';
import { useToast } from '../../libs/hooks/useToast';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export default function DeleteAccountSheet({
  isVisible,
  onClose,
}: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const { deleteAccount } = useSessionActions();
  const showToast = useToast();
  // The confirming button opens under the row that was tapped, so a double tap must not reach it.
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  const deletion = useAction(async () => {
    await deleteAccount();
    showToast({ message: t('account.deleted') });
  });

  function resetSheet(): void {
    setIsAcknowledged(false);
    deletion.reset();
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('account.deleteTitle')}
      onClose={onClose}
      onClosed={resetSheet}
      footer={
        <>
          <SwitchRow
            label={t('account.deleteAcknowledgement')}
            value={isAcknowledged}
            onChange={setIsAcknowledged}
          />
          <ErrorNotice error={deletion.error} />
          <Button
            variant="danger"
            label={t('account.deleteConfirm')}
            isDisabled={!isAcknowledged}
            isLoading={deletion.isRunning}
            onPress={deletion.run}
          />
          <Button
            variant="secondary"
            label={t('common.cancel')}
            onPress={onClose}
          />
        </>
      }
    >
      <IconList
        entries={[
          { icon: 'trash-outline', text: t('account.deleteLists') },
          { icon: 'qr-code-outline', text: t('account.deleteLinks') },
          { icon: 'people-outline', text: t('account.deleteMemberships') },
        ]}
      />
    </BottomSheet>
  );
}
