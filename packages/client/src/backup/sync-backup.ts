import { MS_PER_MINUTE } from '@sop/domain';

import type { Client } from '../client';
import { requireFound } from '../client-error';
import { getWorkspace, type Workspace } from '../workspace/workspace';
import { downloadArchive, listUnknownSopIds, readSopEntries } from './archive';
import { assertIntact, BackupError, isBackupError, isRefusalReason } from './backup-error';
import {
  canBackUp,
  findBackupState,
  getBackupProgressStore,
  runExclusively,
  updateBackupState,
  type BackupState,
} from './backup-state';
import type { BackupStorage, StorageFile } from './backup-storage';
import { BACKUP_FILE_NAME, getTeamPrefix } from './format';
import {
  deletePurgedMediaFiles,
  downloadRequiredMedia,
  forgetUploads,
  uploadMediaFiles,
  type SyncRun,
} from './media-sync';
import { mergeArchive } from './merge-archive';
import { markSoloBackup, recoverUnsyncedWork } from './moved-to-team';
import {
  computeManifestSha256,
  createSnapshot,
  loadCachedEntries,
  serializeSnapshot,
  storeCache,
  type Snapshot,
} from './snapshot';
import { assertNoLossSince, assertTeamComplete, validateStoredBackup } from './team-backup-checks';
import type { PackedEntry } from './zip-writer';

/** The number of times that one sync merges and uploads while other devices keep writing first. */
const MAX_EXCHANGE_COUNT = 4;
/** A longer wait comes from a clock that has gone back. */
const MAX_RETRY_AFTER_MS = 60 * MS_PER_MINUTE;

export interface SyncOptions {
  /** Checks that the storage still has every photo and recording, which takes a request per 200 of them. */
  isThorough?: boolean;
  /** The user's consent to replace a stored backup that is refused. */
  mayOverwrite?: boolean;
}

type ExchangeOutcome = 'written' | 'unchanged';

async function getState(client: Client): Promise<BackupState> {
  return requireFound(await findBackupState(client), 'backup state');
}

function reportPhase({ onProgress }: SyncRun, phase: 'downloading' | 'uploading'): void {
  onProgress({ phase, completedCount: 0, totalCount: 0 });
}

/** Merges a solo backup, and returns its entries. */
async function mergeStoredBackup(
  run: SyncRun,
  file: StorageFile,
  { manifest, entries }: Snapshot,
): Promise<Map<string, PackedEntry>> {
  const { client, onProgress } = run;
  const archive = await downloadArchive(file);
  const { workspace, isMovedToTeam } = archive.manifest;
  assertIntact(workspace.mode === 'solo', `${BACKUP_FILE_NAME} holds a team`);
  if (isMovedToTeam) {
    if (workspace.id === manifest.workspace.id && !(await getState(client)).isMovedToTeam)
      await recoverUnsyncedWork(client, archive);
    throw new BackupError('became_team', `workspaceId ${workspace.id} has become a team`);
  }
  const sopIds = await listUnknownSopIds(archive, entries);
  await mergeArchive(client, archive, { sopIds, isAdopted: true, onProgress });
  await updateBackupState(client, {
    remoteTag: file.tag,
    byteCount: file.byteCount,
    syncedSha256: await computeManifestSha256(client, archive.manifest),
    syncedChangeCount: null,
    isMovedToTeam: 0,
  });
  return readSopEntries(archive);
}

/** Makes the next upload a complete one. */
async function forgetStoredBackup(client: Client): Promise<void> {
  await updateBackupState(client, { remoteTag: null, syncedSha256: null, syncedChangeCount: null });
  await forgetUploads(client);
}

/** Returns the entries that `file` adds to those of `snapshot`. */
async function readStoredBackup(
  run: SyncRun,
  file: StorageFile,
  snapshot: Snapshot,
  options: SyncOptions,
): Promise<Map<string, PackedEntry>> {
  const { client } = run;
  reportPhase(run, 'downloading');
  try {
    if (snapshot.manifest.workspace.mode === 'solo') return await mergeStoredBackup(run, file, snapshot);
    await validateStoredBackup(run, file, snapshot, options);
  } catch (error) {
    if (!(options.mayOverwrite && error instanceof BackupError && isRefusalReason(error.reason))) throw error;
    // The team keeps the old id, and its owner's phone would mark a backup with that id again.
    if (error.reason === 'became_team')
      await client.database.updateTable('workspace').set({ id: client.generateId() }).execute();
    await forgetStoredBackup(client);
  }
  return new Map();
}

