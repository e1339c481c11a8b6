import { openSession, setDisplayName, startSoloWorkspace } from '@sop/client';
import { join } from 'node:path';

import { TEST_MEMBER_NAME } from '@sop/fakes';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { AppState, type AppStateStatus } from 'react-native';

import { AppShell } from '../../apps/mobile/src/features/startup/app-shell';
import { createFakeServices } from './fake-services';

const ROUTES_DIRECTORY = join(__dirname, '../../apps/mobile/src/app');

type TestDevice = ReturnType<typeof createFakeServices>;

/**
 * Returns a device past onboarding. Its `client` shares the app's database: use it to arrange data
 * before `renderApp`, and to read what the app has stored.
 */
export async function createTestDevice({ displayName = TEST_MEMBER_NAME } = {}) {
  const device = createFakeServices();
  const session = await openSession(device.services);
  const client = await startSoloWorkspace(session);
  if (displayName) await setDisplayName(client, displayName);
  return { ...device, session, client };
}

/** Starts the app with its real routes at `url`, and waits for its first screen. */
export async function renderApp({ services }: TestDevice, url = '/') {
  const createServices = async () => services;
  services.device.hideSplashScreen.mockClear();
  renderRouter(ROUTES_DIRECTORY, {
    initialUrl: url,
    wrapper: ({ children }) => <AppShell createServices={createServices}>{children}</AppShell>,
  });
  await waitFor(() => expect(services.device.hideSplashScreen).toHaveBeenCalled(), { timeout: 10_000 });
  await advanceTime(0);
}

export async function restartApp(device: TestDevice, url = '/') {
  screen.unmount();
  // The closing screens' last writes must end before a new client opens the same connection.
  await advanceTime(0);
  await renderApp(device, url);
}

/** Runs the timers of `durationMs`, and the database work that they start. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () =>
    calls.filter(([type]) => type === 'change').forEach(([, listener]) => listener(appState)),
  );
}

/** Waits for the control named `name`, presses it, and lets the work that it starts finish. */
export async function press(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(10);
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(10);
}

export { createFakeServices, screen };
