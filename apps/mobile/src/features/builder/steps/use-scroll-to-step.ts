import { findStepIndex } from '@sop/domain';
import { useCallback, useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useStore } from 'zustand';

import { useBuilderViewStore } from '../builder-view';
import { useDraftSession } from '../draft/draft-session';

/** Lets the list render and measure more rows. */
const LAYOUT_DELAY_MS = 60;
/** Leaves the end of the previous step in view. */
const TOP_CLEARANCE = 64;
const RESTING_WINDOW = { windowSize: 7, maxToRenderPerBatch: 10 };
/** The list reaches a distant step only by measuring each row before it, so it takes larger batches until then. */
const SEEKING_WINDOW = { windowSize: 21, maxToRenderPerBatch: 70 };

interface ScrollToStepProps {
  windowSize: number;
  maxToRenderPerBatch: number;
  ref: RefObject<FlatList<string> | null>;
  onScrollToIndexFailed: FlatListProps<string>['onScrollToIndexFailed'];
}

/** Returns the list's props that carry out the view's `scrollRequest`. */
export function useScrollToStep(): ScrollToStepProps {
  const { editor } = useDraftSession();
  const viewStore = useBuilderViewStore();
  const scrollRequest = useStore(viewStore, (view) => view.scrollRequest);
  const listRef = useRef<FlatList<string>>(null);
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isSeeking, setIsSeeking] = useState(false);

  const scheduleScroll = useCallback(() => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      const index = findStepIndex(editor.getContent(), viewStore.getState().scrollRequest?.stepId ?? null);
      // `onScrollToIndexFailed` sets it again within the call below.
      setIsSeeking(false);
      if (index >= 0) listRef.current?.scrollToIndex({ index, viewOffset: TOP_CLEARANCE });
    }, LAYOUT_DELAY_MS);
  }, [editor, viewStore]);

  useEffect(() => {
    if (scrollRequest) scheduleScroll();
    return () => clearTimeout(timerRef.current);
  }, [scrollRequest, scheduleScroll]);

  return {
    ...(isSeeking ? SEEKING_WINDOW : RESTING_WINDOW),
    ref: listRef,
    // Rows differ in height, so the list can only scroll as far as it has measured, then measure more.
    onScrollToIndexFailed({ index, averageItemLength }) {
      setIsSeeking(true);
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      scheduleScroll();
    },
  };
}
