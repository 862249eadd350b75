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

export default function LeaveListRow({
  list: { id, title },
}: {
  list: GiftList;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { leaveList } = useListActions();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  async function leaveAndReturn(): Promise<void> {
    await leaveList(id);
    showToast({ message: t('coManagers.left', { title }) });
    navigation.dispatch(StackActions.popToTop());
  }

  const leaving = useAction(() => leaveAndReturn().catch(showErrorToast));

  async function leaveAfterConfirmation(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('coManagers.leaveTitle', { title }),
      message: t('coManagers.leaveMessage'),
      confirmLabel: t('coManagers.leave'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await leaving.run();
    }
  }

  return (
    <SettingsGroup>
      <SettingsRow
        icon="exit-outline"
        label={t('coManagers.leave')}
        isDestructive
        isLoading={leaving.isRunning}
        onPress={leaveAfterConfirmation}
      />
    </SettingsGroup>
  );
}
