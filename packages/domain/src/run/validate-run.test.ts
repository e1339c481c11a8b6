import { buildEvent, buildPhoto, buildRunResult, buildRunSteps, buildSopContent } from '@sop/fakes';
import { describe, expect, it } from 'vitest';

import { createInheritedProgress } from './handover';
import { isValidContinuation, validateRun } from './validate-run';

const content = buildSopContent({ steps: buildRunSteps() });
const { answers } = buildRunResult();
const HIGH_READING = { text: '2', value: 2 };
const TWO_STEPS_DONE = { lock: 2, drain: 3 };

function replaceAnswer(itemId, result, reading) {
  return { answers: { ...answers, [itemId]: { result, answeredAtMs: 5, reading } } };
}

function buildProblem(overrides) {
  return { id: 'leak', stepId: 'drain', note: 'Leak.', photo: null, reportedAtMs: 5, ...overrides };
}

const CRITICAL_FAILURE = {
  ...replaceAnswer('pressure', 'failed', HIGH_READING),
  stepCompletionTimesMs: TWO_STEPS_DONE,
};
const FAILED_OUTCOME = { outcome: 'failed', failedStepId: 'verify', stopReason: 'Still under pressure.' };

describe('validateRun', () => {
  it.each([
    ['a completed run', {}],
    [
      'a completed run with a failed reading on an ordinary step',
      replaceAnswer('level', 'failed', { text: '101', value: 101 }),
    ],
    ['a reading that failed without a value', replaceAnswer('level', 'failed')],
    ['a critical failure with its reason', { ...CRITICAL_FAILURE, ...FAILED_OUTCOME }],
  ])('accepts %s', (_name, overrides) => {
    expect(validateRun(buildRunResult(overrides), content)).toBeNull();
  });

  it.each([
    [
      'a passed reading that is out of range',
      replaceAnswer('pressure', 'passed', HIGH_READING),
      'answer_invalid',
    ],
    ['a passed reading without a value', replaceAnswer('pressure', 'passed'), 'answer_invalid'],
    [
      'a value that its text cannot mean',
      replaceAnswer('pressure', 'passed', { text: '2', value: 0.2 }),
      'answer_invalid',
    ],
    [
      'a critical check that is not applicable',
      replaceAnswer('pressure', 'not_applicable'),
      'answer_invalid',
    ],
    ['an answer to an unknown check', replaceAnswer('other', 'passed'), 'answer_invalid'],
    ['a completed step with an unanswered check', { answers: { tag: answers.tag } }, 'step_invalid'],
    [
      'a completed critical step that failed',
      replaceAnswer('pressure', 'failed', HIGH_READING),
      'step_invalid',
    ],
    ['a completed run that skips a step', { stepCompletionTimesMs: TWO_STEPS_DONE }, 'outcome_invalid'],
    [
      'a critical failure recorded as stopped',
      { ...CRITICAL_FAILURE, outcome: 'stopped' },
      'outcome_invalid',
    ],
    [
      'a critical failure that is handed over',
      { ...CRITICAL_FAILURE, outcome: 'handed_over' },
      'outcome_invalid',
    ],
    [
      'a critical failure without a reason',
      { ...CRITICAL_FAILURE, ...FAILED_OUTCOME, stopReason: ' ' },
      'outcome_invalid',
    ],
    ['a failed step that is not critical', { ...FAILED_OUTCOME, failedStepId: 'lock' }, 'outcome_invalid'],
    ['a problem without a note', { problems: [buildProblem({ note: '' })] }, 'problem_invalid'],
    ['two problems with one id', { problems: [buildProblem({}), buildProblem({})] }, 'problem_invalid'],
    [
      "a problem with a draft's photo id",
      { problems: [buildProblem({ photo: buildPhoto() })] },
      'problem_invalid',
    ],
  ])('rejects %s', (_name, overrides, expectedViolation) => {
    expect(validateRun(buildRunResult(overrides), content)).toBe(expectedViolation);
  });
});

describe('a continuation', () => {
  const buildPreviousEvent = (outcome) =>
    buildEvent({
      kind: 'checklistRunEnded',
      run: buildRunResult({ outcome, stepCompletionTimesMs: { lock: 2 } }),
    });

  it('inherits no answer of a step that was only begun', () => {
    expect(createInheritedProgress(buildPreviousEvent('handed_over'), content).answers).toEqual({
      tag: answers.tag,
    });
  });

  it('is valid with the inherited steps unchanged', () => {
    expect(isValidContinuation(buildRunResult(), content, buildPreviousEvent('handed_over'))).toBe(true);
  });

  it('is invalid with an inherited answer changed', () => {
    const run = buildRunResult(replaceAnswer('tag', 'failed'));

    expect(isValidContinuation(run, content, buildPreviousEvent('handed_over'))).toBe(false);
  });

  it('is invalid after a run that was stopped', () => {
    expect(isValidContinuation(buildRunResult(), content, buildPreviousEvent('stopped'))).toBe(false);
  });
});
