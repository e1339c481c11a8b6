import { refreshAccount, ServerError, startBackgroundSync } from '@sop/client';
import { useEffect } from 'react';

import { useSession } from '../../data/client-provider';
import { useServices } from '../../services/services-context';
import { subscribeToResume } from './subscribe-to-resume';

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
    const unsubscribe = subscribeToResume(network, restart);
    return () => {
      unsubscribe();
      sync.stop();
    };
  }, [session, network]);
}
