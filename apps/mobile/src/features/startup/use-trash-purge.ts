import { purgeExpiredSops } from '@sop/client';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useClient } from '../../data/client-provider';

/** Purges expired SOPs at start and at each return to the foreground. */
export function useTrashPurge(): void {
  const client = useClient();
  useEffect(() => {
    // A failed purge loses nothing and is repeated at the next return, so the user is not interrupted.
    const purge = (): void => void purgeExpiredSops(client).catch(console.warn);
    purge();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') purge();
    });
    return () => subscription.remove();
  }, [client]);
}
