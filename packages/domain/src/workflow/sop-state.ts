import { compareEvents, type WorkflowEvent, type WorkflowEventOf } from './events';

export type ReviewDecision = WorkflowEventOf<'reviewApproved' | 'reviewReturned' | 'reviewWithdrawn'>;
export type ReviewState = 'pending' | 'approved' | 'returned' | 'withdrawn';

export interface Review {
  /** The submission's id is also the review's. */
  submission: WorkflowEventOf<'reviewSubmitted'>;
  state: ReviewState;
  /** Null too for a withdrawn review that another solo device's submission or approval replaced. */
  decision: ReviewDecision | null;
}

export interface Revision {
  id: string;
  number: number;
  state: 'draft' | 'in_review' | 'returned' | 'approved' | 'discarded';
  start: WorkflowEventOf<'sopCreated' | 'revisionStarted'>;
  /** The approved revision that this one follows, or null for revision 1. */
  previousRevisionId: string | null;
  /** Oldest first. */
  reviews: Review[];
  approval: WorkflowEventOf<'reviewApproved'> | null;
  /** The suspension in force. */
  suspension: WorkflowEventOf<'revisionSuspended'> | null;
  /** Every suspension and reinstatement, oldest first. */
  suspensionEvents: WorkflowEventOf<'revisionSuspended' | 'revisionReinstated'>[];
  /** Oldest first. */
  periodicReviews: WorkflowEventOf<'periodicReviewRecorded'>[];
  /** Null too for a discarded revision that another solo device's revision replaced. */
  discard: WorkflowEventOf<'revisionDiscarded'> | null;
}

export type UnsyncedDecision = WorkflowEventOf<'reviewApproved' | 'reviewReturned' | 'revisionReinstated'>;

export interface SopState {
  /** Oldest first, discarded revisions included. */
  revisions: Revision[];
  /** The revision that people read, run and export by default. */
  approvedRevision: Revision | null;
  /** The revision that is a draft, in review or returned. */
  openRevision: Revision | null;
  archival: WorkflowEventOf<'sopArchived'> | null;
  deletion: WorkflowEventOf<'sopDeleted'> | null;
  isPurged: boolean;
  /** This device's decisions that the server has not accepted. They have no effect on the rest of the state. */
  unsyncedDecisions: UnsyncedDecision[];
  /** This device's returns of an approved SOP from the server's Archive or Trash. It stays there until they are accepted. */
  unsyncedReactivations: WorkflowEvent[];
  /** This device's periodic reviews that the server has not accepted. They move no review date. */
  unsyncedPeriodicReviews: WorkflowEventOf<'periodicReviewRecorded'>[];
}

export function findRevision(state: Pick<SopState, 'revisions'>, revisionId: string | null): Revision | null {
  return state.revisions.find((revision) => revision.id === revisionId) ?? null;
}

export function findReview(
  state: Pick<SopState, 'revisions'>,
  submissionId: string,
): { revision: Revision; review: Review } | null {
  for (const revision of state.revisions) {
    const review = revision.reviews.find(({ submission }) => submission.id === submissionId);
    if (review) return { revision, review };
  }
  return null;
}

/**
 * Returns the revision that a record was made on. `submissionId` tells the two apart when solo devices have
 * approved different submissions of `revisionId`.
 */
export function findRecordedRevision(
  state: Pick<SopState, 'revisions'>,
  { revisionId, submissionId }: { revisionId: string; submissionId?: string },
): Revision | null {
  return submissionId ? (findReview(state, submissionId)?.revision ?? null) : findRevision(state, revisionId);
}

/** Returns the revisions that solo devices approved under one number, until a higher number is approved after them. */
export function listCompetingRevisions({ revisions }: Pick<SopState, 'revisions'>): Revision[] {
  const approvals = revisions.flatMap((revision) =>
    revision.approval ? [{ revision, number: revision.number, event: revision.approval }] : [],
  );
  const unresolved = approvals.find(
    ({ revision, number, event }) =>
      approvals.some((other) => other.number === number && other.revision !== revision) &&
      !approvals.some((other) => other.number > number && compareEvents(other.event, event) > 0),
  );
  return approvals.filter(({ number }) => number === unresolved?.number).map(({ revision }) => revision);
}

/** Returns the review whose submission is the content of `revision`, or null when the draft is its content. */
export function findContentReview(revision: Revision): Review | null {
  if (revision.state === 'draft' || revision.state === 'returned') return null;
  return revision.reviews.find((review) => review.state === 'approved') ?? revision.reviews.at(-1) ?? null;
}

/** Returns the unsynced decision on the submission or suspension with `targetId`. */
export function findUnsyncedDecision(state: SopState, targetId: string): UnsyncedDecision | null {
  const getTargetId = (decision: UnsyncedDecision): string =>
    decision.kind === 'revisionReinstated' ? decision.suspensionId : decision.submissionId;
  return state.unsyncedDecisions.find((decision) => getTargetId(decision) === targetId) ?? null;
}

/** Returns true when the SOP is neither archived, in Trash nor purged. */
export function isSopActive(state: SopState): boolean {
  return state.archival === null && state.deletion === null && !state.isPurged;
}

export function canEditDraft(state: SopState): boolean {
  return isSopActive(state) && state.openRevision !== null && state.openRevision.state !== 'in_review';
}

export function canRunRevision(state: SopState, revisionId: string): boolean {
  return (
    isSopActive(state) &&
    state.approvedRevision?.id === revisionId &&
    state.approvedRevision.suspension === null
  );
}
