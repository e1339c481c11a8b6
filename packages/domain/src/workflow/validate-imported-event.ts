import { computeContentHash } from '../content/content-hash';
import type { SopEvent } from './events';
import { findReview, type SopState } from './sop-state';
import { isOwnSubmission, isSubmittableJson, type EventRejection } from './validate-event';

/** Marks the id of a member of the team whose backup a new team was started from. No server creates such an id. */
const FORMER_MEMBER_PREFIX = 'former-';

export function isFormerMemberId(memberId: string): boolean {
  return memberId.startsWith(FORMER_MEMBER_PREFIX);
}

export function createFormerMemberId(memberId: string): string {
  return isFormerMemberId(memberId) ? memberId : FORMER_MEMBER_PREFIX + memberId;
}

/**
 * Checks an event of a history that is imported into a new team. Transitions are not checked: the history
 * may be merged from several solo devices, each of which validated its events against its own state.
 */
export function validateImportedEvent(state: SopState, event: SopEvent): EventRejection | null {
  if ((state.revisions.length === 0) !== (event.kind === 'sopCreated')) return 'target_not_current';
  if (event.kind === 'reviewSubmitted') {
    if (computeContentHash(event.contentJson) !== event.contentHash) return 'content_hash_mismatch';
    return isSubmittableJson(event.contentJson) ? null : 'content_invalid';
  }
  if (event.kind !== 'reviewApproved') return null;
  if (findReview(state, event.submissionId)?.review.submission.contentHash !== event.contentHash)
    return 'content_hash_mismatch';
  const isSelfApproval = isOwnSubmission(state, event.submissionId, event.actor.memberId);
  return isSelfApproval === event.isSelfApproval ? null : 'self_approval';
}
