import { buildSopContent, buildStep, buildSteps } from '@sop/fakes';
import { expect, it } from 'vitest';

import { normalizeContent } from './normalize';
import { createChecklistItem, createSafetyNote } from './schema';

const listStepTexts = (content) => normalizeContent(content).steps.map((step) => step.text);

it('omits trailing blank steps', () => {
  expect(listStepTexts(buildSopContent({ steps: buildSteps('Stop the pump. ', ' ', '') }))).toEqual([
    'Stop the pump.',
  ]);
});

it('keeps a blank step between others, so that no step is renumbered', () => {
  expect(listStepTexts(buildSopContent({ steps: buildSteps('First', '', 'Third') }))).toEqual([
    'First',
    '',
    'Third',
  ]);
});

it('keeps a trailing step without text when a safety note belongs to it', () => {
  const safetyNotes = [createSafetyNote({ id: 'n', level: 'danger', text: 'Live bus.', stepId: 'a' })];

  expect(listStepTexts(buildSopContent({ steps: [buildStep({ id: 'a', text: '' })], safetyNotes }))).toEqual([
    '',
  ]);
});

it('omits blank checklist items', () => {
  const steps = [buildStep({ checklist: [createChecklistItem({ id: 'c', text: ' ' })] })];

  expect(normalizeContent(buildSopContent({ steps })).steps[0].checklist).toEqual([]);
});
