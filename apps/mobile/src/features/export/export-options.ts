import { getMediaPath, type Client } from '@sop/client';
import type { ExportOptions, PdfExportOptions } from '@sop/documents/export';
import type { PaperSize, Photo } from '@sop/domain';

import { isDiskFullError, UserFacingError } from '../../data/format-error';
import type { Services } from '../../services/services';

/** What `useExport` passes to the function that creates the file. */
export interface ExportContext {
  client: Client;
  services: Services;
  controls: Pick<ExportOptions, 'onProgress' | 'isCancelled'>;
}

/** Returns the subject of the error message for an unreadable photo, such as "The photo of step 3". */
type DescribePhoto = (photo: Photo) => string;

export class UnreadablePhotoError extends UserFacingError {}

function createExportOptions(
  { client, services, controls }: ExportContext,
  paperSize: PaperSize,
  describePhoto: DescribePhoto = () => 'A photo',
): ExportOptions {
  async function loadPhoto(photo: Photo, maxEdgePx: number): Promise<Uint8Array> {
    try {
      const uri = client.fileStore.getUri(getMediaPath(photo.mediaId));
      return (await services.imageEncoder.encodeJpeg(uri, maxEdgePx)).bytes;
    } catch (cause) {
      // Encoding writes a temporary file, so a full disk fails here too, and the photo is not at fault.
      if (isDiskFullError(cause)) throw cause;
      throw new UnreadablePhotoError(`${describePhoto(photo)} is missing or damaged.`, { cause });
    }
  }
  return { ...controls, paperSize, loadPhoto };
}

export async function createPdfOptions(
  context: ExportContext,
  paperSize: PaperSize,
  describePhoto?: DescribePhoto,
): Promise<PdfExportOptions> {
  const { printer } = context.services;
  return {
    ...createExportOptions(context, paperSize, describePhoto),
    fonts: await printer.loadFonts(),
    renderPdf: printer.renderPdf,
  };
}
