import { subscribeToForeground } from '../../data/subscribe-to-foreground';
import type { Network } from '../../services';

/** Calls `listener` on a reconnect and on a return to the foreground. Returns the unsubscribe function. */
export function subscribeToResume(network: Network, listener: () => void): () => void {
  let wasOnline = true;
  const unsubscribeFromNetwork = network.subscribe((isOnline) => {
    if (isOnline && !wasOnline) listener();
    wasOnline = isOnline;
  });
  const unsubscribeFromForeground = subscribeToForeground(listener);
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
  };
}
