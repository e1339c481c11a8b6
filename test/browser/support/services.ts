import type { Frame, Page } from '@playwright/test';
import { ACCOUNT_ENDPOINTS } from '@sop/domain';

/** Returns a handle to the stand-ins that the app in `frame` uses. */
export function getServices(frame: Page | Frame) {
  return frame.evaluateHandle(() => {
    if (!window.previewDevice) throw new Error('The device has not started');
    return window.previewDevice.getServices();
  });
}

/** Asks the default server for a code through the device's `fetch`. Returns the HTTP status. */
export async function requestSignInCode(frame: Page | Frame, email: string): Promise<number> {
  const services = await getServices(frame);
  return services.evaluate(
    async ({ fetch, defaultServerUrl }, { path, body }) => {
      const headers = { 'content-type': 'application/json' };
      const { signal } = new AbortController();
      return (await fetch(defaultServerUrl + path, { method: 'POST', headers, body, signal })).status;
    },
    { path: ACCOUNT_ENDPOINTS.requestCode.url, body: JSON.stringify({ email }) },
  );
}
