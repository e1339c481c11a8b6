import {
  BackupError,
  type BackupErrorReason,
  ClientError,
  ServerError,
  type ClientErrorReason,
  type ServerErrorReason,
} from '@sop/client';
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
  answer_invalid: 'This check cannot be answered that way.',
  note_too_long: 'Use 2,000 characters or fewer.',
  too_many_problems: 'A run can hold up to 50 problems.',
  run_unfinished: 'This procedure has an unfinished run on this phone. Finish or stop that one first.',
  step_incomplete: 'Finish the earlier steps and checks first.',
};

const SERVER_REASON_MESSAGES: Record<ServerErrorReason, string> = {
  unreachable: 'The team server cannot be reached. Check your connection, then try again.',
  response_invalid:
    'The answer did not come from a SOP Builder server. Check the server address, and whether this Wi-Fi needs a sign-in.',
  unavailable: 'The team server is not available right now. Try again in a few minutes.',
  internal: 'The team server had a problem. Try again in a few minutes.',
  storage_full: 'The team server is out of storage. Tell whoever runs it.',
  rate_limited: 'Too many tries. Wait 10 minutes, then try again.',
  request_invalid: 'The team server did not accept this. Check that the app is up to date.',
  too_large: 'This is too large for the team server.',
  code_invalid: 'That code is wrong or has expired. Check the newest email, or send a new code.',
  invite_invalid: 'That invite code is wrong, has expired or was revoked. Ask a team owner for a new one.',
  token_invalid: 'The team server did not accept your sign-in. Try again.',
  session_ended: 'You were signed out. Sign in again to continue.',
  role_missing: REASON_MESSAGES.role_missing,
  name_missing: REASON_MESSAGES.name_missing,
  not_found: REASON_MESSAGES.not_found,
  team_creation_restricted:
    'Your account cannot create teams on this server. Ask a team owner for an invite.',
  member_removed: 'You are no longer a member of this team.',
  workspace_unknown: 'The team server does not know this team. Tell whoever runs it.',
  last_owner: 'A team needs an owner. Make another member an owner first.',
  workspace_exists: 'This workspace already belongs to another account on the server.',
  workspace_not_empty: 'This team already has procedures, so these cannot be moved into it.',
  import_invalid: 'The team server did not accept these procedures. They are still on this phone.',
  media_invalid: 'The team server could not read this photo. Replace it with a new one.',
  audio_invalid: 'The team server could not read this recording.',
  audio_too_long: 'This recording is too long for the team server.',
  transcriber_missing: 'The team server has no speech recognition set up.',
  media_conflict: 'The team server holds a different copy of this photo. Replace it with a new one.',
  revision_not_approved: 'Only an approved revision can be shared.',
};

export function formatServerErrorReason(reason: ServerErrorReason): string {
  return SERVER_REASON_MESSAGES[reason];
}

const BACKUP_REASON_MESSAGES: Record<BackupErrorReason, string> = {
  unreachable: 'OneDrive cannot be reached. Check your connection, then try again.',
  throttled: 'OneDrive is busy. Try again in a few minutes.',
  conflict: 'Another phone kept changing the backup. Try again in a moment.',
  storage_full: 'Your OneDrive is full. Free some space there, then try again.',
  storage_failed:
    'OneDrive did not accept the request. Try again, and check that this account has a OneDrive.',
  reconnect_required: 'Your Microsoft sign-in has ended. Reconnect to continue.',
  forbidden: 'Microsoft did not let SOP Builder open its folder in this OneDrive.',
  corrupt: 'This backup is damaged, or is not from SOP Builder. Nothing on this phone was changed.',
  truncated: 'This backup is incomplete: its end is missing. Nothing on this phone was changed.',
  too_large: 'This backup is larger than SOP Builder can open. Nothing on this phone was changed.',
  newer_format:
    'This backup is from a newer version of SOP Builder. Update the app to open it. Nothing on this phone was changed.',
  became_team: 'This workspace was turned into a team. Sign in to the team to get its procedures.',
  team_restored:
    'The team server was restored, and has lost work that this backup still holds. Open the backup to get it back, or replace the backup.',
  backup_missing: 'This OneDrive has no SOP Builder backup.',
  workspace_too_large: 'This workspace is too large to back up. Erase what you no longer need from Trash.',
  media_damaged: 'A photo or recording is missing or damaged in the backup. Everything else is up to date.',
  team_not_synced: 'This phone does not have all of the team’s work yet. Try again once it has synced.',
  device_error: 'This phone could not read or save its data. Check that it has free storage, then try again.',
};

export function formatBackupErrorReason(reason: BackupErrorReason): string {
  return BACKUP_REASON_MESSAGES[reason];
}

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
  if (error instanceof ServerError) return formatServerErrorReason(error.reason);
  if (error instanceof BackupError) return formatBackupErrorReason(error.reason);
  if (error instanceof UserFacingError) return error.message;
  if (isDiskFullError(error)) return 'This phone is out of storage. Free some space, then try again.';
  console.warn(error);
  return 'That did not work. Try again.';
}
