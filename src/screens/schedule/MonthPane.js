// The calendar's month view: the grid, and the records of the selected day.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import EmptyCard from '../../components/EmptyCard';
import RecordList from '../../components/RecordList';
import { listCalendarDays } from '../../domain/calendar';
import { formatShortDate } from '../../utils/dateFormats';
import CalendarDayHeader from './CalendarDayHeader';
import CalendarRow from './CalendarRow';
import MonthCard from './MonthCard';
import ReminderHint from './ReminderHint';
import { useSchedule } from './useSchedule';

/** When the selected day is empty, the next day that has records follows it. */
export default function MonthPane() {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const schedule = useSchedule();
  const { records, today, canEdit } = schedule;
  const [chosenDate, setChosenDate] = useState(null);
  const selectedDate = chosenDate ?? today;
  const days = listCalendarDays(records);
  const listedDay = days.find(({ key }) => key >= selectedDate);

  return (
    <RecordList
      sections={listedDay ? [listedDay] : []}
      renderSectionHeader={(day) => <CalendarDayHeader day={day} schedule={schedule} />}
      renderRow={(record) => <CalendarRow record={record} schedule={schedule} />}
      header={
        <>
          <MonthCard
            records={records}
            today={today}
            selectedDate={selectedDate}
            onSelectDate={setChosenDate}
          />
          {listedDay?.key !== selectedDate && (
            <View>
              <CalendarDayHeader day={{ key: selectedDate, items: [] }} schedule={schedule} />
              <EmptyCard message={t(days.length > 0 ? 'calendar.emptyDay' : 'upcoming.empty')} />
            </View>
          )}
        </>
      }
      footer={
        <>
          <ChipRow>
            {canEdit && (
              <Chip
                icon="plus"
                label={t('calendar.addTask', { date: formatShortDate(selectedDate) })}
                onPress={() => navigation.navigate('TaskForm', { deadline: selectedDate })}
              />
            )}
            {selectedDate !== today && (
              <Chip
                icon="calendar-today"
                label={t('calendar.goToToday')}
                onPress={() => setChosenDate(null)}
              />
            )}
          </ChipRow>
          {days.length > 0 && <ReminderHint />}
        </>
      }
    />
  );
}
