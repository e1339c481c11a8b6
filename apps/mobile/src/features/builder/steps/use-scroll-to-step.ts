import { findStepIndex } from '@sop/domain';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useStore } from 'zustand';

import { useBuilderViewStore } from '../builder-view';
import { useDraftSession } from '../draft/draft-session';

/** Lets the list render and measure more rows. */
const LAYOUT_DELAY_MS = 60;
/** Leaves the end of the previous step in view. */
const TOP_CLEARANCE = 64;
/** The list reaches a step only by rendering each row before it. Past this many, it starts near the step instead. */
const MAX_SEEK_ROW_COUNT = 20;
/** The rows above the requested step in a list that starts near it. */
const LEADING_ROW_COUNT = 5;

interface ScrollToStep {
  /** The index of the step in the list's first row. */
  startIndex: number;
  setStartIndex(index: number): void;
  ref: RefObject<FlatList<string> | null>;
  onScrollToIndexFailed: FlatListProps<string>['onScrollToIndexFailed'];
}

/** Carries out the view's `scrollRequest`. */
export function useScrollToStep(stepCount: number): ScrollToStep {
  const { editor } = useDraftSession();
  const viewStore = useBuilderViewStore();
  const scrollRequest = useStore(viewStore, (view) => view.scrollRequest);
  const listRef = useRef<FlatList<string>>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const [storedStartIndex, setStartIndex] = useState(0);
  // Steps may have been removed since it was set.
  const startIndex = storedStartIndex < stepCount ? storedStartIndex : 0;

  function restartNear(stepIndex: number): void {
    setStartIndex(Math.max(0, stepIndex - LEADING_ROW_COUNT));
    setAttemptCount((count) => count + 1);
  }

  const scrollToStep = useEffectEvent((stepId: string) => {
    const stepIndex = findStepIndex(editor.getContent(), stepId);
    if (stepIndex === -1) return;
    if (stepIndex < startIndex) return restartNear(stepIndex);
    listRef.current?.scrollToIndex({ index: stepIndex - startIndex, viewOffset: TOP_CLEARANCE });
  });

  useEffect(() => {
    if (!scrollRequest) return;
    const timer = setTimeout(() => scrollToStep(scrollRequest.stepId), LAYOUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, [scrollRequest, attemptCount]);

  return {
    startIndex,
    setStartIndex,
    ref: listRef,
    // Rows differ in height, so the list can only scroll as far as it has measured, then measure more.
    onScrollToIndexFailed({ index, highestMeasuredFrameIndex, averageItemLength }) {
      if (index - highestMeasuredFrameIndex > MAX_SEEK_ROW_COUNT) return restartNear(startIndex + index);
      listRef.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      setAttemptCount((count) => count + 1);
    },
  };
}
