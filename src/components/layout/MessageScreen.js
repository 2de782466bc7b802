// A centred message that fills the screen. It needs no navigator, so error boundaries can use it.

import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';

/** Scrolls when its content is taller than the screen. */
export default function MessageScreen({ children }) {
  const { colors, dark } = useTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 560,
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.screen,
  },
});
