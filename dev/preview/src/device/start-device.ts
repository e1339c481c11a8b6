import { openSession, startSoloWorkspace } from '@sop/client';
import type { Services } from '@sop/mobile/services';
import { loadSampleWorkspace } from '@sop/samples';

import { openServices } from '../services/open-services';
import { simulateAppSwitch } from './app-state';
import { readSettings, subscribeToSetting, updateSettings, type DeviceSettings } from './device-settings';
import type { SampleSopIds } from './test-controls';

/** A reload releases the database's lock well within this time. */
const LOCK_NOTICE_DELAY_MS = 3000;

function setNotice(text: string): void {
  const notice = document.getElementById('device-notice');
  if (!notice) throw new Error('index.html has no element with id "device-notice"');
  notice.textContent = text;
  notice.hidden = text === '';
}

async function showNoticeIfLocked(): Promise<void> {
  const { pending = [] } = await navigator.locks.query();
  if (pending.length > 0) setNotice('This device is open in another tab. Close that tab to continue here.');
}

async function createWorkspace(
  services: Services,
  workspace: DeviceSettings['pendingReset'],
): Promise<SampleSopIds> {
  if (workspace === null || workspace === 'none') return {};
  const client = await startSoloWorkspace(await openSession(services));
  if (workspace === 'empty') return {};
  setNotice('Loading the sample workspace…');
  return loadSampleWorkspace(client, services.imageEncoder.encodeJpeg);
}

async function prepareDevice(): Promise<{ services: Services; sampleSopIds: SampleSopIds }> {
  const { pendingReset } = readSettings();
  const noticeTimer = setTimeout(() => void showNoticeIfLocked(), LOCK_NOTICE_DELAY_MS);
  try {
    const services = await openServices(pendingReset !== null);
    const sampleSopIds = await createWorkspace(services, pendingReset);
    // A killed app leaves its scanner and its share sheet open in the settings.
    updateSettings({ pendingReset: null, isQrScannerOpen: false, qrCodeText: '', sharedText: '' });
    return { services, sampleSopIds };
  } finally {
    clearTimeout(noticeTimer);
    setNotice('');
  }
}

/** Opens this origin's storage, after any reset that the controls asked for. Call it once per page. */
export async function startDevice(): Promise<Services> {
  const preparation = prepareDevice();
  subscribeToSetting('cameraPermission', simulateAppSwitch);
  window.previewDevice = {
    waitUntilStarted: async () => (await preparation).sampleSopIds,
    getServices: async () => (await preparation).services,
    readSettings,
    updateSettings,
    simulateAppSwitch,
  };
  return (await preparation).services;
}
