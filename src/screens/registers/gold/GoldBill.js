// A jeweller's bill, line by line.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import AmountText from '../../../components/AmountText';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import HeadlineAmount from '../../../components/HeadlineAmount';
import { SPACING } from '../../../constants/theme';
import { calculateGoldPayable, calculateGoldTotal, toMilligrams } from '../../../domain/gold';
import { formatRupees } from '../../../domain/money';
import { formatWeight } from '../../../utils/weightText';

function hasAdjustments(bill) {
  return bill.tax_paise > 0 || bill.exchange_paise > 0;
}

function BillLine({ label, paise, isSum }) {
  return (
    <>
      {isSum && <Divider style={styles.divider} />}
      <View accessible style={styles.line}>
        <AppText
          variant={isSum ? 'bodyStrong' : 'caption'}
          color={isSum ? 'text' : 'textSecondary'}
        >
          {label}
        </AppText>
        <AmountText
          paise={paise}
          variant={isSum ? 'bodyStrong' : 'captionStrong'}
          style={styles.amount}
        />
      </View>
    </>
  );
}

/** The last line of `bill`, for a Hero. Takes the props of HeadlineAmount. */
export function GoldBillHeadline({ bill, ...headlineProps }) {
  const { t } = useTranslation('gold');
  return (
    <HeadlineAmount
      label={t(hasAdjustments(bill) ? 'payable' : 'common:totals.total')}
      paise={calculateGoldPayable(bill)}
      color="onGradientAccent"
      {...headlineProps}
    />
  );
}

/** `bill` is a stored purchase, or the result of `readGoldBill`. */
export default function GoldBill({ bill }) {
  const { t } = useTranslation('gold');
  const totalPaise = calculateGoldTotal(bill);
  const weight = formatWeight(toMilligrams(bill.grams), t);
  return (
    <Card style={styles.card}>
      <BillLine
        label={`${weight} × ${formatRupees(bill.rate_paise_per_g)}`}
        paise={totalPaise - bill.making_paise}
      />
      <BillLine label={t('fields.making')} paise={bill.making_paise} />
      <BillLine isSum label={t('common:totals.total')} paise={totalPaise} />
      {bill.tax_paise > 0 && <BillLine label={t('fields.tax')} paise={bill.tax_paise} />}
      {bill.exchange_paise > 0 && <BillLine label={t('oldGold')} paise={-bill.exchange_paise} />}
      {hasAdjustments(bill) && (
        <BillLine isSum label={t('payable')} paise={calculateGoldPayable(bill)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  amount: { marginLeft: 'auto' },
  divider: { marginVertical: SPACING.xs },
});
