// The title, amount and status of an expense, payment or cash entry, inside a Hero.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Badge from '../../../components/Badge';
import HeadlineAmount from '../../../components/HeadlineAmount';
import HeroTitle from '../../../components/layout/HeroTitle';
import { SPACING } from '../../../constants/theme';
import { formatDate } from '../../../utils/dateFormats';

/** `summary` holds the `title`, `paise` and optional `badge` of `describeEntry`. */
export default function EntryHero({ summary, date }) {
  const { t } = useTranslation();
  return (
    <>
      <HeroTitle title={summary.title} subtitle={formatDate(date)} />
      <View style={styles.amountRow}>
        <HeadlineAmount label={t('fields.amount')} paise={summary.paise} />
        {summary.badge && <Badge {...summary.badge} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