/** Takes in the stored backup if it has changed, and replaces it if it then differs from this device's state. */
async function exchangeBackup(run: SyncRun, options: SyncOptions): Promise<ExchangeOutcome> {
  const { client, storage, prefix, signal, onProgress } = run;
  const path = prefix + BACKUP_FILE_NAME;
  const file = await storage.findFile(path, signal);
  if (!file) await forgetStoredBackup(client);
  const previousState = await getState(client);
  const isFileKnown = !file || file.tag === previousState.remoteTag;
  if (isFileKnown && previousState.changeCount === previousState.syncedChangeCount) {
    await uploadMediaFiles(run);
    return 'unchanged';
  }

  let entries = await loadCachedEntries(client);
  if (!isFileKnown) {
    const snapshot = await createSnapshot(client, entries, onProgress);
    entries = new Map([...(await readStoredBackup(run, file, snapshot, options)), ...snapshot.entries]);
  }
  // The count is read first, so that an edit made during the packing counts as unsynced.
  const { changeCount, syncedSha256 } = await getState(client);
  const snapshot = await createSnapshot(client, entries, onProgress);
  if (getBackupPrefix(snapshot.manifest.workspace) !== prefix)
    throw new BackupError('conflict', 'the workspace became a team during the sync');
  const bytes = await serializeSnapshot(snapshot);
  await storeCache(client, bytes);
  await uploadMediaFiles(run);

  const sha256 = await computeManifestSha256(client, snapshot.manifest);
  if (sha256 !== syncedSha256) {
    reportPhase(run, 'uploading');
    const remoteTag = await storage.writeFile(path, bytes, file?.tag ?? null, signal);
    await updateBackupState(client, { remoteTag, byteCount: bytes.length, syncedSha256: sha256 });
  }
  await updateBackupState(client, { syncedChangeCount: changeCount });
  return sha256 === syncedSha256 ? 'unchanged' : 'written';
}

async function exchangeUntilWritten(run: SyncRun, options: SyncOptions): Promise<ExchangeOutcome> {
  for (let exchangeCount = 1; ; exchangeCount += 1) {
    try {
      return await exchangeBackup(run, options);
    } catch (error) {
      if (!isBackupError(error, 'conflict') || exchangeCount === MAX_EXCHANGE_COUNT) throw error;
    }
  }
}

function getBackupPrefix({ id, mode }: Pick<Workspace, 'id' | 'mode'>): string {
  return mode === 'team' ? getTeamPrefix(id) : '';
}

async function syncWorkspace(run: Omit<SyncRun, 'prefix'>, options: SyncOptions): Promise<void> {
  const { client } = run;
  const copy = await client.database.selectFrom('backupCopy').selectAll().executeTakeFirst();
  if (copy) return downloadRequiredMedia({ ...run, prefix: getTeamPrefix(copy.sourceWorkspaceId) });
  const workspace = await getWorkspace(client);
  const workspaceRun = { ...run, prefix: getBackupPrefix(workspace) };
  if (options.isThorough) await forgetUploads(client);
  if (workspace.mode === 'team') {
    await assertTeamComplete(client);
    const state = await getState(client);
    if (!options.mayOverwrite) await assertNoLossSince(client, state);
    await markSoloBackup(workspaceRun, state);
  } else {
    // No file has an empty tag, so the first sync as a team will read the solo backup.
    await updateBackupState(client, { soloTag: '' });
  }
  const outcome = await exchangeUntilWritten(workspaceRun, options);
  // Another device may still overwrite a new tombstone, or download the media of the backup before it.
  if (outcome === 'unchanged') await deletePurgedMediaFiles(workspaceRun);
  await updateBackupState(client, { lastSyncedAtMs: client.clock.getTime().timeMs });
  if (workspace.mode === 'solo') await downloadRequiredMedia(workspaceRun);
}

/** Returns how long the storage still wants no request. */
export function computeThrottleWaitMs({ clock }: Client, { retryAtMs }: BackupState): number {
  const waitMs = (retryAtMs ?? 0) - clock.getTime().timeMs;
  return waitMs > MAX_RETRY_AFTER_MS ? 0 : Math.max(0, waitMs);
}

function toBackupError(error: unknown): BackupError {
  if (error instanceof BackupError) return error;
  console.warn(error);
  return new BackupError('device_error', String(error));
}

/**
 * Syncs once, unless backup is off or the storage has asked for a wait. Returns the failure, which is also
 * stored for `getBackupStatus`.
 */
export function syncBackup(
  client: Client,
  storage: BackupStorage,
  options: SyncOptions = {},
): Promise<BackupError | null> {
  return runExclusively(client, async (signal) => {
    const state = await findBackupState(client);
    const workspace = await getWorkspace(client);
    if (!state || !(canBackUp(workspace) || workspace.member.isReadOnly)) return null;
    const waitMs = computeThrottleWaitMs(client, state);
    if (waitMs > 0) return new BackupError('throttled', `Retry-After has ${waitMs} ms left`, waitMs);

    const progressStore = getBackupProgressStore(client);
    const run = { client, storage, signal, onProgress: progressStore.setState };
    try {
      run.onProgress({ phase: 'checking', completedCount: 0, totalCount: 0 });
      await syncWorkspace(run, options);
      await updateBackupState(client, { errorReason: null, retryAtMs: null });
      return null;
    } catch (error) {
      if (signal.aborted) return null;
      const backupError = toBackupError(error);
      const { reason: errorReason, retryAfterMs } = backupError;
      const retryAtMs =
        retryAfterMs && client.clock.getTime().timeMs + Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
      await updateBackupState(client, { errorReason, retryAtMs });
      return backupError;
    } finally {
      progressStore.setState(null);
    }
  });
}
