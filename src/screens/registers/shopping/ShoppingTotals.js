// What has been bought so far, against the estimate.

import { useTranslation } from 'react-i18next';
import HeadlineAmount from '../../../components/HeadlineAmount';
import LabeledProgress from '../../../components/LabeledProgress';
import { getBoughtProgress } from './shoppingText';

/** `summary` comes from `summarizeShopping`. Place it in a Hero. */
export default function ShoppingTotals({ summary }) {
  const { t } = useTranslation('shopping');
  return (
    <>
      <HeadlineAmount label={t('boughtSoFar')} paise={summary.actualPaise} />
      {summary.itemCount > 0 && <LabeledProgress {...getBoughtProgress(summary, t)} />}
    </>
  );
}
