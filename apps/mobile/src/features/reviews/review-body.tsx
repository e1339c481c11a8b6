import type { ReviewView, Workspace } from '@sop/client';
import { findStepIndex, type ContentChange } from '@sop/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '../../data/use-client-query';
import { SegmentedControl } from '../../ui/segmented-control';
import { ContentList } from '../../ui/sop/content-list';
import { ChangeList } from './change-list';
import { ReviewComments, StepComments } from './review-comments';
import { ReviewHeader } from './review-header';

interface Comparison {
  value: 'sinceApproved' | 'sinceReturned';
  label: string;
  baselineName: string;
  changes: ContentChange[];
}

type PaneName = Comparison['value'] | 'full';

function listComparisons({ sinceApproved, sinceReturned }: ReviewView): Comparison[] {
  const comparisons: (Comparison | null)[] = [
    sinceApproved && {
      value: 'sinceApproved',
      label: `Changes ${sinceApproved.changes.length}`,
      baselineName: `rev ${sinceApproved.revisionNumber}`,
      changes: sinceApproved.changes,
    },
    sinceReturned && {
      value: 'sinceReturned',
      label: `Fixes ${sinceReturned.changes.length}`,
      baselineName: 'the returned submission',
      changes: sinceReturned.changes,
    },
  ];
  return comparisons.filter((comparison) => comparison !== null);
}

/** The changes since a return leave out the rest of a first issue, which only the member who returned it has seen. */
function getInitialPane({ sinceApproved, sinceReturned }: ReviewView, { member }: Workspace): PaneName {
  if (sinceApproved) return 'sinceApproved';
  return sinceReturned?.review.decision?.actor.memberId === member.id ? 'sinceReturned' : 'full';
}

interface ReviewBodyProps {
  view: ReviewView;
  /** A null `stepId` is the whole submission. Absent when the review is read-only. */
  onAddComment?(stepId: string | null): void;
}

/** The submission as its changes or in full, with its comments. */
export function ReviewBody({ view, onAddComment }: ReviewBodyProps): ReactNode {
  const { content, comments } = view;
  const workspace = useWorkspace();
  const comparisons = listComparisons(view);
  const [paneName, setPaneName] = useState<PaneName>(getInitialPane(view, workspace));
  // A third of a narrow phone is too little for the word "procedure" in large text.
  const fullPaneLabel = comparisons.length > 1 ? 'In full' : 'Full procedure';
  const header = (
    <View style={styles.header}>
      <ReviewHeader view={view} />
      {comparisons.length > 0 && (
        <SegmentedControl<PaneName>
          options={[...comparisons, { value: 'full', label: fullPaneLabel }]}
          value={paneName}
          onChange={setPaneName}
        />
      )}
    </View>
  );

  const comparison = comparisons.find(({ value }) => value === paneName);
  const shownStepIds = content.steps
    .map(({ id }) => id)
    .filter((id) => !comparison || comparison.changes.some(({ key }) => key === id));
  const footer = (
    <ReviewComments
      comments={comments.filter(({ stepId }) => stepId === null || !shownStepIds.includes(stepId))}
      content={content}
      onAddComment={onAddComment && (() => onAddComment(null))}
    />
  );

  function renderStepComments(stepId: string): ReactNode {
    if (!shownStepIds.includes(stepId)) return null;
    return (
      <StepComments
        comments={comments.filter((comment) => comment.stepId === stepId)}
        stepNumber={findStepIndex(content, stepId) + 1}
        onAddComment={onAddComment && workspace.mode === 'team' ? () => onAddComment(stepId) : undefined}
      />
    );
  }

  if (!comparison)
    return (
      <ContentList content={content} header={header} footer={footer} renderStepFooter={renderStepComments} />
    );
  return (
    <ChangeList
      changes={comparison.changes}
      baselineName={comparison.baselineName}
      header={header}
      footer={footer}
      renderChangeFooter={(change) => renderStepComments(change.key)}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: 12 },
});
