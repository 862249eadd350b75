import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Skeleton from '../../components/Skeleton';
import { useIsLargeText } from '../../libs/hooks/useIsLargeText';
import { GUTTER } from '../../libs/layout';
import type { Idea } from '../../types/generated';
import IdeaCard, { CARD_MARGIN, IdeaCardSkeleton } from './IdeaCard';

const SKELETON_CARD_COUNT = 6;

interface IdeaGridProps {
  ideas: Idea[];
  addedIdeaIds: Set<string | null>;
  /** Shown while `ideas` is empty. */
  placeholder: ReactElement;
  refreshControl: FlatListProps<Idea>['refreshControl'];
  onAdd(idea: Idea): void;
  onOpen(idea: Idea): void;
}

export default function IdeaGrid({
  ideas,
  addedIdeaIds,
  placeholder,
  refreshControl,
  onAdd,
  onOpen,
}: IdeaGridProps): ReactElement {
  const insets = useSafeAreaInsets();
  const columnCount = useIsLargeText() ? 1 : 2;
  const listRef = useRef<FlatList<Idea>>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ideas]);

  return (
    <FlatList
      // A FlatList cannot change its number of columns while it is mounted.
      key={columnCount}
      ref={listRef}
      data={ideas}
      numColumns={columnCount}
      initialNumToRender={4}
      windowSize={7}
      renderItem={({ item: idea }) => (
        <IdeaCard
          idea={idea}
          isOnList={addedIdeaIds.has(idea.id)}
          onAdd={onAdd}
          onOpen={onOpen}
        />
      )}
      ListEmptyComponent={placeholder}
      refreshControl={refreshControl}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + GUTTER },
      ]}
    />
  );
}

export function IdeaGridSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: SKELETON_CARD_COUNT }, (_, index) => (
        <IdeaCardSkeleton key={index} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: GUTTER - CARD_MARGIN,
    paddingTop: 4,
  },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
});
