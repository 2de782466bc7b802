// Reports when the phone's network changes or the app returns to the foreground.

import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export const connectivity = {
  /**
   * Calls `listener(isOnline)` until the returned function is called. `true` is a reason to retry,
   * not a guarantee: network events are not delivered while the app is suspended.
   */
  subscribe(listener) {
    const subscriptions = [
      addNetworkStateListener(({ isConnected }) => listener(isConnected !== false)),
      AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener(true);
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
