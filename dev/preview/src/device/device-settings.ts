import { z } from 'zod';

export const SETTINGS_STORAGE_KEY = 'preview-device-settings';

const permissionSchema = z.enum(['undetermined', 'granted', 'denied', 'blocked']).default('granted');

const deviceSettingsSchema = z.object({
  isOffline: z.boolean().default(false),
  isDiskFull: z.boolean().default(false),
  /** "stalled" delays each `select` until the setting changes, and "failing" rejects it. */
  storageReads: z.enum(['working', 'stalled', 'failing']).default('working'),
  cameraPermission: permissionSchema,
  microphonePermission: permissionSchema,
  /** "downloadable" is an Android phone that recognizes only online until it has the offline language. */
  recognitionSupport: z.enum(['on_device', 'downloadable', 'online', 'none']).default('on_device'),
  isOnCall: z.boolean().default(false),
  isListening: z.boolean().default(false),
  /** The utterance in front of the microphone, until it has been heard. */
  heardText: z.string().default(''),
  /** What the phone said last. */
  spokenText: z.string().default(''),
  screenSize: z.enum(['320', '390', '430', 'tablet']).default('390'),
  /** The phone's font scale, in percent. */
  textSize: z.enum(['100', '130', '200']).default('100'),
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
