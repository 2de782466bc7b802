// The month grid, with its title, arrows and legend.

import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import LegendItem from '../../components/LegendItem';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { CALENDAR_ENTITIES, listMonthDays } from '../../domain/calendar';
import { formatWithPattern } from '../../utils/dateFormats';
import CalendarDay from './CalendarDay';
import { useDayMarkings } from './useDayMarkings';

const SWIPE_DISTANCE = 24;
// The library reads its theme once, so every colour comes from the card and from CalendarDay.
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

function formatMonth(month) {
  return formatWithPattern(month, 'MMMM YYYY');
}

function WeekdayHeader() {
  const { i18n } = useTranslation();
  return (
    <View aria-hidden style={styles.weekdays}>
      {moment
        .localeData(i18n.language)
        .weekdaysShort()
        .map((name) => (
          <AppText
            key={name}
            variant="label"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.flexible}
          >
            {name}
          </AppText>
        ))}
    </View>
  );
}

function Legend() {
  const { t } = useTranslation('schedule');
  return (
    <View aria-hidden style={styles.legend}>
      {CALENDAR_ENTITIES.map((entity) => (
        <LegendItem
          key={entity}
          label={t(`calendar.legend.${entity}`)}
          color={ENTITY_APPEARANCE[entity].color}
        />
      ))}
    </View>
  );
}

/** Shows the month of `selectedDate`. Changing month selects today, or its first day that has records. */
export default function MonthCard({ records, today, selectedDate, onSelectDate }) {
  const { t } = useTranslation('schedule');
  const month = selectedDate.slice(0, 7);
  const markedDates = useDayMarkings({ records, month, today, selectedDate });

  function changeMonth(monthCount) {
    const nextMonth = moment(month).add(monthCount, 'months').locale('en').format('YYYY-MM');
    const firstDate = listMonthDays(records, nextMonth)[0]?.key ?? `${nextMonth}-01`;
    onSelectDate(today.startsWith(nextMonth) ? today : firstDate);
    AccessibilityInfo.announceForAccessibility(formatMonth(nextMonth));
  }

  // The library's `enableSwipeMonths` does nothing with a `customHeader`.
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .withTestId('month-swipe')
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) changeMonth(translationX < 0 ? 1 : -1);
    });

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconButton
          icon="chevron-left"
          color="text"
          label={t('calendar.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <AppText
          role="heading"
          variant="subheading"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.flexible}
        >
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon="chevron-right"
          color="text"
          label={t('calendar.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <View collapsable={false}>
          <Calendar
            key={month}
            current={selectedDate}
            hideExtraDays
            theme={CALENDAR_THEME}
            markedDates={markedDates}
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            onDayPress={({ dateString }) => onSelectDate(dateString)}
          />
        </View>
      </GestureDetector>
      <Legend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: SPACING.xs, paddingBottom: SPACING.md },
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1 },
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.lg,
  },
});
