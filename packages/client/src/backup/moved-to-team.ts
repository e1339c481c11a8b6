import { runTransaction, type Client } from '../client';
import { flushDraftEditors } from '../editor/editor-registry';
import { getWorkspace } from '../workspace/workspace';
import { downloadArchive, readSopEntries, readSops, type Archive } from './archive';
import { BackupError, isRefusalReason } from './backup-error';
import { updateBackupState, type BackupState } from './backup-state';
import type { StorageFile } from './backup-storage';
import { computeCoverage, recoverUncoveredWork } from './coverage';
import { BACKUP_FILE_NAME } from './format';
import { listLocalSopIds, loadLocalSops, processInBatches } from './local-sops';
import { downloadMediaFiles, type SyncRun } from './media-sync';
import { serializeSnapshot } from './snapshot';

/** On a solo device that finds its backup marked: keeps under Recovered, once, what the backup never received. */
export async function recoverUnsyncedWork(client: Client, archive: Archive): Promise<void> {
  await flushDraftEditors(client);
  await runTransaction(client, async (transaction) => {
    const workspace = await getWorkspace(transaction);
    await processInBatches(await listLocalSopIds(transaction), async (sopIds) => {
      const storedIds = sopIds.filter((sopId) => sopId in archive.manifest.sopHashes);
      const storedSops = await readSops(client, archive, storedIds);
      for (const sop of (await loadLocalSops(transaction, workspace, sopIds)).values()) {
        const coverage = computeCoverage(storedSops.filter(({ sopId }) => sopId === sop.sopId));
        await recoverUncoveredWork(transaction, sop, coverage, 'became_team');
      }
    });
    await updateBackupState(transaction, { isMovedToTeam: 1 });
  });
}

/** On the device that made the team: keeps under Recovered what other devices had stored and the team never received. */
function recoverStoredWork(client: Client, archive: Archive): Promise<void> {
  return runTransaction(client, async (transaction) => {
    const workspace = await getWorkspace(transaction);
    await processInBatches(Object.keys(archive.manifest.sopHashes), async (sopIds) => {
      const localSops = [...(await loadLocalSops(transaction, workspace, sopIds)).values()];
      for (const sop of await readSops(client, archive, sopIds)) {
        const coverage = computeCoverage(localSops.filter(({ sopId }) => sopId === sop.sopId));
        await recoverUncoveredWork(transaction, sop, coverage, 'became_team');
      }
    });
  });
}

/** Returns the tag of the marked backup, or null when `file` is another workspace's. */
async function markArchive(run: SyncRun, file: StorageFile): Promise<string | null> {
  const { client, storage, signal } = run;
  const archive = await downloadArchive(file);
  const { manifest } = archive;
  if (manifest.workspace.id !== (await getWorkspace(client)).id) return null;
  if (manifest.isMovedToTeam) return file.tag;
  await recoverStoredWork(client, archive);
  await downloadMediaFiles({ ...run, prefix: '' });
  const bytes = await serializeSnapshot({
    manifest: { ...manifest, isMovedToTeam: true },
    entries: await readSopEntries(archive),
  });
  return storage.writeFile(BACKUP_FILE_NAME, bytes, file.tag, signal);
}

/**
 * Marks the solo backup of a workspace that has become a team, so that other devices stop merging. It is
 * checked at every sync, because a device that had not seen the mark may have written over it.
 */
export async function markSoloBackup(run: SyncRun, { soloTag }: BackupState): Promise<void> {
  if (soloTag === null) return;
  const file = await run.storage.findFile(BACKUP_FILE_NAME, run.signal);
  if (!file || file.tag === soloTag) return;
  try {
    await updateBackupState(run.client, { soloTag: await markArchive(run, file) });
  } catch (error) {
    // No device merges a backup that is refused, and it must not hold up the team's.
    if (!(error instanceof BackupError && isRefusalReason(error.reason))) throw error;
    await updateBackupState(run.client, { soloTag: file.tag });
  }
}
