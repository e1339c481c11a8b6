import { purgeExpiredSops } from '@sop/client';
import { useEffect } from 'react';

import { useClient } from '../../data/client-provider';
import { subscribeToForeground } from '../../data/subscribe-to-foreground';

/** Purges expired SOPs at start and at each return to the foreground. */
export function useTrashPurge(): void {
  const client = useClient();
  useEffect(() => {
    // A failed purge loses nothing and is repeated at the next return, so the user is not interrupted.
    const purge = (): void => void purgeExpiredSops(client).catch(console.warn);
    purge();
    return subscribeToForeground(purge);
  }, [client]);
}
