import { createOneDrive, startBackgroundBackup, type OneDrive, type OneDriveAccount } from '@sop/client';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, useContext, useEffect, useMemo, type ReactNode } from 'react';

import { useSession } from '../../data/client-provider';
import { useServices } from '../../services/services-context';
import { subscribeToResume } from '../startup/subscribe-to-resume';

export const NOT_CONFIGURED_MESSAGE =
  'This build of the app has no Microsoft client ID. Ask whoever provides it to add one.';

const OneDriveContext = createContext<OneDrive | null>(null);

/** Returns null in a build without a Microsoft client id. */
export function useOneDrive(): OneDrive | null {
  return useContext(OneDriveContext);
}

export const ACCOUNT_QUERY_KEY = ['oneDriveAccount'];

export function useOneDriveAccount(): UseQueryResult<OneDriveAccount | null> {
  const oneDrive = useOneDrive();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: async () => (await oneDrive?.loadAccount()) ?? null,
  });
}

/** Backs up while the app runs: after changes, on a reconnect and on a return to the foreground. */
export function OneDriveProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const services = useServices();
  const oneDrive = useMemo(
    () => services.oneDrive && createOneDrive(services, services.oneDrive),
    [services],
  );

  useEffect(() => {
    if (!oneDrive) return;
    const backup = startBackgroundBackup(session, () => oneDrive.storage);
    const unsubscribe = subscribeToResume(services.network, backup.restart);
    return () => {
      unsubscribe();
      backup.stop();
    };
  }, [session, services, oneDrive]);

  return <OneDriveContext value={oneDrive}>{children}</OneDriveContext>;
}
