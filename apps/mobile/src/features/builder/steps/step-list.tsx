import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { Button } from '../../../ui/button';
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
const EARLIER_STEP_COUNT = 20;

/** Starts only on the drag handles' column, so it never competes with swipe back or with selecting text. */
function createDragGesture(): ReturnType<typeof Gesture.Pan> {
  return Gesture.Pan()
    .hitSlop({ right: 0, width: HANDLE_COLUMN_WIDTH })
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]);
}

function renderScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <StepScrollView {...props} />;
}

function EarlierStepsButtons({
  startIndex,
  onShow,
}: {
  startIndex: number;
  onShow(index: number): void;
}): ReactNode {
  const earlierIndex = Math.max(0, startIndex - EARLIER_STEP_COUNT);
  return (
    <View style={styles.earlierSteps}>
      <Button
        variant="text"
        icon={ChevronUp}
        label={`Show from step ${earlierIndex + 1}`}
        onPress={() => onShow(earlierIndex)}
      />
      {earlierIndex > 0 && <Button variant="text" label="Show all" onPress={() => onShow(0)} />}
    </View>
  );
}

/** Its data is the steps' ids, so it renders again only when steps are added, removed or moved. */
export function StepList({ notice }: { notice: ReactElement | null }): ReactNode {
  const { editor } = useDraftSession();
  const { appendStep } = useStepActions();
  const stepIds = useDraftContent((content) => content.steps.map((step) => step.id));
  const [dragGesture] = useState(createDragGesture);
  const { startIndex, setStartIndex, ...scrollProps } = useScrollToStep(stepIds.length);
  const header =
    startIndex > 0 ? <EarlierStepsButtons startIndex={startIndex} onShow={setStartIndex} /> : notice;
  return (
    <ReorderableList
      key={startIndex}
      {...scrollProps}
      data={stepIds.slice(startIndex)}
      windowSize={7}
      keyExtractor={(stepId) => stepId}
      renderItem={({ item, index }) => <StepEditor stepId={item} stepNumber={startIndex + index + 1} />}
      renderScrollComponent={renderScrollView}
      panGesture={dragGesture}
      onReorder={({ from, to }) => reorderStep(editor, startIndex + from, startIndex + to)}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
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
  earlierSteps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  notice: { paddingBottom: 12 },
});
