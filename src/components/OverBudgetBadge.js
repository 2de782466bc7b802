// Says by how much spending exceeds its budget.

import { useTranslation } from 'react-i18next';
import { formatRupees } from '../domain/money';
import { isOverBudget } from '../domain/totals';
import Badge from './Badge';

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
