import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

const MAX_TAP_DISTANCE = 10;

interface TapHandlers {
  onPressIn(event: GestureResponderEvent): void;
  onPress(event?: GestureResponderEvent): void;
}

/**
 * A dragged or swiped row follows the pointer, so the release is still inside
 * the pressed control. These handlers call `onTap` only if the pointer did not move.
 */
export function useTapHandlers(onTap: () => void): TapHandlers {
  const pressStart = useRef({ pageX: NaN, pageY: NaN });
  return {
    onPressIn: ({ nativeEvent: { pageX, pageY } }) => {
      pressStart.current = { pageX, pageY };
    },
    onPress: event => {
      // A press by keyboard or screen reader has no coordinates, and its distance is NaN.
      const distance = Math.hypot(
        (event?.nativeEvent.pageX ?? NaN) - pressStart.current.pageX,
        (event?.nativeEvent.pageY ?? NaN) - pressStart.current.pageY,
      );
      pressStart.current = { pageX: NaN, pageY: NaN };
      if (Number.isNaN(distance) || distance <= MAX_TAP_DISTANCE) {
        onTap();
      }
    },
  };
}
