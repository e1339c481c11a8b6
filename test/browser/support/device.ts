import type { Page } from '@playwright/test';
import {
  SETTINGS_STORAGE_KEY,
  type DeviceSettings,
  type InitialWorkspace,
  type SampleSopIds,
} from '@sop/preview/device';

import { TEXT_SIZE } from './screen-size';

/** Covers a first bundle by Metro. */
const START_TIMEOUT_MS = 90_000;

/** The simulated phone that `page` shows. Every test starts with its own empty storage. */
export class Device {
  private sampleSopIds: SampleSopIds = {};

  constructor(private readonly page: Page) {}

  /** Erases the device, creates `workspace` and opens the app at `path`. "none" leads to onboarding. */
  async launch(workspace: InitialWorkspace, path = '/'): Promise<void> {
    // Any document of the origin can write its localStorage.
    await this.page.goto('/preview/icon.svg');
    await this.page.evaluate(({ key, json }) => localStorage.setItem(key, json), {
      key: SETTINGS_STORAGE_KEY,
      json: JSON.stringify({ pendingReset: workspace, textSize: TEXT_SIZE }),
    });
    this.sampleSopIds = await this.startApp(path);
  }

  /** Kills the app and opens it at `path`. Stored data and the device's conditions stay. */
  async restart(path = '/'): Promise<void> {
    await this.startApp(path);
  }

  /** Returns the id of the sample SOP with `code`, for use in a path. */
  getSopId(code: string): string {
    const sopId = this.sampleSopIds[code];
    if (!sopId) throw new Error(`No sample SOP with code "${code}" has been loaded`);
    return sopId;
  }

  setOffline(isOffline: boolean): Promise<void> {
    return this.updateSettings({ isOffline });
  }

  setDiskFull(isDiskFull: boolean): Promise<void> {
    return this.updateSettings({ isDiskFull });
  }

  /** A change reaches the app like a return from the system settings. */
  setCameraPermission(cameraPermission: DeviceSettings['cameraPermission']): Promise<void> {
    return this.updateSettings({ cameraPermission });
  }

  setVoiceConditions(
    conditions: Partial<Pick<DeviceSettings, 'microphonePermission' | 'recognitionSupport' | 'isOnCall'>>,
  ): Promise<void> {
    return this.updateSettings(conditions);
  }

  /** Says each utterance once the app listens. One that ends in "…" stays a partial result. */
  async say(...utterances: string[]): Promise<void> {
    for (const heardText of utterances) {
      await this.page.waitForFunction(() => window.previewDevice?.readSettings().isListening);
      await this.updateSettings({ heardText });
      await this.page.waitForFunction(() => window.previewDevice?.readSettings().heardText === '');
    }
  }

  /** Sends the app to the background and brings it back. */
  switchApps(): Promise<void> {
    return this.page.evaluate(() => window.previewDevice?.simulateAppSwitch());
  }

  /** Waits for the app's QR scanner, and holds a code with `text` in front of it until it closes. */
  async scanQrCode(text: string): Promise<void> {
    await this.page.waitForFunction(() => window.previewDevice?.readSettings().isQrScannerOpen);
    await this.updateSettings({ qrCodeText: text });
  }

  /** Waits for the share sheet, closes it and returns its text. */
  async readSharedText(): Promise<string> {
    const text = await this.page.waitForFunction(() => window.previewDevice?.readSettings().sharedText);
    await this.updateSettings({ sharedText: '' });
    return String(await text.jsonValue());
  }

  private async startApp(path: string): Promise<SampleSopIds> {
    // The bundle's script runs before the load event, so `previewDevice` exists unless the script failed.
    await this.page.goto(path, { timeout: START_TIMEOUT_MS });
    const sampleSopIds = await this.page.evaluate(async () => {
      if (window.previewDevice) return window.previewDevice.waitUntilStarted();
      const response = await fetch(document.querySelector('script[src]')?.getAttribute('src') ?? '/');
      const cause = response.ok ? 'it threw on load' : (await response.text()).slice(0, 2000);
      throw new Error(`The bundle did not start: ${cause}`);
    });
    // The app still loads its fonts at this point, and a test must not intercept requests during that.
    await this.page
      .locator('#root')
      .getByText(/\S/)
      .first()
      .waitFor({ state: 'attached', timeout: START_TIMEOUT_MS });
    return sampleSopIds;
  }

  private updateSettings(changes: Partial<DeviceSettings>): Promise<void> {
    return this.page.evaluate((values) => {
      if (!window.previewDevice) throw new Error('Call device.launch before changing a condition');
      window.previewDevice.updateSettings(values);
    }, changes);
  }
}
