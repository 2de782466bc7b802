// One category: its budget, its spending and its vendors.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BudgetHero from '../../components/BudgetHero';
import MenuRow from '../../components/MenuRow';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { formatRupees } from '../../domain/money';
import { listCategoryTotals } from '../../domain/totals';
import { listVendorAccounts } from '../../domain/vendorAccounts';
import { useToday } from '../../hooks/useClock';
import { useRecords } from '../../hooks/useWorkspace';
import RecordDetailScreen from '../shared/RecordDetailScreen';
import VendorRow from '../vendors/VendorRow';

/** `record` is the category. */
export default function CategoryDetailScreen({ record: category }) {
  const { t } = useTranslation('categories');
  const navigation = useNavigation();
  const records = useRecords();
  const today = useToday();
  const spentPaise =
    listCategoryTotals(records).find((row) => row.category.id === category.id)?.spentPaise ?? 0;
  const accounts = listVendorAccounts(records).filter(
    ({ vendor }) => vendor.category_id === category.id,
  );

  return (
    <RecordDetailScreen
      record={category}
      formRoute="CategoryForm"
      trashConsequence={t('trashConsequence')}
      hero={
        <BudgetHero
          title={category.name}
          spentPaise={spentPaise}
          budgetPaise={category.budget_paise}
        />
      }
    >
      <RowCard>
        <MenuRow
          icon="receipt-text-outline"
          title={t('seeSpending')}
          value={formatRupees(spentPaise)}
          onPress={() => navigation.navigate('FilteredExpenses', { categoryId: category.id })}
        />
      </RowCard>
      {accounts.length > 0 && (
        <Section title={t('common:sections.vendors')}>
          <RowCard>
            {accounts.map((account) => (
              <VendorRow
                key={account.vendor.id}
                account={account}
                category={category}
                today={today}
              />
            ))}
          </RowCard>
        </Section>
      )}
    </RecordDetailScreen>
  );
}
