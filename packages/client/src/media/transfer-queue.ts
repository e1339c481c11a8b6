import { hasPermission, isProblemMediaId, type Photo } from '@sop/domain';

import type { Client } from '../client';
import { writeInChunks } from '../database/write-in-chunks';
import { enqueueJobs } from '../jobs/job-queue';
import { getWorkspace } from '../workspace/workspace';

/** Does nothing in a solo workspace. */
export async function enqueueUploads(client: Client, photos: Photo[]): Promise<void> {
  if ((await getWorkspace(client)).mode === 'solo') return;
  await enqueueJobs(
    client,
    'upload',
    photos.map((photo) => photo.mediaId),
  );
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
