/** What a `BackupStorage` reports. */
export type StorageErrorReason =
  /** The condition of a write does not hold. */
  | 'conflict'
  /** The storage is busy or limits requests. See `retryAfterMs`. */
  | 'throttled'
  | 'storage_full'
  | 'reconnect_required'
  | 'forbidden'
  | 'unreachable'
  /** Any other refusal or malformed answer. */
  | 'storage_failed';

/** Why a backup or a workspace file is refused. Such a backup is replaced only by `overwriteBackup`. */
const REFUSAL_REASONS = [
  'corrupt',
  'truncated',
  'too_large',
  'newer_format',
  'became_team',
  'team_restored',
] as const;

export type BackupErrorReason =
  | StorageErrorReason
  | (typeof REFUSAL_REASONS)[number]
  /** There is no backup to restore. */
  | 'backup_missing'
  /** This device's workspace exceeds a limit of the format. */
  | 'workspace_too_large'
  /** Everything else is synced, but a photo or recording in the storage is missing or has another hash. */
  | 'media_damaged'
  /** A team is backed up only once this device holds all of it. */
  | 'team_not_synced'
  /** Any failure on the device, such as a full disk. */
  | 'device_error';

export class BackupError extends Error {
  readonly reason: BackupErrorReason;
  /** For "throttled", the wait that the storage asked for, if it named one. */
  readonly retryAfterMs: number | null;

  constructor(reason: BackupErrorReason, message: string, retryAfterMs: number | null = null) {
    super(message);
    this.name = 'BackupError';
    this.reason = reason;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isBackupError(error: unknown, reason: BackupErrorReason): error is BackupError {
  return error instanceof BackupError && error.reason === reason;
}

export function isRefusalReason(reason: BackupErrorReason | null): boolean {
  return REFUSAL_REASONS.some((refusalReason) => refusalReason === reason);
}

export function assertIntact(isIntact: boolean, failureDescription: string): void {
  if (!isIntact) throw new BackupError('corrupt', failureDescription);
}
