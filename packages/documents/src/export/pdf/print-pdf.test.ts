import { PDFDocument } from '@cantoo/pdf-lib';
import { createStep } from '@sop/domain';
import { buildPhoto } from '@sop/fakes';
import { buildExportDocument, buildExportOptions } from '@sop/fakes/export-builders';
import { expect, it, vi } from 'vitest';

import { exportPdf } from './export-pdf';

async function createBlankPdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  return pdf.save();
}

it('inserts a photo into its image, and not into text that looks like its placeholder', async () => {
  const steps = [createStep({ id: 'step', text: 'Type src="photo:0" here.', photo: buildPhoto() })];
  const renderPdf = vi.fn(createBlankPdf);

  await exportPdf(buildExportDocument({ steps }), buildExportOptions({ renderPdf }));

  expect(renderPdf.mock.calls[0][0].match(/data:image\/jpeg/g)).toHaveLength(1);
});
