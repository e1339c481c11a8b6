import { AppState } from 'react-native';

import type { Network } from '../../services';

/** Calls `listener` on a reconnect and on a return to the foreground. Returns the unsubscribe function. */
export function subscribeToResume(network: Network, listener: () => void): () => void {
  let wasOnline = true;
  const unsubscribeFromNetwork = network.subscribe((isOnline) => {
    if (isOnline && !wasOnline) listener();
    wasOnline = isOnline;
  });
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') listener();
  });
  return () => {
    unsubscribeFromNetwork();
    subscription.remove();
  };
}
