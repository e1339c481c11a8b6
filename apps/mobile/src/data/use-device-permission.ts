import { useCallback, useEffect, useState } from 'react';

import type { Camera, PermissionStatus } from '../services';
import { showErrorToast } from '../ui/toast';
import { formatError } from './format-error';
import { subscribeToForeground } from './subscribe-to-foreground';

interface DevicePermission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  requestPermission(): void;
}

/** Checks again whenever the app returns to the foreground. With `shouldAsk`, it asks if the system never has. */
export function useDevicePermission(
  source: Pick<Camera, 'getPermission' | 'requestPermission'>,
  { shouldAsk }: { shouldAsk: boolean },
): DevicePermission {
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const updateStatus = useCallback((result: Promise<PermissionStatus>) => {
    result.then(setStatus, (error: unknown) => {
      setStatus('denied');
      showErrorToast(formatError(error));
    });
  }, []);

  useEffect(() => {
    updateStatus(
      source
        .getPermission()
        .then((found) => (shouldAsk && found === 'undetermined' ? source.requestPermission() : found)),
    );
    return subscribeToForeground(() => updateStatus(source.getPermission()));
  }, [source, shouldAsk, updateStatus]);

  return { status, requestPermission: () => updateStatus(source.requestPermission()) };
}

export function isPermissionRefused(status: PermissionStatus | null): boolean {
  return status === 'denied' || status === 'blocked';
}
