import { randomInt } from 'node:crypto';

import { expect, type BrowserContext } from '@playwright/test';

/**
 * The server limits sign-ins per client address, and the development server takes that address from
 * X-Forwarded-For. With an address per device, repeated runs stay below the product's own limits.
 */
function createClientAddress(): string {
  return `127.${randomInt(1, 255)}.${randomInt(256)}.${randomInt(1, 255)}`;
}

/**
 * Runs in the page. Chromium sends no change event to a MediaQueryList that was read since the change, and
 * react-native-web reads its list at every render. This gives the reads a list of their own.
 */
function separateMediaQueryReads(): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    const readList = matchMedia(query);
    return Object.defineProperty(matchMedia(query), 'matches', { get: () => readList.matches });
  };
}

/** Prepares `context` to hold one device. Returns a function that fails the test if a page had an uncaught error. */
export async function prepareDeviceContext(context: BrowserContext): Promise<() => void> {
  const uncaughtErrors: string[] = [];
  context.on('weberror', (webError) =>
    uncaughtErrors.push(webError.error().stack ?? String(webError.error())),
  );
  // Metro's sockets stay unconnected, so that saving a file does not reload the app during a test.
  await context.routeWebSocket(/\/(hot|message)$/, () => {});
  await context.addInitScript(separateMediaQueryReads);
  await context.setExtraHTTPHeaders({ 'x-forwarded-for': createClientAddress() });
  return () => expect.soft(uncaughtErrors, 'Uncaught errors in the page').toEqual([]);
}
