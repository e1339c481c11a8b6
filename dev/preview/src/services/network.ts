import type { Network } from '@sop/mobile/services';

import { readSettings, subscribeToSetting } from '../device/device-settings';

export const network: Network = {
  subscribe(listener) {
    const reportState = (): void => listener(!readSettings().isOffline);
    reportState();
    return subscribeToSetting('isOffline', reportState);
  },
};
