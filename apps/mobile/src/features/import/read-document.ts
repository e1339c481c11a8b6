import type { Client, PreparedImport } from '@sop/client';
import { MAX_PHOTO_EDGE_PX, type ImportedImage } from '@sop/domain';

import { isDiskFullError, UserFacingError } from '../../data/format-error';
import type { ImageEncoder, JpegImage, PickedFile } from '../../services';

/** The part of the progress that parsing takes. Encoding the images takes the rest. */
const PARSING_FRACTION = 0.4;

/** Pasted text has an empty `fileName`. */
export type DocumentSource = Pick<PickedFile, 'fileName' | 'sizeBytes' | 'readAll'>;

export interface ReadContext {
  client: Client;
  imageEncoder: ImageEncoder;
  onProgress(fraction: number): void;
  isCancelled(): boolean;
}

/** Returns null for an image that the phone cannot decode, such as a Word drawing in EMF format. */
async function encodeImage(
  { client, imageEncoder }: ReadContext,
  image: ImportedImage,
): Promise<JpegImage | null> {
  // The encoder reads a file, and finds the formats that can be transparent by their extension.
  const extension = image.extension.replace(/[^a-z\d]/g, '');
  const path = `import/${client.generateId()}.${extension}`;
  await client.fileStore.writeFile(path, image.bytes);
  try {
    return await imageEncoder.encodeJpeg(client.fileStore.getUri(path), MAX_PHOTO_EDGE_PX);
  } catch (error) {
    if (isDiskFullError(error)) throw error;
    return null;
  } finally {
    await client.fileStore.deleteFile(path);
  }
}

function readBytes(source: DocumentSource): Promise<Uint8Array> {
  return source.readAll().catch((cause: unknown) => {
    throw new UserFacingError('This file could not be opened. Save it on this phone, then choose it again.', {
      cause,
    });
  });
}

/** Parses `source` and encodes its images. A refusal is a UserFacingError. */
export async function readDocument(source: DocumentSource, context: ReadContext): Promise<PreparedImport> {
  const { importDocument, ImportError, MAX_FILE_SIZE_BYTES } = await import('@sop/documents/import');
  const { onProgress, isCancelled } = context;
  try {
    if (source.sizeBytes > MAX_FILE_SIZE_BYTES) throw new ImportError('file_too_large');
    const imported = await importDocument(
      { fileName: source.fileName, bytes: await readBytes(source) },
      { isCancelled, onProgress: (fraction) => onProgress(fraction * PARSING_FRACTION) },
    );
    const jpegs: PreparedImport['jpegs'] = [];
    for (const image of imported.images) {
      if (isCancelled()) throw new ImportError('cancelled');
      jpegs.push(await encodeImage(context, image));
      onProgress(PARSING_FRACTION + ((1 - PARSING_FRACTION) * jpegs.length) / imported.images.length);
    }
    // The originals can take 100 MB, and the JPEGs replace them.
    const images = imported.images.map((image) => ({ ...image, bytes: new Uint8Array() }));
    return { imported: { ...imported, images }, jpegs };
  } catch (error) {
    throw error instanceof ImportError ? new UserFacingError(error.message, { cause: error }) : error;
  }
}
