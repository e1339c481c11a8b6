import { createImportedContent, createSafetyNote, createSopContent, createStep } from '@sop/domain';
import { buildPhoto } from '@sop/fakes';
import { buildExportDocument, buildExportOptions, SAMPLE_JPEG } from '@sop/fakes/export-builders';
import { buildFullContent, buildStepsWithNotes } from '@sop/fakes/export-cases';
import { strFromU8, strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';

import { exportDocx } from '../export';
import { importDocument } from './import-document';

/** Exports each photo with its id after the JPEG data, and returns the draft that importing the file gives. */
async function exportAndImport(content) {
  const options = buildExportOptions({
    loadPhoto: async (photo) => Buffer.concat([SAMPLE_JPEG, strToU8(photo.mediaId)]),
  });
  const bytes = await exportDocx(buildExportDocument(content), options);
  const imported = await importDocument({ fileName: 'export.docx', bytes });
  const photos = imported.images.map((image) =>
    buildPhoto({ mediaId: strFromU8(image.bytes.subarray(SAMPLE_JPEG.length)) }),
  );
  return createImportedContent(imported, { photos, usedCodes: [], idPrefix: 'import' });
}

function describeContent({ title, equipment, purpose, scope, ppeItems, safetyNotes, steps, references }) {
  return {
    title,
    equipment,
    purpose,
    scope,
    ppe: ppeItems.map((item) => item.name),
    safetyNotes: safetyNotes.map(({ level, text, stepId }) => [
      level,
      text,
      steps.findIndex((step) => step.id === stepId),
    ]),
    steps: steps.map((step) => [
      step.sectionTitle,
      step.text,
      step.isCritical,
      step.checklist.map((item) => item.text),
      step.photo?.mediaId,
    ]),
    references: references.map((reference) => [
      reference.kind,
      reference.title,
      reference.url,
      reference.photo?.mediaId,
    ]),
  };
}

describe('our own DOCX export', () => {
  it.each([
    ['field names', (fieldName) => fieldName],
    ['list markers', (fieldName) => `1. ${fieldName}`],
    ['signal words', (fieldName) => `WARNING: ${fieldName}`],
    ['negations', (fieldName) => `Do not wear gloves, ${fieldName}.`],
    ['markup', (fieldName) => `<b>${fieldName}</b> & "Łódź" 泵`],
    ['the name of a section', () => 'Scope'],
    ['a label', (fieldName) => `PPE: ${fieldName}`],
  ])('imports back when every field holds %s', async (_, getText) => {
    const content = createSopContent(buildFullContent(getText));

    expect(describeContent(await exportAndImport(content))).toEqual(describeContent(content));
  });

  it('imports back 200 steps with their notes and photos', async () => {
    const content = createSopContent({ title: 'Pump', ...buildStepsWithNotes(200) });

    expect(describeContent(await exportAndImport(content))).toEqual(describeContent(content));
  });

  it('imports back several lines in a step and several notes on it', async () => {
    const content = createSopContent({
      title: 'Procedure',
      steps: [
        createStep({ id: 'a', text: 'Wear gloves.' }),
        createStep({ id: 'b', text: 'Open:\n\n2. V-1\n  - V-2' }),
      ],
      safetyNotes: [
        createSafetyNote({ id: 'first', level: 'danger', text: 'Wear gloves:', stepId: 'b' }),
        createSafetyNote({ id: 'second', level: 'danger', text: 'Wear gloves.\nAlways.', stepId: 'b' }),
      ],
    });

    expect(describeContent(await exportAndImport(content))).toEqual(describeContent(content));
  });

  it('imports back energy sources with their photos', async () => {
    const content = buildFullContent((fieldName) => fieldName);

    const { energySources } = await exportAndImport(content);

    expect(energySources).toEqual([
      {
        ...content.energySources[0],
        id: expect.any(String),
        photo: expect.objectContaining({ mediaId: 'source-photo' }),
      },
    ]);
  });

  it('imports back the code, the revision, the type and "No PPE required"', async () => {
    expect(await exportAndImport({ title: 'Pump', isPpeNotRequired: true })).toMatchObject({
      code: 'LOTO-003',
      importedRevisionLabel: 'Rev 3',
      documentType: 'lockout_tagout',
      isPpeNotRequired: true,
    });
  });

  it('gives a photo with markup back to its energy source', async () => {
    const content = buildFullContent((fieldName) => fieldName);
    content.energySources[0].photo.annotations = [
      { id: 'label', shape: 'label', start: { x: 0.5, y: 0.5 }, text: 'Valve' },
    ];

    expect((await exportAndImport(content)).energySources[0].photo.mediaId).toBe('source-photo');
  });

  it('imports a photo with markup as the plain photo', async () => {
    const annotations = [{ id: 'label', shape: 'label', start: { x: 0.5, y: 0.5 }, text: 'Valve' }];
    const steps = [
      createStep({ id: 'a', text: 'Close it.', photo: buildPhoto({ mediaId: 'valve', annotations }) }),
    ];

    expect(describeContent(await exportAndImport({ steps })).steps).toEqual([
      ['', 'Close it.', false, [], 'valve'],
    ]);
  });
});
