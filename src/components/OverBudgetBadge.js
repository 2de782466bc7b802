// Says by how much spending exceeds its budget.

import { useTranslation } from 'react-i18next';
import { formatRupees } from '../domain/money';
import Badge from './Badge';

/** Returns whether a budget is set and `spentPaise` exceeds it. */
export function isOverBudget(spentPaise, budgetPaise) {
  return budgetPaise > 0 && spentPaise > budgetPaise;
}

/** Renders nothing within the budget. */
export default function OverBudgetBadge({ spentPaise, budgetPaise }) {
  const { t } = useTranslation('categories');
  if (!isOverBudget(spentPaise, budgetPaise)) return null;
  return (
    <Badge
      tone="error"
      icon="arrow-up"
      label={t('over', { amount: formatRupees(spentPaise - budgetPaise) })}
    />
  );
}
