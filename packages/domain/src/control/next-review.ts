import { DEFAULT_REVIEW_INTERVAL_MONTHS } from '../content/limits';
import type { SopContent } from '../content/schema';
import { addDays, addMonths, getCalendarDate, type CalendarDate } from '../time';
import { compareEvents, type EventStamp, type WorkflowEventOf } from '../workflow/events';
import type { Revision, SopState } from '../workflow/sop-state';

/** 29 CFR 1910.147(c)(6)(i) asks for an inspection at least annually. */
const MAX_INSPECTION_INTERVAL_MONTHS = 12;
const MAX_REVIEW_INTERVAL_MONTHS = 60;
const REVIEW_INTERVALS_MONTHS = [3, 6, DEFAULT_REVIEW_INTERVAL_MONTHS, 24, 36, MAX_REVIEW_INTERVAL_MONTHS];

/** A review is due for this many days before its date. */
export const REVIEW_NOTICE_DAYS = 30;
/** The calendar dates of two zones differ by at most this many days. */
export const MAX_ZONE_DIFFERENCE_DAYS = 2;

type ReviewedContent = Pick<SopContent, 'documentType' | 'reviewIntervalMonths'>;
type PeriodicReviewEvent = WorkflowEventOf<'periodicReviewRecorded'>;

export interface NextReview {
  dueDate: CalendarDate;
  /** The date of the last approval, review or inspection from which an interval counts. */
  startDate: CalendarDate;
  /** True when a lockout's annual inspection comes before the review of its text. */
  isInspectionOnly: boolean;
  /** True when a review has asked for a revision, and none has been approved since. */
  isRevisionNeeded: boolean;
}

export type ReviewDueStatus = 'scheduled' | 'due' | 'overdue';

export const REVIEW_DUE_LABELS: Record<ReviewDueStatus, string> = {
  scheduled: 'Up to date',
  due: 'Review due',
  overdue: 'Review overdue',
};

function getMaxIntervalMonths({ documentType }: Pick<SopContent, 'documentType'>): number {
  return documentType === 'lockout_tagout' ? MAX_INSPECTION_INTERVAL_MONTHS : MAX_REVIEW_INTERVAL_MONTHS;
}

export function listReviewIntervalsMonths(content: Pick<SopContent, 'documentType'>): number[] {
  return REVIEW_INTERVALS_MONTHS.filter((monthCount) => monthCount <= getMaxIntervalMonths(content));
}

/** Returns the interval that applies, which for a lockout is at most a year whatever the content says. */
export function getReviewIntervalMonths(content: ReviewedContent): number {
  return Math.min(content.reviewIntervalMonths, getMaxIntervalMonths(content));
}

/** An event cannot have happened after the server received it, whatever the device's clock said. */
function getEventDate({ time, receivedAtMs = time.timeMs }: EventStamp): CalendarDate {
  return getCalendarDate({ ...time, timeMs: Math.min(time.timeMs, receivedAtMs) });
}

function getReviewDate(event: PeriodicReviewEvent): CalendarDate {
  const eventDate = getEventDate(event);
  return event.inspection && event.inspection.date < eventDate ? event.inspection.date : eventDate;
}

/** Returns the accepted periodic reviews of all revisions, oldest first. */
export function listPeriodicReviews(state: Pick<SopState, 'revisions'>): PeriodicReviewEvent[] {
  return state.revisions.flatMap((revision) => revision.periodicReviews).sort(compareEvents);
}

/** Approving a revision inspects nobody's work, so only the first approval starts the year. */
function findInspectionStartDate(state: SopState): CalendarDate | null {
  const inspectionEvent = listPeriodicReviews(state).findLast((event) => event.inspection !== null);
  if (inspectionEvent) return getReviewDate(inspectionEvent);
  const firstApproval = state.revisions.find((revision) => revision.approval)?.approval;
  return firstApproval ? getEventDate(firstApproval) : null;
}

/** Returns the review that asked for a revision of `revision`, unless a later one found that none is needed. */
function findRevisionRequest(revision: Revision): PeriodicReviewEvent | null {
  const latestReview = revision.periodicReviews.at(-1);
  return latestReview?.outcome === 'revision_needed' ? latestReview : null;
}

/**
 * Returns the next review of the approved revision, whose content is `content`, or null when none is approved.
 * It counts from the last review in event order, not the latest date, so a new review corrects a wrong clock's.
 */
export function computeNextReview(state: SopState, content: ReviewedContent): NextReview | null {
  const revision = state.approvedRevision;
  if (!revision?.approval) return null;
  const confirmation = revision.periodicReviews.findLast((event) => event.outcome === 'no_change');
  const startDate = confirmation ? getReviewDate(confirmation) : getEventDate(revision.approval);
  const textReview = {
    dueDate: addMonths(startDate, getReviewIntervalMonths(content)),
    startDate,
    isInspectionOnly: false,
    isRevisionNeeded: findRevisionRequest(revision) !== null,
  };

  const inspectionStartDate = content.documentType === 'lockout_tagout' && findInspectionStartDate(state);
  if (!inspectionStartDate) return textReview;
  const inspectionDueDate = addMonths(inspectionStartDate, MAX_INSPECTION_INTERVAL_MONTHS);
  const isInspectionOnly = inspectionDueDate < textReview.dueDate;
  return {
    ...textReview,
    dueDate: isInspectionOnly ? inspectionDueDate : textReview.dueDate,
    startDate: inspectionStartDate > startDate ? inspectionStartDate : startDate,
    isInspectionOnly,
  };
}

/** Returns true when the interval counts from a date that has not come yet, so some device's clock was wrong. */
export function isStartDateInFuture(
  { startDate }: Pick<NextReview, 'startDate'>,
  currentDate: CalendarDate,
): boolean {
  return startDate > addDays(currentDate, MAX_ZONE_DIFFERENCE_DAYS);
}

export function getReviewDueStatus(
  nextReview: Omit<NextReview, 'isInspectionOnly'>,
  currentDate: CalendarDate,
): ReviewDueStatus {
  if (nextReview.dueDate < currentDate) return 'overdue';
  const isDue =
    nextReview.dueDate <= addDays(currentDate, REVIEW_NOTICE_DAYS) ||
    nextReview.isRevisionNeeded ||
    isStartDateInFuture(nextReview, currentDate);
  return isDue ? 'due' : 'scheduled';
}
