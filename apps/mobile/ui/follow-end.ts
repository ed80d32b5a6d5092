import { type RefObject, useRef } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

const NEAR_END = 48;

/** Props for a ScrollView that stays at its end as content grows, until the reader scrolls back. */
export function useFollowEnd(
  scroller: RefObject<ScrollView | null>,
  onChange: ((isAtEnd: boolean) => void) | undefined,
): ScrollViewProps {
  const last = useRef({ offset: 0, isAtEnd: true });
  const follow = () => {
    if (last.current.isAtEnd) scroller.current?.scrollToEnd({ animated: false });
  };
  return {
    onContentSizeChange: follow,
    onLayout: follow,
    scrollEventThrottle: 16,
    onScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
      const offset = contentOffset.y;
      const isNear = contentSize.height - layoutMeasurement.height - offset < NEAR_END;
      // Growing content also leaves the end behind, but only the reader moves upwards.
      const isAtEnd = isNear || (last.current.isAtEnd && offset >= last.current.offset);
      if (isAtEnd !== last.current.isAtEnd) onChange?.(isAtEnd);
      last.current = { offset, isAtEnd };
    },
  };
}
