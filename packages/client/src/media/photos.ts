import {
  hasPermission,
  isProblemMediaId,
  listPhotos,
  PROBLEM_MEDIA_ID_PREFIX,
  type Photo,
  type SopContent,
} from '@sop/domain';
import { sql } from 'kysely';

import { runTransaction, type Client } from '../client';
import { ClientError } from '../client-error';
import type { MediaState } from '../database/tables';
import { writeInChunks } from '../database/write-in-chunks';
import { enqueueJobs } from '../jobs/job-queue';
import { deleteOrphanedVoiceData } from '../voice/audio-files';
import { getWorkspace } from '../workspace/workspace';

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

/** Does nothing in a solo workspace. */
export async function enqueueUploads(client: Client, photos: Photo[]): Promise<void> {
  if ((await getWorkspace(client)).mode === 'solo') return;
  await enqueueJobs(
    client,
    'upload',
    photos.map((photo) => photo.mediaId),
  );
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

/** Marks photos that nothing refers to any more, for `deleteOrphanedMedia`. */
export async function releasePhotos({ database }: Client, mediaIds: string[]): Promise<void> {
  await writeInChunks(mediaIds, (ids) =>
    database.updateTable('media').set({ isReleased: 1 }).where('id', 'in', ids).execute(),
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

/** Queues the download of every photo of `sops` that this device lacks, at once even if an earlier try failed. */
export async function registerRemotePhotos(
  client: Client,
  sops: { sopId: string; photos: Photo[] }[],
): Promise<void> {
  const rows = sops.flatMap(({ sopId, photos }) =>
    photos.map(({ mediaId: id, sha256, width, height }) => ({
      id,
      sopId,
      sha256,
      width,
      height,
      state: 'remote' as const,
    })),
  );
  if (sops.length === 0 || (await getWorkspace(client)).mode === 'solo') return;
  await writeInChunks(rows, (chunk) =>
    client.database
      .insertInto('media')
      .values(chunk)
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ isReleased: 0 }))
      .execute(),
  );
  await writeInChunks([...new Set(sops.map(({ sopId }) => sopId))], async (sopIds) => {
    const remoteRows = await client.database
      .selectFrom('media')
      .select('id')
      .where('state', '=', 'remote')
      .where('sopId', 'in', sopIds)
      .where('isReleased', '=', 0)
      .execute();
    await enqueueJobs(
      client,
      'download',
      remoteRows.map(({ id }) => id),
    );
  });
}

/** Queues the upload of those of `mediaIds` that this device holds, may upload and is not already sending. */
export async function requeueUploads(client: Client, mediaIds: string[]): Promise<void> {
  if (mediaIds.length === 0) return;
  const canEditDrafts = hasPermission((await getWorkspace(client)).member, 'editDrafts');
  await writeInChunks(canEditDrafts ? mediaIds : mediaIds.filter(isProblemMediaId), async (ids) => {
    const rows = await client.database
      .updateTable('media')
      .set({ state: 'local' })
      .where('id', 'in', ids)
      .where('state', 'in', ['uploaded', 'failed'])
      .where('id', 'not in', (builder) => builder.selectFrom('jobs').select('subjectId'))
      .returning('id')
      .execute();
    await enqueueJobs(
      client,
      'upload',
      rows.map(({ id }) => id),
    );
  });
}

/** Queues the uploads that ended because the server refused them. */
export async function requeueRefusedUploads(client: Client): Promise<void> {
  const rows = await client.database
    .selectFrom('media')
    .select('id')
    .where('state', '=', 'failed')
    .where('id', 'not in', (builder) => builder.selectFrom('jobs').select('subjectId'))
    .execute();
  await enqueueJobs(
    client,
    'upload',
    rows.map(({ id }) => id),
  );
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

/**
 * The team's draft may refer to a photo that was never uploaded, although this member can no longer see that
 * draft. A problem's photo in that state is released only when its problem is gone.
 */
const IS_ONLY_COPY = sql<boolean>`(
  state not in ('uploaded', 'remote')
  and not (is_released and instr(id, ${PROBLEM_MEDIA_ID_PREFIX}) = 1)
  and exists (select 1 from sync_state where not is_member_removed)
  and not exists (select 1 from events where sop_id = media.sop_id and kind = 'sopPurged'))`;

/**
 * Deletes the photos and recordings of SOPs that are gone and the photos that the member may no longer see,
 * except those that the team, an unfinished run, or a queued or recovered change needs. Each row goes after its file, so an
 * interrupted call can be repeated.
 */
export async function deleteOrphanedMedia(client: Client): Promise<void> {
  const { database, fileStore } = client;
  await deleteOrphanedVoiceData(client);
  const rows = await database
    .selectFrom('media')
    .select('id')
    .where((builder) =>
      builder.or([
        builder('isReleased', '=', 1),
        builder('sopId', 'not in', builder.selectFrom('drafts').select('drafts.sopId')),
      ]),
    )
    .where(sql<boolean>`not exists (select 1 from recovered_changes where instr(change_json, media.id) > 0)`)
    .where((builder) => builder.not(IS_ONLY_COPY))
    .where(sql<boolean>`not exists (select 1 from outbox where instr(change_json, media.id) > 0)`)
    .where(sql<boolean>`not exists (select 1 from unfinished_runs where instr(run_json, media.id) > 0)`)
    .execute();
  for (const { id } of rows) {
    await fileStore.deleteFile(getMediaPath(id));
    await database.deleteFrom('media').where('id', '=', id).execute();
  }
}
