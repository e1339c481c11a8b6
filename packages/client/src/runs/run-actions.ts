import {
  applyCheckAnswer,
  findNextStepIndex,
  findStepBlocker,
  findStepHandover,
  getCheckResult,
  isAnswerValid,
  isReadingInRange,
  isStepCompleted,
  type CheckAnswer,
  type ChecklistItem,
  type ChecklistRun,
  type CheckResult,
  type RecordedReading,
} from '@sop/domain';

import type { Client } from '../client';
import { ClientError, requireFound } from '../client-error';
import { assertNotSuspended, updateRun } from './unfinished-run-store';

function storeAnswer(
  client: Client,
  sopId: string,
  itemId: string,
  createAnswer: (item: ChecklistItem, answeredAtMs: number) => CheckAnswer | null,
): Promise<ChecklistRun> {
  return updateRun(client, sopId, (unfinishedRun, timeMs) => {
    assertNotSuspended(unfinishedRun);
    const { run, content } = unfinishedRun;
    const checks = content.steps.flatMap((step, stepIndex) =>
      step.checklist.map((item) => ({ step, stepIndex, item })),
    );
    const { step, stepIndex, item } = requireFound(
      checks.find((check) => check.item.id === itemId),
      `checklist itemId ${itemId}`,
    );
    if (findStepHandover(run, stepIndex))
      throw new ClientError('answer_invalid', `stepId ${step.id} was completed before the handover`);
    const answer = createAnswer(item, timeMs);
    if (answer && !isAnswerValid(step, item, answer))
      throw new ClientError('answer_invalid', `itemId ${itemId} does not allow ${JSON.stringify(answer)}`);
    return applyCheckAnswer(run, step, itemId, answer);
  });
}

/** A check of a critical step cannot be "not_applicable", and a reading passes only through `answerReading`. */
export async function answerCheck(
  client: Client,
  sopId: string,
  itemId: string,
  result: CheckResult,
): Promise<void> {
  await storeAnswer(client, sopId, itemId, (_item, answeredAtMs) =>
    result === 'unanswered' ? null : { result, answeredAtMs },
  );
}

/** Returns the check's result. `value` must be one of `parseDecimalCandidates(text)`. */
export async function answerReading(
  client: Client,
  sopId: string,
  itemId: string,
  { text, value }: RecordedReading,
): Promise<CheckResult> {
  const run = await storeAnswer(client, sopId, itemId, (item, answeredAtMs) => ({
    result: item.reading && isReadingInRange(item.reading, value) ? 'passed' : 'failed',
    answeredAtMs,
    reading: { text: text.trim(), value },
  }));
  return getCheckResult(run, itemId);
}

/** Steps are completed in order. A completed step keeps its first completion time. */
export async function completeStep(client: Client, sopId: string, stepId: string): Promise<void> {
  await updateRun(client, sopId, (unfinishedRun, timeMs) => {
    assertNotSuspended(unfinishedRun);
    const { run, content } = unfinishedRun;
    if (isStepCompleted(run, stepId)) return run;
    const nextStep = content.steps[findNextStepIndex(run, content)];
    if (nextStep?.id !== stepId)
      throw new ClientError('step_incomplete', `stepId ${stepId} is not the next step`);
    const blocker = findStepBlocker(run, nextStep);
    if (blocker) throw new ClientError('step_incomplete', `stepId ${stepId} is blocked: ${blocker}`);
    return { ...run, stepCompletionTimesMs: { ...run.stepCompletionTimesMs, [stepId]: timeMs } };
  });
}
