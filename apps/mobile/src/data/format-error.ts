import { ClientError, type ClientErrorReason } from '@sop/client';
import { MAX_NAME_LENGTH, MAX_STEP_COUNT } from '@sop/domain';

const REASON_MESSAGES: Record<ClientErrorReason, string> = {
  role_missing: 'Your role does not allow this.',
  name_missing: 'Add your name in Settings first. It goes on the record.',
  sop_inactive: 'This procedure is archived or in Trash. Restore it first.',
  target_not_current: 'This procedure has changed since you opened it. Check it and try again.',
  review_pending: 'This procedure is already waiting for review.',
  content_invalid: 'This procedure is not complete enough to submit.',
  content_hash_mismatch: 'This is not the text that was submitted. Withdraw it and submit it again.',
  text_missing: 'Enter some text first.',
  self_approval: 'Someone else must approve your work.',
  not_found: 'This item no longer exists.',
  database_too_new:
    'Your procedures were saved by a newer version of SOP Builder. Update the app to open them.',
  draft_locked: 'This revision can no longer be edited.',
  code_taken: 'Another procedure already uses this code.',
  name_taken: 'That name is already in use.',
  name_too_long: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
  too_many_steps: `A procedure can have up to ${MAX_STEP_COUNT} steps.`,
  revision_not_runnable: 'This revision is not approved for use, so it cannot be run.',
  decision_unsynced: 'Your decision on this is waiting to sync.',
  media_missing: 'Some photos have not reached this phone yet. Try again when they have.',
  signed_out: 'Sign in first.',
  step_incomplete: 'Finish the earlier steps and checks first.',
};

/** The wording of SQLite, of POSIX and Android, and of iOS. */
const DISK_FULL_PATTERN = /disk is full|ENOSPC|no space left|enough space|out of space/i;

/** A failure whose `message` is written for the user. */
export class UserFacingError extends Error {}

export function isDiskFullError(error: unknown): boolean {
  return DISK_FULL_PATTERN.test(String(error));
}

/** Returns what to tell the user about `error`. An unexpected error is also logged, as its text is never shown. */
export function formatError(error: unknown): string {
  if (error instanceof ClientError) return REASON_MESSAGES[error.reason];
  if (error instanceof UserFacingError) return error.message;
  if (isDiskFullError(error)) return 'This phone is out of storage. Free some space, then try again.';
  console.warn(error);
  return 'That did not work. Try again.';
}
