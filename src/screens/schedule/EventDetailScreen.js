// One function: its budget, tasks, payments and expenses.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import BudgetHero from '../../components/BudgetHero';
import Button from '../../components/Button';
import { countDaysBetween } from '../../domain/dates';
import { listEventTotals } from '../../domain/totals';
import { formatDayLabel } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import SpendingSections from '../money/SpendingSections';
import RecordDetailScreen from '../shared/RecordDetailScreen';
import EventTasksSection from './EventTasksSection';
import { useSchedule } from './useSchedule';

/** `record` is the event. Only an Admin edits it; an Editor can add its expenses and tasks. */
export default function EventDetailScreen({ record: event }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const schedule = useSchedule();
  const eventTotal = listEventTotals(schedule.records).find((row) => row.event?.id === event.id);
  const dayCount = event.date ? countDaysBetween(schedule.today, event.date) : 0;
  const handleAddExpense = () => navigation.navigate('ExpenseForm', { eventId: event.id });

  return (
    <RecordDetailScreen
      record={event}
      formRoute="EventForm"
      trashConsequence={t('events.trashConsequence')}
      hero={
        <BudgetHero
          title={event.name}
          subtitle={joinDetails(
            event.date ? formatDayLabel(event.date) : t('events.undated'),
            dayCount > 1 && t('dashboard:daysToGo', { count: dayCount }),
            event.venue,
          )}
          spentPaise={eventTotal?.spentPaise ?? 0}
          budgetPaise={event.budget_paise}
        />
      }
      footer={<Button icon="plus" label={t('events.addExpense')} onPress={handleAddExpense} />}
    >
      <EventTasksSection event={event} schedule={schedule} />
      <SpendingSections field="event_id" value={event.id} />
    </RecordDetailScreen>
  );
}
