import { MS_PER_MINUTE } from '@sop/domain';
import type { Selectable } from 'kysely';

import { runTransaction, type Client } from '../client';
import type { JobFailureReason, JobKind, Tables } from '../database/tables';
import { writeInChunks } from '../database/write-in-chunks';

/** A job is identified by its kind and its subject, such as a photo's id. */
export type Job = Selectable<Tables['jobs']>;

const FIRST_RETRY_DELAYS_MS = [30_000, 2 * MS_PER_MINUTE];
const MAX_RETRY_DELAY_MS = 10 * MS_PER_MINUTE;

/** A job that repeats after a success never waits longer than this. */
const MAX_REPEAT_DELAY_MS = 1000;

/** Returns the wait after failure number `failureCount`: 30 s, 2 min, then always 10 min. */
export function computeRetryDelay(failureCount: number): number {
  return FIRST_RETRY_DELAYS_MS[failureCount - 1] ?? MAX_RETRY_DELAY_MS;
}

/** A job that is already queued becomes due now, with a new `token`. */
export function enqueueJobs(
  { database, generateId }: Client,
  kind: JobKind,
  subjectIds: string[],
): Promise<void> {
  const token = generateId();
  return writeInChunks(subjectIds, (ids) =>
    database
      .replaceInto('jobs')
      .values(ids.map((subjectId) => ({ kind, subjectId, token, dueAtMs: 0 })))
      .execute(),
  );
}

/** Makes every job due now, as a reconnect and "Sync now" do. */
export function makeJobsDue(client: Client): Promise<void> {
  return runTransaction(client, async ({ database }) => {
    await database.updateTable('jobs').set({ dueAtMs: 0 }).execute();
  });
}

/** Returns the jobs of `kind` that are due soonest, first. */
export function listJobs({ database }: Client, kind: JobKind, limit = -1): Promise<Job[]> {
  return database
    .selectFrom('jobs')
    .selectAll()
    .where('kind', '=', kind)
    .orderBy('dueAtMs')
    .limit(limit)
    .execute();
}

/** A wait beyond the job's own delay means that the clock has gone back, so the job is due. */
export function computeWaitMs(job: Job, timeMs: number): number {
  const waitMs = job.dueAtMs - timeMs;
  const longestWaitMs = job.failureCount > 0 ? computeRetryDelay(job.failureCount) : MAX_REPEAT_DELAY_MS;
  return waitMs > longestWaitMs ? 0 : Math.max(0, waitMs);
}

/** Returns true when the last run of `job` succeeded and asked for another, and nothing has made it due since. */
export function isJobRepeating({ failureCount, dueAtMs }: Job): boolean {
  return failureCount === 0 && dueAtMs > 0;
}

export type JobOutcome =
  { status: 'done' } | { status: 'repeat'; delayMs: number } | { status: 'failed'; reason: JobFailureReason };

/** It has no effect on a job that was queued again during its run, which therefore runs again. */
export async function recordJobOutcome(client: Client, job: Job, outcome: JobOutcome): Promise<void> {
  // The sync repeats after every page. Its runner keeps the pause, which spares a flush and a refresh of each screen.
  if (outcome.status === 'repeat' && isJobRepeating(job)) return;
  return runTransaction(client, async ({ database, clock }) => {
    if (outcome.status === 'done') {
      await database
        .deleteFrom('jobs')
        .where('kind', '=', job.kind)
        .where('subjectId', '=', job.subjectId)
        .where('token', '=', job.token)
        .execute();
      return;
    }
    const failureCount = outcome.status === 'failed' ? job.failureCount + 1 : 0;
    const delayMs = outcome.status === 'failed' ? computeRetryDelay(failureCount) : outcome.delayMs;
    await database
      .updateTable('jobs')
      .set({
        failureCount,
        failureReason: outcome.status === 'failed' ? outcome.reason : null,
        dueAtMs: clock.getTime().timeMs + delayMs,
      })
      .where('kind', '=', job.kind)
      .where('subjectId', '=', job.subjectId)
      .where('token', '=', job.token)
      .execute();
  });
}
