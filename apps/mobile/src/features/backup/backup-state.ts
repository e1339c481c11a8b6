import {
  getBackupProgressStore,
  getBackupStatus,
  type BackupErrorReason,
  type BackupProgress,
  type BackupStatus,
} from '@sop/client';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useStore } from 'zustand';

import { useClient } from '../../data/client-provider';
import { formatBackupErrorReason } from '../../data/format-error';
import { useClientQuery } from '../../data/use-client-query';
import type { StatusAppearance } from '../../ui/status-card';
import type { Tone } from '../../ui/theme';

const FAILURE_TITLES: Record<BackupErrorReason, string> = {
  unreachable: 'OneDrive does not answer',
  throttled: 'OneDrive is busy',
  conflict: 'Sync did not finish',
  team_not_synced: 'Waiting for the team',
  storage_failed: 'Sync did not finish',
  storage_full: 'OneDrive is full',
  reconnect_required: 'Reconnect OneDrive',
  forbidden: 'OneDrive refused access',
  corrupt: 'The backup is damaged',
  truncated: 'The backup is incomplete',
  too_large: 'The backup is too large',
  newer_format: 'Update SOP Builder',
  became_team: 'This is now a team',
  team_restored: 'The backup holds lost work',
  backup_missing: 'No backup found',
  workspace_too_large: 'Too large to back up',
  media_damaged: 'Some files are missing',
  device_error: 'Sync did not finish',
};

/** A later try can succeed without the user. */
const TEMPORARY_REASONS: BackupErrorReason[] = ['unreachable', 'throttled', 'conflict', 'team_not_synced'];

const APPEARANCES = {
  off: {
    title: 'Backup is off',
    message: 'Changes stay on this phone. What is already in OneDrive stays there.',
    icon: CloudOff,
    tone: 'neutral',
  },
  syncing: { title: 'Syncing', message: 'You can keep working.', icon: RefreshCw, tone: 'info' },
  offline: {
    title: 'Offline',
    message: 'Your work is saved on this phone, and is backed up once you have a signal.',
    icon: CloudOff,
    tone: 'attention',
  },
  waiting: {
    title: 'Changes are waiting',
    message: 'They are saved on this phone, and go to OneDrive in a moment.',
    icon: CloudUpload,
    tone: 'info',
  },
  synced: {
    title: 'Backed up',
    message: 'OneDrive has your procedures, their history and every finished run.',
    icon: CloudCheck,
    tone: 'success',
  },
} satisfies Record<string, StatusAppearance>;

/** Returns the appearance of a failure that lasts until the user acts, or null. */
export function findLastingFailure({ isEnabled, errorReason }: BackupStatus): StatusAppearance | null {
  if (!isEnabled || errorReason === null || TEMPORARY_REASONS.includes(errorReason)) return null;
  return describeFailure(errorReason, 'danger');
}

function describeFailure(reason: BackupErrorReason, tone: Tone): StatusAppearance {
  return { title: FAILURE_TITLES[reason], message: formatBackupErrorReason(reason), icon: CloudAlert, tone };
}

export function describeBackup(
  status: BackupStatus,
  { isOnline, isSyncing }: { isOnline: boolean; isSyncing: boolean },
): StatusAppearance {
  if (!status.isEnabled) return APPEARANCES.off;
  if (isSyncing && isOnline) return APPEARANCES.syncing;
  const lastingFailure = findLastingFailure(status);
  if (lastingFailure) return lastingFailure;
  if (!isOnline) return APPEARANCES.offline;
  if (status.errorReason) return describeFailure(status.errorReason, 'attention');
  return status.hasUnsyncedChanges || status.lastSyncedAtMs === null
    ? APPEARANCES.waiting
    : APPEARANCES.synced;
}

export function useBackupStatus(): UseQueryResult<BackupStatus> {
  return useClientQuery(['backupStatus'], getBackupStatus);
}

/** Returns null unless a sync of the workspace on screen is running. */
export function useBackupProgress(): BackupProgress | null {
  return useStore(getBackupProgressStore(useClient()));
}
