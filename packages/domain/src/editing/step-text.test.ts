import { randomUUID } from 'node:crypto';

import { buildPhoto, buildSopContent, buildStep } from '@sop/fakes';
import { expect, it } from 'vitest';

import type { Step } from '../content/schema';
import { applyStepText } from './step-text';

function applyText(stepValues: Partial<Step>, text: string, otherStepCount = 0) {
  const otherSteps = Array.from({ length: otherStepCount }, () => buildStep());
  const content = buildSopContent({ steps: [buildStep({ id: 'own', ...stepValues }), ...otherSteps] });
  const result = applyStepText(content, 'own', text, randomUUID);
  return {
    ...result,
    otherSteps: content.steps.slice(1),
    texts: result.content.steps.map((step) => step.text),
  };
}

it.each([
  ['stores typed text verbatim', '', '1. Stop ', ['1. Stop ']],
  ['makes one step per pasted line', '', '1. Stop\n2. Lock\n', ['Stop', 'Lock']],
  ['starts a blank step after a line break at the end', 'Stop', 'Stop\n', ['Stop', '']],
  ['adds nothing for a line break in a blank step', '', '\n', ['']],
  [
    'keeps a list pasted at the end apart from the text',
    'Set 5',
    'Set 51. Stop\n2. Lock',
    ['Set 5', 'Stop', 'Lock'],
  ],
  [
    'does not cut a number in text that replaces the step',
    'Open V-1',
    'Open V-12\nLock',
    ['Open V-12', 'Lock'],
  ],
  [
    'does not split a step for a line break that it already had',
    'Stop\nLock',
    'Stop\nLock it',
    ['Stop\nLock it'],
  ],
])('%s', (_, previousText, text, expectedTexts) => {
  expect(applyText({ text: previousText }, text).texts).toEqual(expectedTexts);
});

it('keeps the photo and the critical flag with their text when lines are pasted above it', () => {
  const stepValues = { text: 'Lock', photo: buildPhoto(), isCritical: true };

  const { content } = applyText(stepValues, 'Notify\nStop\nLock');

  expect(content.steps[2]).toMatchObject({ id: 'own', ...stepValues });
});

it('keeps the section title on the first line', () => {
  const { content } = applyText({ text: 'Lock', sectionTitle: 'Isolate' }, 'Stop\nLock');

  expect(content.steps.map((step) => step.sectionTitle)).toEqual(['Isolate', '']);
});

it('keeps the lines past MAX_STEP_COUNT in the last new step', () => {
  const { texts, overflowLineCount } = applyText({ text: '' }, 'Notify\nStop\nLock\nTest', 198);

  expect(texts).toHaveLength(200);
  expect(texts.slice(0, 2)).toEqual(['Notify', 'Stop\nLock\nTest']);
  expect(overflowLineCount).toBe(2);
});

it('keeps the identity of the other steps', () => {
  const { content, otherSteps } = applyText({ text: '' }, 'Stop', 1);

  expect(content.steps[1]).toBe(otherSteps[0]);
});
