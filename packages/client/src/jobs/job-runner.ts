import { subscribeToCommits, type Client } from '../client';
import type { JobFailureReason, JobKind } from '../database/tables';
import { ServerError } from '../server/server-error';
import {
  computeRetryDelay,
  computeWaitMs,
  isJobRepeating,
  listJobs,
  recordJobOutcome,
  type Job,
  type JobOutcome,
} from './job-queue';

/** It resolves with a delay to run again after, or with nothing when the job is done. To be retried, it rejects or names its failure. */
export type JobHandler = (
  subjectId: string,
  signal: AbortSignal,
) => Promise<{ repeatAfterMs: number } | { failureReason: JobFailureReason } | void>;

/** Returns the pause before a job that repeats may run again, and otherwise 0. */
async function runJob(client: Client, job: Job, handler: JobHandler, signal: AbortSignal): Promise<number> {
  let outcome: JobOutcome;
  try {
    const result = await handler(job.subjectId, signal);
    if (!result) outcome = { status: 'done' };
    else if ('failureReason' in result) outcome = { status: 'failed', reason: result.failureReason };
    else outcome = { status: 'repeat', delayMs: result.repeatAfterMs };
  } catch (error) {
    if (signal.aborted) return 0;
    if (!(error instanceof ServerError)) console.warn(error);
    outcome = { status: 'failed', reason: error instanceof ServerError ? error.reason : 'device_error' };
  }
  await recordJobOutcome(client, job, outcome);
  return outcome.status === 'repeat' ? outcome.delayMs : 0;
}

/** Runs each job of `kind` once, whether or not it is due. With `skipFailed`, only those that have not failed. */
export async function runJobsOnce(
  client: Client,
  kind: JobKind,
  handler: JobHandler,
  { skipFailed = false } = {},
): Promise<void> {
  const { signal } = new AbortController();
  for (const job of await listJobs(client, kind))
    if (!skipFailed || job.failureCount === 0) await runJob(client, job, handler, signal);
}

/** Runs the jobs of `kind` as they become due, one at a time, until `signal` aborts. It never rejects. */
export async function runJobsUntilAborted(
  client: Client,
  kind: JobKind,
  handler: JobHandler,
  signal: AbortSignal,
): Promise<void> {
  let wake = (): void => {};
  let pauseEndMs = 0;
  const getTimeMs = (): number => client.clock.getTime().timeMs;
  const unsubscribe = subscribeToCommits(client, () => wake());
  signal.addEventListener('abort', () => wake());

  while (!signal.aborted) {
    // Created before the read, so that a commit during the read ends the wait too.
    const woken = new Promise<void>((resolve) => (wake = resolve));
    let waitMs: number | null;
    try {
      const [job] = await listJobs(client, kind, 1);
      waitMs = job
        ? computeWaitMs(isJobRepeating(job) ? { ...job, dueAtMs: pauseEndMs } : job, getTimeMs())
        : null;
      if (job && waitMs === 0) {
        const pauseMs = await runJob(client, job, handler, signal);
        pauseEndMs = getTimeMs() + pauseMs;
      }
    } catch (error) {
      // The queue itself cannot be written, as on a full disk.
      console.warn(error);
      waitMs = computeRetryDelay(1);
    }
    if (waitMs === 0 || signal.aborted) continue;
    const timer = waitMs === null ? undefined : setTimeout(wake, waitMs);
    await woken;
    clearTimeout(timer);
  }
  unsubscribe();
}
