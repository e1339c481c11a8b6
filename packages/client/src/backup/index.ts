export { BackupError, isBackupError, type BackupErrorReason, type StorageErrorReason } from './backup-error';
export type { BackupProgress } from './backup-progress';
export type * from './backup-storage';
export {
  BACKUP_DELAY_MS,
  disableAllBackups,
  overwriteBackup,
  startBackgroundBackup,
  syncBackupNow,
} from './backup-jobs';
export {
  disableBackup,
  enableBackup,
  getBackupProgressStore,
  getBackupStatus,
  type BackupStatus,
} from './backup-state';
export { findCodeDuplicate } from './duplicate-codes';
export { rollBackInterruptedLoad } from './load-journal';
export {
  closeTeamBackup,
  listBackups,
  openTeamBackup,
  restoreBackup,
  startTeamFromBackup,
  type StoredBackups,
} from './restore';
export { syncBackup } from './sync-backup';
export { exportWorkspace, importWorkspace, type WorkspaceImport } from './workspace-file';
export { findSoloEntry } from '../session/registry';
