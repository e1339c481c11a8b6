import { buildSopContent } from '@sop/fakes';
import { expect, it } from 'vitest';

import { applyHazardAnswer, applyStepAnswer, canResumeInterview, type StepTopic } from './interview-answers';
import { updateItem } from './items';

function applyAnswers(...answers: [StepTopic, string][]) {
  return answers.reduce(
    (content, [topic, answer]) => applyStepAnswer(content, topic, answer).content,
    buildSopContent({ steps: [] }),
  );
}

it('orders the sections whatever the order of the answers', () => {
  const { steps } = applyAnswers(
    ['restoration', 'Unlock'],
    ['steps', 'Stop\nLock'],
    ['verification', 'Test'],
  );

  expect(steps.map((step) => [step.sectionTitle, step.text])).toEqual([
    ['', 'Stop'],
    ['', 'Lock'],
    ['Verification', 'Test'],
    ['Restoring to service', 'Unlock'],
  ]);
});

it('replaces the steps of a corrected answer', () => {
  expect(applyAnswers(['steps', 'Stop\nLock'], ['steps', 'Lock']).steps).toMatchObject([{ text: 'Lock' }]);
});

it('keeps every line when the answers exceed MAX_STEP_COUNT', () => {
  const longAnswer = Array.from({ length: 250 }, (_, index) => `Check bolt ${index}`).join('\n');

  const { steps } = applyAnswers(
    ['steps', longAnswer],
    ['verification', 'Test\nListen'],
    ['restoration', 'Unlock'],
  );

  expect(steps).toHaveLength(200);
  expect(steps.map((step) => step.text).join('\n')).toBe(`${longAnswer}\nTest\nListen\nUnlock`);
});

it('keeps the hazards as one verbatim note', () => {
  const content = applyHazardAnswer(
    applyHazardAnswer(buildSopContent(), 'Hot', 'warning'),
    'Hot oil ',
    'danger',
  );

  expect(content.safetyNotes).toMatchObject([{ text: 'Hot oil ', level: 'danger', stepId: null }]);
});

it('can resume from its own steps', () => {
  expect(canResumeInterview(applyAnswers(['steps', 'Stop'], ['verification', 'Test']))).toBe(true);
});

it('cannot resume once a step has more than text', () => {
  const content = applyAnswers(['steps', 'Stop']);

  expect(
    canResumeInterview(updateItem(content, 'steps', content.steps[0]?.id ?? '', { isCritical: true })),
  ).toBe(false);
});
