// The calendar's agenda view: what is overdue, then every day from today.

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import RecordList from '../../components/RecordList';
import { buildAgenda, getCalendarDate } from '../../domain/calendar';
import CalendarDayHeader from './CalendarDayHeader';
import CalendarRow from './CalendarRow';
import { useSchedule } from './useSchedule';

/** Past functions, paid dues and finished tasks stay in the month view. */
export default function AgendaPane() {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const schedule = useSchedule();
  const { records, today, canEdit } = schedule;
  const sections = useMemo(() => {
    const { overdueRecords, days } = buildAgenda(records, today);
    return [{ key: 'overdue', title: t('tasks.groups.overdue'), items: overdueRecords }, ...days];
  }, [records, today, t]);
  const addAction = {
    label: t('tasks.add'),
    icon: 'plus',
    onPress: () => navigation.navigate('TaskForm'),
  };

  return (
    <RecordList
      sections={sections}
      renderSectionHeader={(day) => <CalendarDayHeader day={day} schedule={schedule} />}
      renderRow={(record) => (
        <CalendarRow
          record={record}
          schedule={schedule}
          hasDate={getCalendarDate(record) < today}
        />
      )}
      empty={
        <EmptyState
          icon="calendar-month"
          title={t('calendar.emptyAgenda')}
          message={t('upcoming.empty')}
          action={canEdit && addAction}
        />
      }
    />
  );
}
