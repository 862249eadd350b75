import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import ErrorState from '../../components/ErrorState';
import Screen from '../../components/Screen';
import { useAction } from '../../libs/hooks/useAction';
import { useApi } from '../../libs/hooks/useApi';
import { useListActions } from '../../libs/hooks/useListActions';
import { useRemoteData } from '../../libs/hooks/useRemoteData';
import { useToast } from '../../libs/hooks/useToast';
import type { ScreenProps } from '../../types/navigation';
import InviteDetails, { InviteSkeleton } from './InviteDetails';
import InviteRejection, { isRejectionCode } from './InviteRejection';

export default function AcceptInvite({
  navigation,
  route,
}: ScreenProps<'AcceptInvite'>): ReactElement {
  const { t } = useTranslation();
  const { token } = route.params;
  const api = useApi();
  const { acceptInvite } = useListActions();
  const showToast = useToast();

  const loadInvite = useCallback(async () => {
    const invites = await api.getReceivedInvites();
    const invite = invites.find(candidate => candidate.token === token);
    if (!invite) {
      // The server rejects a token that is not pending for this account, and its error names the cause.
      const list = await acceptInvite(token);
      navigation.replace('ListEditor', { listId: list.id });
    }
    return invite;
  }, [api, acceptInvite, navigation, token]);
  const { data: invite, error, reload } = useRemoteData(loadInvite);

  const acceptance = useAction(async () => {
    const list = await acceptInvite(token);
    showToast({ message: t('acceptInvite.accepted') });
    navigation.replace('ListEditor', { listId: list.id });
  });

  const title = t('acceptInvite.title');
  const errorCode = (acceptance.error ?? error)?.code;
  if (isRejectionCode(errorCode)) {
    return (
      <Screen title={title}>
        <InviteRejection
          code={errorCode}
          token={token}
          onRetry={acceptance.run}
        />
      </Screen>
    );
  }
  if (!invite) {
    return (
      <Screen title={title}>
        {error ? (
          <ErrorState error={error} onRetry={reload} />
        ) : (
          <InviteSkeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorNotice error={acceptance.error} />
          <Button
            label={t('acceptInvite.accept')}
            isLoading={acceptance.isRunning}
            onPress={acceptance.run}
          />
          <Button
            variant="plain"
            label={t('acceptInvite.notNow')}
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <InviteDetails invite={invite} />
    </Screen>
  );
}
