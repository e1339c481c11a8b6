import { subscribeToCommits, type Client } from '../client';
import { listJobs } from '../jobs/job-queue';
import { runJobsUntilAborted, type JobHandler } from '../jobs/job-runner';
import type { BackgroundSync } from '../session/background-sync';
import type { Session } from '../session/session';
import { runSyncJobsOnce } from '../sync/sync-jobs';
import { getWorkspace } from '../workspace/workspace';
import type { BackupError, BackupErrorReason } from './backup-error';
import {
  abortBackupTask,
  disableBackup,
  enqueueBackup,
  findBackupState,
  getBackupStatus,
  type BackupStatus,
} from './backup-state';
import type { BackupStorage } from './backup-storage';
import { computeThrottleWaitMs, syncBackup, type SyncOptions } from './sync-backup';

/** The shortest time from a change to its sync, so that continuous typing travels in batches. */
export const BACKUP_DELAY_MS = 5000;
/** Every sync uploads the whole zip, so a large one waits longer: 50 kB a second on average. */
const AVERAGE_BYTES_PER_MS = 50;

/** The other failures need the user, and wait for the next change, foreground or "Sync now". */
const TRANSIENT_REASONS: BackupErrorReason[] = [
  'conflict',
  'throttled',
  'unreachable',
  'storage_failed',
  'team_not_synced',
  'device_error',
];

function isTransient(error: BackupError | null): error is BackupError {
  return error !== null && TRANSIENT_REASONS.includes(error.reason);
}

async function syncAndGetStatus(
  client: Client,
  storage: BackupStorage,
  options: SyncOptions,
): Promise<BackupStatus> {
  const error = await syncBackup(client, storage, options);
  if (isTransient(error) && (await listJobs(client, 'backup')).length === 0) await enqueueBackup(client);
  return getBackupStatus(client);
}

/** "Sync now". In a team, it syncs with the server first. A failure is in the status. */
export async function syncBackupNow(
  session: Session,
  client: Client,
  storage: BackupStorage,
): Promise<BackupStatus> {
  const { api } = session.store.getState();
  if (api && (await getWorkspace(client)).mode === 'team') await runSyncJobsOnce(client, api);
  return syncAndGetStatus(client, storage, { isThorough: true });
}

/** Replaces a stored backup that is refused. One that has become valid since the user consented is merged as usual. */
export function overwriteBackup(client: Client, storage: BackupStorage): Promise<BackupStatus> {
  return syncAndGetStatus(client, storage, { mayOverwrite: true });
}

/** For a disconnect of the Microsoft account. */
export async function disableAllBackups(session: Session): Promise<void> {
  for (const { client } of session.store.getState().workspaces) await disableBackup(client);
}

function waitUnlessAborted(waitMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endWait, waitMs);
    function endWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', endWait);
      resolve();
    }
    signal.addEventListener('abort', endWait);
  });
}

function createBackupHandler(client: Client, getStorage: () => BackupStorage | null): JobHandler {
  return async (_subjectId, signal) => {
    const state = await findBackupState(client);
    const waitMs = state ? computeThrottleWaitMs(client, state) : 0;
    if (waitMs > 0) await waitUnlessAborted(waitMs, signal);
    if (signal.aborted) return { repeatAfterMs: 0 };
    const storage = getStorage();
    const error = storage && (await syncBackup(client, storage));
    if (!isTransient(error)) return;
    return error.retryAfterMs ? { repeatAfterMs: 0 } : { failureReason: 'unreachable' };
  };
}

/** Queues a sync a while after each change. A queued job keeps its retry time. */
function watchChanges(client: Client, signal: AbortSignal): void {
  let queuedChangeCount: number | null = null;
  let isWaiting = false;

  async function waitForBatch(): Promise<void> {
    const byteCount = (await findBackupState(client))?.byteCount;
    if (byteCount === undefined || signal.aborted) return;
    await waitUnlessAborted(Math.max(BACKUP_DELAY_MS, byteCount / AVERAGE_BYTES_PER_MS), signal);
  }

  async function enqueueIfChanged(): Promise<void> {
    const state = await findBackupState(client);
    if (!state || state.changeCount === state.syncedChangeCount || state.changeCount === queuedChangeCount)
      return;
    // The job's outcome is a commit too, so this is checked again when the job ends.
    if ((await listJobs(client, 'backup')).length > 0) return;
    queuedChangeCount = state.changeCount;
    await enqueueBackup(client);
  }

  async function handleCommit(): Promise<void> {
    if (isWaiting) return;
    isWaiting = true;
    await waitForBatch().finally(() => (isWaiting = false));
    if (!signal.aborted) await enqueueIfChanged();
  }

  // This fails only on a full disk, and is repeated at the next commit.
  const unsubscribe = subscribeToCommits(client, () => void handleCommit().catch(console.warn));
  signal.addEventListener('abort', unsubscribe);
}

async function enqueueIfEnabled(client: Client): Promise<void> {
  if (await findBackupState(client)) await enqueueBackup(client);
}

/** Syncs each open workspace that has backup on: now, after its changes, and at each `restart`. */
export function startBackgroundBackup(
  session: Session,
  getStorage: () => BackupStorage | null,
): BackgroundSync {
  const controllers = new Map<Client, AbortController>();
  // This fails only on a full disk, and is repeated at the next restart.
  const requestSync = (client: Client): void => void enqueueIfEnabled(client).catch(console.warn);

  function updateRuns(clients: Client[]): void {
    for (const [client, controller] of controllers) {
      if (clients.includes(client)) continue;
      controller.abort();
      abortBackupTask(client);
      controllers.delete(client);
    }
    for (const client of clients.filter((candidate) => !controllers.has(candidate))) {
      const controller = new AbortController();
      controllers.set(client, controller);
      void runJobsUntilAborted(client, 'backup', createBackupHandler(client, getStorage), controller.signal);
      watchChanges(client, controller.signal);
      requestSync(client);
    }
  }

  const followSession = (): void =>
    updateRuns(session.store.getState().workspaces.map(({ client }) => client));
  const unsubscribe = session.store.subscribe(followSession);
  followSession();
  return {
    restart: () => [...controllers.keys()].forEach(requestSync),
    stop() {
      unsubscribe();
      updateRuns([]);
    },
  };
}
