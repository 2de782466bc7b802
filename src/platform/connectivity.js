// Reports when the phone's network changes or the app returns to the foreground.

import { addNetworkStateListener } from 'expo-network';
import isEqual from 'lodash/isEqual';
import { AppState } from 'react-native';

export const connectivity = {
  /**
   * Calls `listener(isOnline)` until the returned function is called. `true` is a reason to retry,
   * not a guarantee: network events are not delivered while the app is suspended.
   */
  subscribe(listener) {
    let lastNetworkState = null;
    // Android also sends an event, with the same state, when the signal strength changes.
    function handleNetworkState(networkState) {
      if (isEqual(networkState, lastNetworkState)) return;
      lastNetworkState = networkState;
      listener(networkState.isConnected !== false);
    }
    const subscriptions = [
      addNetworkStateListener(handleNetworkState),
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener(true);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
