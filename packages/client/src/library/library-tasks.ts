import {
  addDays,
  getCalendarDate,
  getReviewDueStatus,
  MAX_ZONE_DIFFERENCE_DAYS,
  REVIEW_NOTICE_DAYS,
  type CalendarDate,
  type ReviewDueStatus,
} from '@sop/domain';
import { sql, type RawBuilder, type SqlBool } from 'kysely';

import type { Client } from '../client';
import type { Tables } from '../database/tables';

/** "review_due" includes the overdue reviews. */
export type LibraryTask = 'review_due' | 'review_overdue' | 'unsigned';

type ReviewColumns = Pick<Tables['libraryRows'], 'reviewDueDate' | 'reviewStartDate' | 'isRevisionNeeded'>;

export function getRowReviewStatus(row: ReviewColumns, currentDate: CalendarDate): ReviewDueStatus | null {
  const { reviewDueDate: dueDate, reviewStartDate: startDate } = row;
  if (dueDate === null || startDate === null) return null;
  return getReviewDueStatus(
    { dueDate, startDate, isRevisionNeeded: Boolean(row.isRevisionNeeded) },
    currentDate,
  );
}

/** Returns a condition on `libraryRows`. The two on reviews are the SQL form of `getReviewDueStatus`. */
export function createTaskCondition(task: LibraryTask, currentDate: CalendarDate): RawBuilder<SqlBool> {
  switch (task) {
    case 'review_overdue':
      return sql`(review_due_date < ${currentDate})`;
    case 'review_due':
      return sql`(review_due_date <= ${addDays(currentDate, REVIEW_NOTICE_DAYS)} or is_revision_needed
        or review_start_date > ${addDays(currentDate, MAX_ZONE_DIFFERENCE_DAYS)})`;
    case 'unsigned':
      return sql`is_unsigned`;
  }
}

export async function countLibraryTasks({ database, clock }: Client): Promise<Record<LibraryTask, number>> {
  const currentDate = getCalendarDate(clock.getTime());
  const countRows = (task: LibraryTask): RawBuilder<number> =>
    sql`count(*) filter (where ${createTaskCondition(task, currentDate)})`;
  const row = await database
    .selectFrom('libraryRows')
    .select([
      countRows('review_due').as('dueCount'),
      countRows('review_overdue').as('overdueCount'),
      countRows('unsigned').as('unsignedCount'),
    ])
    .executeTakeFirstOrThrow();
  return { review_due: row.dueCount, review_overdue: row.overdueCount, unsigned: row.unsignedCount };
}
