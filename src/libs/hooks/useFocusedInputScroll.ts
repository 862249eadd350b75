import { useEffect, useRef, type RefObject } from 'react';
import {
  TextInput,
  type LayoutChangeEvent,
  type ScrollView,
  type View,
} from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Keeps the error text below the input visible too. */
const MARGIN_BELOW_INPUT = 32;

interface FocusedInputScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  onScrollViewLayout(event: LayoutChangeEvent): void;
}

/** Scrolls the focused input into view after the keyboard has shrunk its scroll view. */
export function useFocusedInputScroll(): FocusedInputScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportHeight = useRef(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !contentRef.current) {
        return;
      }
      input.measureLayout(contentRef.current, (_left, top, _width, height) => {
        const bottom = top + height + MARGIN_BELOW_INPUT;
        scrollViewRef.current?.scrollTo({
          y: Math.max(bottom - viewportHeight.current, 0),
        });
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    scrollViewRef,
    contentRef,
    onScrollViewLayout: event => {
      viewportHeight.current = event.nativeEvent.layout.height;
    },
  };
}
