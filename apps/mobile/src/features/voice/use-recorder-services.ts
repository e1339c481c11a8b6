import { useEffect, useMemo, useRef } from 'react';

import { useServices } from '../../services/services-context';
import type { RecorderServices } from './note-recorder';

/** Its identity is stable. */
export function useRecorderServices(): RecorderServices {
  const services = useServices();
  const isOnlineRef = useRef(true);
  useEffect(() => services.network.subscribe((isOnline) => (isOnlineRef.current = isOnline)), [services]);
  return useMemo(() => ({ ...services, isOnline: () => isOnlineRef.current }), [services]);
}
