import { listUnfinishedRuns, stopRun, type Client, type UnfinishedRun } from '@sop/client';
import { findFailedCriticalStep } from '@sop/domain';

/** After a critical check fails, the user has this long to give a reason or to correct a mistake. */
export const FAILURE_TIMEOUT_MINUTES = 10;

const ABANDONED_RUN_REASON = 'A critical check failed, and the run was left without a reason.';

/** Returns the time of the last answer of the failed critical step, or null when no critical step has failed. */
function findFailureTimeMs({ run, content }: UnfinishedRun): number | null {
  const step = findFailedCriticalStep(run, content);
  return step && Math.max(...step.checklist.map((item) => run.answers[item.id]?.answeredAtMs ?? 0));
}

/**
 * Records as failed each unfinished run whose critical failure is at least `minAgeMs` old, and returns those
 * runs. Only a recorded run syncs, and so reaches the approvers.
 */
export async function recordAbandonedRuns(client: Client, minAgeMs: number): Promise<UnfinishedRun[]> {
  const { timeMs } = client.clock.getTime();
  const abandonedRuns = (await listUnfinishedRuns(client)).filter((unfinishedRun) => {
    const failureTimeMs = findFailureTimeMs(unfinishedRun);
    // The absolute value keeps a clock that was set back from postponing the record.
    return failureTimeMs !== null && Math.abs(timeMs - failureTimeMs) >= minAgeMs;
  });
  for (const { sopId } of abandonedRuns) await stopRun(client, sopId, ABANDONED_RUN_REASON);
  return abandonedRuns;
}
