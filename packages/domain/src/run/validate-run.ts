import type { ChecklistItem, SopContent, Step } from '../content/schema';
import { isJsonEqual } from '../draft/field-map';
import type { RunEvent } from '../workflow/events';
import { isProblemMediaId } from './event-photos';
import { pickStepProgress } from './handover';
import { findFailedCriticalStep, findNextStepIndex, findStepBlocker, isStepCompleted } from './progress';
import { isReadingInRange, parseDecimalCandidates } from './readings';
import type { CheckAnswer, RunResult } from './schema';

export type RunViolation = 'answer_invalid' | 'step_invalid' | 'outcome_invalid' | 'problem_invalid';

/** A reading passes only by its value. It can fail without one, as when the gauge is broken. */
export function isAnswerValid(step: Step, item: ChecklistItem, { result, reading }: CheckAnswer): boolean {
  if (result === 'not_applicable') return !step.isCritical && !reading;
  if (!reading) return item.reading === null || result === 'failed';
  return (
    item.reading !== null &&
    parseDecimalCandidates(reading.text).includes(reading.value) &&
    isReadingInRange(item.reading, reading.value) === (result === 'passed')
  );
}

function hasValidAnswers(run: RunResult, { steps }: SopContent): boolean {
  const checksById = new Map(
    steps.flatMap((step) => step.checklist.map((item) => [item.id, { step, item }])),
  );
  const answers = Object.entries(run.answers).map(([itemId, answer]) => ({ ...answer, itemId }));
  return [...answers, ...run.replacedFailures].every((answer) => {
    const check = checksById.get(answer.itemId);
    return check !== undefined && isAnswerValid(check.step, check.item, answer);
  });
}

function hasValidSteps(run: RunResult, { steps }: SopContent): boolean {
  const completedSteps = steps.filter((step) => isStepCompleted(run, step.id));
  return (
    completedSteps.length === Object.keys(run.stepCompletionTimesMs).length &&
    completedSteps.every((step) => findStepBlocker(run, step) === null)
  );
}

function hasValidOutcome(run: RunResult, content: SopContent): boolean {
  if (run.outcome === 'failed') {
    const step = content.steps.find(({ id }) => id === run.failedStepId);
    return step?.isCritical === true && run.stopReason.trim() !== '';
  }
  if (run.failedStepId !== null || findFailedCriticalStep(run, content)) return false;
  return run.outcome !== 'completed' || findNextStepIndex(run, content) === content.steps.length;
}

function hasValidProblems({ problems }: RunResult, { steps }: SopContent): boolean {
  return (
    new Set(problems.map(({ id }) => id)).size === problems.length &&
    problems.every(
      ({ stepId, note, photo }) =>
        note.trim() !== '' &&
        (stepId === null || steps.some(({ id }) => id === stepId)) &&
        (photo === null || isProblemMediaId(photo.mediaId)),
    )
  );
}

/** Returns the first rule that `run` breaks, or null. `content` is that of its revision. */
export function validateRun(run: RunResult, content: SopContent): RunViolation | null {
  if (!hasValidAnswers(run, content)) return 'answer_invalid';
  if (!hasValidSteps(run, content)) return 'step_invalid';
  if (!hasValidOutcome(run, content)) return 'outcome_invalid';
  return hasValidProblems(run, content) ? null : 'problem_invalid';
}

/** Returns true when `previousEvent` was handed over, and `run` holds its completed steps unchanged. */
export function isValidContinuation(run: RunResult, content: SopContent, previousEvent: RunEvent): boolean {
  const previousRun = previousEvent.run;
  if (
    previousRun.outcome !== 'handed_over' ||
    previousRun.revisionId !== run.revisionId ||
    previousRun.submissionId !== run.submissionId
  )
    return false;
  const inheritedStepCount = findNextStepIndex(previousRun, content);
  return isJsonEqual(
    pickStepProgress(run, content, inheritedStepCount),
    pickStepProgress(previousRun, content, inheritedStepCount),
  );
}
