import { useEffect, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Leaves room for the hint or error below a field. */
const MARGIN = 32;
const SCROLL_EVENT_INTERVAL_MS = 16;

/**
 * Returns props that make a ScrollView show its focused input once the keyboard is open. Android
 * does so when the view shrinks; iOS leaves a multiline input under the keyboard.
 */
export function useFocusedInputScroll(): ScrollViewProps & { ref: RefObject<ScrollView | null> } {
  const ref = useRef<ScrollView>(null);
  const innerViewRef = useRef<View>(null) as RefObject<View>;
  const visibleArea = useRef({ top: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The callback is not called for an input of another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        innerViewRef.current,
        (_left, top, _width, height) => {
          const minOffset = top + height + MARGIN - visibleArea.current.height;
          if (minOffset > visibleArea.current.top) ref.current?.scrollTo({ y: minOffset });
        },
      );
    });
    return () => subscription.remove();
  }, []);

  return {
    ref,
    innerViewRef,
    scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
    onLayout: ({ nativeEvent }) => (visibleArea.current.height = nativeEvent.layout.height),
    onScroll: ({ nativeEvent }) => (visibleArea.current.top = nativeEvent.contentOffset.y),
  };
}
