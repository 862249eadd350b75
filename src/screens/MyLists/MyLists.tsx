import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import Logo from '../../components/Logo';
import PullToRefresh from '../../components/PullToRefresh';
import RejectedEditsNotice from '../../components/RejectedEditsNotice';
import Screen from '../../components/Screen';
import { useLists } from '../../libs/hooks/useLists';
import { useRefresh } from '../../libs/hooks/useRefresh';
import { GUTTER } from '../../libs/layout';
import { sortByEventDate } from '../../libs/utils/listSummary.utils';
import type { ScreenProps } from '../../types/navigation';
import ArchiveToggle from './ArchiveToggle';
import InviteCard from './InviteCard';
import ListCard from './ListCard';
import ListCardsSkeleton from './ListCardsSkeleton';
import { useReceivedInvites } from './useReceivedInvites';

const ARCHIVE_TOGGLE = 'archiveToggle';

export default function MyLists({
  navigation,
}: ScreenProps<'MyLists'>): ReactElement {
  const { t } = useTranslation();
  const { lists, isLoading, error } = useLists();
  const { refresh, pullToRefresh, isRefreshing } = useRefresh();
  const { invites, reloadInvites } = useReceivedInvites();
  const [isArchiveExpanded, setIsArchiveExpanded] = useState(false);
  useFocusEffect(useCallback(() => refresh(), [refresh]));

  const sortedLists = sortByEventDate(lists);
  const archivedLists = sortedLists.filter(list => list.status === 'archived');
  const rows = [
    ...sortedLists.filter(list => list.status === 'active'),
    ...(archivedLists.length > 0 ? ([ARCHIVE_TOGGLE] as const) : []),
    ...(isArchiveExpanded ? archivedLists : []),
  ];

  const openNewList = (): void => navigation.navigate('ListSettings');
  const refreshAll = (): void => {
    pullToRefresh();
    reloadInvites();
  };

  function renderEmptyContent(): ReactElement {
    if (error) {
      return (
        <ErrorState
          error={error}
          isRetrying={isRefreshing}
          onRetry={refreshAll}
        />
      );
    }
    if (isLoading) {
      return <ListCardsSkeleton />;
    }
    return (
      <EmptyState
        illustration="gift"
        title={t('myLists.emptyTitle')}
        message={t('myLists.emptyMessage')}
      >
        <Button label={t('myLists.createFirst')} onPress={openNewList} />
      </EmptyState>
    );
  }

  return (
    <Screen
      isScrollable={false}
      hasOfflineBanner={!error}
      headerLeft={<Logo />}
      headerRight={
        <IconButton
          icon="person-circle-outline"
          size={28}
          label={t('myLists.account')}
          onPress={() => navigation.navigate('Account')}
        />
      }
      footer={
        lists.length > 0 && (
          <Button
            icon="add"
            label={t('myLists.newList')}
            onPress={openNewList}
          />
        )
      }
    >
      <RejectedEditsNotice />
      <FlatList
        data={rows}
        keyExtractor={row => (row === ARCHIVE_TOGGLE ? row : row.id)}
        renderItem={({ item: row }) =>
          row === ARCHIVE_TOGGLE ? (
            <ArchiveToggle
              listCount={archivedLists.length}
              isExpanded={isArchiveExpanded}
              onChange={setIsArchiveExpanded}
            />
          ) : (
            <ListCard list={row} />
          )
        }
        ListHeaderComponent={
          <View style={styles.stack}>
            <AppText role="heading" variant="title">
              {t('myLists.title')}
            </AppText>
            {invites.map(invite => (
              <InviteCard key={invite.token} invite={invite} />
            ))}
          </View>
        }
        ListHeaderComponentStyle={styles.listHeader}
        ListEmptyComponent={renderEmptyContent()}
        refreshControl={
          <PullToRefresh refreshing={isRefreshing} onRefresh={refreshAll} />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  listHeader: { marginBottom: 14 },
  stack: { gap: 14 },
});
