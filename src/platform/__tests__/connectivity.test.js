// Network and foreground events, over mocks of the native modules.

import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { connectivity } from '../connectivity';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

const listener = jest.fn();
const removeSubscription = jest.fn();
let unsubscribe;

beforeEach(() => {
  jest.clearAllMocks();
  addNetworkStateListener.mockReturnValue({ remove: removeSubscription });
  jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: removeSubscription });
  unsubscribe = connectivity.subscribe(listener);
});

test.each([
  [{ isConnected: true }, true],
  [{ isConnected: false }, false],
  [{}, true],
])('the network state %j is reported as isOnline %s', (networkState, expected) => {
  const [handleNetworkState] = addNetworkStateListener.mock.lastCall;
  handleNetworkState(networkState);
  expect(listener.mock.calls).toEqual([[expected]]);
});

test('a repeated network state is not reported, and a change of network is', () => {
  const [handleNetworkState] = addNetworkStateListener.mock.lastCall;
  for (const type of ['WIFI', 'WIFI', 'CELLULAR']) handleNetworkState({ type, isConnected: true });
  expect(listener).toHaveBeenCalledTimes(2);
});

test('of the app states, only a return to the foreground is reported', () => {
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  for (const appState of ['inactive', 'background', 'active']) handleAppState(appState);
  expect(listener.mock.calls).toEqual([[true]]);
});

test('unsubscribing removes both native subscriptions', () => {
  unsubscribe();
  expect(removeSubscription).toHaveBeenCalledTimes(2);
});
