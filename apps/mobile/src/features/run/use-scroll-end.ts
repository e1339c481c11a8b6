import { useRef, useState, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { SCREEN_MARGIN } from '../../ui/theme';

/** The padding below the last line need not be on screen. */
const END_TOLERANCE = SCREEN_MARGIN;
/** Part of the old view stays visible, so that no line is skipped. */
const PAGE_FRACTION = 0.8;

export type ScrollTrackingProps = ScrollViewProps & { ref: RefObject<ScrollView | null> };

interface ScrollEnd {
  scrollProps: ScrollTrackingProps;
  /** True once the end of the content has been on screen. */
  hasReachedEnd: boolean;
  scrollDown(): void;
  scrollToOffset(offset: number): void;
}

/** The last `trailingHeight` of the content, such as a row of buttons, need not be read. */
export function useScrollEnd(trailingHeight = 0): ScrollEnd {
  const ref = useRef<ScrollView>(null);
  const offsetRef = useRef(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [hasScrolledToEnd, setHasScrolledToEnd] = useState(false);
  const isEndVisibleAt = (offset: number): boolean =>
    offset + viewportHeight >= contentHeight - trailingHeight - END_TOLERANCE;

  return {
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
      onContentSizeChange: (_width, height) => setContentHeight(height),
      onScroll({ nativeEvent }) {
        offsetRef.current = nativeEvent.contentOffset.y;
        if (isEndVisibleAt(offsetRef.current)) setHasScrolledToEnd(true);
      },
    },
    hasReachedEnd: hasScrolledToEnd || viewportHeight === 0 || isEndVisibleAt(0),
    scrollDown: () => ref.current?.scrollTo({ y: offsetRef.current + viewportHeight * PAGE_FRACTION }),
    scrollToOffset: (offset) => ref.current?.scrollTo({ y: Math.max(0, offset) }),
  };
}
