import { buildPhoto, buildSopContent, buildStep, buildSteps } from '@sop/fakes';
import { expect, it } from 'vitest';

import {
  createChecklistItem,
  createEnergySource,
  createReference,
  createSafetyNote,
} from '../content/schema';
import { diffContent } from './diff-content';

const [first, second, third] = buildSteps('Stop the pump.', 'Open DS-12.', 'Close V-31.');
const note = createSafetyNote({ id: 'note', level: 'warning', text: 'Hot casing.' });
const source = createEnergySource({ id: 'source', type: 'electrical', labelNumber: 1, magnitude: '480 V' });
const before = buildSopContent({
  steps: [first, second, third],
  safetyNotes: [note],
  energySources: [source],
});

const listChanges = (overrides) =>
  diffContent(before, { ...before, ...overrides }).map(({ subject, action }) => `${subject}: ${action}`);
const editSecondStep = (values) => ({ steps: [first, { ...second, ...values }, third] });

it('finds no change in equal content', () => {
  expect(diffContent(before, structuredClone(before))).toEqual([]);
});

it.each([
  ['the title', { title: 'Pump P-4 lockout' }, 'Title: edited'],
  ['the code', { code: 'LOTO-009' }, 'Code: edited'],
  ['the document type', { documentType: 'safety' }, 'Document type: edited'],
  ['the equipment', { equipment: 'P-3' }, 'Equipment: edited'],
  ['the tags', { tags: ['pumps'] }, 'Tags: edited'],
  ['the review interval', { reviewIntervalMonths: 6 }, 'Review interval: edited'],
  ['the imported text', { unassignedText: 'Appendix' }, 'Other imported text: edited'],
  ['the imported revision', { importedRevisionLabel: 'Rev C' }, 'Imported from: edited'],
  ['a removed PPE item', { ppeItems: [] }, 'PPE: removed'],
  ['"No PPE required"', { isPpeNotRequired: true }, 'PPE: added'],
  [
    'the level of a note',
    { safetyNotes: [{ ...note, level: 'caution' }] },
    'Caution for the whole procedure: edited',
  ],
  ['the step of a note', { safetyNotes: [{ ...note, stepId: second.id }] }, 'Warning for step 2: edited'],
  ['a removed note', { safetyNotes: [] }, 'Warning for the whole procedure: removed'],
  ['a magnitude', { energySources: [{ ...source, magnitude: '48 V' }] }, 'Energy source E-1: edited'],
  [
    'an isolation point',
    { energySources: [{ ...source, isolationPoint: 'DS-12' }] },
    'Energy source E-1: edited',
  ],
  ['a critical flag', editSecondStep({ isCritical: true }), 'Step 2: edited'],
  ['a section title', editSecondStep({ sectionTitle: 'Isolate' }), 'Step 2: edited'],
  ['a photo', editSecondStep({ photo: buildPhoto() }), 'Step 2: edited'],
  [
    'a check',
    editSecondStep({ checklist: [createChecklistItem({ id: 'c', text: 'Off' })] }),
    'Step 2: edited',
  ],
  ['a removed step, by its old number', { steps: [first, third] }, 'Step 2: removed'],
  [
    'a reference',
    { references: [createReference({ id: 'r', kind: 'document', title: 'Manual' })] },
    'Reference: added',
  ],
])('reports %s', (_title, overrides, expectedChange) => {
  expect(listChanges(overrides)).toEqual([expectedChange]);
});

it('does not report the steps after an insertion as moved', () => {
  expect(listChanges({ steps: [buildStep(), first, second, third] })).toEqual(['Step 1: added']);
});

it('reports only the step that moved, with its old number', () => {
  expect(diffContent(before, { ...before, steps: [third, first, second] })).toMatchObject([
    { subject: 'Step 1', action: 'moved', movedFromNumber: 3 },
  ]);
});

it('reports both the move and the edit of one step', () => {
  const steps = [{ ...third, text: 'Close V-32.' }, first, second];

  expect(diffContent(before, { ...before, steps })).toMatchObject([{ action: 'edited', movedFromNumber: 3 }]);
});

it('reports moved markup on the same photo, with the photo before and after', () => {
  const photo = buildPhoto();
  const markPhoto = (x) => ({
    ...photo,
    annotations: [{ id: 'label', shape: 'label', start: { x, y: 0 }, text: 'OFF' }],
  });
  const buildContent = (x) => ({ ...before, ...editSecondStep({ photo: markPhoto(x) }) });

  const [{ details }] = diffContent(buildContent(0.2), buildContent(0.8));

  expect(details).toContainEqual({ kind: 'photo', before: markPhoto(0.2), after: markPhoto(0.8) });
});

it('reports a changed limit of a reading', () => {
  const buildContent = (maximum) => {
    const reading = { unit: 'bar', minimum: 4, maximum };
    return {
      ...before,
      ...editSecondStep({ checklist: [createChecklistItem({ id: 'c', text: 'Pressure', reading })] }),
    };
  };

  const [{ details }] = diffContent(buildContent(6), buildContent(6.5));

  expect(details.at(-1).segments.filter(({ kind }) => kind === 'removed' || kind === 'added')).toEqual([
    { kind: 'removed', text: '6' },
    { kind: 'added', text: '6.5' },
  ]);
});

it('does not report a renamed category', () => {
  const withName = (name) => ({ ...before, category: { id: 'c', name } });

  expect(diffContent(withName('Utilities'), withName('Plant services'))).toEqual([]);
});
