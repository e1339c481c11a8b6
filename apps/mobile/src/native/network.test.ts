import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

function subscribeToNetwork() {
  const initialState = Promise.resolve({ isConnected: true, isInternetReachable: false });
  getNetworkStateAsync.mockReturnValue(initialState);
  addNetworkStateListener.mockReturnValue({ remove: jest.fn() });
  const listener = jest.fn();
  const unsubscribe = network.subscribe(listener);
  return { listener, unsubscribe, initialState, emitState: addNetworkStateListener.mock.lastCall[0] };
}

it('reports a network without internet access as online', async () => {
  const { listener, initialState } = subscribeToNetwork();

  await initialState;

  expect(listener.mock.calls).toEqual([[true]]);
});

it('ignores an initial state that arrives after a change', async () => {
  const { listener, initialState, emitState } = subscribeToNetwork();

  emitState({ isConnected: false });
  await initialState;

  expect(listener.mock.calls).toEqual([[false]]);
});

it('ignores an initial state that arrives after unsubscribing', async () => {
  const { listener, initialState, unsubscribe } = subscribeToNetwork();

  unsubscribe();
  await initialState;

  expect(listener).not.toHaveBeenCalled();
});
