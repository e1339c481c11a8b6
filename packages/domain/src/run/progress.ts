import type { SopContent, Step } from '../content/schema';
import type { CheckAnswer, ChecklistRun, CheckResult } from './schema';

export function getCheckResult(run: ChecklistRun, itemId: string): CheckResult {
  return run.answers[itemId]?.result ?? 'unanswered';
}

export function countCheckResults(run: ChecklistRun, steps: Step[]): Record<CheckResult, number> {
  const counts = { unanswered: 0, passed: 0, failed: 0, not_applicable: 0 };
  for (const item of steps.flatMap((step) => step.checklist)) counts[getCheckResult(run, item.id)] += 1;
  return counts;
}

export function isStepCompleted(run: ChecklistRun, stepId: string): boolean {
  return run.stepCompletionTimesMs[stepId] !== undefined;
}

/** Returns the index of the first step that is not completed, or the step count when all are. */
export function findNextStepIndex(run: ChecklistRun, content: SopContent): number {
  const index = content.steps.findIndex((step) => !isStepCompleted(run, step.id));
  return index === -1 ? content.steps.length : index;
}

export type StepBlocker = 'checks_unanswered' | 'critical_check_not_passed';

/** Returns why `step` cannot be completed. Every check of a critical step must pass; others need any answer. */
export function findStepBlocker(run: ChecklistRun, step: Step): StepBlocker | null {
  const counts = countCheckResults(run, [step]);
  if (step.isCritical && counts.failed + counts.not_applicable > 0) return 'critical_check_not_passed';
  return counts.unanswered > 0 ? 'checks_unanswered' : null;
}

/** Returns the first critical step with a failed check, or null. Such a run can only end as failed. */
export function findFailedCriticalStep(run: ChecklistRun, content: SopContent): Step | null {
  return content.steps.find((step) => findStepBlocker(run, step) === 'critical_check_not_passed') ?? null;
}

function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

export function clearStepCompletion(run: ChecklistRun, stepId: string): ChecklistRun {
  return { ...run, stepCompletionTimesMs: omitKey(run.stepCompletionTimesMs, stepId) };
}

/**
 * Returns `run` with `answer`, where null clears it. A failure that it replaces stays in the run, and a
 * completed step whose new answers would block it must be completed again.
 */
export function applyCheckAnswer(
  run: ChecklistRun,
  step: Step,
  itemId: string,
  answer: CheckAnswer | null,
): ChecklistRun {
  const previousAnswer = run.answers[itemId];
  const answeredRun = {
    ...run,
    answers: answer ? { ...run.answers, [itemId]: answer } : omitKey(run.answers, itemId),
    replacedFailures:
      previousAnswer?.result === 'failed'
        ? [...run.replacedFailures, { ...previousAnswer, itemId }]
        : run.replacedFailures,
  };
  return findStepBlocker(answeredRun, step) === null
    ? answeredRun
    : clearStepCompletion(answeredRun, step.id);
}

/** Returns the number, from 1, of the step with `stepId`, or null when `content` has none. */
export function findStepNumber(content: SopContent, stepId: string | null): number | null {
  const index = content.steps.findIndex((step) => step.id === stepId);
  return index === -1 ? null : index + 1;
}
