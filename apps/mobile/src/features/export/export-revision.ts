import { assertPhotosOnDevice, getMediaPath, getRevisionView, getWorkspace, type Client } from '@sop/client';
import type { ExportDocument, ExportOptions } from '@sop/documents/export';
import { formatEnergySourceLabel, type PaperSize, type Photo, type SopContent } from '@sop/domain';

import { isDiskFullError, UserFacingError } from '../../data/format-error';
import type { ExportedFile, Services } from '../../services/services';

export type ExportFormat = 'pdf' | 'docx' | 'print';

export interface ExportRequest {
  sopId: string;
  revisionId: string;
  format: ExportFormat;
  paperSize: PaperSize;
}

export class UnreadablePhotoError extends UserFacingError {}

async function createExportDocument(client: Client, request: ExportRequest): Promise<ExportDocument> {
  const view = await getRevisionView(client, request.sopId, request.revisionId);
  const { number, approval, suspension } = view.revision;
  return {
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

function createPhotoLoader(
  { fileStore }: Client,
  { imageEncoder }: Services,
  content: SopContent,
): ExportOptions['loadPhoto'] {
  return async (photo, maxEdgePx) => {
    try {
      return (await imageEncoder.encodeJpeg(fileStore.getUri(getMediaPath(photo.mediaId)), maxEdgePx)).bytes;
    } catch (cause) {
      // Encoding writes a temporary file, so a full disk fails here too, and the photo is not at fault.
      if (isDiskFullError(cause)) throw cause;
      throw new UnreadablePhotoError(`${describePhoto(content, photo)} is missing or damaged.`, { cause });
    }
  };
}

/** Reads the revision anew, so that the file has its status at this moment. Printing uses a PDF. */
export async function createExportedFile(
  client: Client,
  services: Services,
  request: ExportRequest,
  controls: Pick<ExportOptions, 'onProgress' | 'isCancelled'>,
): Promise<ExportedFile> {
  const { createExportFileName, exportDocx, exportPdf } = await import('@sop/documents/export');
  const { printer } = services;
  const document = await createExportDocument(client, request);
  await assertPhotosOnDevice(client, document.content);
  const options: ExportOptions = {
    ...controls,
    paperSize: request.paperSize,
    loadPhoto: createPhotoLoader(client, services, document.content),
  };

  const format = request.format === 'docx' ? 'docx' : 'pdf';
  const bytes =
    format === 'docx'
      ? await exportDocx(document, options)
      : await exportPdf(document, {
          ...options,
          fonts: await printer.loadFonts(),
          renderPdf: printer.renderPdf,
        });
  return { fileName: createExportFileName(document, format), format, bytes };
}
