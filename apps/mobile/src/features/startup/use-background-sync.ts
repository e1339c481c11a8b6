import { refreshAccount, ServerError, startBackgroundSync } from '@sop/client';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useSession } from '../../data/client-provider';
import { useServices } from '../../services/services-context';

/** Syncs while the app runs, and retries at once on a reconnect or a return to the foreground. */
export function useBackgroundSync(): void {
  const session = useSession();
  const { network } = useServices();

  useEffect(() => {
    const sync = startBackgroundSync(session);
    function refreshTeams(): void {
      if (session.store.getState().account?.isSessionEnded !== false) return;
      refreshAccount(session).catch((error: unknown) => {
        // The sync status already shows a server that cannot be reached.
        if (!(error instanceof ServerError)) console.warn(error);
      });
    }
    function restart(): void {
      sync.restart();
      refreshTeams();
    }

    refreshTeams();
    let wasOnline = true;
    const unsubscribe = network.subscribe((isOnline) => {
      if (isOnline && !wasOnline) restart();
      wasOnline = isOnline;
    });
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') restart();
    });
    return () => {
      unsubscribe();
      subscription.remove();
      sync.stop();
    };
  }, [session, network]);
}
