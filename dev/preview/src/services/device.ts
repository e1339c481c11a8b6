import type { Device } from '@sop/mobile/services';

import { OPEN_SETTINGS_MESSAGE } from '../device/page-messages';

export const device: Device = {
  // A desktop browser has no haptics or splash screen, and its display does not sleep like a phone's.
  playHaptic() {},
  hideSplashScreen() {},
  keepScreenAwake: () => () => {},

  async openSettings() {
    window.parent.postMessage(OPEN_SETTINGS_MESSAGE, location.origin);
  },
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  appVersion: 'Preview',
};
