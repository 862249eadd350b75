import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import IconButton from '../../components/IconButton';
import ListPicker from '../../components/ListPicker';
import Screen from '../../components/Screen';
import Skeleton, { SkeletonBlock } from '../../components/Skeleton';
import { useLists } from '../../libs/hooks/useLists';
import { useRefresh } from '../../libs/hooks/useRefresh';
import type { ScreenProps } from '../../types/navigation';
import NewListSheet from './NewListSheet';
import SharedContent from './SharedContent';
import { createSharedDraft } from './sharedDraft';

export default function ShareTarget({
  navigation,
  route,
}: ScreenProps<'ShareTarget'>): ReactElement {
  const { text, url } = route.params;
  const { t } = useTranslation();
  const { lists, isLoading, error } = useLists();
  const { refresh } = useRefresh();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const activeLists = lists.filter(list => list.status === 'active');
  const openSheet = (): void => setIsSheetVisible(true);

  /** The picker stays below the form, so that Back corrects a wrong choice. */
  function openItemForm(listId: string): void {
    const draft = createSharedDraft(text, url);
    navigation.navigate('ItemForm', { listId, draft });
  }

  function renderLists(): ReactElement {
    if (error) {
      return <ErrorState error={error} onRetry={refresh} />;
    }
    if (isLoading) {
      return (
        <Skeleton style={styles.skeleton}>
          <SkeletonBlock style={styles.skeletonRow} />
          <SkeletonBlock style={styles.skeletonRow} />
        </Skeleton>
      );
    }
    if (activeLists.length === 0) {
      return (
        <EmptyState
          illustration="gift"
          title={t('shareTarget.emptyTitle')}
          message={t('shareTarget.emptyMessage')}
        >
          <Button label={t('shareTarget.createList')} onPress={openSheet} />
        </EmptyState>
      );
    }
    return (
      <>
        <ListPicker
          lists={activeLists}
          onSelect={list => openItemForm(list.id)}
        />
        <Button
          variant="plain"
          icon="add"
          label={t('myLists.newList')}
          onPress={openSheet}
        />
      </>
    );
  }

  return (
    <Screen
      title={t('shareTarget.title')}
      hasOfflineBanner={!error}
      headerLeft={
        <IconButton
          icon="close"
          label={t('common.cancel')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <SharedContent text={text} url={url} />
      {renderLists()}
      <NewListSheet
        isVisible={isSheetVisible}
        onCreated={openItemForm}
        onClose={() => setIsSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: 8 },
  skeletonRow: { height: 72 },
});
