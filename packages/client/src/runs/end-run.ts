import {
  clearStepCompletion,
  findFailedCriticalStep,
  findStepHandover,
  listProblemPhotos,
  validateRun,
  type RunResult,
} from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError } from '../client-error';
import { enqueueUploads } from '../media/transfer-queue';
import { appendEvent } from '../sops/append-event';
import type { UnfinishedRun } from './run-queries';
import { assertNotSuspended, getUnfinishedRun, normalizeNote, requireNote } from './unfinished-run-store';

type RunEnding = Pick<RunResult, 'outcome'> & Partial<RunResult>;

/** Replaces the unfinished run of `sopId` with its record, and returns the run's id. */
function endRun(
  client: Client,
  sopId: string,
  createEnding: (unfinishedRun: UnfinishedRun) => RunEnding,
): Promise<string> {
  return runTransaction(client, async (transaction) => {
    const unfinishedRun = await getUnfinishedRun(transaction, sopId);
    const { content, signerName } = unfinishedRun;
    const run: RunResult = {
      ...unfinishedRun.run,
      stopReason: '',
      failedStepId: null,
      handoverNote: '',
      ...createEnding(unfinishedRun),
    };
    const violation = validateRun(run, content);
    if (violation)
      throw new ClientError('step_incomplete', `runId ${run.id} cannot end as ${run.outcome}: ${violation}`);
    await appendEvent(transaction, sopId, () => ({ kind: 'checklistRunEnded', run }), { signerName });
    await enqueueUploads(transaction, listProblemPhotos(run));
    await transaction.database.deleteFrom('unfinishedRuns').where('id', '=', run.id).execute();
    return run.id;
  });
}

/** Records the run as completed, once every step is, and returns the run's id. */
export function completeRun(client: Client, sopId: string): Promise<string> {
  return endRun(client, sopId, (unfinishedRun) => {
    assertNotSuspended(unfinishedRun);
    return { outcome: 'completed' };
  });
}

/**
 * Records the run as stopped, with its answers so far, and returns the run's id. If a critical check has
 * failed, it is recorded as failed, and `reason` is required.
 */
export function stopRun(client: Client, sopId: string, reason: string): Promise<string> {
  return endRun(client, sopId, ({ run, content }) => {
    const failedStep = findFailedCriticalStep(run, content);
    return failedStep
      ? { outcome: 'failed', failedStepId: failedStep.id, stopReason: requireNote(reason) }
      : { outcome: 'stopped', stopReason: normalizeNote(reason) };
  });
}

/** Records the run as failed at the critical step `stepId`, with or without checks, and returns the run's id. */
export function failCriticalStep(
  client: Client,
  sopId: string,
  stepId: string,
  reason: string,
): Promise<string> {
  return endRun(client, sopId, ({ run, content }) => {
    const stepIndex = content.steps.findIndex(({ id }) => id === stepId);
    // An earlier shift's step keeps its completion, because that is part of the earlier record.
    const progress = findStepHandover(run, stepIndex) ? run : clearStepCompletion(run, stepId);
    return { ...progress, outcome: 'failed', failedStepId: stepId, stopReason: requireNote(reason) };
  });
}

/** Records the run as handed over, for `continueRun`, and returns the run's id. */
export function handOverRun(client: Client, sopId: string, note: string): Promise<string> {
  return endRun(client, sopId, (unfinishedRun) => {
    assertNotSuspended(unfinishedRun);
    return { outcome: 'handed_over', handoverNote: requireNote(note) };
  });
}
