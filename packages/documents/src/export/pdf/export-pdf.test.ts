import { PDFDocument } from '@cantoo/pdf-lib';
import { createStep } from '@sop/domain';
import { buildExportDocument, buildExportOptions } from '@sop/fakes/export-builders';
import { buildStepsWithNotes, STATUS_CASES } from '@sop/fakes/export-cases';
import { extractPdfPageTexts } from '@sop/fakes/pdf-text';
import { describe, expect, it } from 'vitest';

import { exportPdf } from './export-pdf';

const CHROMIUM_TIMEOUT_MS = 60_000;

async function exportPageTexts(content, overrides = {}) {
  return extractPdfPageTexts(await exportPdf(buildExportDocument(content, overrides), buildExportOptions()));
}

describe('exportPdf', { timeout: CHROMIUM_TIMEOUT_MS }, () => {
  it.each(STATUS_CASES)('marks every page of $name content', async ({ overrides, expectedTexts }) => {
    const pageTexts = await exportPageTexts(buildStepsWithNotes(5), overrides);

    expect(pageTexts.length).toBeGreaterThan(1);
    pageTexts.forEach((pageText, index) => {
      const pageLabel = `Page ${index + 1} of ${pageTexts.length}`;
      for (const text of ['LOTO-003', 'Exported Jan 10, 2027', pageLabel, ...expectedTexts]) {
        expect(pageText).toContain(text);
      }
    });
  });

  it('draws the watermark of a draft after the footer', async () => {
    const [pageText] = await exportPageTexts({}, { status: 'draft', approval: null });

    expect(pageText).toMatch(/Page 1 of 1 ?UNCONTROLLED DRAFT$/);
  });

  it('draws no watermark on an approved revision', async () => {
    const [pageText] = await exportPageTexts({});

    expect(pageText).toMatch(/Page 1 of 1$/);
  });

  it.each(['ŁÓDŹ-7', 'БЛОК-7', '锁定-7'])('identifies every page by the code %s', async (code) => {
    const pageTexts = await exportPageTexts({ ...buildStepsWithNotes(5), code });

    expect(pageTexts.length).toBeGreaterThan(1);
    for (const pageText of pageTexts) expect(pageText).toContain(`${code} · Pump P-3 lockout`);
  });

  it('puts each of 200 steps with a photo on the page of its note, after it', async () => {
    const pageTexts = await exportPageTexts(buildStepsWithNotes(200));

    const pairs = pageTexts.flatMap(
      (pageText) => pageText.match(/Hazard (\d+)\.( Keep clear\.)* \1 ?Action \1\./g) ?? [],
    );
    expect(pairs).toHaveLength(200);
  });

  it('prints every word of a step that is longer than a page', async () => {
    const words = Array.from({ length: 1500 }, (_, index) => `word${index}`);

    const pageTexts = await exportPageTexts({ steps: [createStep({ id: 'step', text: words.join(' ') })] });

    expect(pageTexts.join(' ').match(/word\d+/g)).toEqual(words);
  });

  it('wraps an unbroken word instead of cutting it off', async () => {
    const [pageText] = await exportPageTexts({ steps: [createStep({ id: 'step', text: 'Q'.repeat(500) })] });

    expect(pageText.match(/Q/g)).toHaveLength(500);
  });

  it.each(['DS-12', '10-PV-101', '90-110'])('never breaks a line inside %s', async (term) => {
    const text = Array.from({ length: 100 }, (_, index) => `${'i'.repeat(index % 7)}x ${term}`).join(' ');

    const [pageText] = await exportPageTexts({ steps: [createStep({ id: 'step', text })] });

    expect(pageText.split(term)).toHaveLength(101);
  });

  it('prints a 120-character title in full', async () => {
    const title = 'Isolate it '.repeat(11).slice(0, 120);

    const [pageText] = await exportPageTexts({ title });

    expect(pageText).toContain(title);
  });

  it.each([
    ['letter', 612, 792],
    ['a4', 595, 842],
  ])('prints on %s paper', async (paperSize, expectedWidth, expectedHeight) => {
    const pdf = await PDFDocument.load(
      await exportPdf(buildExportDocument(), buildExportOptions({ paperSize })),
    );

    const { width, height } = pdf.getPage(0).getSize();
    expect([Math.round(width), Math.round(height)]).toEqual([expectedWidth, expectedHeight]);
  });
});
