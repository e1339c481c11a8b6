import type { RevisionView } from '@sop/client';
import {
  computeNextReview,
  formatCalendarDate,
  getCalendarDate,
  getReviewDueStatus,
  isSopActive,
  isStartDateInFuture,
  type CalendarDate,
  type NextReview,
  type ReviewDueStatus,
} from '@sop/domain';

import { useCurrentTime } from '../../data/use-current-time';

export interface NextReviewSummary {
  dueDate: CalendarDate;
  status: ReviewDueStatus;
  /** Why the review is due. Empty when its date says it all. */
  reason: string;
}

function formatReason(nextReview: NextReview, currentDate: CalendarDate): string {
  if (isStartDateInFuture(nextReview, currentDate))
    return `Its last approval or review is dated ${formatCalendarDate(nextReview.startDate)}, so a phone’s clock was wrong.`;
  if (nextReview.isRevisionNeeded) return 'The last review found that it needs a revision.';
  return nextReview.isInspectionOnly ? 'A new revision does not replace a lockout’s yearly inspection.' : '';
}

/** `view` is of the approved revision. An SOP that is archived or in Trash has no next review. */
export function useNextReview({ state, content }: RevisionView): NextReviewSummary | null {
  const currentDate = getCalendarDate(useCurrentTime());
  const nextReview = isSopActive(state) ? computeNextReview(state, content) : null;
  return (
    nextReview && {
      dueDate: nextReview.dueDate,
      status: getReviewDueStatus(nextReview, currentDate),
      reason: formatReason(nextReview, currentDate),
    }
  );
}
