import type { OneDriveConfig } from '@sop/client';

import { ONEDRIVE_REDIRECT_PATH, type ServerInfo } from '../device/server-info';

/** Shows `url` in a frame over the app, as a phone shows the system browser. */
function openAuthSession(url: string): Promise<string> {
  const frame = document.createElement('iframe');
  frame.title = 'Microsoft sign-in';
  frame.style.cssText = 'position: fixed; inset: 48px 0 0; width: 100%; height: calc(100% - 48px); border: 0';
  frame.src = url;
  document.body.append(frame);

  return new Promise((resolve) => {
    frame.addEventListener('load', () => {
      // The document is null until the redirect brings the frame to this origin.
      if (!frame.contentDocument) return;
      resolve(frame.contentDocument.URL);
      frame.remove();
    });
  });
}

export function createOneDriveConfig(microsoft: ServerInfo['microsoft']): OneDriveConfig {
  return { ...microsoft, redirectUri: location.origin + ONEDRIVE_REDIRECT_PATH, openAuthSession };
}
