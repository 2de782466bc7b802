// React Navigation's theme, in the app's colours.

import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from 'react-native-paper';

/** Returns the `theme` of a NavigationContainer. */
export function useNavigationTheme() {
  const { colors, dark } = useTheme();
  return useMemo(() => {
    const baseTheme = dark ? DarkTheme : DefaultTheme;
    const { primary, background, surface, text, border } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, primary, background, card: surface, text, border },
    };
  }, [colors, dark]);
}
