import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';

/** Reaching the end renders every row before it, so a longer list keeps its position. */
const MAX_ITEM_COUNT = 100;
const SCROLL_INTERVAL_MS = 100;
const SCROLL_TIMEOUT_MS = 2000;

/**
 * Scrolls to the end on return from a screen on which items were added. A virtualized
 * list scrolls only as far as it has measured, so this repeats for a while.
 * Returns `stopScrolling`, to call when the user touches the list.
 */
export function useScrollToAddedItem<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  itemCount: number,
): () => void {
  const isFocused = useIsFocused();
  const wasFocused = useRef(isFocused);
  const lastFocusedCount = useRef(itemCount);
  const scrollTimer = useRef<ReturnType<typeof setInterval>>(undefined);

  useEffect(() => {
    const hasReturned = isFocused && !wasFocused.current;
    const hasGrown = itemCount > lastFocusedCount.current;
    wasFocused.current = isFocused;
    if (isFocused) {
      lastFocusedCount.current = itemCount;
    }
    if (!hasReturned || !hasGrown || itemCount > MAX_ITEM_COUNT) {
      return;
    }
    const endTime = Date.now() + SCROLL_TIMEOUT_MS;
    scrollTimer.current = setInterval(() => {
      listRef.current?.scrollToEnd({ animated: false });
      if (Date.now() >= endTime) {
        clearInterval(scrollTimer.current);
      }
    }, SCROLL_INTERVAL_MS);
    return () => clearInterval(scrollTimer.current);
  }, [isFocused, itemCount, listRef]);

  return () => clearInterval(scrollTimer.current);
}
