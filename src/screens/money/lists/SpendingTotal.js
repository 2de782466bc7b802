// The total of the Expenses or Payments list.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import GradientCard from '../../../components/GradientCard';
import HeadlineAmount from '../../../components/HeadlineAmount';
import { formatRupees } from '../../../domain/money';
import { calculateTotals } from '../../../domain/totals';

function describeTotal({ records, entity, isFiltered, expensePaise, paymentPaise }, t) {
  if (entity === 'payment') return null;
  if (paymentPaise !== 0)
    return t('total.breakdown', {
      expenses: formatRupees(expensePaise),
      payments: formatRupees(paymentPaise),
    });
  const { actualSpendPaise } = calculateTotals(records);
  if (isFiltered || actualSpendPaise === expensePaise) return null;
  return t('total.withPayments', { total: formatRupees(actualSpendPaise) });
}

/** `list` is the result of `useSpendingList`. */
export default function SpendingTotal({ list }) {
  const { t } = useTranslation('expenses');
  const caption = describeTotal(list, t);
  return (
    <GradientCard>
      <View>
        <HeadlineAmount label={t('common:totals.total')} paise={list.totalPaise} />
        {caption && (
          <AppText variant="caption" color="onGradient">
            {caption}
          </AppText>
        )}
      </View>
    </GradientCard>
  );
}
