import { test as baseTest, expect } from '@playwright/test';

import { captureScreen } from './capture';
import { Device } from './device';

interface Fixtures {
  device: Device;
  capture(name: string): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  // The global setup sets PREVIEW_URL after the configuration has been read.
  baseURL: process.env.PREVIEW_URL,

  context: async ({ context }, provide) => {
    const uncaughtErrors: string[] = [];
    context.on('weberror', (webError) =>
      uncaughtErrors.push(webError.error().stack ?? String(webError.error())),
    );
    // Metro's sockets stay unconnected, so that saving a file does not reload the app during a test.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});
    await provide(context);
    expect(uncaughtErrors, 'Uncaught errors in the page').toEqual([]);
  },

  device: ({ page }, provide) => provide(new Device(page)),

  capture: ({ page }, provide) => provide((name) => captureScreen(page, name)),
});

export { expect };
