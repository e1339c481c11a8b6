import { MAX_LABEL_COUNT } from '@sop/domain';
import { buildExportDocument, buildExportOptions } from '@sop/fakes/export-builders';
import { extractPdfPageTexts } from '@sop/fakes/pdf-text';
import { describe, expect, it } from 'vitest';

import { createLabelsFileName, exportLabels } from './export-labels';

const CHROMIUM_TIMEOUT_MS = 60_000;

function buildSheet(labelCount, title = 'Pump lockout') {
  const labels = Array.from({ length: labelCount }, (_, index) => ({
    sopId: `sop-${index}`,
    code: `LOTO-${index}`,
    title,
    equipment: 'Pump P-3',
  }));
  return { workspaceName: 'North Plant', labels, exportTime: buildExportDocument().exportTime };
}

describe('exportLabels', { timeout: CHROMIUM_TIMEOUT_MS }, () => {
  it.each(['letter', 'a4'])('prints ten whole labels on each %s page', async (paperSize) => {
    const pageTexts = await extractPdfPageTexts(
      await exportLabels(buildSheet(21), buildExportOptions({ paperSize })),
    );

    expect(pageTexts.map((text) => text.match(/LOTO-\d+.*?Scan with/g).length)).toEqual([10, 10, 1]);
  });

  it('prints a title as text in any script', async () => {
    const title = '<b>Łódź Проверьте 关闭阀';

    const [pageText] = await extractPdfPageTexts(
      await exportLabels(buildSheet(1, title), buildExportOptions()),
    );

    expect(pageText.replace(/\s/g, '')).toContain(title.replace(/\s/g, ''));
  });

  it('rejects more than MAX_LABEL_COUNT labels', async () => {
    await expect(exportLabels(buildSheet(MAX_LABEL_COUNT + 1), buildExportOptions())).rejects.toThrow(
      'MAX_LABEL_COUNT',
    );
  });
});

describe('createLabelsFileName', () => {
  it.each([
    [1, 'LOTO-0 Pump lockout - QR label.pdf'],
    [12, 'North Plant - 12 QR labels.pdf'],
  ])('names a file of %i labels', (labelCount, expectedName) => {
    expect(createLabelsFileName(buildSheet(labelCount))).toBe(expectedName);
  });
});
