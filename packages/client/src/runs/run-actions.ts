import {
  applyCheckAnswer,
  canRunRevision,
  findNextStepIndex,
  findStepBlocker,
  isStepCompleted,
  type ChecklistRun,
  type CheckResult,
  type RunOutcome,
} from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError, requireFound } from '../client-error';
import { appendEvent } from '../sops/append-event';
import { loadSopState } from '../sops/stored-sop';
import { getWorkspace } from '../workspace/workspace';
import { findUnfinishedRun, type UnfinishedRun } from './run-queries';

/** Starts a run of the approved revision. If the SOP has an unfinished run, that one stays. */
export function startRun(client: Client, sopId: string): Promise<void> {
  return runTransaction(client, async (transaction) => {
    if (await findUnfinishedRun(transaction, sopId)) return;
    const state = await loadSopState(transaction, sopId);
    const revisionId = state.approvedRevision?.id;
    if (!revisionId || !canRunRevision(state, revisionId)) {
      throw new ClientError('revision_not_runnable', `sopId ${sopId} has no approved revision in use`);
    }
    const { member } = await getWorkspace(transaction);
    if (member.displayName === '')
      throw new ClientError('name_missing', `memberId ${member.id} has no displayName`);

    const run: ChecklistRun = {
      id: transaction.generateId(),
      revisionId,
      startedAtMs: transaction.clock.getTime().timeMs,
      answers: {},
      stepCompletionTimesMs: {},
    };
    await transaction.database
      .replaceInto('unfinishedRuns')
      .values({ id: run.id, sopId, runJson: JSON.stringify(run) })
      .execute();
  });
}

async function getUnfinishedRun(client: Client, sopId: string): Promise<UnfinishedRun> {
  return requireFound(await findUnfinishedRun(client, sopId), `unfinished run of sopId ${sopId}`);
}

/** A run of a suspended revision can only be stopped. One that was superseded meanwhile can go on, as locks may be on. */
function assertNotSuspended({ revision }: UnfinishedRun): void {
  if (revision.suspension)
    throw new ClientError('revision_not_runnable', `revisionId ${revision.id} is suspended`);
}

function updateRun(
  client: Client,
  sopId: string,
  update: (unfinishedRun: UnfinishedRun, timeMs: number) => ChecklistRun,
): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const unfinishedRun = await getUnfinishedRun(transaction, sopId);
    assertNotSuspended(unfinishedRun);
    const run = update(unfinishedRun, transaction.clock.getTime().timeMs);
    await transaction.database
      .updateTable('unfinishedRuns')
      .set({ runJson: JSON.stringify(run) })
      .where('id', '=', run.id)
      .execute();
  });
}

export function answerCheck(
  client: Client,
  sopId: string,
  itemId: string,
  result: CheckResult,
): Promise<void> {
  return updateRun(client, sopId, ({ run, content }, timeMs) => {
    const step = requireFound(
      content.steps.find(({ checklist }) => checklist.some((item) => item.id === itemId)),
      `checklist itemId ${itemId}`,
    );
    return applyCheckAnswer(run, step, { itemId, result, timeMs });
  });
}

/** Steps are completed in order. A completed step keeps its first completion time. */
export function completeStep(client: Client, sopId: string, stepId: string): Promise<void> {
  return updateRun(client, sopId, ({ run, content }, timeMs) => {
    if (isStepCompleted(run, stepId)) return run;
    const nextStep = content.steps[findNextStepIndex(run, content)];
    if (nextStep?.id !== stepId)
      throw new ClientError('step_incomplete', `stepId ${stepId} is not the next step`);
    const blocker = findStepBlocker(run, nextStep);
    if (blocker) throw new ClientError('step_incomplete', `stepId ${stepId} is blocked: ${blocker}`);
    return { ...run, stepCompletionTimesMs: { ...run.stepCompletionTimesMs, [stepId]: timeMs } };
  });
}

async function recordRun(
  client: Client,
  { sopId, run }: UnfinishedRun,
  outcome: RunOutcome,
  stopReason: string,
): Promise<string> {
  await appendEvent(client, sopId, () => ({
    kind: 'checklistRunEnded',
    run: { ...run, outcome, stopReason },
  }));
  await client.database.deleteFrom('unfinishedRuns').where('id', '=', run.id).execute();
  return run.id;
}

/** Records the run as completed, once every step is, and returns the run's id. */
export function completeRun(client: Client, sopId: string): Promise<string> {
  return runTransaction(client, async (transaction) => {
    const unfinishedRun = await getUnfinishedRun(transaction, sopId);
    assertNotSuspended(unfinishedRun);
    const nextStepIndex = findNextStepIndex(unfinishedRun.run, unfinishedRun.content);
    if (nextStepIndex < unfinishedRun.content.steps.length)
      throw new ClientError('step_incomplete', `step at index ${nextStepIndex} is not completed`);
    return recordRun(transaction, unfinishedRun, 'completed', '');
  });
}

/** Records the run as stopped, with its answers so far, and returns the run's id. `reason` may be empty. */
export function stopRun(client: Client, sopId: string, reason: string): Promise<string> {
  return runTransaction(client, async (transaction) =>
    recordRun(transaction, await getUnfinishedRun(transaction, sopId), 'stopped', reason.trim()),
  );
}
