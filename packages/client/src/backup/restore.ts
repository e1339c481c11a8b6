import { assembleFields, idSchema, workspaceSettingsSchema } from '@sop/domain';

import type { Client } from '../client';
import { ClientError, requireFound } from '../client-error';
import { forgetTeam } from '../session/account';
import type { Session } from '../session/session';
import type { ImportProgress } from '../session/solo-import';
import { convertToTeam } from '../session/teams';
import { downloadArchive, type Archive } from './archive';
import { assertIntact, BackupError, isRefusalReason } from './backup-error';
import type { ProgressListener } from './backup-progress';
import { disableBackup, findBackupState, initializeBackup } from './backup-state';
import type { BackupStorage } from './backup-storage';
import { BACKUP_FILE_NAME, getTeamPrefix, TEAMS_DIRECTORY } from './format';
import { loadArchive } from './load-archive';
import { listPendingFiles } from './media-files';

async function downloadBackup(
  storage: BackupStorage,
  prefix: string,
  onProgress: ProgressListener,
): Promise<Archive> {
  onProgress({ phase: 'downloading', completedCount: 0, totalCount: 0 });
  const file = await storage.findFile(prefix + BACKUP_FILE_NAME);
  if (!file) throw new BackupError('backup_missing', `${prefix}${BACKUP_FILE_NAME} does not exist`);
  return downloadArchive(file);
}

/** Restores the solo backup, and turns backup on. Its photos and recordings arrive with the sync that this queues. */
export async function restoreBackup(
  session: Session,
  storage: BackupStorage,
  onProgress: ProgressListener = () => {},
): Promise<Client> {
  const archive = await downloadBackup(storage, '', onProgress);
  const { workspace, isMovedToTeam } = archive.manifest;
  assertIntact(workspace.mode === 'solo', `${BACKUP_FILE_NAME} holds a team`);
  if (isMovedToTeam) throw new BackupError('became_team', `workspaceId ${workspace.id} has become a team`);
  return loadArchive(session, archive, async () => ({
    isAdopted: true,
    onProgress,
    beforeCommit: initializeBackup,
  }));
}

/** Opens a team's backup as a read-only copy. Its photos and recordings arrive with the sync that this queues. */
export async function openTeamBackup(
  session: Session,
  storage: BackupStorage,
  workspaceId: string,
  onProgress: ProgressListener = () => {},
): Promise<Client> {
  const archive = await downloadBackup(storage, getTeamPrefix(idSchema.parse(workspaceId)), onProgress);
  const { id, mode } = archive.manifest.workspace;
  assertIntact(mode === 'team' && id === workspaceId, `the backup of workspaceId ${workspaceId} holds ${id}`);
  return loadArchive(session, archive, async () => ({
    isAdopted: false,
    onProgress,
    beforeCommit: initializeBackup,
  }));
}

export interface StoredBackups {
  hasSoloBackup: boolean;
  /** `name` is empty for a backup that is refused. Opening it gives the cause. */
  teams: { workspaceId: string; name: string }[];
}

/** Returns null when the team has no backup. */
async function findTeamName(storage: BackupStorage, workspaceId: string): Promise<string | null> {
  const file = await storage.findFile(getTeamPrefix(workspaceId) + BACKUP_FILE_NAME);
  if (!file) return null;
  try {
    const { fields } = (await downloadArchive(file)).manifest.workspace;
    return workspaceSettingsSchema.parse(assembleFields(fields)).name;
  } catch (error) {
    if (error instanceof BackupError && isRefusalReason(error.reason)) return '';
    throw error;
  }
}

export async function listBackups(storage: BackupStorage): Promise<StoredBackups> {
  const teams: StoredBackups['teams'] = [];
  for (const { name: workspaceId, isDirectory } of await storage.listDirectory(TEAMS_DIRECTORY)) {
    if (!isDirectory || !idSchema.safeParse(workspaceId).success) continue;
    const name = await findTeamName(storage, workspaceId);
    if (name !== null) teams.push({ workspaceId, name });
  }
  return { hasSoloBackup: (await storage.findFile(BACKUP_FILE_NAME)) !== null, teams };
}

/** Turns a read-only copy into a new team with the same history. Rejects with "media_missing" while its media is downloading. */
export async function startTeamFromBackup(
  session: Session,
  copyClient: Client,
  name: string,
  onProgress?: (progress: ImportProgress) => void,
): Promise<Client> {
  const state = await findBackupState(copyClient);
  const pendingFiles = await listPendingFiles(copyClient);
  if (state && state.errorReason !== 'media_damaged' && pendingFiles.length > 0)
    throw new ClientError('media_missing', `${pendingFiles.length} files are not downloaded`);
  return convertToTeam(session, copyClient, name, onProgress);
}

/** Erases a read-only copy from this device. */
export async function closeTeamBackup(session: Session, storageId: string): Promise<void> {
  const copy = session.store
    .getState()
    .workspaces.find((entry) => entry.storageId === storageId && entry.isBackupCopy);
  await disableBackup(requireFound(copy, `backup copy with storageId ${storageId}`).client);
  await forgetTeam(session, storageId);
}
