import { useRef, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, ScrollViewProps } from 'react-native';

/** A card's border and the padding under its last line need not be on screen. */
const BOTTOM_TOLERANCE = 8;
/** Part of the old view stays visible, so that no line is skipped. */
const PAGE_FRACTION = 0.8;

interface SeenCount {
  /** The number of leading rows that have been on screen down to their last line. */
  seenCount: number;
  scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  measureRow(index: number, event: LayoutChangeEvent): void;
  scrollDown(): void;
}

/** The rows are direct children of a ScrollView that starts at its top. Remount the caller when they change. */
export function useSeenCount(): SeenCount {
  const ref = useRef<ScrollView>(null);
  const metricsRef = useRef({ offset: 0, maxOffset: 0, viewportHeight: 0 });
  const rowBottomsRef = useRef(new Map<number, number>());
  const [seenCount, setSeenCount] = useState(0);

  function updateSeenCount(): void {
    const { maxOffset, viewportHeight } = metricsRef.current;
    const seenHeight = maxOffset + viewportHeight + BOTTOM_TOLERANCE;
    let count = 0;
    while ((rowBottomsRef.current.get(count) ?? Infinity) <= seenHeight) count += 1;
    setSeenCount(count);
  }

  return {
    seenCount,
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onLayout({ nativeEvent }) {
        metricsRef.current.viewportHeight = nativeEvent.layout.height;
        updateSeenCount();
      },
      onScroll({ nativeEvent }) {
        const metrics = metricsRef.current;
        metrics.offset = nativeEvent.contentOffset.y;
        metrics.maxOffset = Math.max(metrics.maxOffset, metrics.offset);
        updateSeenCount();
      },
    },
    measureRow(index, { nativeEvent: { layout } }) {
      rowBottomsRef.current.set(index, layout.y + layout.height);
      updateSeenCount();
    },
    scrollDown() {
      const { offset, viewportHeight } = metricsRef.current;
      ref.current?.scrollTo({ y: offset + viewportHeight * PAGE_FRACTION });
    },
  };
}
