import { compareEvents, type SopEvent, type WorkflowEvent, type WorkflowEventOf } from './events';
import {
  findReview,
  findRevision,
  type Review,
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

/** Moves `review` from the approved `revision` to a new revision with the same number and the submission's id. */
function splitRevision(state: SopState, revision: Revision, review: Review): Revision {
  const sibling = {
    ...revision,
    id: review.submission.id,
    reviews: [review],
    suspensionEvents: [...revision.suspensionEvents],
    periodicReviews: [],
  };
  revision.reviews = revision.reviews.filter((other) => other !== review);
  state.revisions.push(sibling);
  return sibling;
}

/** A stored approval counts even after a withdrawal, a return, a discard or another approval: someone may have worked by it. */
function applyApproval(state: SopState, approval: WorkflowEventOf<'reviewApproved'>): void {
  const target = findReview(state, approval.submissionId);
  if (!target || target.review.state === 'approved') return;
  const { review } = target;
  const revision = target.revision.approval ? splitRevision(state, target.revision, review) : target.revision;
  review.state = 'approved';
  review.decision = approval;
  revision.state = 'approved';
  revision.approval = approval;
  revision.discard = null;
  if (revision.number >= (state.approvedRevision?.number ?? 0)) state.approvedRevision = revision;
}

function applyReturnOrWithdrawal(
  state: SopState,
  decision: WorkflowEventOf<'reviewReturned' | 'reviewWithdrawn'>,
): void {
  const target = findReview(state, decision.submissionId);
  if (target?.review.state !== 'pending') return;
  const { revision, review } = target;
  review.state = decision.kind === 'reviewReturned' ? 'returned' : 'withdrawn';
  review.decision = decision;
  // Another solo device may have submitted the revision since.
  if (isOpen(revision) && review === revision.reviews.at(-1))
    revision.state = decision.kind === 'reviewReturned' ? 'returned' : 'draft';
}

/** Revisions that solo devices started under one number share the draft, so they are discarded together. */
function applyDiscard(state: SopState, discard: WorkflowEventOf<'revisionDiscarded'>): void {
  const target = findRevision(state, discard.revisionId);
  if (!target || !isOpen(target)) return;
  target.discard = discard;
  for (const revision of state.revisions) {
    if (isOpen(revision) && revision.number === target.number) revision.state = 'discarded';
  }
}

/** The id of a split revision may have meant either of its approved texts, so a suspension covers both. */
function applySuspension(state: SopState, suspension: WorkflowEventOf<'revisionSuspended'>): void {
  for (const revision of state.revisions) {
    if (revision.id !== suspension.revisionId && revision.start.id !== suspension.revisionId) continue;
    revision.suspension = suspension;
    revision.suspensionEvents.push(suspension);
  }
}

/** A revision has several when solo devices suspended it concurrently. */
function listOpenSuspensions({ suspensionEvents }: Revision): WorkflowEventOf<'revisionSuspended'>[] {
  const liftedIds = new Set(
    suspensionEvents.flatMap((event) => (event.kind === 'revisionReinstated' ? event.suspensionId : [])),
  );
  return suspensionEvents.flatMap((event) =>
    event.kind === 'revisionSuspended' && !liftedIds.has(event.id) ? event : [],
  );
}

/** Lifts only the suspension that its approver saw. */
function applyReinstatement(state: SopState, reinstatement: WorkflowEventOf<'revisionReinstated'>): void {
  for (const revision of state.revisions) {
    if (!listOpenSuspensions(revision).some(({ id }) => id === reinstatement.suspensionId)) continue;
    revision.suspensionEvents.push(reinstatement);
    revision.suspension = listOpenSuspensions(revision).at(-1) ?? null;
  }
}

function isReplaced(revision: Revision): boolean {
  return revision.state === 'discarded' && revision.discard === null;
}

/** Leaves at most one open revision and one pending review. Only the merged history of solo devices has more. */
function closeConcurrentRevisions({ revisions, approvedRevision }: SopState): void {
  const candidates = revisions.filter(
    (revision) => isOpen(revision) && revision.number > (approvedRevision?.number ?? 0),
  );
  const openRevision =
    candidates.filter((revision) => revision.state === 'in_review').at(-1) ??
    candidates.filter((revision) => revision.reviews.length > 0).at(-1) ??
    candidates.at(-1);
  for (const revision of revisions) {
    if (isOpen(revision) && revision !== openRevision) revision.state = 'discarded';
    for (const review of revision.reviews) {
      if (review.state === 'pending' && review !== openRevision?.reviews.at(-1)) review.state = 'withdrawn';
    }
  }
  // The latest revision stays last, even if the one that it replaced was started after it.
  revisions.sort(
    (left, right) => left.number - right.number || Number(isReplaced(right)) - Number(isReplaced(left)),
  );
}

function applyEvent(state: SopState, event: WorkflowEvent): void {
  switch (event.kind) {
    case 'sopCreated':
    case 'revisionStarted':
      return startRevision(state, event);
    case 'reviewSubmitted':
      return applySubmission(state, event);
    case 'reviewApproved':
      return applyApproval(state, event);
    case 'reviewReturned':
    case 'reviewWithdrawn':
      return applyReturnOrWithdrawal(state, event);
    case 'draftReopened': {
      const revision = findReview(state, event.submissionId)?.revision;
      if (revision?.state === 'returned') revision.state = 'draft';
      return;
    }
    case 'revisionDiscarded':
      return applyDiscard(state, event);
    case 'revisionSuspended':
      return applySuspension(state, event);
    case 'revisionReinstated':
      return applyReinstatement(state, event);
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

function isDecision(event: SopEvent | WorkflowEvent): event is UnsyncedDecision {
  return (
    event.kind === 'reviewApproved' || event.kind === 'reviewReturned' || event.kind === 'revisionReinstated'
  );
}

/** Returns true when `event` would put back into use a revision that is out of use in `state`. */
function isReactivation(state: SopState, event: WorkflowEvent): boolean {
  if (!state.approvedRevision) return false;
  if (event.kind === 'sopUnarchived') return state.archival !== null;
  return event.kind === 'sopRestored' && state.deletion !== null;
}

/**
 * Derives the state from `events` in any order. It never fails: an event whose target is unknown has no
 * effect. `unsyncedEvents`, which the server has not accepted, come last, and their decisions and
 * reactivations do not count.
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
    unsyncedReactivations: [],
    unsyncedPeriodicReviews: [],
  };
  for (const event of [...events].sort(compareEvents)) applyEvent(state, event);
  closeConcurrentRevisions(state);
  const syncedState = { ...state };
  for (const event of [...unsyncedEvents].sort(compareEvents)) {
    if (isDecision(event)) state.unsyncedDecisions.push(event);
    else if (isReactivation(syncedState, event)) state.unsyncedReactivations.push(event);
    else if (event.kind === 'periodicReviewRecorded') state.unsyncedPeriodicReviews.push(event);
    else applyEvent(state, event);
  }
  state.openRevision = state.revisions.filter(isOpen).at(-1) ?? null;
  return state;
}
