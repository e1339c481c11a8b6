import { buildPhoto } from '@sop/fakes';
import { expect, it } from 'vitest';

import { createImportedContent } from './create-imported-content';

const IMAGE = { bytes: new Uint8Array(), extension: 'emf', caption: '' };

function createDraft(values, options = {}) {
  const imported = {
    title: 'Seal change',
    documentNumber: '',
    revisionLabel: '',
    documentType: 'maintenance',
    ppe: [],
    safetyNotes: [],
    energySources: [],
    steps: [{ text: 'Stop it.', critical: false }],
    references: [],
    images: [],
    unassignedText: '',
    ...values,
  };
  return createImportedContent(imported, { photos: [], usedCodes: [], idPrefix: 'a', ...options });
}

it('uses the document number as the code', () => {
  expect(createDraft({ documentNumber: 'WI-7' })).toMatchObject({ code: 'WI-7', unassignedText: '' });
});

it.each(['wi-7', 'NORTH-PLANT-MAINTENANCE-007'])(
  'keeps the unusable number %s unassigned',
  (documentNumber) => {
    expect(createDraft({ documentNumber }, { usedCodes: ['WI-7'] })).toMatchObject({
      code: 'MNT-001',
      unassignedText: `Document number: ${documentNumber}`,
    });
  },
);

it('links a safety note to its step', () => {
  const { steps, safetyNotes } = createDraft({
    safetyNotes: [{ level: 'danger', text: 'Live.', stepIndex: 0 }],
  });

  expect(safetyNotes[0].stepId).toBe(steps[0].id);
});

it('makes a reference of an image without a step', () => {
  const photo = buildPhoto();

  const { references } = createDraft({ images: [{ ...IMAGE, caption: 'Pump' }] }, { photos: [photo] });

  expect(references).toMatchObject([{ kind: 'photo', title: 'Pump', photo }]);
});

it('names an image that has no photo', () => {
  const { unassignedText } = createDraft({ images: [{ ...IMAGE, stepIndex: 0 }] }, { photos: [null] });

  expect(unassignedText).toBe('A picture (.emf) in step 1 could not be imported.');
});

it('does not cut an overlong title', () => {
  expect(createDraft({ title: 'a'.repeat(200) }).title).toHaveLength(200);
});
