import type { SopEvent } from './events';
import { findReview, type SopState } from './sop-state';

/** These say that a revision is in use or in progress, or are its records. None holds unapproved text. */
export const READER_EVENT_KINDS: SopEvent['kind'][] = [
  'sopCreated',
  'revisionStarted',
  'revisionDiscarded',
  'reviewApproved',
  'revisionSuspended',
  'revisionReinstated',
  'sopArchived',
  'sopUnarchived',
  'sopDeleted',
  'sopRestored',
  'checklistRunEnded',
  'problemResolved',
  'revisionAcknowledged',
  'periodicReviewRecorded',
];

/** Returns true when a member who is only a reader may receive `event`, of an SOP in `state`. */
export function isVisibleToReader(state: SopState, event: Pick<SopEvent, 'id' | 'kind'>): boolean {
  if (!state.approvedRevision) return false;
  if (event.kind === 'reviewSubmitted') return findReview(state, event.id)?.review.state === 'approved';
  return READER_EVENT_KINDS.includes(event.kind);
}
