// The money in a set of import entries, on the gradient.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import HeadlineAmount from '../../components/HeadlineAmount';
import { formatRupees } from '../../domain/money';
import { summarizeEntries } from '../../services/import/importPreview';
import { joinDetails } from '../../utils/text';

/** Under the total come the vendors' advances and dues, or the number of gifts that are not cash. */
export default function ImportTotals({ kind, entries }) {
  const { t } = useTranslation('import');
  const summary = useMemo(() => summarizeEntries(entries), [entries]);
  const { totalPaise, advancePaise, duePaise, itemCount } = summary;
  const details = joinDetails(
    advancePaise > 0 && t('totals.advances', { amount: formatRupees(advancePaise) }),
    duePaise > 0 && t('totals.dues', { amount: formatRupees(duePaise) }),
    itemCount > 0 && t('totals.items', { count: itemCount }),
  );
  return (
    <View>
      <HeadlineAmount label={t(`kinds.${kind}.total`)} paise={totalPaise} />
      {details !== '' && (
        <AppText variant="captionStrong" color="onGradient">
          {details}
        </AppText>
      )}
    </View>
  );
}
