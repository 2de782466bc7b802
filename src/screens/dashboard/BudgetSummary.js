// What remains of the budget, split into spent, still owed and free to spend.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AmountText from '../../components/AmountText';
import HeadlineAmount from '../../components/HeadlineAmount';
import LegendItem from '../../components/LegendItem';
import ProgressBar from '../../components/ProgressBar';
import { SPACING } from '../../constants/theme';
import { formatRupees } from '../../domain/money';
import { calculateTotals } from '../../domain/totals';
import { useRecords } from '../../hooks/useWorkspace';

/** Place it on a gradient. */
export default function BudgetSummary() {
  const { t } = useTranslation('dashboard');
  const totals = calculateTotals(useRecords());
  const spent = {
    label: t('common:totals.spent'),
    value: totals.actualSpendPaise,
    color: 'onGradient',
  };
  const outstanding = {
    label: t('common:totals.stillOwed'),
    value: totals.outstandingPaise,
    color: 'accent',
  };
  const uncommitted = {
    label: t('common:totals.freeToSpend'),
    value: totals.uncommittedPaise,
    color: 'gradientTrack',
  };
  const headlineKey = totals.remainingPaise < 0 ? 'overBudget' : 'remainingOf';

  return (
    <>
      <HeadlineAmount
        label={t(headlineKey, { budget: formatRupees(totals.budgetPaise) })}
        paise={Math.abs(totals.remainingPaise)}
      />
      <ProgressBar
        parts={[spent, outstanding]}
        total={totals.budgetPaise}
        height={12}
        trackColor="gradientTrack"
      />
      <View style={styles.parts}>
        {[spent, outstanding, uncommitted].map(({ label, value, color }) => (
          <View key={color} accessible role="group" aria-label={`${label}: ${formatRupees(value)}`}>
            <LegendItem label={label} color={color} textColor="onGradient" />
            <AmountText paise={value} color="onGradient" />
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  parts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
    rowGap: SPACING.sm,
  },
});
