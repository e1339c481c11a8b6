import { useEffect, useState } from 'react';

import { useServices } from './services-context';

/** True until the network reports otherwise. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
