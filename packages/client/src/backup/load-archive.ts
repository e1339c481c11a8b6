import { runTransaction, type Client } from '../client';
import { findSoloEntry, type WorkspaceEntry } from '../session/registry';
import { getStorageClient, updateRegistry, type Session } from '../session/session';
import { createSoloWorkspace, insertWorkspace, SOLO_ROLES } from '../workspace/workspace';
import type { Archive } from './archive';
import { runExclusively } from './backup-state';
import { runWithJournal } from './load-journal';
import { mergeArchive, type MergeOptions } from './merge-archive';

/** A team's archive gets a workspace of its own, with a new id, because it is never merged with anything. */
async function createBackupCopy(client: Client, { manifest }: Archive): Promise<void> {
  await runTransaction(client, async (transaction) => {
    await insertWorkspace(transaction, client.generateId(), 'solo', {
      id: manifest.workspace.memberId,
      displayName: '',
      roles: SOLO_ROLES,
    });
    await transaction.database
      .insertInto('backupCopy')
      .values({ sourceWorkspaceId: manifest.workspace.id })
      .execute();
  });
}

/**
 * Merges a solo archive into the device-only workspace, or opens a team's as a read-only copy, and puts
 * that on screen. A workspace that is new is listed only after the merge, so a refusal leaves none.
 */
export async function loadArchive(
  session: Session,
  archive: Archive,
  createOptions: (client: Client) => Promise<MergeOptions>,
): Promise<Client> {
  const isBackupCopy = archive.manifest.workspace.mode === 'team';
  const soloEntry = isBackupCopy ? undefined : findSoloEntry(session.store.getState().workspaces);
  const storageId = soloEntry?.storageId ?? session.dependencies.generateId();
  return runWithJournal(session, storageId, archive.manifest, async () => {
    const client = await getStorageClient(session, storageId);
    await (isBackupCopy ? createBackupCopy(client, archive) : createSoloWorkspace(client));
    await runExclusively(client, async () => mergeArchive(client, archive, await createOptions(client)));
    const entry: WorkspaceEntry = { storageId, team: null, ...(isBackupCopy && { isBackupCopy }) };
    await updateRegistry(session, (registry) => ({
      ...registry,
      entries: soloEntry ? registry.entries : [...registry.entries, entry],
      activeStorageId: storageId,
    }));
    return client;
  });
}
