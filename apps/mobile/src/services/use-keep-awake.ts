import { useEffect } from 'react';

import { useServices } from './services-context';

/** Keeps the screen on while the calling component is mounted. */
export function useKeepAwake(): void {
  const { device } = useServices();
  useEffect(() => device.keepScreenAwake(), [device]);
}
