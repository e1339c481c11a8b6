import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { type ReorderableListRenderItemInfo } from 'react-native-reorderable-list';

import { EmptyState } from '../../../ui/empty-state';
import { SCREEN_MARGIN } from '../../../ui/theme';
import { useDraftContent, useDraftSession } from '../draft/draft-session';
import { HintBadges } from '../hints/hint-badges';
import { reorderStep } from './step-actions';
import { StepEditor } from './step-editor';
import { StepScrollView } from './step-scroll-view';
import { useScrollToStep } from './use-scroll-to-step';
import { useStepActions } from './use-step-actions';

const HANDLE_COLUMN_WIDTH = 80;
const DRAG_THRESHOLD = 6;

/** Starts only on the drag handles' column, so it never competes with swipe back or with selecting text. */
function createDragGesture(): ReturnType<typeof Gesture.Pan> {
  return Gesture.Pan()
    .hitSlop({ right: 0, width: HANDLE_COLUMN_WIDTH })
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
}

function renderStep({ item, index }: ReorderableListRenderItemInfo<string>): ReactElement {
  return <StepEditor stepId={item} stepNumber={index + 1} />;
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <StepScrollView {...props} />;
}

/** Its data is the steps' ids, so it renders again only when steps are added, removed or moved. */
export function StepList({ notice }: { notice: ReactElement | null }): ReactNode {
  const { editor } = useDraftSession();
  const { appendStep } = useStepActions();
  const stepIds = useDraftContent((content) => content.steps.map((step) => step.id));
  const [dragGesture] = useState(createDragGesture);
  return (
    <ReorderableList
      {...useScrollToStep()}
      data={stepIds}
      keyExtractor={(stepId) => stepId}
      renderItem={renderStep}
      renderScrollComponent={renderScrollView}
      panGesture={dragGesture}
      onReorder={({ from, to }) => reorderStep(editor, from, to)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
      ListHeaderComponent={notice}
      ListHeaderComponentStyle={styles.notice}
      ListFooterComponent={<HintBadges isShown={(hint) => hint.stepId === null} />}
      ListEmptyComponent={
        <EmptyState
          icon={ListOrdered}
          title="No steps yet"
          message="Write one action per step. Paste a list into a step, and each line becomes its own."
          action={{ label: 'Write the first step', onPress: appendStep }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: SCREEN_MARGIN },
  notice: { paddingBottom: 12 },
});
