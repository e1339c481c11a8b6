import { listPhotos, type Photo, type SopContent } from '@sop/domain';

import { runTransaction, type Client } from '../client';
import { ClientError } from '../client-error';
import type { MediaState } from '../database/tables';
import { writeInChunks } from '../database/write-in-chunks';
import { enqueueUploads } from './transfer-queue';

export function getMediaPath(mediaId: string): string {
  return `media/${mediaId}.jpg`;
}

/** Call `enqueueUploads` too, once something that the team will receive refers to the photos. */
async function storeLocalPhotoRows(client: Client, sopId: string, photos: Photo[]): Promise<void> {
  const rows = photos.map(({ mediaId: id, sha256, width, height }) => ({
    id,
    sopId,
    sha256,
    width,
    height,
    state: 'local' as const,
  }));
  await writeInChunks(rows, (chunk) => client.database.insertInto('media').values(chunk).execute());
}

/** Runs `write`, and deletes the files of `mediaIds` if it fails: a purge finds a file only by its row. */
export async function deleteFilesOnFailure<Result>(
  client: Client,
  mediaIds: string[],
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    for (const mediaId of mediaIds) await client.fileStore.deleteFile(getMediaPath(mediaId));
    throw error;
  }
}

export interface EncodedJpeg {
  bytes: Uint8Array;
  width: number;
  height: number;
}

async function createPhoto(
  client: Client,
  { bytes, width, height }: EncodedJpeg,
  mediaId = client.generateId(),
): Promise<Photo> {
  return { mediaId, sha256: await client.computeSha256(bytes), width, height, annotations: [] };
}

/** Writes the file, then commits its row together with whatever `writeReference` writes. */
export async function writePhoto(
  client: Client,
  { sopId, mediaId, jpeg }: { sopId: string; mediaId: string; jpeg: EncodedJpeg },
  writeReference: (transaction: Client, photo: Photo) => Promise<void>,
): Promise<Photo> {
  const photo = await createPhoto(client, jpeg, mediaId);
  await deleteFilesOnFailure(client, [mediaId], async () => {
    await client.fileStore.writeFile(getMediaPath(mediaId), jpeg.bytes);
    await runTransaction(client, async (transaction) => {
      await storeLocalPhotoRows(transaction, sopId, [photo]);
      await writeReference(transaction, photo);
    });
  });
  return photo;
}

/**
 * Stores an encoded JPEG for `sopId` and returns the value for a content's `photo` field. The file never
 * changes, and stays until the SOP is purged, because undo and earlier revisions refer to it.
 */
export function storePhoto(client: Client, sopId: string, jpeg: EncodedJpeg): Promise<Photo> {
  return writePhoto(client, { sopId, mediaId: client.generateId(), jpeg }, (transaction, photo) =>
    enqueueUploads(transaction, [photo]),
  );
}

export function mapContentPhotos(content: SopContent, replace: (photo: Photo) => Photo | null): SopContent {
  const replacePhoto = <Item extends { photo: Photo | null }>(item: Item): Item => ({
    ...item,
    photo: item.photo && replace(item.photo),
  });
  return {
    ...content,
    steps: content.steps.map(replacePhoto),
    energySources: content.energySources.map(replacePhoto),
    references: content.references.map(replacePhoto),
  };
}

/** Copies the photos of `content` from `source` to `sopId` in `target`, and passes the content with the copies to `createSop`. */
export async function copyContentPhotos<Result>(
  { source, target, sopId, content }: { source: Client; target: Client; sopId: string; content: SopContent },
  createSop: (transaction: Client, content: SopContent) => Promise<Result>,
): Promise<Result> {
  await assertPhotosOnDevice(source, content);
  const originalIdsByCopyId = new Map<string, string>();
  const copiedContent = mapContentPhotos(content, (photo) => {
    const mediaId = target.generateId();
    originalIdsByCopyId.set(mediaId, photo.mediaId);
    return { ...photo, mediaId };
  });

  return deleteFilesOnFailure(target, [...originalIdsByCopyId.keys()], async () => {
    for (const [copyId, originalId] of originalIdsByCopyId) {
      await target.fileStore.writeFile(
        getMediaPath(copyId),
        await source.fileStore.readFile(getMediaPath(originalId)),
      );
    }
    // The rows and the SOP commit together, so that `deleteOrphanedMedia` cannot run between them.
    return runTransaction(target, async (transaction) => {
      await storeLocalPhotoRows(transaction, sopId, listPhotos(copiedContent));
      await enqueueUploads(transaction, listPhotos(copiedContent));
      return createSop(transaction, copiedContent);
    });
  });
}

/** Returns null for a photo that this device does not know. */
export async function findMediaState({ database }: Client, mediaId: string): Promise<MediaState | null> {
  return (
    (await database.selectFrom('media').select('state').where('id', '=', mediaId).executeTakeFirst())
      ?.state ?? null
  );
}

/** Returns the ids of the photos of `content` that still have to be downloaded. */
export async function listMissingMediaIds({ database }: Client, content: SopContent): Promise<string[]> {
  const mediaIds = listPhotos(content).map((photo) => photo.mediaId);
  const rows = await database
    .selectFrom('media')
    .select('id')
    .where('id', 'in', mediaIds)
    .where('state', '=', 'remote')
    .execute();
  return rows.map((row) => row.id);
}

export async function assertPhotosOnDevice(client: Client, content: SopContent): Promise<void> {
  const missingIds = await listMissingMediaIds(client, content);
  if (missingIds.length > 0)
    throw new ClientError('media_missing', `mediaIds ${missingIds.join(', ')} are not downloaded`);
}
