// Moves the app between foreground and background. React Native's AppState mock emits nothing.

import { AppState } from 'react-native';
import { runAndSettle } from './phoneDriver';

const listeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    if (eventName === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

/** Emits each of `appStates` in turn. */
export async function changeAppState(...appStates) {
  for (const appState of appStates) {
    AppState.currentState = appState;
    await runAndSettle(() => [...listeners].forEach((listener) => listener(appState)));
  }
}
