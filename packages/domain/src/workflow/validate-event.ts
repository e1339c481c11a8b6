import { ZodError } from 'zod';

import { computeContentHash, parseContentJson } from '../content/content-hash';
import { normalizeContent } from '../content/normalize';
import type { SopContent } from '../content/schema';
import { validateSubmission } from '../content/validate-submission';
import { listPeriodicReviewProblems } from '../control/periodic-review';
import { isJsonEqual } from '../draft/field-map';
import { getCalendarDate } from '../time';
import { hasPermission, type Member, type Permission, type WorkspaceMode } from '../workspace';
import type { SopEvent } from './events';
import { findReview, findRevision, findUnsyncedDecision, isSopActive, type SopState } from './sop-state';

export const EVENT_REJECTIONS = [
  'role_missing',
  'name_missing',
  'sop_inactive',
  'target_not_current',
  'review_pending',
  'decision_unsynced',
  'content_invalid',
  'content_hash_mismatch',
  'text_missing',
  'self_approval',
] as const;
export type EventRejection = (typeof EVENT_REJECTIONS)[number];

export interface ActingMember extends Pick<Member, 'id' | 'roles' | 'isReadOnly'> {
  workspaceMode: WorkspaceMode;
}

type EventOf<Kind extends SopEvent['kind']> = Extract<SopEvent, { kind: Kind }>;

/** Null marks an event that every member may create. */
const REQUIRED_PERMISSIONS: Record<SopEvent['kind'], Permission | null> = {
  sopCreated: 'editDrafts',
  revisionStarted: 'editDrafts',
  revisionDiscarded: 'editDrafts',
  reviewSubmitted: 'editDrafts',
  reviewWithdrawn: 'editDrafts',
  draftReopened: 'editDrafts',
  reviewApproved: 'approve',
  reviewReturned: 'approve',
  revisionSuspended: 'approve',
  revisionReinstated: 'approve',
  sopArchived: 'approve',
  sopUnarchived: 'approve',
  sopDeleted: 'editDrafts',
  sopRestored: 'editDrafts',
  sopPurged: 'manageWorkspace',
  commentAdded: 'comment',
  conflictLogged: 'manageWorkspace',
  checklistRunEnded: null,
  problemResolved: 'comment',
  revisionAcknowledged: null,
  periodicReviewRecorded: 'approve',
};

/** In a team, only the server creates these. */
const SERVER_EVENT_KINDS = new Set<SopEvent['kind']>(['sopPurged', 'conflictLogged']);

/** The events whose actor's name a record prints. */
const SIGNED_EVENT_KINDS = new Set<SopEvent['kind']>([
  'reviewSubmitted',
  'reviewApproved',
  'reviewReturned',
  'revisionSuspended',
  'revisionReinstated',
  'commentAdded',
  'checklistRunEnded',
  'problemResolved',
  'revisionAcknowledged',
  'periodicReviewRecorded',
]);

/** An author may delete and restore only an SOP that was never approved. */
export function canDeleteSop(state: SopState, member: Pick<Member, 'roles'>): boolean {
  return hasPermission(member, state.approvedRevision ? 'manageWorkspace' : 'editDrafts');
}

function hasPermittedRole(state: SopState, event: SopEvent, member: ActingMember): boolean {
  if (member.isReadOnly) return false;
  if (member.workspaceMode === 'team' && SERVER_EVENT_KINDS.has(event.kind)) return false;
  if (event.kind === 'sopDeleted' || event.kind === 'sopRestored') return canDeleteSop(state, member);
  const permission = REQUIRED_PERMISSIONS[event.kind];
  return permission === null || hasPermission(member, permission);
}

function requireCurrent(isCurrent: boolean): EventRejection | null {
  return isCurrent ? null : 'target_not_current';
}

function requireText(text: string): EventRejection | null {
  return text.trim() === '' ? 'text_missing' : null;
}

