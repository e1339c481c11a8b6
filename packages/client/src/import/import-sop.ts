import {
  createImportedContent,
  normalizeName,
  type ImportedContent,
  type Photo,
  type SopContent,
} from '@sop/domain';

import { runSnapshot, runTransaction, type Client } from '../client';
import { deleteFilesOnFailure, storePhoto, type EncodedJpeg } from '../media/photos';
import { findCodeHolder, listHighestCodes, type CodeHolder } from '../sops/codes';
import { insertSop } from '../sops/drafts';

/** A document that is read and not yet stored. */
export interface PreparedImport {
  /** Its images' own bytes are not used again. */
  imported: ImportedContent;
  /** The JPEG for each index of `imported.images`, or null where the device could not decode the image. */
  jpegs: (EncodedJpeg | null)[];
}

export interface ImportPlan {
  content: SopContent;
  /** The SOP whose code is the document's number, which the draft therefore cannot have. */
  codeHolder: CodeHolder | null;
}

export interface ImportResult extends ImportPlan {
  sopId: string;
}

async function planImport(
  client: Client,
  sopId: string,
  imported: ImportedContent,
  photos: (Photo | null)[],
): Promise<ImportPlan> {
  const { documentNumber } = imported;
  const codeHolder = documentNumber ? await findCodeHolder(client, documentNumber, sopId) : null;
  const highestCodes = await listHighestCodes(client, imported.documentType);
  // A purged SOP's code is skipped in a sequence, and still free for the document that carries it.
  const usedCodes = codeHolder
    ? [...highestCodes, documentNumber]
    : highestCodes.filter((code) => code !== normalizeName(documentNumber));
  return { content: createImportedContent(imported, { photos, usedCodes, idPrefix: 'import' }), codeHolder };
}

/** Returns what `importSop` would create now, without its photos. It writes nothing. */
export function previewImport(client: Client, { imported, jpegs }: PreparedImport): Promise<ImportPlan> {
  const undecodedImages = imported.images.filter((_, index) => jpegs[index] === null);
  return runSnapshot(client, (snapshot) =>
    planImport(snapshot, '', { ...imported, images: undecodedImages }, []),
  );
}

/** Creates a draft together with its photos. After a failure, no row and no file of it remains. */
export function importSop(client: Client, { imported, jpegs }: PreparedImport): Promise<ImportResult> {
  const sopId = client.generateId();
  const storedMediaIds: string[] = [];
  return deleteFilesOnFailure(client, storedMediaIds, () =>
    runTransaction(client, async (transaction) => {
      const photos: (Photo | null)[] = [];
      for (const jpeg of jpegs) {
        const photo = jpeg && (await storePhoto(transaction, sopId, jpeg));
        if (photo) storedMediaIds.push(photo.mediaId);
        photos.push(photo);
      }
      const plan = await planImport(transaction, sopId, imported, photos);
      await insertSop(transaction, sopId, plan.content);
      return { ...plan, sopId };
    }),
  );
}

/** A call with many more arguments overflows the stack. */
const MAX_ARGUMENT_COUNT = 8192;

/** Returns a URI from which an image view can load a JPEG that has no file yet. */
export function createJpegDataUri({ bytes }: EncodedJpeg): string {
  let latin1Text = '';
  for (let start = 0; start < bytes.length; start += MAX_ARGUMENT_COUNT)
    latin1Text += String.fromCharCode(...bytes.subarray(start, start + MAX_ARGUMENT_COUNT));
  return `data:image/jpeg;base64,${btoa(latin1Text)}`;
}
