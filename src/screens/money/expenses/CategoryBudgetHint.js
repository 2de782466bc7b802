// What the chosen category's budget will have left once the expense is saved.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { formatRupees } from '../../../domain/money';
import { calculateDelta, previewOperation } from '../../../domain/operationPreview';
import { getListedPaise, getSpendingCategoryId } from '../../../domain/spendingList';
import { listCategoryTotals } from '../../../domain/totals';

/** `buildPreview` is that of CashNotices. Renders nothing for a category with no budget. */
export default function CategoryBudgetHint({ records, buildPreview }) {
  const { t } = useTranslation('expenses');
  const values = useWatch();
  const total = listCategoryTotals(records).find(
    ({ category }) => category.id === values.category_id,
  );
  if (!total?.category.budget_paise) return null;

  const { category, spentPaise } = total;
  const deltaPaise = calculateDelta(previewOperation(records, buildPreview(values)), (record) => {
    const paise = getListedPaise(record);
    return paise !== 0 && getSpendingCategoryId(records, record) === category.id ? paise : 0;
  });
  const remainingPaise = category.budget_paise - spentPaise - deltaPaise;
  const isOver = remainingPaise < 0;
  const amount = formatRupees(Math.abs(remainingPaise));
  const text = t(isOver ? 'category.over' : 'category.left', { name: category.name, amount });
  const amountIndex = text.lastIndexOf(amount);
  return (
    <AppText variant="caption" color="textSecondary">
      {text.slice(0, amountIndex)}
      <AppText variant="captionStrong" color={isOver ? 'error' : 'success'}>
        {amount}
      </AppText>
      {text.slice(amountIndex + amount.length)}
    </AppText>
  );
}
