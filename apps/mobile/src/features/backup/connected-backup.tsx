import type { BackupStatus, OneDrive, OneDriveAccount } from '@sop/client';
import { formatRelativeTime } from '@sop/domain';
import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Cloud from 'lucide-react-native/icons/cloud';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSessionState } from '../../data/client-provider';
import { useAction } from '../../data/use-action';
import { useCurrentTime } from '../../data/use-current-time';
import { useIsTeam } from '../../data/use-team-query';
import { useIsOnline } from '../../services/use-is-online';
import { Button } from '../../ui/button';
import { ListGroup, ListRow } from '../../ui/list';
import { StatusCard } from '../../ui/status-card';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { ValueRow } from '../../ui/value-row';
import { BackupFrame } from './backup-frame';
import { describeBackup, useBackupProgress } from './backup-state';
import { TransferProgress } from './transfer-progress';
import { useBackupActions, type BackupActions } from './use-backup-actions';

interface BackupProps {
  status: BackupStatus;
  account: OneDriveAccount;
  actions: BackupActions;
}

function BackupSummary({ status, account, actions }: BackupProps): ReactNode {
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const progress = useBackupProgress();
  const { runAction } = useAction();
  const { isEnabled, lastSyncedAtMs, errorReason, canOverwrite } = status;
  const isIdle = isEnabled && progress === null;
  return (
    <StatusCard {...describeBackup(status, { isOnline, isSyncing: progress !== null })}>
      {isEnabled && isOnline && progress && <TransferProgress progress={progress} />}
      {isIdle && errorReason === 'forbidden' && account.access === 'all_files' && (
        <Text>If this is a work or school account, ask its administrator to allow SOP Builder.</Text>
      )}
      {isEnabled && (
        <ValueRow
          label="Last sync"
          value={lastSyncedAtMs === null ? 'Not yet' : formatRelativeTime(lastSyncedAtMs, now)}
        />
      )}
      {isIdle && canOverwrite && (
        <Button
          variant="danger"
          label="Replace the backup"
          onPress={() => runAction(() => actions.confirmOverwrite(status))}
        />
      )}
    </StatusCard>
  );
}

/** The one action that resolves the current state. */
function PrimaryButton({ status, account, actions }: BackupProps): ReactNode {
  const { runAction, isBusy } = useAction();
  const isSyncing = useBackupProgress() !== null;
  const teamAccount = useSessionState().account;
  const { isEnabled, errorReason } = status;

  function renderButton(label: string, action: () => Promise<unknown>): ReactNode {
    return <Button label={label} isBusy={isBusy} onPress={() => runAction(action)} style={styles.button} />;
  }

  if (!isEnabled) return renderButton('Turn on backup', actions.turnOn);
  if (errorReason === 'reconnect_required') return renderButton('Reconnect', actions.connect);
  if (errorReason === 'forbidden' && account.access === 'app_folder')
    return renderButton('Allow wider access', actions.widenAccess);
  if (errorReason === 'became_team')
    return renderButton('Go to the team', async () => router.navigate(teamAccount ? '/teams' : '/sign-in'));
  return (
    <Button
      label="Sync now"
      icon={RefreshCw}
      isBusy={isBusy || isSyncing}
      onPress={() => runAction(actions.syncNow)}
      style={styles.button}
    />
  );
}

function OneDriveSettings({ status, account, actions }: BackupProps): ReactNode {
  const isTeam = useIsTeam();
  const { runAction } = useAction();
  return (
    <ListGroup>
      <SwitchRow
        title="Back up to OneDrive"
        description={
          isTeam
            ? 'Keeps a copy of the team’s work. Members still sync through the team server.'
            : 'Syncs after each change, and when you open the app.'
        }
        isOn={status.isEnabled}
        onToggle={() => runAction(status.isEnabled ? actions.turnOff : actions.turnOn)}
      />
      <ListRow
        icon={Cloud}
        tone="neutral"
        title="Microsoft account"
        description={account.name || 'Connected'}
      />
      <ListRow
        icon={ArchiveRestore}
        title="Open a backup"
        description="See what this OneDrive holds"
        onPress={() => router.navigate('/restore')}
      />
      <ListRow
        icon={Unplug}
        tone="danger"
        title="Disconnect"
        trailing={null}
        onPress={() => runAction(actions.confirmDisconnect)}
      />
    </ListGroup>
  );
}

export function ConnectedBackup({
  oneDrive,
  ...state
}: Omit<BackupProps, 'actions'> & { oneDrive: OneDrive }): ReactNode {
  const props = { ...state, actions: useBackupActions(oneDrive) };
  return (
    <BackupFrame footer={<PrimaryButton {...props} />}>
      <BackupSummary {...props} />
      <OneDriveSettings {...props} />
    </BackupFrame>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
