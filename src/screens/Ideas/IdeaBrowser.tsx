import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
  useCallback,
  useDeferredValue,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import PullToRefresh from '../../components/PullToRefresh';
import Screen from '../../components/Screen';
import type { IdeaFilters } from '../../services/remote.service';
import type { Idea } from '../../types/generated';
import type { ListView } from '../../types/list';
import type { ScreenProps } from '../../types/navigation';
import FilterBar from './FilterBar';
import IdeaGrid, { IdeaGridSkeleton } from './IdeaGrid';
import IdeaSheet from './IdeaSheet';
import SearchField from './SearchField';
import { useAddIdea } from './useAddIdea';
import { useIdeas } from './useIdeas';

export default function IdeaBrowser({
  list,
}: {
  list: ListView;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Ideas'>['navigation']>();
  const isFocused = useIsFocused();
  const addIdea = useAddIdea(list);
  const [filters, setFilters] = useState<IdeaFilters>(
    list.occasion === 'other' ? {} : { occasion: list.occasion },
  );
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const ideas = useIdeas(filters, deferredQuery);
  const [selectedIdea, setSelectedIdea] = useState<Idea | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const openIdea = useCallback((idea: Idea) => {
    Keyboard.dismiss();
    setSelectedIdea(idea);
    setIsSheetVisible(true);
  }, []);

  function openItemForm(notice?: 'ideasOffline'): void {
    const draft = { name: query.trim() };
    navigation.replace('ItemForm', { listId: list.id, draft, notice });
  }

  // A connection that drops later shows the retry state instead of ending the browsing.
  const isOfflineAtStart = ideas.error?.isOffline && !ideas.hasEverLoaded;
  const fallBackToForm = useEffectEvent(() => openItemForm('ideasOffline'));
  useEffect(() => {
    if (isOfflineAtStart && isFocused) {
      fallBackToForm();
    }
  }, [isOfflineAtStart, isFocused]);

  function renderPlaceholder(): ReactElement {
    const manualButton = (
      <Button
        variant="secondary"
        label={t('addItem.manual')}
        onPress={() => openItemForm()}
      />
    );
    if (ideas.error) {
      return (
        <ErrorState error={ideas.error} onRetry={ideas.reload}>
          {manualButton}
        </ErrorState>
      );
    }
    if (!ideas.data) {
      return <IdeaGridSkeleton />;
    }
    const hasFilters = Object.values(filters).some(Boolean);
    return (
      <EmptyState
        illustration="lightBulb"
        title={t('ideas.emptyTitle')}
        message={t(hasFilters ? 'ideas.emptyFiltered' : 'ideas.emptyMessage')}
      >
        {hasFilters && (
          <Button
            label={t('ideas.clearFilters')}
            onPress={() => setFilters({})}
          />
        )}
        {manualButton}
      </EmptyState>
    );
  }

  return (
    <Screen
      title={t('addItem.ideas.title')}
      isScrollable={false}
      hasOfflineBanner={!ideas.error}
    >
      <SearchField query={query} onChange={setQuery} />
      <FilterBar filters={filters} onChange={setFilters} />
      <IdeaGrid
        ideas={ideas.matches}
        addedIdeaIds={new Set(list.items.map(item => item.ideaId))}
        placeholder={renderPlaceholder()}
        refreshControl={
          <PullToRefresh
            refreshing={ideas.isLoading && ideas.data !== undefined}
            onRefresh={ideas.reload}
          />
        }
        onAdd={addIdea}
        onOpen={openIdea}
      />
      {selectedIdea && (
        <IdeaSheet
          idea={selectedIdea}
          addedItem={list.items.find(item => item.ideaId === selectedIdea.id)}
          isVisible={isSheetVisible}
          onAdd={addIdea}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </Screen>
  );
}
