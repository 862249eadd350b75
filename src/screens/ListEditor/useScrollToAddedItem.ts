import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import type { FlatList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const SCREEN_TRANSITION_MS = 350;

/** Scrolls to the end on return from a screen on which items were added. */
export function useScrollToAddedItem<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  itemCount: number,
): void {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const wasFocused = useRef(isFocused);
  const lastFocusedCount = useRef(itemCount);

  useEffect(() => {
    const hasReturned = isFocused && !wasFocused.current;
    const hasGrown = itemCount > lastFocusedCount.current;
    wasFocused.current = isFocused;
    if (isFocused) {
      lastFocusedCount.current = itemCount;
    }
    if (hasReturned && hasGrown) {
      const timer = setTimeout(
        () => listRef.current?.scrollToEnd({ animated: !isMotionReduced }),
        SCREEN_TRANSITION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isFocused, itemCount, isMotionReduced, listRef]);
}
