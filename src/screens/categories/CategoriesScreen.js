// Every category with its budget and spending.

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import BudgetRow from '../../components/BudgetRow';
import FloatingButton from '../../components/FloatingButton';
import GradientCard from '../../components/GradientCard';
import HeadlineAmount from '../../components/HeadlineAmount';
import StackScreen from '../../components/layout/StackScreen';
import RecordList from '../../components/RecordList';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { formatRupees } from '../../domain/money';
import { listCategoryTotals, sumCategoryBudgets } from '../../domain/totals';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePermissions } from '../../hooks/usePermissions';
import { useRecords } from '../../hooks/useWorkspace';
import EmptyListState from '../shared/EmptyListState';

const ALLOCATION_KEY_BY_SIGN = { '-1': 'overAllocated', 0: 'fullyAllocated', 1: 'unallocated' };

/** The sum of the category budgets, compared with the wedding's budget. */
export function AllocationCard({ records }) {
  const { t } = useTranslation('categories');
  const budgetPaise = records.getWorkspace().budget_paise;
  const allocatedPaise = sumCategoryBudgets(records);
  const unallocatedPaise = budgetPaise - allocatedPaise;
  const amounts = {
    amount: formatRupees(Math.abs(unallocatedPaise)),
    budget: formatRupees(budgetPaise),
  };
  return (
    <GradientCard>
      <HeadlineAmount label={t('allocated')} paise={allocatedPaise} />
      <AppText variant="caption" color="onGradient">
        {t(ALLOCATION_KEY_BY_SIGN[Math.sign(unallocatedPaise)], amounts)}
      </AppText>
    </GradientCard>
  );
}

const CategoryRow = memo(function CategoryRow({ category, spentPaise }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  return (
    <BudgetRow
      appearance={CATEGORY_APPEARANCE[category.appearance]}
      title={category.name}
      subtitle={category.deleted_at && t('trash.inTrash')}
      spentPaise={spentPaise}
      budgetPaise={category.budget_paise}
      onPress={() => openRecord(category)}
    />
  );
});

/** A trashed category is listed while it has spending, so that the rows add up to the total spent. */
export default function CategoriesScreen() {
  const { t } = useTranslation('categories');
  const navigation = useNavigation();
  const records = useRecords();
  const { canEditWedding } = usePermissions();
  const categoryTotals = listCategoryTotals(records);
  const hasCategories = categoryTotals.length > 0;
  const handleAdd = () => navigation.navigate('CategoryForm');

  return (
    <StackScreen title={t('title')}>
      <RecordList
        hasSeparateCards
        items={categoryTotals}
        getKey={({ category }) => category.id}
        header={hasCategories && <AllocationCard records={records} />}
        renderRow={(categoryTotal) => <CategoryRow {...categoryTotal} />}
        empty={
          <EmptyListState
            entity="category"
            textKey="categories:empty"
            addAction={{ label: t('add'), onPress: handleAdd }}
          />
        }
      />
      {canEditWedding && hasCategories && (
        <FloatingButton
          label={t('common:entities.category')}
          description={t('add')}
          onPress={handleAdd}
        />
      )}
    </StackScreen>
  );
}
