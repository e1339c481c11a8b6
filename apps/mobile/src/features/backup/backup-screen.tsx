import type { OneDrive } from '@sop/client';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryFallbackScreen, RoleMissingScreen } from '../../data/query-fallback';
import { useAction } from '../../data/use-action';
import { useIsTeam } from '../../data/use-team-query';
import { useIsOnline } from '../../services/use-is-online';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { StatusCard } from '../../ui/status-card';
import { BACKUP_TITLE, BackupFrame } from './backup-frame';
import { useBackupStatus } from './backup-state';
import { ConnectedBackup } from './connected-backup';
import { NOT_CONFIGURED_MESSAGE, useOneDrive, useOneDriveAccount } from './onedrive-provider';
import { useBackupActions } from './use-backup-actions';

function UnconfiguredBackup(): ReactNode {
  return (
    <BackupFrame>
      <StatusCard
        icon={CloudOff}
        tone="neutral"
        title="OneDrive is not set up"
        message={`${NOT_CONFIGURED_MESSAGE} Until then, export your workspace and keep the file somewhere safe.`}
      />
    </BackupFrame>
  );
}

function DisconnectedBackup({ oneDrive }: { oneDrive: OneDrive }): ReactNode {
  const isTeam = useIsTeam();
  const isOnline = useIsOnline();
  const { connect } = useBackupActions(oneDrive);
  const { runAction, isBusy } = useAction();
  const connectButton = (
    <Button
      label={isOnline ? 'Connect OneDrive' : 'Connect when online'}
      isDisabled={!isOnline}
      isBusy={isBusy}
      onPress={() => runAction(connect)}
      style={styles.button}
    />
  );
  return (
    <BackupFrame footer={connectButton}>
      <StatusCard
        icon={CloudUpload}
        tone="primary"
        title="Keep a copy in OneDrive"
        message="Procedures, history, records, photos and recordings are backed up as you work. All you need is a Microsoft account."
      />
      <ListGroup>
        {isTeam ? (
          <ListRow
            icon={LifeBuoy}
            tone="neutral"
            title="If the server is lost"
            description="Read the backup, or start a new team from it."
          />
        ) : (
          <ListRow
            icon={TabletSmartphone}
            tone="neutral"
            title="The same on every device"
            description="Connect this account on another phone or tablet, and they stay in sync."
          />
        )}
        <ListRow
          icon={FolderLock}
          tone="neutral"
          title="Only its own folder"
          description="SOP Builder does not open your other files."
        />
      </ListGroup>
    </BackupFrame>
  );
}

export function BackupScreen(): ReactNode {
  const oneDrive = useOneDrive();
  const statusQuery = useBackupStatus();
  const accountQuery = useOneDriveAccount();
  if (!statusQuery.isSuccess) return <QueryFallbackScreen query={statusQuery} title={BACKUP_TITLE} />;
  if (!accountQuery.isSuccess) return <QueryFallbackScreen query={accountQuery} title={BACKUP_TITLE} />;
  if (!statusQuery.data.isAvailable)
    return <RoleMissingScreen title={BACKUP_TITLE} message="Only an owner can back up a team." />;
  if (!oneDrive) return <UnconfiguredBackup />;
  if (!accountQuery.data) return <DisconnectedBackup oneDrive={oneDrive} />;
  return <ConnectedBackup oneDrive={oneDrive} status={statusQuery.data} account={accountQuery.data} />;
}

const styles = StyleSheet.create({ button: { flex: 1 } });