function requirePendingReview(state: SopState, submissionId: string): EventRejection | null {
  if (findUnsyncedDecision(state, submissionId)) return 'decision_unsynced';
  const target = findReview(state, submissionId);
  return requireCurrent(target?.review.state === 'pending' && target.revision.state === 'in_review');
}

/** A run and a diff identify an item by its id, so completing one step must not complete another. */
function hasUniqueItemIds({ steps, ppeItems, safetyNotes, energySources, references }: SopContent): boolean {
  const checks = steps.flatMap((step) => step.checklist);
  return [steps, checks, ppeItems, safetyNotes, energySources, references].every(
    (items) => new Set(items.map(({ id }) => id)).size === items.length,
  );
}

/** A submission is shown as it is stored, so it must already be normalized. */
export function isSubmittableJson(contentJson: string): boolean {
  try {
    const content = parseContentJson(contentJson);
    return (
      isJsonEqual(normalizeContent(content), content) &&
      hasUniqueItemIds(content) &&
      validateSubmission(content).length === 0
    );
  } catch (error) {
    if (error instanceof SyntaxError || error instanceof ZodError) return false;
    throw error;
  }
}

function validateSubmissionEvent(
  { openRevision }: SopState,
  event: EventOf<'reviewSubmitted'>,
): EventRejection | null {
  if (openRevision?.id !== event.revisionId) return 'target_not_current';
  if (openRevision.state === 'in_review') return 'review_pending';
  if (openRevision.state !== 'draft') return 'target_not_current';
  if (computeContentHash(event.contentJson) !== event.contentHash) return 'content_hash_mismatch';
  if (!isSubmittableJson(event.contentJson)) return 'content_invalid';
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

/** The member did read the revision, so the signature is accepted even if the revision is no longer in use. */
function validateAcknowledgementEvent(
  state: SopState,
  event: EventOf<'revisionAcknowledged'>,
): EventRejection | null {
  const approval = findRevision(state, event.revisionId)?.approval;
  if (!approval) return 'target_not_current';
  return approval.contentHash === event.contentHash ? null : 'content_hash_mismatch';
}

function validatePeriodicReviewEvent(
  { approvedRevision }: SopState,
  event: EventOf<'periodicReviewRecorded'>,
): EventRejection | null {
  if (approvedRevision?.id !== event.revisionId) return 'target_not_current';
  if (approvedRevision.suspension && event.outcome === 'no_change') return 'target_not_current';
  return listPeriodicReviewProblems(event, getCalendarDate(event.time)).length > 0 ? 'content_invalid' : null;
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
      if (findUnsyncedDecision(state, event.suspensionId)) return 'decision_unsynced';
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
    case 'problemResolved':
      return requireCurrent(approvedRevision !== null) ?? requireText(event.note);
    case 'revisionAcknowledged':
      return validateAcknowledgementEvent(state, event);
    case 'periodicReviewRecorded':
      return inactiveRejection ?? validatePeriodicReviewEvent(state, event);
    case 'conflictLogged':
      return null;
    case 'checklistRunEnded':
      // The work took place, so its record is accepted even if the revision is no longer in use.
      return requireCurrent(
        event.run.id === event.id && findRevision(state, event.run.revisionId)?.state === 'approved',
      );
  }
}

/** Returns why `member` may not add `event` to an SOP in `state`, or null when they may. */
export function validateEvent(state: SopState, event: SopEvent, member: ActingMember): EventRejection | null {
  if (event.actor.memberId !== member.id || !hasPermittedRole(state, event, member)) return 'role_missing';
  if (SIGNED_EVENT_KINDS.has(event.kind) && event.actor.name.trim() === '') return 'name_missing';
  if (state.isPurged) return 'sop_inactive';
  if (state.revisions.length === 0 && event.kind !== 'sopCreated') return 'target_not_current';
  if (state.unsyncedReactivations.some(({ kind }) => kind === event.kind)) return 'decision_unsynced';
  return validateTransition(state, event, member);
}
