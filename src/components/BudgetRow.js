// A category or event with its spending against its budget.

import { isOverBudget } from '../domain/totals';
import IconDisc from './IconDisc';
import OverBudgetBadge from './OverBudgetBadge';
import ProgressRow from './ProgressRow';
import { useBudgetProgress } from './useBudgetProgress';

/** `appearance` is `{ icon, color }`; the other props are those of ProgressRow. */
export default function BudgetRow({ appearance, spentPaise, budgetPaise, ...rowProps }) {
  const progress = useBudgetProgress(spentPaise, budgetPaise);
  return (
    <ProgressRow
      leading={<IconDisc {...appearance} />}
      trailing={<OverBudgetBadge spentPaise={spentPaise} budgetPaise={budgetPaise} />}
      progress={{
        ...progress,
        color: isOverBudget(spentPaise, budgetPaise) ? 'error' : appearance.color,
      }}
      {...rowProps}
    />
  );
}
