import type { Client } from '../client';
import { isJobRepeating, listJobs, makeJobsDue } from '../jobs/job-queue';
import { runJobsOnce, runJobsUntilAborted, type JobHandler } from '../jobs/job-runner';
import { downloadMedia, uploadMedia } from '../media/media-transfer';
import type { ServerApi } from '../server/server-api';
import { exchangeChanges } from './exchange';

const MEAN_BUSY_PAUSE_MS = 500;

/**
 * Returns the pause after an exchange of changes, so that continuous typing travels in batches. One change
 * wakes a whole team, so the pause varies by half, or its devices would keep calling at the same instant.
 */
export function drawBusyPauseMs(): number {
  return Math.round(MEAN_BUSY_PAUSE_MS * (0.5 + Math.random()));
}

function createSyncHandler(client: Client, api: ServerApi, mayWait: () => Promise<boolean>): JobHandler {
  return async (_subjectId, signal) => {
    const result = await exchangeChanges(client, api, signal, await mayWait());
    if (result) return { repeatAfterMs: result.hasChanges ? drawBusyPauseMs() : 0 };
  };
}

function createMediaHandlers(client: Client, api: ServerApi): Record<'upload' | 'download', JobHandler> {
  return {
    upload: (mediaId, signal) => uploadMedia(client, api, mediaId, signal),
    download: (mediaId, signal) => downloadMedia(client, api, mediaId, signal),
  };
}

/** Runs every job of a team workspace once, without waiting for further changes. Failures go to the job queue. */
export async function runSyncJobsOnce(client: Client, api: ServerApi): Promise<void> {
  const { upload, download } = createMediaHandlers(client, api);
  await runJobsOnce(client, 'upload', upload);
  await runJobsOnce(
    client,
    'sync',
    createSyncHandler(client, api, async () => false),
  );
  // The sync queues the photos that the server has lost.
  await runJobsOnce(client, 'upload', upload, { skipFailed: true });
  await runJobsOnce(client, 'download', download);
}

/** Keeps a team workspace in sync until `signal` aborts. Each kind of job runs beside the others. */
export async function runSyncJobsUntilAborted(
  client: Client,
  api: ServerApi,
  signal: AbortSignal,
): Promise<void> {
  // On a full disk the jobs keep their times, and the runners report the error themselves.
  await makeJobsDue(client).catch(console.warn);
  // The first pull, and one after a failure, answers at once, so that the status on screen is soon true.
  const mayWait = async (): Promise<boolean> => (await listJobs(client, 'sync')).every(isJobRepeating);
  const { upload, download } = createMediaHandlers(client, api);
  await Promise.all([
    runJobsUntilAborted(client, 'sync', createSyncHandler(client, api, mayWait), signal),
    runJobsUntilAborted(client, 'upload', upload, signal),
    runJobsUntilAborted(client, 'download', download, signal),
  ]);
}
