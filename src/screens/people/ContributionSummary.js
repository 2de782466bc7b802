// What the family has put in altogether, by whom, and where that money is now.

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import HeadlineAmount from '../../components/HeadlineAmount';
import ProgressBar from '../../components/ProgressBar';
import { SPACING } from '../../constants/theme';
import { calculateContributions } from '../../domain/contributions';
import { formatRupees } from '../../domain/money';
import { calculateTotals } from '../../domain/totals';
import { joinSentences } from '../../utils/text';
import { getPersonColor, UNATTRIBUTED_APPEARANCE } from './peopleAppearance';

function describeReconciliation(records, t) {
  const { actualSpendPaise, cashBalancePaise } = calculateTotals(records);
  const { unbudgetedCashPaise } = calculateContributions(records);
  const describeTerm = (key, paise) =>
    t(`summary.${key}`, { amount: formatRupees(Math.abs(paise)) });
  return joinSentences(
    describeTerm('spent', actualSpendPaise),
    unbudgetedCashPaise > 0 && describeTerm('unbudgetedCash', unbudgetedCashPaise),
    describeTerm(cashBalancePaise < 0 ? 'cashShort' : 'cashInHand', cashBalancePaise),
  );
}

/** The line under the bar adds up to the headline. */
export default function ContributionSummary({ records }) {
  const { t } = useTranslation('people');
  const contributions = calculateContributions(records);
  const parts = [
    ...contributions.people.map(({ person, contributionPaise }) => ({
      value: contributionPaise,
      color: getPersonColor(records, person),
    })),
    ...Object.entries(UNATTRIBUTED_APPEARANCE).map(([source, { color }]) => ({
      value: contributions[source].contributionPaise,
      color,
    })),
  ];
  return (
    <Card style={styles.card}>
      <HeadlineAmount
        label={t('summary.total')}
        paise={contributions.totalPaise}
        color="text"
        variant="title"
      />
      <ProgressBar parts={parts} total={contributions.totalPaise} height={12} />
      <AppText variant="caption" color="textSecondary">
        {describeReconciliation(records, t)}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
});
