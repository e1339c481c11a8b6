import { ONEDRIVE_REDIRECT_URI } from '../../services/onedrive-redirect';

/**
 * Android delivers the sign-in's redirect as a link, to the router too, which would open "not found".
 * Null keeps the current screen. If the system killed the app during the sign-in, it starts as usual.
 */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string | null {
  if (!path.startsWith(ONEDRIVE_REDIRECT_URI)) return path;
  return initial ? '/' : null;
}
