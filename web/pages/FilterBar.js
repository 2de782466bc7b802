// Puts a table's search field and filter chips on one line when the window is wide.

import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../src/constants/theme';
import { useBreakpoints } from '../layout/useBreakpoints';

/** `children` are the search field, then one row of chips. */
export default function FilterBar({ children }) {
  const { hasColumns } = useBreakpoints();
  return <View style={[styles.bar, hasColumns && styles.line]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.md },
  line: { display: 'grid', gridTemplateColumns: '2fr 3fr', alignItems: 'center' },
});
