// The days of one month, in weeks that start on Sunday.

import chunk from 'lodash/chunk';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { SPACING } from '../../constants/theme';
import CalendarDay from './CalendarDay';

/** `markings` come from `useDayMarkings`. `onSelectDate` must be stable, since the days are memoised. */
export default function MonthGrid({ markings, onSelectDate }) {
  const { i18n } = useTranslation();
  const weekdayNames = moment.localeData(i18n.language).weekdaysShort();
  const emptyCells = Array(moment(markings[0].date).day()).fill(null);
  const weeks = chunk([...emptyCells, ...markings], weekdayNames.length);
  return (
    <>
      <View aria-hidden style={[styles.week, styles.weekdayNames]}>
        {weekdayNames.map((name) => (
          <View key={name} style={styles.cell}>
            <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.2}>
              {name}
            </AppText>
          </View>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {weekdayNames.map((name, dayIndex) => (
            <View key={name} style={styles.cell}>
              {week[dayIndex] && <CalendarDay marking={week[dayIndex]} onPress={onSelectDate} />}
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', paddingHorizontal: SPACING.xs },
  weekdayNames: { paddingBottom: SPACING.xs },
  cell: { flex: 1, alignItems: 'center' },
});
