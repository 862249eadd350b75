import { useCallback, useMemo, useState } from 'react';
import { Gesture, type LegacyPanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A touch that moves less than this many points is still a tap. */
const TAP_TOLERANCE = 4;

interface DragGesture {
  panGesture: LegacyPanGesture;
  /** A drag that starts after its touch has ended is never released, so check this first. */
  isTouching: SharedValue<boolean>;
  isDragging: boolean;
  onDragStart(): void;
  onDragEnd(): void;
}

/**
 * The list's pan gesture. It activates only once a row has started a drag,
 * so that it never competes with scrolling, swiping or pull to refresh.
 */
export function useDragGesture(): DragGesture {
  const isTouching = useSharedValue(false);
  const isRowLifted = useSharedValue(false);
  const touchStartY = useSharedValue(0);
  const [isDragging, setIsDragging] = useState(false);

  const panGesture = useMemo(
    () =>
      Gesture.Pan()
        .manualActivation(true)
        .onTouchesDown(event => {
          isTouching.set(true);
          touchStartY.set(event.allTouches[0].absoluteY);
        })
        .onTouchesMove((event, stateManager) => {
          const distance = event.allTouches[0].absoluteY - touchStartY.get();
          if (isRowLifted.get() && Math.abs(distance) > TAP_TOLERANCE) {
            stateManager.activate();
          }
        })
        .onTouchesUp(() => isTouching.set(false))
        .onTouchesCancelled(() => isTouching.set(false)),
    [isTouching, isRowLifted, touchStartY],
  );

  const onDragStart = useCallback(() => {
    'worklet';
    isRowLifted.set(true);
    scheduleOnRN(setIsDragging, true);
  }, [isRowLifted]);

  const onDragEnd = useCallback(() => {
    'worklet';
    isRowLifted.set(false);
    scheduleOnRN(setIsDragging, false);
  }, [isRowLifted]);

  return { panGesture, isTouching, isDragging, onDragStart, onDragEnd };
}
