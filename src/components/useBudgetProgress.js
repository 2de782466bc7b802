// The progress bar and labels of spending against a budget.

import { useTranslation } from 'react-i18next';
import { formatRupees } from '../domain/money';

/** Returns the props of LabeledProgress. */
export function useBudgetProgress(spentPaise, budgetPaise) {
  const { t } = useTranslation('categories');
  return {
    value: spentPaise,
    total: budgetPaise,
    valueLabel: t('spentAmount', { amount: formatRupees(spentPaise) }),
    totalLabel:
      budgetPaise > 0 ? t('ofBudget', { amount: formatRupees(budgetPaise) }) : t('noBudget'),
  };
}
