// Re-renders when a value that depends on the current time changes.

import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { getToday } from '../domain/dates';

const POLL_INTERVAL_MS = 30_000;

function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

/** Returns the primitive `readValue()`, read again every 30 seconds and on returning to the app. */
export function useClockValue(readValue) {
  return useSyncExternalStore(subscribeToClock, readValue);
}

/** Returns today's local date, and follows it past midnight. */
export function useToday() {
  return useClockValue(getToday);
}
