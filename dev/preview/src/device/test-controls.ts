import type { Services } from '@sop/mobile/services';

import type { DeviceSettings } from './device-settings';

/** The sample SOPs' ids by code. */
export type SampleSopIds = Record<string, string>;

declare global {
  interface Window {
    /** The controls for browser tests, which open the app without the preview page around it. */
    previewDevice?: {
      /** The result is empty unless this start loaded the samples. */
      waitUntilStarted(): Promise<SampleSopIds>;
      getServices(): Promise<Services>;
      readSettings(): DeviceSettings;
      updateSettings(changes: Partial<DeviceSettings>): void;
      simulateAppSwitch(): void;
    };
  }
}
