import { getRevisionView, resolveScan } from '@sop/client';
import { exportDocx, exportLabels, exportPdf, exportPlacard } from '@sop/documents/export';
import { createEnergySource, parseSopLink } from '@sop/domain';
import { approveNextRevision, createApprovedSop, createTestClient } from '@sop/fakes';
import { buildExportDocument, buildExportOptions } from '@sop/fakes/export-builders';
import { buildStepsWithNotes } from '@sop/fakes/export-cases';
import decodeQrCode from 'jsqr';
import { describe, expect, it } from 'vitest';

import { convertDocxToPdf, rasterizePages } from './rendered-pages';

const PIXELS_PER_INCH = 200;

async function decodePageLinks(pdf) {
  const pages = await rasterizePages(pdf, PIXELS_PER_INCH);
  return pages.map(({ pixels, width, height }) =>
    parseSopLink(decodeQrCode(pixels, width, height)?.data ?? ''),
  );
}

/** Returns a client whose SOP is at revision 2, and the export document of revision 1. */
async function createSupersededDocument() {
  const client = await createTestClient();
  const energySources = [
    createEnergySource({ id: 'source', type: 'electrical', labelNumber: 1, isolationPoint: 'DS-12' }),
  ];
  const sopId = await createApprovedSop(client, { ...buildStepsWithNotes(5), energySources });
  const { revision } = await getRevisionView(client, sopId);
  await approveNextRevision(client, sopId, { scope: 'All' });
  const { content, status } = await getRevisionView(client, sopId, revision.id);
  const approval = { ...buildExportDocument().approval, contentHash: revision.approval.contentHash };
  return { client, document: buildExportDocument(content, { sopId, revisionNumber: 1, status, approval }) };
}

describe('a QR code decoded from a rendered page', () => {
  it.each([
    ['PDF', exportPdf],
    ['placard', exportPlacard],
    ['DOCX', async (document, options) => convertDocxToPdf(await exportDocx(document, options))],
  ])('reports each page of a superseded %s as superseded', async (_format, createPdf) => {
    const { client, document } = await createSupersededDocument();

    const links = await decodePageLinks(await createPdf(document, buildExportOptions()));

    expect(links.length).toBeGreaterThan(1);
    for (const link of links)
      expect(link && (await resolveScan(client, link))).toMatchObject({ verdict: 'superseded' });
  });

  it('leads from a label to the current revision', async () => {
    const { client, document } = await createSupersededDocument();
    const labels = [{ ...document.content, sopId: document.sopId }];

    const [link] = await decodePageLinks(await exportLabels({ ...document, labels }, buildExportOptions()));

    expect(await resolveScan(client, link)).toMatchObject({ verdict: 'current', revision: { number: 2 } });
  });
});
