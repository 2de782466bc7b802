// The content of a table cell, by the type of its column.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AmountText from '../../src/components/AmountText';
import AppText from '../../src/components/AppText';
import ProgressBar from '../../src/components/ProgressBar';
import { SPACING } from '../../src/constants/theme';
import { formatShortDate } from '../../src/utils/dateFormats';

function ProgressValue({ fraction, color }) {
  return (
    <View style={styles.progress}>
      <AppText variant="caption" color="textSecondary">
        {Math.round(100 * fraction)}%
      </AppText>
      <ProgressBar parts={[{ value: fraction, color: fraction > 1 ? 'error' : color }]} total={1} />
    </View>
  );
}

/** `summary` describes the row, and styles its amount and its progress bar. */
export default function ValueCell({ type, value, summary }) {
  // Subscribes to the language, in which a date is formatted.
  useTranslation();
  if (value === null) return <AppText color="textSecondary">–</AppText>;
  if (type === 'progress')
    return <ProgressValue fraction={value} color={summary.appearance.color} />;
  if (type === 'amount') return <AmountText paise={value} {...summary.amountProps} />;
  if (type === 'secondaryAmount')
    return (
      <AmountText paise={value} variant="body" color={value < 0 ? 'error' : 'textSecondary'} />
    );
  return (
    <AppText
      color={type === 'date' ? 'textSecondary' : 'text'}
      numberOfLines={2}
      style={styles.text}
    >
      {type === 'date' ? formatShortDate(value) : value}
    </AppText>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 2, paddingBottom: SPACING.xs },
  text: { fontSize: 14, lineHeight: 19 },
});
