import type { BackupStatus } from '@sop/client';
import { formatRelativeTime } from '@sop/domain';
import { router } from 'expo-router';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';

import { useCurrentTime } from '../../data/use-current-time';
import { useIsOnline } from '../../services/use-is-online';
import { ListGroup, ListRow } from '../../ui/list';
import { describeBackup, useBackupProgress, useBackupStatus } from './backup-state';

function openBackup(): void {
  router.navigate('/backup');
}

function EnabledBackupRow({ status }: { status: BackupStatus }): ReactNode {
  const now = useCurrentTime();
  const conditions = { isOnline: useIsOnline(), isSyncing: useBackupProgress() !== null };
  const { icon, tone, title } = describeBackup(status, conditions);
  const { lastSyncedAtMs } = status;
  const description =
    lastSyncedAtMs === null ? title : `${title} · Last sync: ${formatRelativeTime(lastSyncedAtMs, now)}`;
  return <ListRow icon={icon} tone={tone} title="Backup" description={description} onPress={openBackup} />;
}

export function BackupSettings(): ReactNode {
  const { data: status } = useBackupStatus();
  if (!status?.isAvailable) return null;
  return (
    <ListGroup>
      {status.isEnabled ? (
        <EnabledBackupRow status={status} />
      ) : (
        <ListRow
          icon={CloudUpload}
          title="Backup"
          description="Off · Use OneDrive, or export a file"
          onPress={openBackup}
        />
      )}
    </ListGroup>
  );
}
