import { BACKUP_DELAY_MS, enableBackup, syncBackupNow } from '@sop/client';
import { connectFakeOneDrive, type FakeMicrosoft } from '@sop/fakes';

import { advanceTime, createTestDevice, screen, type createFakeServices } from './render-app';

/** Outlasts the delay between a change and its backup. */
const BACKUP_TIMEOUT_MS = BACKUP_DELAY_MS + 1000;

/** Gives `device` a client id for `microsoft`. Its user consents as `email`, or declines if that is null. */
export function configureOneDrive<Device extends ReturnType<typeof createFakeServices>>(
  device: Device,
  microsoft: FakeMicrosoft,
  email?: string | null,
) {
  device.services.oneDrive = microsoft.createConfig(email);
  device.state.fetch = microsoft.fetch;
  return device;
}

/** Returns a device with backup on. `sync` is for use while its app is closed. */
export async function createConnectedDevice(microsoft: FakeMicrosoft) {
  const device = configureOneDrive(await createTestDevice(), microsoft);
  const { storage } = await connectFakeOneDrive(microsoft, device.services);
  await enableBackup(device.client);
  return { ...device, sync: () => syncBackupNow(device.session, device.client, storage) };
}

export const waitForBackup = () => advanceTime(BACKUP_TIMEOUT_MS);

export const findBackupState = (title: string) => screen.findByRole('heading', { name: title });
