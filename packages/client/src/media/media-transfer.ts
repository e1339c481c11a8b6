import { runTransaction, type Client } from '../client';
import type { MediaState } from '../database/tables';
import type { MediaAddress, ServerApi } from '../server/server-api';
import { isServerError, ServerError } from '../server/server-error';
import { getWorkspace } from '../workspace/workspace';
import { getMediaPath } from './photos';

async function findMedia(
  client: Client,
  mediaId: string,
): Promise<{ address: MediaAddress; sha256: string; state: MediaState } | null> {
  const row = await client.database
    .selectFrom('media')
    .select(['sopId', 'sha256', 'state'])
    .where('id', '=', mediaId)
    .executeTakeFirst();
  if (!row) return null;
  return { ...row, address: { workspaceId: (await getWorkspace(client)).id, sopId: row.sopId, mediaId } };
}

/** Returns false when the photo has been deleted meanwhile. */
function setMediaState(client: Client, mediaId: string, state: MediaState): Promise<boolean> {
  return runTransaction(client, async ({ database }) => {
    const rows = await database
      .updateTable('media')
      .set({ state })
      .where('id', '=', mediaId)
      .returning('id')
      .execute();
    return rows.length > 0;
  });
}

export async function uploadMedia(
  client: Client,
  api: ServerApi,
  mediaId: string,
  signal?: AbortSignal,
): Promise<void> {
  const media = await findMedia(client, mediaId);
  if (!media || media.state === 'remote') return;
  await setMediaState(client, mediaId, 'uploading');
  try {
    await api.putMedia(media.address, await client.fileStore.readFile(getMediaPath(mediaId)), signal);
  } catch (error) {
    await setMediaState(client, mediaId, 'failed');
    // A retry cannot help when the SOP is purged or the role is lost. The sync queues it again with the role.
    if (isServerError(error, 'not_found') || isServerError(error, 'role_missing')) return;
    throw error;
  }
  await setMediaState(client, mediaId, 'uploaded');
}

export async function downloadMedia(
  client: Client,
  api: ServerApi,
  mediaId: string,
  signal?: AbortSignal,
): Promise<void> {
  const media = await findMedia(client, mediaId);
  if (media?.state !== 'remote') return;
  const bytes = await api.getMedia(media.address, signal);
  const sha256 = await client.computeSha256(bytes);
  if (sha256 !== media.sha256)
    throw new ServerError(
      'media_invalid',
      `mediaId ${mediaId} has sha256 ${sha256}, expected ${media.sha256}`,
    );
  await client.fileStore.writeFile(getMediaPath(mediaId), bytes);
  if (!(await setMediaState(client, mediaId, 'uploaded')))
    await client.fileStore.deleteFile(getMediaPath(mediaId));
}
