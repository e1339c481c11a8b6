import { MAX_IMPORT_BYTE_COUNT, MS_PER_MINUTE, SYNC_ENDPOINTS, type SopChanges } from '@sop/domain';

import { moveBackupToTeam } from '../backup/backup-state';
import { runSnapshot, type Client } from '../client';
import { enqueueJobs } from '../jobs/job-queue';
import { uploadMedia } from '../media/media-transfer';
import type { ServerApi } from '../server/server-api';
import { ServerError } from '../server/server-error';
import { loadEvents } from '../sops/event-store';
import { loadFieldMaps } from '../sync/apply-sops';
import { initializeSync } from '../sync/sync-state';
import { getWorkspace } from '../workspace/workspace';

const IMPORT_TIMEOUT_MS = 15 * MS_PER_MINUTE;

export interface ImportProgress {
  uploadedPhotoCount: number;
  photoCount: number;
}

async function loadAllSops(client: Client): Promise<SopChanges[]> {
  const sops: SopChanges[] = [];
  for (const { sopId } of await client.database.selectFrom('events').select('sopId').distinct().execute()) {
    sops.push({
      sopId,
      fields: (await loadFieldMaps(client, [sopId])).get(sopId) ?? {},
      events: await loadEvents(client, sopId),
    });
  }
  return sops;
}

/** Uploads the photos of a solo workspace, then all its SOPs in one request. After a failure, the workspace is still a solo one. */
export async function importSoloWorkspace(
  client: Client,
  api: ServerApi,
  onProgress: (progress: ImportProgress) => void,
): Promise<void> {
  const { id: workspaceId, fields: settingsFields } = await getWorkspace(client);
  const sops = await runSnapshot(client, loadAllSops);
  const bodyLength = JSON.stringify(sops).length;
  if (bodyLength > MAX_IMPORT_BYTE_COUNT)
    throw new ServerError(
      'too_large',
      `import length ${bodyLength} exceeds MAX_IMPORT_BYTE_COUNT ${MAX_IMPORT_BYTE_COUNT}`,
    );

  // An earlier try may have sent photos to another server, so all of them are sent.
  const mediaRows = await client.database.selectFrom('media').select('id').execute();
  for (const [index, { id }] of mediaRows.entries()) {
    onProgress({ uploadedPhotoCount: index, photoCount: mediaRows.length });
    await uploadMedia(client, api, id);
  }
  onProgress({ uploadedPhotoCount: mediaRows.length, photoCount: mediaRows.length });
  await api.call(SYNC_ENDPOINTS.importWorkspace, {
    params: { workspaceId },
    body: { settingsFields, sops },
    timeoutMs: IMPORT_TIMEOUT_MS,
  });
}

/** Follows a successful import. The first pull then queues whatever was changed here after the import was read. */
export async function markAsTeamWorkspace(client: Client): Promise<void> {
  await client.database.updateTable('workspace').set({ mode: 'team' }).execute();
  await initializeSync(client);
  await moveBackupToTeam(client);
  const mediaRows = await client.database
    .selectFrom('media')
    .select('id')
    .where('state', '!=', 'uploaded')
    .execute();
  await enqueueJobs(
    client,
    'upload',
    mediaRows.map(({ id }) => id),
  );
}
