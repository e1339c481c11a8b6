import type { BackupStorage } from '../backup/backup-storage';
import type { OneDriveConfig, SessionDependencies } from '../dependencies';
import { createGraphClient } from './graph-client';
import { createGraphStorage } from './graph-storage';
import { authorizeUser, readAccountName, type OneDriveAccess } from './oauth';
import { createTokenStore, type OneDriveAccount } from './token-store';

/** The device's Microsoft account. Create one per running app, so that refreshes do not race. */
export interface OneDrive {
  /** Without an account, each of its methods rejects with "reconnect_required". */
  storage: BackupStorage;
  loadAccount(): Promise<OneDriveAccount | null>;
  /**
   * Signs in through the system browser. With `expectedName`, it refuses any other account, so that a reconnect
   * never sends a workspace to someone else's OneDrive. Only "connected" changes the stored account.
   */
  connect(
    access: OneDriveAccess,
    expectedName?: string,
  ): Promise<'connected' | 'cancelled' | 'other_account'>;
  /** Deletes the tokens. The files stay in OneDrive. */
  disconnect(): Promise<void>;
}

export function createOneDrive(dependencies: SessionDependencies, config: OneDriveConfig): OneDrive {
  const context = { ...dependencies, config };
  const tokenStore = createTokenStore(context);
  const graph = createGraphClient(dependencies.fetch, config.graphUrl, tokenStore);
  return {
    storage: createGraphStorage(dependencies.fetch, graph),
    loadAccount: tokenStore.loadAccount,
    async connect(access, expectedName) {
      const tokens = await authorizeUser(context, access, expectedName);
      if (!tokens) return 'cancelled';
      const name = readAccountName(tokens);
      if (expectedName && name !== expectedName) return 'other_account';
      await tokenStore.storeSignIn({ name, access }, tokens);
      graph.invalidateAppFolder();
      return 'connected';
    },
    disconnect: tokenStore.clear,
  };
}
