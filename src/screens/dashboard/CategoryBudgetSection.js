// The dashboard's chart of budget against spending, and the categories nearest their budget.

import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import BudgetRow from '../../components/BudgetRow';
import LegendItem from '../../components/LegendItem';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { listCategoryTotals } from '../../domain/totals';
import { useRecords } from '../../hooks/useWorkspace';
import CategoryChart from './CategoryChart';

const MAX_ROW_COUNT = 2;

function listMostUsedBudgets(categoryTotals) {
  const usedBudgets = categoryTotals.filter(
    ({ category, spentPaise }) => category.budget_paise > 0 && spentPaise > 0,
  );
  return sortBy(
    usedBudgets,
    ({ category, spentPaise }) => -spentPaise / category.budget_paise,
  ).slice(0, MAX_ROW_COUNT);
}

/** A bar or a row opens that category's expenses and payments. */
export default function CategoryBudgetSection() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const categoryTotals = listCategoryTotals(useRecords());
  if (categoryTotals.length === 0) return null;

  const openSpending = (category) =>
    navigation.navigate('FilteredExpenses', { categoryId: category.id });
  return (
    <Section
      title={t('byCategory')}
      action={{
        label: t('common:allCount', { count: categoryTotals.length }),
        onPress: () => navigation.navigate('Categories'),
      }}
    >
      <RowCard>
        <View style={styles.chart}>
          <View style={styles.legend}>
            <LegendItem color="neutralContainer" label={t('common:totals.budget')} />
            <LegendItem color="primary" label={t('common:totals.spent')} />
          </View>
          <CategoryChart categoryTotals={categoryTotals} onPress={openSpending} />
        </View>
        {listMostUsedBudgets(categoryTotals).map(({ category, spentPaise }) => (
          <BudgetRow
            key={category.id}
            appearance={CATEGORY_APPEARANCE[category.appearance]}
            title={category.name}
            spentPaise={spentPaise}
            budgetPaise={category.budget_paise}
            onPress={() => openSpending(category)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

const styles = StyleSheet.create({
  chart: { padding: SPACING.lg, paddingVertical: SPACING.md },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
  },
});
