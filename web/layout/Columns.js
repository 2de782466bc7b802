// A main and a side column of scrolling content, stacked in a narrow window.

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../src/constants/theme';
import { useBreakpoints } from './useBreakpoints';

/** `children` fill the main column. */
export default function Columns({ side, children }) {
  const { hasColumns } = useBreakpoints();
  return (
    <View style={hasColumns ? styles.row : styles.column}>
      <View style={[styles.column, hasColumns && styles.main]}>{children}</View>
      <View style={[styles.column, hasColumns && styles.side]}>{side}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.screen },
  column: { gap: SPACING.md },
  main: { flex: 3 },
  side: { flex: 2, minWidth: 320 },
});
