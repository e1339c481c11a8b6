import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { AppShell } from './features/startup/app-shell';
import type { Services } from './services';

const routeContext = require.context('./app', true, /\.tsx$/);

/** Starts the app on the services of an entry point. */
export function registerApp(createServices: () => Promise<Services>): void {
  function App(): ReactNode {
    return (
      <AppShell createServices={createServices}>
        <ExpoRoot context={routeContext} />
      </AppShell>
    );
  }
  registerRootComponent(App);
}
