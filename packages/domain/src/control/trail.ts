import { RUN_OUTCOME_LABELS } from '../run/labels';
import { findRunRevision } from '../run/run-revision';
import type { TrailEvent } from '../workflow/events';
import { findReview, findRevision, type Revision, type SopState } from '../workflow/sop-state';
import { listPeriodicReviewLines, PERIODIC_REVIEW_OUTCOME_LABELS } from './periodic-review';

export const ACKNOWLEDGEMENT_MEANING_LABEL = 'Read and understood';

export interface TrailEntry {
  event: TrailEvent;
  /** True while a team's server has not accepted the event. */
  isUnsynced: boolean;
}

export interface TrailDescription {
  title: string;
  /** Null for an event on the whole SOP. */
  revision: Revision | null;
  lines: string[];
}

const EVENT_TITLES: Record<TrailEvent['kind'], string> = {
  sopCreated: 'Created',
  revisionStarted: 'Revision started',
  revisionDiscarded: 'Draft discarded',
  reviewSubmitted: 'Submitted for review',
  reviewWithdrawn: 'Withdrawn from review',
  reviewApproved: 'Approved',
  reviewReturned: 'Returned',
  draftReopened: 'Draft reopened',
  revisionSuspended: 'Suspended',
  revisionReinstated: 'Reinstated',
  periodicReviewRecorded: 'Reviewed',
  sopArchived: 'Archived',
  sopUnarchived: 'Moved to the Library',
  sopDeleted: 'Moved to Trash',
  sopRestored: 'Restored from Trash',
  sopPurged: 'Erased',
  commentAdded: 'Comment',
  conflictLogged: 'Conflicting edit set aside',
  checklistRunEnded: 'Run',
  problemResolved: 'Problem resolved',
  revisionAcknowledged: ACKNOWLEDGEMENT_MEANING_LABEL,
};

function getEventTitle(event: TrailEvent): string {
  if (event.kind === 'reviewApproved' && event.isSelfApproval) return 'Self-approved';
  if (event.kind === 'periodicReviewRecorded') return PERIODIC_REVIEW_OUTCOME_LABELS[event.outcome];
  if (event.kind === 'checklistRunEnded') return `Run: ${RUN_OUTCOME_LABELS[event.run.outcome]}`;
  return EVENT_TITLES[event.kind];
}

function findEventRevision(state: SopState, event: TrailEvent): Revision | null {
  if ('revisionId' in event) return findRevision(state, event.revisionId);
  if ('submissionId' in event) return findReview(state, event.submissionId)?.revision ?? null;
  if (event.kind === 'checklistRunEnded') return findRunRevision(state, event.run);
  if (event.kind !== 'revisionReinstated') return findRevision(state, event.id);
  const isSuspendedBy = ({ suspensionEvents }: Revision): boolean =>
    suspensionEvents.some(({ id }) => id === event.suspensionId);
  return state.revisions.find(isSuspendedBy) ?? null;
}

function listEventLines(event: TrailEvent): string[] {
  if (event.kind === 'reviewSubmitted')
    return [event.changeSummary, event.editorNames ? `Edited by ${event.editorNames.join(', ')}` : ''];
  if (event.kind === 'periodicReviewRecorded') return listPeriodicReviewLines(event);
  if (event.kind === 'checklistRunEnded')
    return [
      event.run.stopReason,
      event.run.handoverNote,
      ...event.run.problems.map(({ note }) => `Problem: ${note}`),
    ];
  if (event.kind === 'commentAdded') return [event.text];
  if (event.kind === 'problemResolved') return [event.note];
  if (event.kind === 'conflictLogged')
    return typeof event.losingValue === 'string' ? [event.losingValue] : [];
  return 'reason' in event ? [event.reason] : [];
}

/** Describes `event`, of an SOP in `state`, for History and the audit report. */
export function describeTrailEvent(state: SopState, event: TrailEvent): TrailDescription {
  return {
    title: getEventTitle(event),
    revision: findEventRevision(state, event),
    lines: listEventLines(event).filter(Boolean),
  };
}
