import {
  disableAllBackups,
  disableBackup,
  enableBackup,
  overwriteBackup,
  syncBackupNow,
  type BackupStatus,
  type OneDrive,
} from '@sop/client';
import { useQueryClient } from '@tanstack/react-query';

import { useClient, useSession } from '../../data/client-provider';
import { formatBackupErrorReason, UserFacingError } from '../../data/format-error';
import { useServices } from '../../services/services-context';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { ACCOUNT_QUERY_KEY } from './onedrive-provider';
import { useOneDriveSignIn } from './use-onedrive-sign-in';

export interface BackupActions {
  connect(): Promise<void>;
  widenAccess(): Promise<void>;
  turnOn(): Promise<void>;
  turnOff(): Promise<void>;
  syncNow(): Promise<void>;
  confirmOverwrite(status: BackupStatus): Promise<void>;
  confirmDisconnect(): Promise<void>;
}

export function useBackupActions(oneDrive: OneDrive): BackupActions {
  const session = useSession();
  const client = useClient();
  const dialogs = useDialogs();
  const queryClient = useQueryClient();
  const { device } = useServices();
  const signIn = useOneDriveSignIn(oneDrive);

  return {
    async connect() {
      if (await signIn.reconnect()) await enableBackup(client);
    },
    async widenAccess() {
      if (await signIn.widenAccess()) await enableBackup(client);
    },
    turnOn: () => enableBackup(client),
    turnOff: () => disableBackup(client),
    async syncNow() {
      const { errorReason } = await syncBackupNow(session, client, oneDrive.storage);
      device.playHaptic(errorReason === null ? 'success' : 'error');
    },

    async confirmOverwrite({ errorReason }) {
      const isConfirmed = await dialogs.confirm({
        title: 'Replace the backup?',
        message:
          errorReason === 'became_team'
            ? 'The backup in OneDrive is replaced with this phone’s procedures, which stay separate from the team. The team is not affected.'
            : 'The backup in OneDrive is replaced with what is on this phone. Any procedure or change that is only in that backup is lost.',
        confirmLabel: 'Replace backup',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      const failureReason = (await overwriteBackup(client, oneDrive.storage)).errorReason;
      // The next sync reports the refused backup again, which would hide this cause.
      if (failureReason) throw new UserFacingError(formatBackupErrorReason(failureReason));
      device.playHaptic('success');
    },

    async confirmDisconnect() {
      const isConfirmed = await dialogs.confirm({
        title: 'Disconnect OneDrive?',
        message:
          'This phone stops backing up and syncing. Your procedures stay here, and the backup stays in OneDrive.',
        confirmLabel: 'Disconnect OneDrive',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await disableAllBackups(session);
      await oneDrive.disconnect();
      await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    },
  };
}
