import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { formatError } from '../../data/format-error';
import type { PermissionStatus } from '../../services';
import { useServices } from '../../services/services-context';
import { showErrorToast } from '../../ui/toast';

interface CameraPermission {
  /** Null until the system has answered. */
  status: PermissionStatus | null;
  requestPermission(): void;
}

/** Asks for the camera if the system never has, and checks again whenever the app returns to the foreground. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  const updateStatus = useCallback((result: Promise<PermissionStatus>) => {
    result.then(setStatus, (error: unknown) => {
      setStatus('denied');
      showErrorToast(formatError(error));
    });
  }, []);

  useEffect(() => {
    updateStatus(
      camera.getPermission().then((found) => (found === 'undetermined' ? camera.requestPermission() : found)),
    );
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') updateStatus(camera.getPermission());
    });
    return () => subscription.remove();
  }, [camera, updateStatus]);

  return { status, requestPermission: () => updateStatus(camera.requestPermission()) };
}
