import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import SettingsGroup from '../../components/SettingsGroup';
import SettingsRow from '../../components/SettingsRow';
import { useAction } from '../../libs/hooks/useAction';
import { useConfirmation } from '../../libs/hooks/useConfirmation';
import { useErrorToast } from '../../libs/hooks/useErrorToast';
import { useListActions } from '../../libs/hooks/useListActions';
import { useToast } from '../../libs/hooks/useToast';
import type { GiftList } from '../../types/generated';

interface ManagementRowsProps {
  list: GiftList;
  allowLeaving(): void;
}

/** The actions that take effect at once, without the form's Save button. */
export default function ManagementRows({
  list,
  allowLeaving,
}: ManagementRowsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { duplicateList, updateList, deleteList } = useListActions();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const isArchived = list.status === 'archived';

  async function openDuplicate(): Promise<void> {
    const { id: listId } = await duplicateList(list.id);
    showToast({ message: t('listSettings.duplicated') });
    navigation.reset({
      routes: [
        { name: 'MyLists' },
        { name: 'ListEditor', params: { listId } },
        { name: 'ListSettings', params: { listId } },
      ],
    });
  }

  async function toggleArchived(): Promise<void> {
    await updateList(list.id, { status: isArchived ? 'active' : 'archived' });
    showToast({
      message: t(
        isArchived ? 'listSettings.restored' : 'listSettings.archived',
      ),
    });
  }

  async function deleteAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('listSettings.deleteTitle', { title: list.title }),
      message: t('listSettings.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deletion.run();
    }
  }

  async function deleteAndLeave(): Promise<void> {
    await deleteList(list.id);
    showToast({ message: t('listSettings.deleted') });
    allowLeaving();
    navigation.dispatch(StackActions.popToTop());
  }

  const duplication = useAction(() => openDuplicate().catch(showErrorToast));
  const archiving = useAction(() => toggleArchived().catch(showErrorToast));
  const deletion = useAction(() => deleteAndLeave().catch(showErrorToast));

  return (
    <SettingsGroup title={t('listSettings.manage')}>
      <SettingsRow
        icon="people-outline"
        label={t('coManagers.title')}
        description={t('listSettings.coManagersHint')}
        onPress={() => navigation.navigate('CoManagers', { listId: list.id })}
      />
      <SettingsRow
        icon="copy-outline"
        label={t('listSettings.duplicate')}
        description={t('listSettings.duplicateHint')}
        hasChevron={false}
        isLoading={duplication.isRunning}
        onPress={duplication.run}
      />
      <SettingsRow
        icon={isArchived ? 'arrow-undo-outline' : 'archive-outline'}
        label={t(isArchived ? 'listSettings.restore' : 'listSettings.archive')}
        description={t(
          isArchived ? 'listSettings.restoreHint' : 'listSettings.archiveHint',
        )}
        hasChevron={false}
        isLoading={archiving.isRunning}
        onPress={archiving.run}
      />
      {list.role === 'owner' && (
        <SettingsRow
          icon="trash-outline"
          label={t('listSettings.delete')}
          isDestructive
          isLoading={deletion.isRunning}
          onPress={deleteAfterConfirmation}
        />
      )}
    </SettingsGroup>
  );
}
