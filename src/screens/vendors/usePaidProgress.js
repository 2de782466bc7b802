// The progress bar and labels of what has been paid out of what was agreed.

import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../domain/money';

/** Returns the props of LabeledProgress. */
export function usePaidProgress(paidPaise, committedPaise) {
  const { t } = useTranslation('vendors');
  return {
    value: paidPaise,
    total: committedPaise,
    valueLabel: t('paidAmount', { amount: formatRupees(paidPaise) }),
    totalLabel:
      committedPaise > 0
        ? t('ofAmount', { amount: formatRupees(committedPaise) })
        : t('noContract'),
  };
}
