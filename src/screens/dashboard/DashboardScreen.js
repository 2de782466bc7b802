// The Home tab: the budget, what needs attention, and what comes next.

import Hero from '../../components/layout/Hero';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import BackupReminder from '../backup/BackupReminder';
import DuplicateAdvanceAlerts from '../money/DuplicateAdvanceAlerts';
import OverdueTasksSection from '../schedule/OverdueTasksSection';
import UpcomingSection from '../schedule/UpcomingSection';
import BudgetSummary from './BudgetSummary';
import CashCard from './CashCard';
import CategoryBudgetSection from './CategoryBudgetSection';
import DashboardHeader from './DashboardHeader';
import FirstSteps from './FirstSteps';
import OverdueDues from './OverdueDues';
import QuickActions from './QuickActions';

/** Each part reads its own records, and renders nothing when it has nothing to show. */
export default function DashboardScreen() {
  return (
    <Screen hasGradientTop>
      <DashboardHeader />
      <ScrollContent
        hero={
          <Hero>
            <BudgetSummary />
          </Hero>
        }
      >
        <QuickActions />
        <DuplicateAdvanceAlerts />
        <OverdueDues />
        <CashCard />
        <BackupReminder />
        <FirstSteps />
        <UpcomingSection />
        <CategoryBudgetSection />
        <OverdueTasksSection />
      </ScrollContent>
    </Screen>
  );
}
