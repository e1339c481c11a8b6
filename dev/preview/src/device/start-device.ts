import type { Services } from '@sop/mobile/services';
import { createEmptyWorkspace, loadSampleWorkspace } from '@sop/samples';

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
  if (workspace === 'samples') {
    setNotice('Loading the sample workspace…');
    return loadSampleWorkspace(services, services.imageEncoder.encodeJpeg);
  }
  if (workspace === 'empty') await createEmptyWorkspace(services);
  return {};
}

async function prepareDevice(): Promise<{ services: Services; sampleSopIds: SampleSopIds }> {
  const { pendingReset } = readSettings();
  const noticeTimer = setTimeout(() => void showNoticeIfLocked(), LOCK_NOTICE_DELAY_MS);
  try {
    const services = await openServices(pendingReset !== null);
    const sampleSopIds = await createWorkspace(services, pendingReset);
    updateSettings({ pendingReset: null });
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
    updateSettings,
    simulateAppSwitch,
  };
  return (await preparation).services;
}
