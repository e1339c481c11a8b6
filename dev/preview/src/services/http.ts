import type { SessionDependencies } from '@sop/client';

import { readSettings, subscribeToSetting } from '../device/device-settings';

/** Returns a `fetch` that fails while the device is offline. Going offline also ends the requests in flight. */
export function createFetch(): SessionDependencies['fetch'] {
  let connection = new AbortController();

  function updateConnection(): void {
    if (readSettings().isOffline) connection.abort(new TypeError('The device is offline'));
    else if (connection.signal.aborted) connection = new AbortController();
  }
  subscribeToSetting('isOffline', updateConnection);

  return (url, request) => {
    updateConnection();
    const signal = AbortSignal.any([request.signal, connection.signal]);
    return fetch(url, { ...request, signal, cache: 'no-store', credentials: 'omit' });
  };
}
