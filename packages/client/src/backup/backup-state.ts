import { hasPermission } from '@sop/domain';
import type { Selectable, Updateable } from 'kysely';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { runSnapshot, runTransaction, type Client } from '../client';
import { enqueueJobs } from '../jobs/job-queue';
import { assertPermission, getWorkspace, replaceDeviceId, type Workspace } from '../workspace/workspace';
import { isRefusalReason, type BackupErrorReason } from './backup-error';
import type { BackupProgress } from './backup-progress';
import type { BackupTables } from './backup-tables';
import { forgetUploads } from './media-sync';
import { deleteCache } from './snapshot';

export type BackupState = Selectable<BackupTables['backupState']>;

/** Returns null while backup is off. */
export async function findBackupState({ database }: Client): Promise<BackupState | null> {
  return (
    (await database.selectFrom('backupState').selectAll().where('isEnabled', '=', 1).executeTakeFirst()) ??
    null
  );
}

export function updateBackupState(
  client: Client,
  values: Updateable<BackupTables['backupState']>,
): Promise<void> {
  return runTransaction(client, async ({ database }) => {
    await database.updateTable('backupState').set(values).execute();
  });
}

/** What a client's syncs share while the app runs. */
interface BackupRuntime {
  progressStore: StoreApi<BackupProgress | null>;
  /** The end of the queue of `runExclusively`. */
  lastTask: Promise<unknown>;
  /** Aborts the task that is running. */
  controller: AbortController | null;
}

const runtimesByClient = new WeakMap<Client, BackupRuntime>();

function getRuntime(client: Client): BackupRuntime {
  const runtime = runtimesByClient.get(client) ?? {
    progressStore: createStore<BackupProgress | null>(() => null),
    lastTask: Promise.resolve(),
    controller: null,
  };
  runtimesByClient.set(client, runtime);
  return runtime;
}

/** Its state is null while no sync is running. */
export function getBackupProgressStore(client: Client): StoreApi<BackupProgress | null> {
  return getRuntime(client).progressStore;
}

/** Runs the syncs, imports and switches of one workspace one at a time. `abortBackupTask` aborts `signal`. */
export function runExclusively<Result>(
  client: Client,
  task: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const runtime = getRuntime(client);
  const result = runtime.lastTask.then(() => {
    runtime.controller = new AbortController();
    return task(runtime.controller.signal);
  });
  // The caller receives the failure; the next task only waits for this one to end.
  runtime.lastTask = Promise.allSettled([result]);
  return result;
}

export function abortBackupTask(client: Client): void {
  getRuntime(client).controller?.abort();
}

export function enqueueBackup(client: Client): Promise<void> {
  return runTransaction(client, (transaction) => enqueueJobs(transaction, 'backup', ['workspace']));
}

/** Turns backup on. The storage may be another account's, so nothing known about it is kept. */
export async function initializeBackup(client: Client): Promise<void> {
  const values = {
    isEnabled: 1,
    syncedChangeCount: null,
    remoteTag: null,
    syncedSha256: null,
    errorReason: null,
    retryAtMs: null,
  };
  await client.database
    .insertInto('backupState')
    .values({ id: 1, ...values })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
  await forgetUploads(client);
  await enqueueBackup(client);
}

/** For a workspace that has just become a team, whose backup is another file. A read-only copy was never backed up. */
export async function moveBackupToTeam(client: Client): Promise<void> {
  const copies = await client.database.deleteFrom('backupCopy').returning('sourceWorkspaceId').execute();
  if (copies.length > 0) await updateBackupState(client, { isEnabled: 0, errorReason: null });
  else if (await findBackupState(client)) await initializeBackup(client);
}

/** Turns backup on and queues a sync. Call it after each Microsoft sign-in too. */
export function enableBackup(client: Client): Promise<void> {
  abortBackupTask(client);
  return runExclusively(client, () =>
    runTransaction(client, async (transaction) => {
      assertPermission(await getWorkspace(transaction), 'manageWorkspace');
      // A phone that is restored from another's system backup has that phone's device id, and has to sign in.
      await replaceDeviceId(transaction, 'solo');
      await initializeBackup(transaction);
    }),
  );
}

/** Ends a running sync. The stored backup stays. */
export function disableBackup(client: Client): Promise<void> {
  abortBackupTask(client);
  return runExclusively(client, async () => {
    await runTransaction(client, async (transaction) => {
      await updateBackupState(transaction, { isEnabled: 0, lastSyncedAtMs: null });
      await transaction.database.deleteFrom('jobs').where('kind', '=', 'backup').execute();
    });
    await deleteCache(client);
  });
}

/** A solo workspace's member is its owner. */
export function canBackUp({ member }: Workspace): boolean {
  return hasPermission(member, 'manageWorkspace');
}

export interface BackupStatus {
  /** True in a solo workspace, and for a team's owner. */
  isAvailable: boolean;
  isEnabled: boolean;
  /** Null while backup is off, and until a sync has succeeded. */
  lastSyncedAtMs: number | null;
  hasUnsyncedChanges: boolean;
  /** Why the last sync failed, or null after a success. */
  errorReason: BackupErrorReason | null;
  /** True when the stored backup was refused, so that only `overwriteBackup` replaces it. */
  canOverwrite: boolean;
}

export function getBackupStatus(client: Client): Promise<BackupStatus> {
  return runSnapshot(client, async (snapshot) => {
    const isAvailable = canBackUp(await getWorkspace(snapshot));
    const state = await findBackupState(snapshot);
    const errorReason = state?.errorReason ?? null;
    return {
      isAvailable,
      isEnabled: isAvailable && state !== null,
      lastSyncedAtMs: state?.lastSyncedAtMs ?? null,
      hasUnsyncedChanges: state !== null && state.changeCount !== state.syncedChangeCount,
      errorReason,
      canOverwrite: isAvailable && isRefusalReason(errorReason),
    };
  });
}
