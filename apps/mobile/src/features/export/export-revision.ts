import { assertPhotosOnDevice, getRevisionView, getWorkspace, type Client } from '@sop/client';
import type { ExportDocument } from '@sop/documents/export';
import {
  computeNextReview,
  formatEnergySourceLabel,
  type PaperSize,
  type Photo,
  type SopContent,
} from '@sop/domain';

import type { ExportedFile } from '../../services/services';
import { createPdfOptions, type ExportContext } from './export-options';

export type ExportKind = 'procedure' | 'placard';
export type ExportFormat = 'pdf' | 'docx' | 'print';

interface ExportRequest {
  sopId: string;
  revisionId: string;
  kind: ExportKind;
  format: ExportFormat;
  paperSize: PaperSize;
}

async function createExportDocument(client: Client, request: ExportRequest): Promise<ExportDocument> {
  const view = await getRevisionView(client, request.sopId, request.revisionId);
  const { number, approval, suspension } = view.revision;
  return {
    sopId: view.sopId,
    content: view.content,
    workspaceName: (await getWorkspace(client)).name,
    revisionNumber: number,
    status: view.status,
    authorName: view.authorName,
    changeSummary: view.changeSummary,
    approval: approval && {
      approverName: approval.actor.name,
      time: approval.time,
      isSelfApproval: approval.isSelfApproval,
      contentHash: approval.contentHash,
    },
    suspensionReason: suspension?.reason ?? null,
    nextReviewDate:
      (view.status === 'approved' && computeNextReview(view.state, view.content)?.dueDate) || null,
    exportTime: client.clock.getTime(),
  };
}

/** Returns text such as "The photo of step 3". */
function describePhoto({ steps, energySources }: SopContent, { mediaId }: Photo): string {
  const stepIndex = steps.findIndex(({ photo }) => photo?.mediaId === mediaId);
  if (stepIndex !== -1) return `The photo of step ${stepIndex + 1}`;
  const source = energySources.find(({ photo }) => photo?.mediaId === mediaId);
  return source ? `The photo of energy source ${formatEnergySourceLabel(source)}` : 'A reference photo';
}

/** Reads the revision anew, so that the file has its status at this moment. Printing uses a PDF. */
export async function createRevisionFile(
  context: ExportContext,
  request: ExportRequest,
): Promise<ExportedFile> {
  const { createExportFileName, exportDocx, exportPdf, exportPlacard } =
    await import('@sop/documents/export');
  const document = await createExportDocument(context.client, request);
  await assertPhotosOnDevice(context.client, document.content);
  const options = await createPdfOptions(context, request.paperSize, (photo) =>
    describePhoto(document.content, photo),
  );

  if (request.kind === 'placard') {
    const fileName = createExportFileName(document, 'pdf', 'Placard');
    return { fileName, format: 'pdf', bytes: await exportPlacard(document, options) };
  }
  const format = request.format === 'docx' ? 'docx' : 'pdf';
  const bytes = await (format === 'docx' ? exportDocx : exportPdf)(document, options);
  return { fileName: createExportFileName(document, format), format, bytes };
}
