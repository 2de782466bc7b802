// An amount in tabular figures.

import { StyleSheet } from 'react-native';
import { formatRupees, formatSignedRupees } from '../domain/money';
import AppText from './AppText';

/** `isSigned` adds a plus sign to positive amounts, and `isStruck` marks a reversed one. */
export default function AmountText({ paise, isSigned, isStruck, color, style, ...textProps }) {
  return (
    <AppText
      variant="bodyStrong"
      color={isStruck ? 'textSecondary' : color}
      style={[styles.amount, isStruck && styles.struck, style]}
      {...textProps}
    >
      {isSigned ? formatSignedRupees(paise) : formatRupees(paise)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], flexShrink: 0 },
  struck: { textDecorationLine: 'line-through' },
});
