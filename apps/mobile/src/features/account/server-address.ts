export const HTTPS_REQUIRED_MESSAGE =
  'This app connects only to secure addresses, which start with https://. Ask whoever runs the server for its secure address.';

export function isHttpsUrl(serverUrl: string): boolean {
  return serverUrl.startsWith('https://');
}

/** Omits "https://" only, so that an unencrypted address is recognizable. `parseServerUrl` restores it. */
export function formatServerUrl(serverUrl: string): string {
  return serverUrl.replace(/^https:\/\//, '');
}
