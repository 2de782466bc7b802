// The dashboard: the budget and the latest spending, beside what needs attention and comes next.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import GradientCard from '../../src/components/GradientCard';
import { SPACING } from '../../src/constants/theme';
import { usePermissions } from '../../src/hooks/usePermissions';
import BudgetSummary from '../../src/screens/dashboard/BudgetSummary';
import CashCard from '../../src/screens/dashboard/CashCard';
import CategoryBudgetSection from '../../src/screens/dashboard/CategoryBudgetSection';
import FirstSteps from '../../src/screens/dashboard/FirstSteps';
import OverdueDues from '../../src/screens/dashboard/OverdueDues';
import QuickActions from '../../src/screens/dashboard/QuickActions';
import { useWeddingHeading } from '../../src/screens/dashboard/useWeddingHeading';
import DuplicateAdvanceAlerts from '../../src/screens/money/DuplicateAdvanceAlerts';
import OverdueTasksSection from '../../src/screens/schedule/OverdueTasksSection';
import UpcomingSection from '../../src/screens/schedule/UpcomingSection';
import Columns from '../layout/Columns';
import { useBreakpoints } from '../layout/useBreakpoints';
import LatestSpending from './LatestSpending';
import TablePage from './TablePage';

/** In one column, what needs attention comes before the history. */
export default function DashboardPage() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { canEditWedding } = usePermissions();
  const { hasColumns } = useBreakpoints();
  const heading = useWeddingHeading();

  const editAction = {
    icon: 'pencil-outline',
    color: 'textSecondary',
    label: t('editWedding'),
    isIconOnly: true,
    onPress: () => navigation.navigate('WeddingForm'),
  };
  const addAction = {
    label: t('quick.expense'),
    description: t('add.expense'),
    onPress: () => navigation.navigate('ExpenseForm'),
  };
  const history = (
    <>
      <FirstSteps />
      <LatestSpending />
      <CategoryBudgetSection />
    </>
  );

  return (
    <TablePage
      {...heading}
      actions={[canEditWedding && editAction]}
      addAction={hasColumns && addAction}
    >
      <Columns
        side={
          <>
            <QuickActions />
            <DuplicateAdvanceAlerts />
            <OverdueDues />
            <CashCard />
            <UpcomingSection />
            <OverdueTasksSection />
            {!hasColumns && history}
          </>
        }
      >
        <GradientCard style={hasColumns && styles.budget}>
          <BudgetSummary />
        </GradientCard>
        {hasColumns && history}
      </Columns>
    </TablePage>
  );
}

const styles = StyleSheet.create({
  budget: { padding: SPACING.xl },
});
