import type { SopContent, Step } from '../content/schema';
import type { ChecklistRun, CheckResult } from './schema';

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

function omitKey<Value>(record: Record<string, Value>, omittedKey: string): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

/** Returns `run` with the answer. A completed step whose new answers would block it must be completed again. */
export function applyCheckAnswer(
  run: ChecklistRun,
  step: Step,
  answer: { itemId: string; result: CheckResult; timeMs: number },
): ChecklistRun {
  const { itemId, result, timeMs } = answer;
  const answers =
    result === 'unanswered'
      ? omitKey(run.answers, itemId)
      : { ...run.answers, [itemId]: { result, answeredAtMs: timeMs } };
  const answeredRun = { ...run, answers };
  if (findStepBlocker(answeredRun, step) === null) return answeredRun;
  return { ...answeredRun, stepCompletionTimesMs: omitKey(run.stepCompletionTimesMs, step.id) };
}
