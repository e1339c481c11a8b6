export { BackupError, isBackupError, type BackupErrorReason, type StorageErrorReason } from './backup-error';
export type { BackupProgress } from './backup-progress';
export type * from './backup-storage';
