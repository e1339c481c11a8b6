import { BackupError, type StorageErrorReason } from '../backup/backup-error';
import type { MicrosoftResponse } from './exchange-message';

/** Graph's error codes vary between personal and work accounts, so only the status decides. */
const REASONS_BY_STATUS: Record<number, StorageErrorReason> = {
  401: 'reconnect_required',
  403: 'forbidden',
  409: 'conflict',
  412: 'conflict',
  423: 'throttled',
  429: 'throttled',
  503: 'throttled',
  507: 'storage_full',
};

export function createStatusError({ status, retryAfter }: MicrosoftResponse): BackupError {
  const retryAfterMs = retryAfter !== null && /^\d+$/.test(retryAfter) ? Number(retryAfter) * 1000 : null;
  return new BackupError(
    REASONS_BY_STATUS[status] ?? 'storage_failed',
    `response has status ${status}`,
    retryAfterMs,
  );
}
