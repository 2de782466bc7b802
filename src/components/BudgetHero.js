// The header of a category or event: what it has spent and what is left.

import { useTranslation } from 'react-i18next';
import { formatRupees } from '../domain/money';
import HeadlineAmount from './HeadlineAmount';
import LabeledProgress from './LabeledProgress';
import HeroTitle from './layout/HeroTitle';
import { useBudgetProgress } from './useBudgetProgress';

/** Place it in a Hero. */
export default function BudgetHero({ title, subtitle, spentPaise, budgetPaise }) {
  const { t } = useTranslation('categories');
  const progress = useBudgetProgress(spentPaise, budgetPaise);
  const amount = formatRupees(Math.abs(budgetPaise - spentPaise));
  return (
    <>
      <HeroTitle title={title} subtitle={subtitle} />
      <HeadlineAmount label={t('common:totals.spent')} paise={spentPaise} />
      {budgetPaise > 0 && (
        <LabeledProgress
          {...progress}
          valueLabel={t(spentPaise > budgetPaise ? 'over' : 'left', { amount })}
        />
      )}
    </>
  );
}
