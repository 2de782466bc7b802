// Switches the calendar between its month and agenda views.

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AgendaPane from './AgendaPane';
import MonthPane from './MonthPane';

/** Returns the current `CalendarPane`, and the `toggleAction` of a TabScreen. */
export function useCalendarView() {
  const { t } = useTranslation('schedule');
  const [isAgenda, setIsAgenda] = useState(false);
  return {
    CalendarPane: isAgenda ? AgendaPane : MonthPane,
    toggleAction: {
      icon: isAgenda ? 'calendar-month-outline' : 'format-list-bulleted',
      label: t(isAgenda ? 'calendar.showMonth' : 'calendar.showAgenda'),
      onPress: () => setIsAgenda(!isAgenda),
    },
  };
}
