import { buildSopContent, buildSteps } from '@sop/fakes';
import { expect, it } from 'vitest';

import { fillPlaceholder, listUnfilledNames } from './placeholders';
import {
  createChecklistItem,
  createEnergySource,
  createReference,
  createSafetyNote,
  createStep,
} from './schema';
import { validateSubmission } from './validate-submission';

it.each([
  ['title', { title: '⟦pump⟧ lockout' }],
  ['scope', { scope: 'Work on ⟦pump⟧' }],
  ['reference', { references: [createReference({ id: 'r', kind: 'document', title: '⟦pump⟧ manual' })] }],
  ['note', { safetyNotes: [createSafetyNote({ id: 'n', level: 'danger', text: '⟦pump⟧ is hot.' })] }],
  [
    'energy source',
    {
      energySources: [
        createEnergySource({ id: 'e', type: 'water', labelNumber: 1, isolationPoint: '⟦pump⟧' }),
      ],
    },
  ],
  ['section title', { steps: [createStep({ id: 's', sectionTitle: '⟦pump⟧', text: 'Stop.' })] }],
  [
    'check',
    {
      steps: [
        createStep({ id: 's', text: 'Stop.', checklist: [createChecklistItem({ id: 'c', text: '⟦pump⟧' })] }),
      ],
    },
  ],
  ['step that has lost one of its brackets', { steps: buildSteps('Stop ⟦pum') }],
])('blocks submission for a placeholder in a %s', (_, overrides) => {
  expect(validateSubmission(buildSopContent(overrides))).toEqual(['placeholder_unfilled']);
});

it.each([
  'Press [START].',
  'Enter {{ batch }}.',
  'Sign as <name>.',
  'See [[Pumps]].',
  'Appuyez sur «Marche».',
])('does not take "%s" for a placeholder', (text) => {
  expect(validateSubmission(buildSopContent({ steps: buildSteps(text) }))).toEqual([]);
});

it('lists each name once, in order of appearance', () => {
  const content = buildSopContent({ title: '⟦pump⟧', steps: buildSteps('Close ⟦valve⟧ at ⟦pump⟧.') });

  expect(listUnfilledNames(content)).toEqual(['pump', 'valve']);
});

it('fills every placeholder of one name and no other', () => {
  const content = buildSopContent({ title: '⟦pump⟧', steps: buildSteps('Close ⟦valve⟧ at ⟦pump⟧.') });

  expect(fillPlaceholder(content, 'pump', 'P-3')).toMatchObject({
    title: 'P-3',
    steps: [{ text: 'Close ⟦valve⟧ at P-3.' }],
  });
});

it.each([
  ['baler B-1', 'Baler B-1 near baler B-1'],
  ['pH probe', 'pH probe near pH probe'],
])('writes "%s" at the start of a text as "%s"', (value, expectedTitle) => {
  const content = buildSopContent({ title: '⟦unit⟧ near ⟦unit⟧' });

  expect(fillPlaceholder(content, 'unit', value).title).toBe(expectedTitle);
});

it('inserts the value as it was typed', () => {
  expect(fillPlaceholder(buildSopContent({ title: '⟦pump⟧' }), 'pump', '$& $1').title).toBe('$& $1');
});

it('keeps the identity of a step that it does not change', () => {
  const content = buildSopContent({ steps: buildSteps('Stop ⟦pump⟧.', 'Wait.') });

  expect(fillPlaceholder(content, 'pump', 'P-3').steps[1]).toBe(content.steps[1]);
});
