import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { Network } from '../services';

/** A plant's network may have no route to the internet, so this ignores `isInternetReachable`. */
function isOnline(state: NetworkState): boolean {
  return state.isConnected === true;
}

export const network: Network = {
  subscribe(listener) {
    // The initial state can arrive after a change event or after unsubscribing, and is then out of date.
    let needsInitialState = true;
    const subscription = addNetworkStateListener((state) => {
      needsInitialState = false;
      listener(isOnline(state));
    });
    getNetworkStateAsync().then(
      (state) => {
        if (needsInitialState) listener(isOnline(state));
      },
      (error: unknown) => console.warn('Failed to read the network state', error),
    );
    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
