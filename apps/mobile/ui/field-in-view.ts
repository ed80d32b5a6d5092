import { type RefObject, useRef } from 'react';
import {
  Platform,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
  type View,
} from 'react-native';

/** Leaves room for a line of hint or error under the field. */
const BELOW_FIELD = 40;

/**
 * Props for a ScrollView that the keyboard shortens. React Native makes room for the keyboard but
 * leaves the focused field where it was, which may now be out of sight. A browser sees to it itself.
 */
export function useFieldInView(
  scroller: RefObject<ScrollView | null>,
  content: RefObject<View | null>,
): Pick<ScrollViewProps, 'onLayout' | 'onScroll'> {
  const scrolled = useRef(0);
  if (Platform.OS === 'web') return {};
  return {
    onScroll({ nativeEvent }) {
      scrolled.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }) {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_x, top, _w, height) => {
          const y = Math.min(top, top + height + BELOW_FIELD - layout.height);
          if (y > scrolled.current) scroller.current?.scrollTo({ y });
        },
      );
    },
  };
}
