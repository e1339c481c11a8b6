import { createEnergySource, createSafetyNote } from '@sop/domain';
import { buildPhoto, buildStep } from '@sop/fakes';
import { buildExportDocument, buildExportOptions } from '@sop/fakes/export-builders';
import { buildFullContent, STATUS_CASES } from '@sop/fakes/export-cases';
import { extractPdfPageTexts } from '@sop/fakes/pdf-text';
import { describe, expect, it } from 'vitest';

import { exportPlacard } from './export-placard';
import { createPlacardModel } from './placard-model';

const CHROMIUM_TIMEOUT_MS = 120_000;

/** Source n has the photo label "Photo n", and each of its three texts ends in "End n". */
function buildSources(sourceCount, textLength = 20) {
  return Array.from({ length: sourceCount }, (_, index) => {
    const text = `${'Close and lock the valve. '.repeat(100).slice(0, textLength)} End${index + 1}`;
    const annotations = [
      { id: 'label', shape: 'label', start: { x: 0.5, y: 0.5 }, text: `Photo${index + 1}` },
    ];
    return createEnergySource({
      id: `source-${index}`,
      type: 'electrical',
      labelNumber: index + 1,
      isolationPoint: text,
      method: text,
      verification: text,
      photo: buildPhoto({ annotations, ...(index % 2 === 1 && { width: 800, height: 1200 }) }),
    });
  });
}

async function exportPageTexts(content, overrides = {}, paperSize = 'letter') {
  const document = buildExportDocument({ energySources: buildSources(2), ...content }, overrides);
  return extractPdfPageTexts(await exportPlacard(document, buildExportOptions({ paperSize })));
}

describe('exportPlacard', { timeout: CHROMIUM_TIMEOUT_MS }, () => {
  it.each([
    ['letter', 20],
    ['a4', 20],
    ['letter', 120],
    ['letter', 300],
    ['a4', 300],
  ])(
    'fits six sources and their photos on one %s page, with texts of %i characters',
    async (paperSize, textLength) => {
      const [frontText] = await exportPageTexts(
        { energySources: buildSources(6, textLength) },
        {},
        paperSize,
      );

      expect(frontText.match(/End\d/g)).toHaveLength(18);
      expect(frontText.match(/Photo\d/g)).toHaveLength(6);
    },
  );

  it('refers to the safety notes on page 2 when long texts displace them', async () => {
    const safetyNotes = [createSafetyNote({ id: 'note', level: 'danger', text: 'Arc flash.' })];

    const [frontText, secondText] = await exportPageTexts({
      energySources: buildSources(6, 300),
      safetyNotes,
    });

    expect(frontText).toContain('read the safety notes and the required PPE on page 2');
    expect(secondText).toContain('Arc flash.');
  });

  it.each([
    [12, 20],
    [6, 2000],
  ])('continues %i sources with texts of %i characters on further pages', async (sourceCount, textLength) => {
    const pageTexts = await exportPageTexts({ energySources: buildSources(sourceCount, textLength) });

    expect(pageTexts.join(' ').match(/End\d/g)).toHaveLength(3 * sourceCount);
  });

  it('starts the steps on page 2', async () => {
    const [, secondText] = await exportPageTexts({});

    expect(secondText).toContain('Open disconnect DS-12.');
  });

  it.each(STATUS_CASES)('marks every page of $name content', async ({ overrides, expectedTexts }) => {
    const pageTexts = await exportPageTexts({}, overrides);

    expect(pageTexts).toHaveLength(2);
    for (const pageText of pageTexts) for (const text of expectedTexts) expect(pageText).toContain(text);
  });

  it('prints markup characters as text', async () => {
    const text = (await exportPageTexts(buildFullContent((fieldName) => `<b>${fieldName}`)))
      .join('')
      .replace(/\s/g, '');

    for (const fieldName of [
      'title',
      'equipment',
      'magnitude',
      'isolationPoint',
      'method',
      'verification',
      'generalNote',
      'step',
    ])
      expect(text).toContain(`<b>${fieldName}`);
  });
});

describe('createPlacardModel', () => {
  it.each([
    ['Restoring to service', ['Lock out', 'Restore']],
    ['Return to service', ['Lock out', 'Restore']],
    ['4. Return the pump to operation', ['Lock out', 'Restore']],
    ['Re-energize', ['Lock out', 'Restore']],
    ['Release stored energy', ['Procedure']],
    ['De-energize', ['Procedure']],
    ['', ['Procedure']],
  ])('divides the steps at the section "%s" into %j', (sectionTitle, expectedHeadings) => {
    const steps = [buildStep(), buildStep({ sectionTitle })];

    const { stepSections } = createPlacardModel(buildExportDocument({ steps }));

    expect(stepSections.map(({ heading }) => heading)).toEqual(expectedHeadings);
  });
});
