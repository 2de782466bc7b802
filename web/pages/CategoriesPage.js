// The categories as a table of budget against spending.

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORY_APPEARANCE } from '../../src/constants/appearance';
import { formatRupees } from '../../src/domain/money';
import { isOverBudget, listCategoryTotals } from '../../src/domain/totals';
import { usePermissions } from '../../src/hooks/usePermissions';
import { useRecords } from '../../src/hooks/useWorkspace';
import CategoriesScreen, { AllocationCard } from '../../src/screens/categories/CategoriesScreen';
import { useBreakpoints } from '../layout/useBreakpoints';
import { buildCategoryColumns } from '../tables/columns';
import DataTable from '../tables/DataTable';
import { describeCategoryPart, listLargestParts } from './breakdown';
import TablePage from './TablePage';
import TableSummary from './TableSummary';

/** A narrow window, or a wedding with no category, gets the phone's screen. */
export default function CategoriesPage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const { canEditWedding } = usePermissions();
  const { hasColumns } = useBreakpoints();
  const columns = useMemo(() => buildCategoryColumns(t), [t]);
  const categoryTotals = listCategoryTotals(records);
  if (!hasColumns || categoryTotals.length === 0) return <CategoriesScreen />;

  const title = t('categories:title');
  const addAction = {
    description: t('categories:add'),
    onPress: () => navigation.navigate('CategoryForm'),
  };

  function describeItem({ category, spentPaise }) {
    const amount = formatRupees(spentPaise - category.budget_paise);
    const badge = { tone: 'error', icon: 'arrow-up', label: t('categories:over', { amount }) };
    return {
      record: category,
      appearance: CATEGORY_APPEARANCE[category.appearance],
      title: category.name,
      subtitle: category.deleted_at && t('trash.inTrash'),
      badge: isOverBudget(spentPaise, category.budget_paise) ? badge : null,
    };
  }

  return (
    <TablePage title={title} addAction={canEditWedding && addAction}>
      <TableSummary
        parts={listLargestParts(
          records.listActive('category'),
          ({ id }) => id,
          ({ budget_paise }) => budget_paise,
        )}
        describeKey={(categoryId) => describeCategoryPart(records, categoryId)}
      >
        <AllocationCard records={records} />
      </TableSummary>
      <DataTable
        label={title}
        items={categoryTotals}
        columns={columns}
        describeItem={describeItem}
      />
    </TablePage>
  );
}
