// One day of the month grid, with a dot for each kind of record on it.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';

const DISC_SIZE = 44;
const DOT_SIZE = 6;

/** The `dayComponent` of a Calendar. `marking` is `{ label, entities, isSelected, isToday }`. */
export default function CalendarDay({ date, marking, onPress }) {
  const { colors } = useTheme();
  const { label, entities, isSelected, isToday } = marking;
  const getContentColor = (color) => (isSelected ? 'onPrimary' : color);
  const discStyle = {
    backgroundColor: isSelected ? colors.primary : colors.surface,
    borderColor: isSelected || isToday ? colors.primary : colors.surface,
  };
  return (
    <Touchable aria-label={label} onPress={() => onPress(date)} style={styles.day}>
      <View style={[styles.disc, discStyle]}>
        <AppText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={getContentColor(isToday ? 'primary' : 'text')}
          maxFontSizeMultiplier={1.2}
        >
          {date.day}
        </AppText>
        <View style={styles.dots}>
          {entities.map((entity) => (
            <View
              key={entity}
              style={[
                styles.dot,
                { backgroundColor: colors[getContentColor(ENTITY_APPEARANCE[entity].color)] },
              ]}
            />
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disc: {
    width: DISC_SIZE,
    maxWidth: '100%',
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2,
    borderWidth: 1.5,
    borderRadius: DISC_SIZE / 2,
  },
  dots: { position: 'absolute', bottom: 5, flexDirection: 'row', gap: 2 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
