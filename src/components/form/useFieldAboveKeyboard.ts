import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, type RefObject } from 'react';
import {
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
} from 'react-native';

// Enough for the hint or error under a field.
const ROOM_BELOW = 48;

/**
 * Scrolls the focused field back into view once the keyboard has shortened the
 * page. Returns the scroll view's `onScroll`.
 */
export function useFieldAboveKeyboard(
  scrollRef: RefObject<ScrollView | null>,
): ScrollViewProps['onScroll'] {
  const scrolled = useRef(0);

  useFocusEffect(
    useCallback(() => {
      const shown = Keyboard.addListener('keyboardDidShow', () => {
        const page = scrollRef.current;
        const field = TextInput.State.currentlyFocusedInput();
        page
          ?.getNativeScrollRef()
          ?.measureInWindow((_x, pageTop, _width, pageHeight) => {
            field?.measureInWindow((_left, top, _across, height) => {
              const hidden = top + height + ROOM_BELOW - (pageTop + pageHeight);
              if (hidden > 0) {
                page.scrollTo({ y: scrolled.current + hidden });
              }
            });
          });
      });
      return () => shown.remove();
    }, [scrollRef]),
  );

  return event => {
    scrolled.current = event.nativeEvent.contentOffset.y;
  };
}
