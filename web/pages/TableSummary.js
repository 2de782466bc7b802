// The total above a table and, in a wide window, what it is made of.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AmountText from '../../src/components/AmountText';
import Card from '../../src/components/Card';
import LegendItem from '../../src/components/LegendItem';
import ProgressBar from '../../src/components/ProgressBar';
import { SPACING } from '../../src/constants/theme';
import { useBreakpoints } from '../layout/useBreakpoints';

/**
 * `parts` come from `listLargestParts`. `describeKey(key, paise)` returns a part's `label` and
 * `color`, and may override its `value`, which is its length in the bar.
 */
export default function TableSummary({ parts, describeKey, children }) {
  const { t } = useTranslation('web');
  const { hasColumns } = useBreakpoints();
  const segments = parts.map(({ key, paise, isRemainder }) => ({
    paise,
    value: paise,
    ...(isRemainder ? { label: t('remainder'), color: 'neutral' } : describeKey(key, paise)),
  }));

  return (
    <View style={styles.row}>
      <View style={styles.total}>{children}</View>
      {hasColumns && parts.length > 0 && (
        <Card style={styles.breakdown}>
          <ProgressBar parts={segments} total={0} height={12} />
          <View style={styles.legend}>
            {segments.map(({ label, color, paise }, index) => (
              <View key={index} style={styles.legendItem}>
                <LegendItem label={label} color={color} />
                <AmountText paise={paise} />
              </View>
            ))}
          </View>
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  // A grid stretches the total's card to the height of the breakdown.
  total: { flex: 2, minWidth: 320, display: 'grid', alignContent: 'stretch', gap: SPACING.md },
  breakdown: { flex: 3, justifyContent: 'center', paddingHorizontal: SPACING.screen },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
  },
  legendItem: { minWidth: 'max(84px, 14%)' },
});
