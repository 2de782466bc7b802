// The dashboard's next five dues, functions and tasks.

import { useTranslation } from 'react-i18next';
import EmptyCard from '../../components/EmptyCard';
import { useShell } from '../../components/layout/ShellContext';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { listUpcomingRecords } from '../../domain/calendar';
import CalendarRow from './CalendarRow';
import ReminderHint from './ReminderHint';
import { useSchedule } from './useSchedule';

const MAX_ROW_COUNT = 5;

/** Paid dues and finished tasks are left out. */
export default function UpcomingSection() {
  const { t } = useTranslation('schedule');
  const { openSection } = useShell();
  const schedule = useSchedule();
  const upcomingRecords = listUpcomingRecords(schedule.records, schedule.today, MAX_ROW_COUNT);
  return (
    <Section
      title={t('upcoming.title')}
      action={{ label: t('common:sections.calendar'), onPress: () => openSection('calendar') }}
    >
      {upcomingRecords.length === 0 && <EmptyCard message={t('upcoming.empty')} />}
      <RowCard>
        {upcomingRecords.map((record) => (
          <CalendarRow key={record.id} record={record} schedule={schedule} hasDate />
        ))}
      </RowCard>
      {upcomingRecords.some(({ entity }) => entity !== 'event') && <ReminderHint />}
    </Section>
  );
}
