import { listPhotos, type Photo, type SopContent } from '@sop/domain';

import { runTransaction, type Client } from '../client';

export function getMediaPath(mediaId: string): string {
  return `media/${mediaId}.jpg`;
}

async function insertMediaRow(client: Client, sopId: string, photo: Photo, byteCount: number): Promise<void> {
  const { mediaId: id, sha256, width, height } = photo;
  await client.database
    .insertInto('media')
    .values({ id, sopId, sha256, width, height, byteCount, createdAtMs: client.clock.getTime().timeMs })
    .execute();
}

/**
 * Stores an encoded JPEG for `sopId` and returns the value for a content's `photo` field. The file never
 * changes, and stays until the SOP is purged, because undo and earlier revisions refer to it.
 */
export async function storePhoto(
  client: Client,
  sopId: string,
  jpeg: { bytes: Uint8Array; width: number; height: number },
): Promise<Photo> {
  const { bytes, width, height } = jpeg;
  const photo = {
    mediaId: client.generateId(),
    sha256: await client.computeSha256(bytes),
    width,
    height,
    annotations: [],
  };
  // The row comes first, so that no file exists that a purge would not find.
  await insertMediaRow(client, sopId, photo, bytes.length);
  await client.fileStore.writeFile(getMediaPath(photo.mediaId), bytes);
  return photo;
}

/**
 * Copies the photos of `content` for `sopId`, and passes the content that refers to the copies to
 * `createSop`. Both happen in one transaction, so `deleteOrphanedMedia` cannot run between them.
 */
export async function copyContentPhotos<Result>(
  client: Client,
  sopId: string,
  content: SopContent,
  createSop: (transaction: Client, content: SopContent) => Promise<Result>,
): Promise<Result> {
  const copyIds = new Map(listPhotos(content).map((photo) => [photo.mediaId, client.generateId()]));
  const replacePhoto = <Item extends { photo: Photo | null }>(item: Item): Item => ({
    ...item,
    photo: item.photo && { ...item.photo, mediaId: copyIds.get(item.photo.mediaId) ?? item.photo.mediaId },
  });

  try {
    return await runTransaction(client, async (transaction) => {
      for (const [mediaId, copyId] of copyIds) {
        const row = await transaction.database
          .selectFrom('media')
          .selectAll()
          .where('id', '=', mediaId)
          .executeTakeFirstOrThrow();
        await transaction.database
          .insertInto('media')
          .values({ ...row, id: copyId, sopId })
          .execute();
        await client.fileStore.writeFile(
          getMediaPath(copyId),
          await client.fileStore.readFile(getMediaPath(mediaId)),
        );
      }
      return createSop(transaction, {
        ...content,
        steps: content.steps.map(replacePhoto),
        energySources: content.energySources.map(replacePhoto),
        references: content.references.map(replacePhoto),
      });
    });
  } catch (error) {
    for (const copyId of copyIds.values()) await client.fileStore.deleteFile(getMediaPath(copyId));
    throw error;
  }
}

/** Deletes the photos of purged SOPs. Each row goes after its file, so an interrupted call can be repeated. */
export async function deleteOrphanedMedia({ database, fileStore }: Client): Promise<void> {
  const rows = await database
    .selectFrom('media')
    .select('id')
    .where('sopId', 'not in', database.selectFrom('drafts').select('sopId'))
    .execute();
  for (const { id } of rows) {
    await fileStore.deleteFile(getMediaPath(id));
    await database.deleteFrom('media').where('id', '=', id).execute();
  }
}
