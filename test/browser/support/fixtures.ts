import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { fetchServerInfo, type ServerInfo } from '@sop/preview/device';

import { captureScreen } from './capture';
import { Device } from './device';
import { prepareDeviceContext } from './device-context';
import { createEmail, Inbox } from './inbox';
import { MicrosoftAccount } from './microsoft-account';

export interface DeviceFixtures {
  page: Page;
  device: Device;
  capture(name: string): Promise<void>;
}

interface Fixtures extends Omit<DeviceFixtures, 'page'> {
  /** Returns one more device, with its own storage. Call `device.launch` on it. */
  createDevice(): Promise<DeviceFixtures>;
  serverInfo: ServerInfo;
  serverUrl: string;
  /** An account that no other test uses. */
  microsoftAccount: MicrosoftAccount;
  createEmail: typeof createEmail;
  listMail: Inbox['listMail'];
  readSignInCode: Inbox['readSignInCode'];
}

export const test = baseTest.extend<Fixtures>({
  // The global setup sets PREVIEW_URL after the configuration has been read.
  baseURL: process.env.PREVIEW_URL,

  context: async ({ context }, provide) => {
    const assertNoUncaughtErrors = await prepareDeviceContext(context);
    await provide(context);
    assertNoUncaughtErrors();
  },

  device: ({ page }, provide) => provide(new Device(page)),

  capture: ({ page }, provide) => provide((name) => captureScreen(page, name)),

  createDevice: async ({ browser }, provide) => {
    const openDevices: { context: BrowserContext; assertNoUncaughtErrors(): void }[] = [];
    await provide(async () => {
      // Playwright applies the test's options, such as the viewport, to a new context.
      const context = await browser.newContext();
      openDevices.push({ context, assertNoUncaughtErrors: await prepareDeviceContext(context) });
      const page = await context.newPage();
      return { page, device: new Device(page), capture: (name) => captureScreen(page, name) };
    });
    for (const { context, assertNoUncaughtErrors } of openDevices) {
      assertNoUncaughtErrors();
      await context.close();
    }
  },

  serverInfo: async ({ baseURL }, provide) => {
    if (!baseURL) throw new Error('PREVIEW_URL is not set');
    const serverInfo = await fetchServerInfo(baseURL);
    if (serverInfo.startFailure)
      throw new Error(`The team server is not running. ${serverInfo.startFailure}`);
    await provide(serverInfo);
  },

  serverUrl: ({ serverInfo }, provide) => provide(serverInfo.serverUrl),

  microsoftAccount: ({ serverInfo }, provide) =>
    provide(new MicrosoftAccount(serverInfo.microsoft.graphUrl, createEmail('technician'))),

  // Playwright would call a function value as the fixture itself, and requires the object pattern.
  // eslint-disable-next-line no-empty-pattern
  createEmail: ({}, provide) => provide(createEmail),

  listMail: ({ serverInfo }, provide) => provide((email) => new Inbox(serverInfo.inboxUrl).listMail(email)),

  readSignInCode: ({ serverInfo }, provide) => {
    const inbox = new Inbox(serverInfo.inboxUrl);
    return provide((email) => inbox.readSignInCode(email));
  },
});

export { expect };
