// The background and status bar of a screen.

import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** `hasGradientTop` selects light status bar icons in both themes. */
export default function Screen({ hasGradientTop, children }) {
  const { colors, dark } = useTheme();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {isFocused && <StatusBar style={hasGradientTop || dark ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
