import { buildSopContent, buildStep } from '@sop/fakes';
import { expect, it } from 'vitest';

import { MAX_STEP_COUNT } from '../content/limits';
import { addGeneratedContent } from './add-generated-content';

const EMPTY = { title: '', ppe: [], steps: [] };

it('keeps typed text and returns the text that it could not add', () => {
  const result = addGeneratedContent(
    buildSopContent({ purpose: 'Typed' }),
    { ...EMPTY, purpose: 'Spoken' },
    'a',
  );

  expect(result.content.purpose).toBe('Typed');
  expect(result.refusedTexts).toEqual([{ path: 'purpose', text: 'Spoken' }]);
});

it('puts the steps past the limit into the last step', () => {
  const content = buildSopContent({ steps: Array.from({ length: MAX_STEP_COUNT - 1 }, () => buildStep()) });
  const steps = [
    { text: 'Close V-31.', critical: false },
    { text: 'Lock DS-12.', critical: true },
  ];

  const result = addGeneratedContent(content, { ...EMPTY, steps }, 'a');

  expect(result.content.steps.slice(MAX_STEP_COUNT - 1)).toMatchObject([
    { text: 'Close V-31.\nLock DS-12.', isCritical: true },
  ]);
});

it('keeps chosen PPE when the speaker said that none is needed', () => {
  const { content } = addGeneratedContent(buildSopContent(), { ...EMPTY, isPpeNotRequired: true }, 'a');

  expect(content).toMatchObject({ isPpeNotRequired: false, ppeItems: [{ name: 'Safety glasses' }] });
});
