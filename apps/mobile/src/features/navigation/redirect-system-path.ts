import { createURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';

import { ONEDRIVE_REDIRECT_URI } from '../../services/onedrive-redirect';

/** Android delivers the sign-in's redirect as a link, to the router too, which would open "not found". */
function isSignInRedirect(path: string): boolean {
  return path.startsWith(ONEDRIVE_REDIRECT_URI);
}

/** If the system killed the app during a sign-in, it starts as usual. */
function selectStartPath(link: string | null): string {
  return link === null || isSignInRedirect(link) ? '/' : link;
}

/** Returns the path that the router opens for a link from the system. Null keeps the current screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string;
  initial: boolean;
}): string | null | Promise<string> {
  if (!initial) return isSignInRedirect(path) ? null : path;
  // On Android the router waits only 150 ms for the link that started the app, then passes the root URL.
  if (Platform.OS === 'android' && path === createURL('/'))
    return Linking.getInitialURL().then(selectStartPath, () => path);
  return selectStartPath(path);
}
