import { listComments } from '@sop/client';
import type { CommentEvent, Revision } from '@sop/domain';
import { createContext, useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTeamQuery } from '../../data/use-team-query';
import { formatCount, Text } from '../../ui/text';
import { ReviewComments, StepComments } from '../reviews/review-comments';
import { useDraftContent, useDraftSession } from './draft/draft-session';

const NO_COMMENTS: CommentEvent[] = [];

/** Its value keeps its identity across autosaves, so they render no step's comments again. */
const DraftCommentsContext = createContext(NO_COMMENTS);

/** Provides the comments on the latest submission of `revision`, which the author is now working through. */
export function DraftCommentsProvider({
  revision,
  children,
}: {
  revision: Revision;
  children: ReactNode;
}): ReactNode {
  const { sopId } = revision.start;
  const lastReviews = revision.reviews.slice(-1);
  const { data = NO_COMMENTS } = useTeamQuery(
    ['draftComments', sopId, lastReviews[0]?.submission.id],
    (client) => listComments(client, sopId, lastReviews),
  );
  return <DraftCommentsContext value={data}>{children}</DraftCommentsContext>;
}

export function DraftStepComments({ stepId, stepNumber }: { stepId: string; stepNumber: number }): ReactNode {
  const comments = useContext(DraftCommentsContext).filter((comment) => comment.stepId === stepId);
  if (comments.length === 0) return null;
  return (
    <View style={styles.stepComments}>
      <StepComments comments={comments} stepNumber={stepNumber} />
    </View>
  );
}

/** The comments that no step shows, and the numbers of the steps that have some. */
export function DraftGeneralComments(): ReactNode {
  const { editor } = useDraftSession();
  const comments = useContext(DraftCommentsContext);
  const stepIds = useDraftContent((content) => content.steps.map(({ id }) => id));
  const otherComments = comments.filter(({ stepId }) => stepId === null || !stepIds.includes(stepId));
  const stepNumbers = stepIds.flatMap((id, index) =>
    comments.some(({ stepId }) => stepId === id) ? index + 1 : [],
  );
  return (
    <>
      {otherComments.length > 0 && <ReviewComments comments={otherComments} content={editor.getContent()} />}
      {stepNumbers.length > 0 && (
        <Text variant="label" color="textMuted">
          {`${formatCount(comments.length - otherComments.length, 'comment')} on ${stepNumbers.length === 1 ? 'step' : 'steps'} ${stepNumbers.join(', ')}`}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ stepComments: { paddingHorizontal: 12, paddingBottom: 12 } });
