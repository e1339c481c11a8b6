import type { RevisionSummary } from '@sop/client';
import {
  compareEvents,
  findContentReview,
  formatDateTime,
  type Revision,
  type WorkflowEventOf,
} from '@sop/domain';

/** The events that interrupt a revision's way from draft to use. */
export type RevisionIncident = WorkflowEventOf<
  'reviewReturned' | 'reviewWithdrawn' | 'revisionSuspended' | 'revisionReinstated'
>;

/** Returns the incidents of `revision`, oldest first. */
export function listIncidents({ reviews, suspensionEvents }: Revision): RevisionIncident[] {
  const decisions = reviews.flatMap(({ decision }) =>
    decision && decision.kind !== 'reviewApproved' ? [decision] : [],
  );
  return [...decisions, ...suspensionEvents].sort(compareEvents);
}

/** A returned revision still has the text of its last submission, and so its summary. */
export function getChangeSummary({ revision, changeSummary }: RevisionSummary): string {
  if (revision.state !== 'returned') return changeSummary;
  return revision.reviews.at(-1)?.submission.changeSummary ?? '';
}

/** Returns the lines that say who wrote and approved the revision, and when. */
export function listSignatureLines({ revision, authorName }: RevisionSummary): string[] {
  const { approval, reviews, start, state } = revision;
  const editorNames = findContentReview(revision)?.submission.editorNames ?? [];
  const otherEditorNames = editorNames.filter((name) => name !== authorName);
  const authorLines = [
    ...(authorName ? [`Written by ${authorName}`] : []),
    ...(otherEditorNames.length > 0 ? [`Also edited by ${otherEditorNames.join(', ')}`] : []),
  ];
  if (approval) {
    const verb = approval.isSelfApproval ? 'Self-approved' : 'Approved';
    return [...authorLines, `${verb} by ${approval.actor.name}`, formatDateTime(approval.time)];
  }
  const submission = state === 'draft' ? undefined : reviews.at(-1)?.submission;
  return [
    ...authorLines,
    submission ? `Submitted ${formatDateTime(submission.time)}` : `Started ${formatDateTime(start.time)}`,
  ];
}
