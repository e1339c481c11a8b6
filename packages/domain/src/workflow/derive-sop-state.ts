import { compareEvents, type WorkflowEvent, type WorkflowEventOf } from './events';
import {
  findReview,
  findRevision,
  type ReviewDecision,
  type Revision,
  type SopState,
  type UnsyncedDecision,
} from './sop-state';

function startRevision(state: SopState, start: Revision['start']): void {
  const previousRevisionId = start.kind === 'revisionStarted' ? start.previousRevisionId : null;
  state.revisions.push({
    id: start.id,
    number: (findRevision(state, previousRevisionId)?.number ?? 0) + 1,
    state: 'draft',
    start,
    previousRevisionId,
    reviews: [],
    approval: null,
    suspension: null,
    suspensionEvents: [],
    periodicReviews: [],
    discard: null,
  });
}

function isOpen(revision: Revision): boolean {
  return revision.state !== 'approved' && revision.state !== 'discarded';
}

function applySubmission(state: SopState, submission: WorkflowEventOf<'reviewSubmitted'>): void {
  const revision = findRevision(state, submission.revisionId);
  if (!revision) return;
  revision.reviews.push({ submission, state: 'pending', decision: null });
  if (isOpen(revision)) revision.state = 'in_review';
}

function applyDecision(state: SopState, decision: ReviewDecision): void {
  const target = findReview(state, decision.submissionId);
  if (!target || target.revision.approval) return;
  const { revision, review } = target;

  // A stored approval counts even after a withdrawal, return or discard: someone may have worked by it.
  if (decision.kind === 'reviewApproved') {
    review.state = 'approved';
    review.decision = decision;
    revision.state = 'approved';
    revision.approval = decision;
    revision.discard = null;
    if (revision.number >= (state.approvedRevision?.number ?? 0)) state.approvedRevision = revision;
    return;
  }
  if (review.state !== 'pending') return;
  review.state = decision.kind === 'reviewReturned' ? 'returned' : 'withdrawn';
  review.decision = decision;
  if (isOpen(revision)) revision.state = decision.kind === 'reviewReturned' ? 'returned' : 'draft';
}

function applyEvent(state: SopState, event: WorkflowEvent): void {
  switch (event.kind) {
    case 'sopCreated':
    case 'revisionStarted':
      return startRevision(state, event);
    case 'reviewSubmitted':
      return applySubmission(state, event);
    case 'reviewApproved':
    case 'reviewReturned':
    case 'reviewWithdrawn':
      return applyDecision(state, event);
    case 'draftReopened': {
      const revision = findReview(state, event.submissionId)?.revision;
      if (revision?.state === 'returned') revision.state = 'draft';
      return;
    }
    case 'revisionDiscarded': {
      const revision = findRevision(state, event.revisionId);
      if (!revision || !isOpen(revision)) return;
      revision.state = 'discarded';
      revision.discard = event;
      return;
    }
    case 'revisionSuspended': {
      const revision = findRevision(state, event.revisionId);
      if (!revision) return;
      revision.suspension = event;
      revision.suspensionEvents.push(event);
      return;
    }
    case 'revisionReinstated': {
      const revision = state.revisions.find(({ suspension }) => suspension?.id === event.suspensionId);
      if (!revision) return;
      revision.suspension = null;
      revision.suspensionEvents.push(event);
      return;
    }
    case 'periodicReviewRecorded':
      findRevision(state, event.revisionId)?.periodicReviews.push(event);
      return;
    case 'sopArchived':
    case 'sopUnarchived':
      state.archival = event.kind === 'sopArchived' ? event : null;
      return;
    case 'sopDeleted':
    case 'sopRestored':
      state.deletion = event.kind === 'sopDeleted' ? event : null;
      return;
    case 'sopPurged':
      state.isPurged = true;
  }
}

function isDecision(event: WorkflowEvent): event is UnsyncedDecision {
  return (
    event.kind === 'reviewApproved' || event.kind === 'reviewReturned' || event.kind === 'revisionReinstated'
  );
}

/**
 * Derives the state from `events` in any order. It never fails: an event whose target is unknown has no
 * effect. `unsyncedEvents`, which the server has not accepted, come last, and their decisions do not count.
 */
export function deriveSopState(events: WorkflowEvent[], unsyncedEvents: WorkflowEvent[] = []): SopState {
  const state: SopState = {
    revisions: [],
    approvedRevision: null,
    openRevision: null,
    archival: null,
    deletion: null,
    isPurged: false,
    unsyncedDecisions: [],
    unsyncedPeriodicReviews: [],
  };
  for (const event of [...events].sort(compareEvents)) applyEvent(state, event);
  for (const event of [...unsyncedEvents].sort(compareEvents)) {
    if (isDecision(event)) state.unsyncedDecisions.push(event);
    else if (event.kind === 'periodicReviewRecorded') state.unsyncedPeriodicReviews.push(event);
    else applyEvent(state, event);
  }
  state.openRevision = state.revisions.filter(isOpen).at(-1) ?? null;
  return state;
}
