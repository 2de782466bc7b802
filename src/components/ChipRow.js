// Lays out chips: wrapped in a form, or on one scrolling line above a list.

import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useShell } from './layout/ShellContext';

/** With `isScrollable`, the line extends past the screen's padding to its edges. */
export default function ChipRow({ isScrollable, children, ...viewProps }) {
  // A mouse cannot swipe, so a desktop wraps the chips.
  const isOneLine = !useShell().isDesktop && isScrollable;
  const row = (
    <View style={[styles.row, isOneLine ? styles.line : styles.wrapped]} {...viewProps}>
      {children}
    </View>
  );
  if (!isOneLine) return row;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {row}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  wrapped: { flexWrap: 'wrap' },
  // The vertical padding keeps the chips' hitSlop inside the scroll view, which clips touches.
  line: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.xs },
  scroller: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.screen,
    marginVertical: -SPACING.xs,
  },
});
