import type { Camera } from '@sop/mobile/services';

import { readSettings, updateSettings } from '../device/device-settings';

/** The system's prompt is the browser's confirm dialog. */
export function createPermission(
  deviceName: 'camera' | 'microphone',
): Pick<Camera, 'getPermission' | 'requestPermission'> {
  const settingName = `${deviceName}Permission` as const;
  return {
    getPermission: async () => readSettings()[settingName],
    async requestPermission() {
      const status = readSettings()[settingName];
      if (status === 'granted' || status === 'blocked') return status;
      const isAllowed = window.confirm(`Allow “SOP Builder” to use the ${deviceName}?`);
      updateSettings({ [settingName]: isAllowed ? 'granted' : 'blocked' });
      return readSettings()[settingName];
    },
  };
}
