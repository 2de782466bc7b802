// Content centred in the space under a top bar.

import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';

/** Scrolls when its content is taller than that space. */
export default function CenteredContent({ children }) {
  return (
    <ScrollView aria-live="polite" contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.screen },
});
