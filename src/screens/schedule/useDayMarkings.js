// The dots and the screen reader label of each day in a month.

import countBy from 'lodash/countBy';
import keyBy from 'lodash/keyBy';
import times from 'lodash/times';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { CALENDAR_ENTITIES, listMonthDays } from '../../domain/calendar';
import { formatWithPattern } from '../../utils/dateFormats';

function listMonthDates(month) {
  return times(
    moment(month).daysInMonth(),
    (index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

/** Returns the `markedDates` of a Calendar: the `marking` of CalendarDay for every date of `month`. */
export function useDayMarkings({ records, month, today, selectedDate }) {
  const { t } = useTranslation('schedule');
  const dayByDate = keyBy(listMonthDays(records, month), 'key');

  function buildMarking(date) {
    const countByEntity = countBy(dayByDate[date]?.items, 'entity');
    const entities = CALENDAR_ENTITIES.filter((entity) => countByEntity[entity]);
    const isToday = date === today;
    const isSelected = date === selectedDate;
    const labelParts = [
      formatWithPattern(date, 'dddd D MMMM'),
      isToday && t('common:dates.today'),
      ...entities.map((entity) => t(`calendar.counts.${entity}`, { count: countByEntity[entity] })),
      isSelected && t('calendar.selected'),
    ];
    return { label: labelParts.filter(Boolean).join(', '), entities, isSelected, isToday };
  }

  return Object.fromEntries(listMonthDates(month).map((date) => [date, buildMarking(date)]));
}
