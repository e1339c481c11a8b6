import {
  isBackupError,
  listBackups,
  openTeamBackup,
  restoreBackup,
  type OneDrive,
  type StoredBackups,
} from '@sop/client';
import Cloud from 'lucide-react-native/icons/cloud';
import Factory from 'lucide-react-native/icons/factory';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { useSession } from '../../data/client-provider';
import { UserFacingError } from '../../data/format-error';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { ListRow } from '../../ui/list';
import { showToast } from '../../ui/toast';
import { useShowLibrary } from '../navigation/use-show-library';
import { INITIAL_PROGRESS } from './transfer-progress';
import { useOneDriveSignIn } from './use-onedrive-sign-in';
import type { ReportProgress, Transfer } from './use-transfer';

/** A null `teamId` names the device-only workspace. */
interface BackupChoice {
  teamId: string | null;
}

export function OneDriveRestoreRow({
  oneDrive,
  runTransfer,
}: Pick<Transfer, 'runTransfer'> & { oneDrive: OneDrive }): ReactNode {
  const session = useSession();
  const dialogs = useDialogs();
  const signIn = useOneDriveSignIn(oneDrive);
  const showLibrary = useShowLibrary();
  const { storage } = oneDrive;

  /** On a new phone the user always picks the account: iOS keeps the keychain of an earlier installation. */
  async function ensureAccount(): Promise<boolean> {
    const isNewPhone = session.store.getState().client === null;
    return isNewPhone || !(await oneDrive.loadAccount()) ? signIn.connect() : true;
  }

  /** Returns null when OneDrive needs another sign-in, and the user cancels it. */
  async function fetchBackups(): Promise<StoredBackups | null> {
    try {
      return await listBackups(storage);
    } catch (error) {
      const canWiden =
        isBackupError(error, 'forbidden') && (await oneDrive.loadAccount())?.access === 'app_folder';
      if (!canWiden && !isBackupError(error, 'reconnect_required')) throw error;
      const isSignedIn = await (canWiden ? signIn.widenAccess() : signIn.reconnect());
      return isSignedIn ? listBackups(storage) : null;
    }
  }

  async function chooseBackup({ hasSoloBackup, teams }: StoredBackups): Promise<BackupChoice | undefined> {
    if (!hasSoloBackup && teams.length === 0) {
      const accountName = (await oneDrive.loadAccount())?.name || 'This account';
      throw new UserFacingError(
        `${accountName} has no SOP Builder backup. Check that it is the right account.`,
      );
    }
    if (teams.length === 0 && session.store.getState().client === null) return { teamId: null };
    const soloChoice = {
      value: { teamId: null },
      label: 'Your own workspace',
      description: 'Syncs with this phone from now on',
      icon: Smartphone,
    };
    const teamChoices = teams.map(({ workspaceId, name }) => ({
      value: { teamId: workspaceId },
      label: name || 'Unreadable backup',
      description: 'Team · Opens read-only',
      icon: Factory,
    }));
    return dialogs.choose<BackupChoice>({
      title: 'Choose a backup',
      choices: hasSoloBackup ? [soloChoice, ...teamChoices] : teamChoices,
    });
  }

  async function restoreFromOneDrive(reportProgress: ReportProgress): Promise<void> {
    if (!(await ensureAccount())) return;
    reportProgress(INITIAL_PROGRESS);
    const backups = await fetchBackups();
    const choice = backups && (await chooseBackup(backups));
    if (!choice) return;
    if (choice.teamId === null) await restoreBackup(session, storage, reportProgress);
    else await openTeamBackup(session, storage, choice.teamId, reportProgress);
    showLibrary();
    if (choice.teamId === null) showToast('Restored. Photos and recordings follow while the app is open.');
  }

  return (
    <ListRow
      icon={Cloud}
      title="From OneDrive"
      description="Sign in with your Microsoft account"
      onPress={() => runTransfer(restoreFromOneDrive)}
    />
  );
}
