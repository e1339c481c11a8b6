import { z } from 'zod';

export const SETTINGS_STORAGE_KEY = 'preview-device-settings';

const deviceSettingsSchema = z.object({
  isOffline: z.boolean().default(false),
  isDiskFull: z.boolean().default(false),
  cameraPermission: z.enum(['undetermined', 'granted', 'denied', 'blocked']).default('granted'),
  screenSize: z.enum(['320', '390', '430', 'tablet']).default('390'),
  isQrScannerOpen: z.boolean().default(false),
  /** The text of the QR code in front of the camera, or an empty string. */
  qrCodeText: z.string().default(''),
  /** The text on the share sheet, or an empty string. */
  sharedText: z.string().default(''),
  /** When not null, the next start erases the device and then creates this workspace. */
  pendingReset: z.enum(['none', 'empty', 'samples']).nullable().default(null),
});

/** The state of the simulated phone. Each device has its own origin, and so its own localStorage. */
export type DeviceSettings = z.infer<typeof deviceSettingsSchema>;
export type InitialWorkspace = NonNullable<DeviceSettings['pendingReset']>;

function parseSettings(json: string | null): DeviceSettings {
  return deviceSettingsSchema.parse(JSON.parse(json ?? '{}'));
}

export function readSettings(): DeviceSettings {
  return parseSettings(localStorage.getItem(SETTINGS_STORAGE_KEY));
}

export function updateSettings(changes: Partial<Record<keyof DeviceSettings, unknown>>): void {
  const oldValue = localStorage.getItem(SETTINGS_STORAGE_KEY);
  const newValue = JSON.stringify(deviceSettingsSchema.parse({ ...parseSettings(oldValue), ...changes }));
  localStorage.setItem(SETTINGS_STORAGE_KEY, newValue);
  // The browser sends this event only to the origin's other documents.
  window.dispatchEvent(new StorageEvent('storage', { key: SETTINGS_STORAGE_KEY, oldValue, newValue }));
}

/** Calls `listener` when any document of this device changes the setting `name`. Returns the unsubscribe function. */
export function subscribeToSetting(name: keyof DeviceSettings, listener: () => void): () => void {
  function handleStorage({ key, oldValue, newValue }: StorageEvent): void {
    if (key !== SETTINGS_STORAGE_KEY) return;
    if (parseSettings(oldValue)[name] !== parseSettings(newValue)[name]) listener();
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
