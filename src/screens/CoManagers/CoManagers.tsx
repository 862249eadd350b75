import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import ErrorState from '../../components/ErrorState';
import Field from '../../components/Field';
import ListUnavailable from '../../components/ListUnavailable';
import Notice from '../../components/Notice';
import PullToRefresh from '../../components/PullToRefresh';
import Screen from '../../components/Screen';
import Skeleton, { SkeletonLine } from '../../components/Skeleton';
import { useList } from '../../libs/hooks/useList';
import type { ScreenProps } from '../../types/navigation';
import Introduction from './Introduction';
import InviteRow from './InviteRow';
import InviteSheet from './InviteSheet';
import LeaveListRow from './LeaveListRow';
import MemberRow from './MemberRow';
import { PersonRowSkeleton } from './PersonRow';
import { useMembers } from './useMembers';

const MAX_CO_MANAGERS = 5;

export default function CoManagers({
  route,
}: ScreenProps<'CoManagers'>): ReactElement {
  const { t } = useTranslation();
  const { listId } = route.params;
  const list = useList(listId);
  const { data, error, reload, pullToRefresh, isRefreshing } =
    useMembers(listId);
  const [isInviting, setIsInviting] = useState(false);

  if (!list || error?.code === 'list_not_found') {
    return <ListUnavailable />;
  }
  if (!data) {
    return (
      <Screen title={t('coManagers.title')}>
        {error ? (
          <ErrorState error={error} onRetry={reload} />
        ) : (
          <Skeleton style={styles.skeleton}>
            <View style={styles.skeletonIntroduction}>
              <SkeletonLine width="95%" />
              <SkeletonLine width="60%" />
            </View>
            <PersonRowSkeleton />
            <PersonRowSkeleton />
          </Skeleton>
        )}
      </Screen>
    );
  }

  const { members, invites } = data;
  const coManagerCount = members.filter(({ role }) => role !== 'owner').length;
  const isFull = coManagerCount >= MAX_CO_MANAGERS;
  return (
    <Screen
      title={t('coManagers.title')}
      refreshControl={
        <PullToRefresh refreshing={isRefreshing} onRefresh={pullToRefresh} />
      }
      footer={
        !isFull && (
          <Button
            icon="person-add-outline"
            label={t('coManagers.invite')}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <ErrorNotice error={error} />
      {isFull ? (
        <Notice
          tone="neutral"
          message={t('coManagers.full', { max: MAX_CO_MANAGERS })}
        />
      ) : (
        <Introduction isCompact={coManagerCount + invites.length > 0} />
      )}
      <Field
        label={t('coManagers.members')}
        hint={t('coManagers.usage', {
          total: coManagerCount,
          max: MAX_CO_MANAGERS,
        })}
      >
        {members.map(member => (
          <MemberRow
            key={member.userId}
            listId={listId}
            member={member}
            onRemoved={reload}
          />
        ))}
      </Field>
      {invites.length > 0 && (
        <Field label={t('coManagers.pendingInvites')}>
          {invites.map(invite => (
            <InviteRow key={invite.id} invite={invite} onChanged={reload} />
          ))}
        </Field>
      )}
      {list.role !== 'owner' && <LeaveListRow list={list} />}
      <InviteSheet
        listId={listId}
        isVisible={isInviting}
        onInvited={reload}
        onClose={() => setIsInviting(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 6 },
  skeletonIntroduction: { gap: 8, marginBottom: 34 },
});
