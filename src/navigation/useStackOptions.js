// Transitions of the stack navigators.

import { useReducedMotion } from 'react-native-reanimated';

/** Returns the options of every stacked screen, and the additions for a form. */
export function useStackOptions() {
  const isReducedMotion = useReducedMotion();
  return {
    screenOptions: {
      headerShown: false,
      cardStyle: { flex: 1 },
      animation: isReducedMotion ? 'none' : 'default',
    },
    // On iOS this transition's dismiss gesture is vertical, and would compete with the form's scrolling.
    formOptions: isReducedMotion ? {} : { animation: 'fade_from_bottom', gestureEnabled: false },
  };
}
