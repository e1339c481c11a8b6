import { exportDocx } from '@sop/documents/export';
import { createStep } from '@sop/domain';
import { buildExportDocument, buildExportOptions } from '@sop/fakes/export-builders';
import { buildFullContent, buildStepsWithNotes, STATUS_CASES } from '@sop/fakes/export-cases';
import { extractPdfPageTexts } from '@sop/fakes/pdf-text';
import { describe, expect, it } from 'vitest';

import { convertDocxToPdf } from './rendered-pages';

async function renderPageTexts(content, overrides = {}, paperSize = 'letter') {
  const docx = await exportDocx(buildExportDocument(content, overrides), buildExportOptions({ paperSize }));
  return extractPdfPageTexts(await convertDocxToPdf(docx));
}

describe('a DOCX export in LibreOffice', () => {
  it.each(STATUS_CASES)('marks every page of $name content', async ({ overrides, expectedTexts }) => {
    const pageTexts = await renderPageTexts(buildStepsWithNotes(5), overrides);

    expect(pageTexts.length).toBeGreaterThan(1);
    pageTexts.forEach((pageText, index) => {
      const pageLabel = `Page ${index + 1} of ${pageTexts.length}`;
      for (const text of ['LOTO-003', 'Exported Jan 10, 2027', pageLabel, ...expectedTexts]) {
        expect(pageText).toContain(text);
      }
    });
  });

  it.each(['letter', 'a4'])(
    'numbers 200 steps and keeps each with its note on %s paper',
    async (paperSize) => {
      const pageTexts = await renderPageTexts(buildStepsWithNotes(200), {}, paperSize);

      const pairs = pageTexts.flatMap(
        (pageText) => pageText.match(/Hazard (\d+)\.( Keep clear\.)* \1\. Action \1\./g) ?? [],
      );
      expect(pairs).toHaveLength(200);
    },
  );

  it('shows every word of a step that is longer than a page', async () => {
    const words = Array.from({ length: 1500 }, (_, index) => `word${index}`);

    const pageTexts = await renderPageTexts({ steps: [createStep({ id: 'step', text: words.join(' ') })] });

    expect(pageTexts.join(' ').match(/word\d+/g)).toEqual(words);
  });

  it('shows Polish, Cyrillic, markup and Chinese beside an emoji', async () => {
    const content = buildFullContent((fieldName) => `${fieldName} Łódź Проверьте <script>\u0000关闭阀 🔒`);

    const pageTexts = await renderPageTexts(content);

    expect(pageTexts.join('').replaceAll(' ', '')).toContain('stepŁódźПроверьте<script>关闭阀');
  });
});
