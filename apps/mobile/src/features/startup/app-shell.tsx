import { openSession, rollBackInterruptedLoad, type Session } from '@sop/client';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { ClientProvider } from '../../data/client-provider';
import type { Services } from '../../services';
import { ServicesContext } from '../../services/services-context';
import { FailureScreen } from './failure-screen';
import { loadFonts } from './load-fonts';

type StartupState =
  | { phase: 'loading' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'ready'; services: Services; session: Session };

type CreateServices = () => Promise<Services>;

/**
 * Android mounts the app again in the same JavaScript runtime when it recreates the activity, for example
 * after a change of font size. A second session would interleave its transactions with those of the first.
 */
const startups = new WeakMap<CreateServices, Promise<StartupState>>();

async function startApp(createServices: CreateServices): Promise<StartupState> {
  let services: Services | undefined;
  try {
    services = await createServices();
    const [session] = await Promise.all([openSession(services), loadFonts()]);
    // A failure, such as on a full disk, must not block the start. The next start tries again.
    await rollBackInterruptedLoad(session).catch(console.warn);
    return { phase: 'ready', services, session };
  } catch (error) {
    services?.device.hideSplashScreen();
    return { phase: 'failed', error };
  }
}

/** Repeats only a start that has failed. */
async function startAppOnce(createServices: CreateServices): Promise<StartupState> {
  const startup = startups.get(createServices) ?? startApp(createServices);
  startups.set(createServices, startup);
  const state = await startup;
  if (state.phase === 'failed') startups.delete(createServices);
  return state;
}

/** Opens the services and the database behind the splash screen, then gives them to `children`. */
export function AppShell({
  createServices,
  children,
}: {
  createServices: CreateServices;
  children: ReactNode;
}): ReactNode {
  const [state, setState] = useState<StartupState>({ phase: 'loading' });
  const start = useCallback(() => void startAppOnce(createServices).then(setState), [createServices]);
  useEffect(start, [start]);

  if (state.phase === 'loading') return null;
  if (state.phase === 'failed')
    return <FailureScreen title="SOP Builder could not start" error={state.error} onRetry={start} />;
  return (
    <ServicesContext value={state.services}>
      <ClientProvider session={state.session}>{children}</ClientProvider>
    </ServicesContext>
  );
}
