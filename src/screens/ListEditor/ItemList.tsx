import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import AppText from '../../components/AppText';
import EmptyState from '../../components/EmptyState';
import PullToRefresh from '../../components/PullToRefresh';
import { useRefresh } from '../../libs/hooks/useRefresh';
import type { ListItem, ListView } from '../../types/list';
import ItemMenu from './ItemMenu';
import ItemRow from './ItemRow';
import ListHeader from './ListHeader';
import { useDragGesture } from './useDragGesture';
import { useItemCommands } from './useItemCommands';
import { useItemOrder } from './useItemOrder';
import { useScrollToAddedItem } from './useScrollToAddedItem';

/** Full size and opaque: the default scale pushes a full-width row past the screen edges. */
const DRAGGED_ROW_STYLE = { opacity: 1, transform: [] };

export default function ItemList({ list }: { list: ListView }): ReactElement {
  const { t } = useTranslation();
  const { pullToRefresh, isRefreshing } = useRefresh();
  const { items, moveItem } = useItemOrder(list.items);
  const runCommand = useItemCommands(items, moveItem);
  const drag = useDragGesture();
  const [menuItem, setMenuItem] = useState<ListItem | null>(null);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const listRef = useRef<FlatList<ListItem>>(null);
  const stopScrolling = useScrollToAddedItem(listRef, items.length);

  const openMenu = useCallback((item: ListItem) => {
    setMenuItem(item);
    setIsMenuVisible(true);
  }, []);

  const lastIndex = items.length - 1;
  const { isTouching } = drag;
  const renderItem = useCallback(
    ({ item, index }: { item: ListItem; index: number }) => (
      <ItemRow
        item={item}
        isFirst={index === 0}
        isLast={index === lastIndex}
        isTouching={isTouching}
        onCommand={runCommand}
        onOpenMenu={openMenu}
      />
    ),
    [lastIndex, isTouching, runCommand, openMenu],
  );

  return (
    <>
      <ReorderableList
        ref={listRef}
        data={items}
        keyExtractor={item => item.id}
        renderItem={renderItem}
        initialNumToRender={10}
        windowSize={7}
        // @ts-expect-error The list takes Gesture.Pan(), whose type Gesture Handler 3 renamed to LegacyPanGesture.
        panGesture={drag.panGesture}
        shouldUpdateActiveItem
        cellAnimations={DRAGGED_ROW_STYLE}
        onDragStart={drag.onDragStart}
        onDragEnd={drag.onDragEnd}
        onReorder={({ from, to }) => moveItem(from, to)}
        onTouchStart={stopScrolling}
        refreshControl={
          <PullToRefresh
            // On Android, dragging a row down would also pull the control.
            enabled={isRefreshing || !drag.isDragging}
            refreshing={isRefreshing}
            onRefresh={pullToRefresh}
          />
        }
        ListHeaderComponent={<ListHeader list={list} />}
        ListEmptyComponent={
          <EmptyState
            illustration="gift"
            title={t('listEditor.emptyTitle')}
            message={t('listEditor.emptyMessage')}
          />
        }
        ListFooterComponent={
          items.length > 1 ? (
            <AppText
              variant="caption"
              color="mutedText"
              isCentered
              style={styles.hint}
            >
              {t('listEditor.gestureHint')}
            </AppText>
          ) : null
        }
        contentContainerStyle={styles.content}
      />
      {menuItem && (
        <ItemMenu
          item={menuItem}
          items={items}
          onCommand={runCommand}
          isVisible={isMenuVisible}
          onClose={() => setIsMenuVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  // Tall enough for the last row to scroll clear of a toast.
  hint: { minHeight: 72, paddingHorizontal: 40, paddingVertical: 16 },
});
