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
  /** Signs in through the system browser. Returns false, and keeps any earlier account, when the user cancels. */
  connect(access: OneDriveAccess, accountName?: string): Promise<boolean>;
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
    async connect(access, accountName) {
      const tokens = await authorizeUser(context, access, accountName);
      if (!tokens) return false;
      await tokenStore.storeSignIn({ name: readAccountName(tokens), access }, tokens);
      graph.invalidateAppFolder();
      return true;
    },
    disconnect: tokenStore.clear,
  };
}
