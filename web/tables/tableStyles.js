// The geometry that a table's header and rows share.

import { StyleSheet } from 'react-native';
import { SPACING } from '../../src/constants/theme';

/** Returns whether `column` is aligned right. */
export function isAmountColumn({ type }) {
  return type === 'amount' || type === 'secondaryAmount';
}

// An amount's column grows rather than truncating it.
const AMOUNT_STYLE = { minWidth: 112, alignItems: 'flex-end' };

/** Returns the style of a cell. Beside the title alone, an amount takes only the width it needs. */
export function getCellStyle(type, columnCount) {
  return [tableStyles[type], columnCount === 2 && tableStyles.compactCell];
}

/** `row`, and the style of each column type. */
export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  date: { width: 92 },
  title: { flex: 3.5 },
  text: { flex: 1 },
  progress: { flex: 2 },
  amount: AMOUNT_STYLE,
  secondaryAmount: AMOUNT_STYLE,
  compactCell: { minWidth: 0 },
});
