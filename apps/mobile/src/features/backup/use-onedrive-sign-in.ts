import { isBackupError, type OneDrive, type OneDriveAccount } from '@sop/client';
import { useQueryClient } from '@tanstack/react-query';

import { UserFacingError } from '../../data/format-error';
import { useDialogs } from '../../ui/dialogs/use-dialogs';
import { ACCOUNT_QUERY_KEY } from './onedrive-provider';

/** Each function resolves with false when the user cancels. */
export interface OneDriveSignIn {
  /** Signs in to any account. */
  connect(): Promise<boolean>;
  /** Signs in to the stored account again, or to any account if there is none. */
  reconnect(): Promise<boolean>;
  /** Asks for consent, then signs in to the stored account with access to all of its files. */
  widenAccess(): Promise<boolean>;
}

export function useOneDriveSignIn(oneDrive: OneDrive): OneDriveSignIn {
  const dialogs = useDialogs();
  const queryClient = useQueryClient();

  async function signIn(access: OneDriveAccount['access'], expectedName?: string): Promise<boolean> {
    const outcome = await oneDrive.connect(access, expectedName).catch((error: unknown) => {
      if (!isBackupError(error, 'storage_failed')) throw error;
      throw new UserFacingError('Microsoft did not complete the sign-in. Try again.');
    });
    if (outcome === 'other_account')
      throw new UserFacingError(`Sign in as ${expectedName}. To use another account, disconnect first.`);
    await queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
    return outcome === 'connected';
  }

  return {
    connect: () => signIn('app_folder'),
    async reconnect() {
      const account = await oneDrive.loadAccount();
      return signIn(account?.access ?? 'app_folder', account?.name);
    },
    async widenAccess() {
      const isAllowed = await dialogs.confirm({
        title: 'Allow access to all your files?',
        message:
          'Some Microsoft accounts cannot limit an app to its own folder. Microsoft will ask you to let SOP Builder read and change all of your OneDrive. The app still uses only its own folder.',
        confirmLabel: 'Continue to Microsoft',
      });
      return isAllowed && signIn('all_files', (await oneDrive.loadAccount())?.name);
    },
  };
}
