import { computeContentHash, parseContentJson } from '../content/content-hash';
import { validateSubmission } from '../content/validate-submission';
import type { Member, Role, WorkspaceMode } from '../workspace';
import type { SopEvent } from './events';
import { findReview, findRevision, isSopActive, type SopState } from './sop-state';

export type EventRejection =
  | 'role_missing'
  | 'name_missing'
  | 'sop_inactive'
  | 'target_not_current'
  | 'review_pending'
  | 'content_invalid'
  | 'content_hash_mismatch'
  | 'text_missing'
  | 'self_approval';

export interface ActingMember extends Member {
  workspaceMode: WorkspaceMode;
}

type EventOf<Kind extends SopEvent['kind']> = Extract<SopEvent, { kind: Kind }>;

/** An owner may create every event. */
const PERMITTED_ROLES: Record<SopEvent['kind'], Role[]> = {
  sopCreated: ['author'],
  revisionStarted: ['author'],
  revisionDiscarded: ['author'],
  reviewSubmitted: ['author'],
  reviewWithdrawn: ['author'],
  draftReopened: ['author'],
  reviewApproved: ['approver'],
  reviewReturned: ['approver'],
  revisionSuspended: ['approver'],
  revisionReinstated: ['approver'],
  sopArchived: ['approver'],
  sopUnarchived: ['approver'],
  sopDeleted: ['author'],
  sopRestored: ['author'],
  sopPurged: [],
  commentAdded: ['author', 'approver'],
  checklistRunEnded: ['reader', 'author', 'approver'],
};

/** The events whose actor's name a record prints. */
const SIGNED_EVENT_KINDS = new Set<SopEvent['kind']>([
  'reviewSubmitted',
  'reviewApproved',
  'reviewReturned',
  'revisionSuspended',
  'revisionReinstated',
  'commentAdded',
  'checklistRunEnded',
]);

function hasPermittedRole(state: SopState, event: SopEvent, member: Member): boolean {
  if (member.roles.includes('owner')) return true;
  if ((event.kind === 'sopDeleted' || event.kind === 'sopRestored') && state.approvedRevision) return false;
  return PERMITTED_ROLES[event.kind].some((role) => member.roles.includes(role));
}

function requireCurrent(isCurrent: boolean): EventRejection | null {
  return isCurrent ? null : 'target_not_current';
}

function requireText(text: string): EventRejection | null {
  return text.trim() === '' ? 'text_missing' : null;
}

function requirePendingReview(state: SopState, submissionId: string): EventRejection | null {
  const target = findReview(state, submissionId);
  return requireCurrent(target?.review.state === 'pending' && target.revision.state === 'in_review');
}

function validateSubmissionEvent(
  { openRevision }: SopState,
  event: EventOf<'reviewSubmitted'>,
): EventRejection | null {
  if (openRevision?.id !== event.revisionId) return 'target_not_current';
  if (openRevision.state === 'in_review') return 'review_pending';
  if (openRevision.state !== 'draft') return 'target_not_current';
  if (computeContentHash(event.contentJson) !== event.contentHash) return 'content_hash_mismatch';
  if (validateSubmission(parseContentJson(event.contentJson)).length > 0) return 'content_invalid';
  return openRevision.number > 1 ? requireText(event.changeSummary) : null;
}

/** Returns true when `memberId` submitted the review or started its revision. */
export function isOwnSubmission(state: SopState, submissionId: string, memberId: string): boolean {
  const target = findReview(state, submissionId);
  return (
    target?.review.submission.actor.memberId === memberId ||
    target?.revision.start.actor.memberId === memberId
  );
}

function validateApprovalEvent(
  state: SopState,
  event: EventOf<'reviewApproved'>,
  member: ActingMember,
): EventRejection | null {
  if (findReview(state, event.submissionId)?.review.submission.contentHash !== event.contentHash)
    return 'content_hash_mismatch';
  const isSelfApproval = isOwnSubmission(state, event.submissionId, member.id);
  if (isSelfApproval !== event.isSelfApproval) return 'self_approval';
  return isSelfApproval && member.workspaceMode === 'team' ? 'self_approval' : null;
}

function validateTransition(state: SopState, event: SopEvent, member: ActingMember): EventRejection | null {
  const { approvedRevision, openRevision } = state;
  const inactiveRejection = isSopActive(state) ? null : 'sop_inactive';

  switch (event.kind) {
    case 'sopCreated':
      return requireCurrent(state.revisions.length === 0);
    case 'revisionStarted':
      return (
        inactiveRejection ??
        requireCurrent(!openRevision && approvedRevision?.id === event.previousRevisionId)
      );
    case 'revisionDiscarded':
      if (openRevision?.state === 'in_review') return 'review_pending';
      return (
        inactiveRejection ??
        requireCurrent(approvedRevision !== null && openRevision?.id === event.revisionId)
      );
    case 'reviewSubmitted':
      return inactiveRejection ?? validateSubmissionEvent(state, event);
    case 'reviewWithdrawn':
      return inactiveRejection ?? requirePendingReview(state, event.submissionId);
    case 'reviewApproved':
      return (
        inactiveRejection ??
        requirePendingReview(state, event.submissionId) ??
        validateApprovalEvent(state, event, member)
      );
    case 'reviewReturned':
      return (
        inactiveRejection ?? requirePendingReview(state, event.submissionId) ?? requireText(event.reason)
      );
    case 'draftReopened':
      return (
        inactiveRejection ??
        requireCurrent(
          openRevision?.state === 'returned' &&
            openRevision.reviews.at(-1)?.submission.id === event.submissionId,
        )
      );
    case 'revisionSuspended':
      return (
        inactiveRejection ??
        requireCurrent(approvedRevision?.id === event.revisionId && !approvedRevision.suspension) ??
        requireText(event.reason)
      );
    case 'revisionReinstated':
      return (
        inactiveRejection ??
        requireCurrent(approvedRevision?.suspension?.id === event.suspensionId) ??
        requireText(event.reason)
      );
    case 'sopArchived':
      return inactiveRejection;
    case 'sopUnarchived':
      return requireCurrent(state.archival !== null && state.deletion === null);
    case 'sopDeleted':
      return requireCurrent(state.deletion === null);
    case 'sopRestored':
    case 'sopPurged':
      return requireCurrent(state.deletion !== null);
    case 'commentAdded':
      return (
        inactiveRejection ??
        requireCurrent(findReview(state, event.submissionId) !== null) ??
        requireText(event.text)
      );
    case 'checklistRunEnded':
      // The work took place, so its record is accepted even if the revision is no longer in use.
      return requireCurrent(findRevision(state, event.run.revisionId)?.state === 'approved');
  }
}

/** Returns why `member` may not add `event` to an SOP in `state`, or null when they may. */
export function validateEvent(state: SopState, event: SopEvent, member: ActingMember): EventRejection | null {
  if (event.actor.memberId !== member.id || !hasPermittedRole(state, event, member)) return 'role_missing';
  if (SIGNED_EVENT_KINDS.has(event.kind) && event.actor.name.trim() === '') return 'name_missing';
  if (state.isPurged) return 'sop_inactive';
  if (state.revisions.length === 0 && event.kind !== 'sopCreated') return 'target_not_current';
  return validateTransition(state, event, member);
}
