import { buildSopContent, buildSteps } from '@sop/fakes';
import { expect, it } from 'vitest';

import { createChecklistItem, createEnergySource, createStep } from './schema';
import { validateSubmission } from './validate-submission';

const buildStepList = (stepCount: number) => buildSteps(...Array(stepCount).fill('Check the guard.'));

function buildReadingSteps(text, minimum, maximum) {
  const item = createChecklistItem({ id: 'check', text, reading: { unit: 'bar', minimum, maximum } });
  return [createStep({ id: 'step', text: 'Read the gauge.', checklist: [item] })];
}

it.each([
  ['title_missing', { title: '' }],
  ['title_too_short', { title: 'P3' }],
  ['title_too_long', { title: 'x'.repeat(121) }],
  ['code_missing', { code: '' }],
  ['code_too_long', { code: 'x'.repeat(21) }],
  ['steps_missing', { steps: [] }],
  ['too_many_steps', { steps: buildStepList(201) }],
  ['step_text_missing', { steps: buildSteps('', 'Close V-31.') }],
  ['reading_text_missing', { steps: buildReadingSteps('', 4, 6) }],
  ['reading_limits_inverted', { steps: buildReadingSteps('Pressure', 6, 4) }],
  ['ppe_missing', { ppeItems: [] }],
  ['ppe_contradictory', { isPpeNotRequired: true }],
  [
    'isolation_point_missing',
    { energySources: [createEnergySource({ id: 'e', type: 'water', labelNumber: 1 })] },
  ],
])('reports %s', (expectedProblem, overrides) => {
  expect(validateSubmission(buildSopContent(overrides))).toEqual([expectedProblem]);
});

it('accepts "No PPE required" in place of PPE items', () => {
  expect(validateSubmission(buildSopContent({ ppeItems: [], isPpeNotRequired: true }))).toEqual([]);
});

it('accepts content at every upper limit', () => {
  const content = buildSopContent({
    title: 'x'.repeat(120),
    code: 'x'.repeat(20),
    steps: buildStepList(200),
  });

  expect(validateSubmission(content)).toEqual([]);
});
