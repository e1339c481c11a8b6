import {
  applyCheckAnswer,
  findNextStepIndex,
  findStepBlocker,
  findStepHandover,
  isAnswerValid,
  isReadingInRange,
  isStepCompleted,
  type CheckAnswer,
  type ChecklistItem,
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
): Promise<void> {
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
      throw new ClientError('step_incomplete', `stepId ${step.id} was completed before the handover`);
    const answer = createAnswer(item, timeMs);
    if (answer && !isAnswerValid(step, item, answer))
      throw new ClientError('step_incomplete', `itemId ${itemId} does not allow ${JSON.stringify(answer)}`);
    return applyCheckAnswer(run, step, itemId, answer);
  });
}

/** A check of a critical step cannot be "not_applicable", and a reading passes only through `answerReading`. */
export function answerCheck(
  client: Client,
  sopId: string,
  itemId: string,
  result: CheckResult,
): Promise<void> {
  return storeAnswer(client, sopId, itemId, (_item, answeredAtMs) =>
    result === 'unanswered' ? null : { result, answeredAtMs },
  );
}

/** `reading.value` must be one of the numbers that `parseDecimalCandidates` finds in `reading.text`. */
export function answerReading(
  client: Client,
  sopId: string,
  itemId: string,
  reading: RecordedReading,
): Promise<void> {
  return storeAnswer(client, sopId, itemId, (item, answeredAtMs) => ({
    result: item.reading && isReadingInRange(item.reading, reading.value) ? 'passed' : 'failed',
    answeredAtMs,
    reading: { text: reading.text.trim(), value: reading.value },
  }));
}

/** Steps are completed in order. A completed step keeps its first completion time. */
export function completeStep(client: Client, sopId: string, stepId: string): Promise<void> {
  return updateRun(client, sopId, (unfinishedRun, timeMs) => {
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
