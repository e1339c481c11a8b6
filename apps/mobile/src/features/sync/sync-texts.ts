import type { JobFailureReason, RecoveryReason, WaitingKind } from '@sop/client';
import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import LogIn from 'lucide-react-native/icons/log-in';
import UserX from 'lucide-react-native/icons/user-x';

import { formatServerErrorReason } from '../../data/format-error';
import type { Tone } from '../../ui/theme';
import type { SyncPhase } from './sync-phase';

export const PHASE_APPEARANCES: Record<SyncPhase, { title: string; icon: LucideIcon; tone: Tone }> = {
  removed: { title: 'You are no longer in this team', icon: UserX, tone: 'attention' },
  signed_out: { title: 'Sign in again to sync', icon: LogIn, tone: 'attention' },
  offline: { title: 'Offline', icon: CloudOff, tone: 'attention' },
  unreachable: { title: 'Team features unavailable', icon: CloudOff, tone: 'attention' },
  failed: { title: 'Sync is not working', icon: CloudAlert, tone: 'danger' },
  loading: { title: 'Loading your team’s procedures', icon: CloudDownload, tone: 'info' },
  sending: { title: 'Changes are waiting to sync', icon: CloudUpload, tone: 'info' },
  downloading: { title: 'Photos are still to arrive', icon: CloudDownload, tone: 'info' },
  synced: { title: 'Up to date', icon: CloudCheck, tone: 'success' },
};

export const CHANGE_LABELS: Record<WaitingKind, string> = {
  draftEdited: 'Edits',
  settingsEdited: 'Team name or categories',
  photoUpload: 'Photo to send',
  photoDownload: 'Photo to download',
  sopCreated: 'New procedure',
  revisionStarted: 'New revision',
  revisionDiscarded: 'Discarded draft',
  reviewSubmitted: 'Submission',
  reviewWithdrawn: 'Withdrawal',
  reviewApproved: 'Approval',
  reviewReturned: 'Return',
  draftReopened: 'Reopened draft',
  revisionSuspended: 'Suspension',
  revisionReinstated: 'Reinstatement',
  sopArchived: 'Move to the Archive',
  sopUnarchived: 'Move to the Library',
  sopDeleted: 'Move to Trash',
  sopRestored: 'Restore from Trash',
  sopPurged: 'Erasure',
  commentAdded: 'Comment',
  conflictLogged: 'Conflicting edit',
  checklistRunEnded: 'Checklist run',
  problemResolved: 'Resolved problem',
  revisionAcknowledged: 'Read and sign',
  periodicReviewRecorded: 'Periodic review',
};

export const RECOVERY_MESSAGES: Record<RecoveryReason, string> = {
  role_missing: 'Your role no longer allowed this when it reached the team.',
  name_missing: 'It had no name to sign it with. Add yours in Settings, then do it again.',
  sop_inactive: 'The procedure was archived or moved to Trash first.',
  target_not_current: 'Someone else changed, withdrew or decided on this revision first.',
  review_pending: 'Someone else submitted this revision first.',
  decision_unsynced: 'Another decision on this revision came first.',
  content_invalid: 'The procedure was not complete enough to submit.',
  content_hash_mismatch: 'The text did not match what was submitted. Open the procedure and check it.',
  text_missing: 'It needed a reason or a summary, and had none.',
  self_approval: 'In a team, someone else must approve your work.',
  code_taken: 'Another procedure took its code first. Check the code, then submit it again.',
  media_missing: 'The team server did not have every photo yet. Approve it again once they have arrived.',
  sop_purged: 'The procedure was erased from Trash before this was synced.',
  too_large: 'It is too large for the team server.',
  history_full:
    'This procedure’s history is full. Duplicate it, get the copy approved, and archive this one.',
  change_invalid:
    'The team server could not read it. Check this phone’s date, and that the app is up to date.',
  concurrent_edit: 'It was changed on another phone at the same time, and that change was kept.',
  server_restored: 'The team server was restored from a backup that does not have this.',
  member_removed: 'You were no longer in the team when this was to be sent.',
  became_team:
    'This workspace became a team before this work reached it. Save a copy, and add it in the team.',
};

export function formatJobFailure(reason: JobFailureReason): string {
  if (reason === 'device_error') return 'This phone could not read or store it. Check its free storage.';
  return formatServerErrorReason(reason);
}
