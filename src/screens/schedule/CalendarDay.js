// One day of the month grid, with a dot for each kind of record on it.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { MIN_TOUCH_SIZE, RADII } from '../../constants/theme';

const DISC_SIZE = 34;

/** A dot in the colour of `entity`. */
export function EntityDot({ entity, size = 6 }) {
  const backgroundColor = useTheme().colors[ENTITY_APPEARANCE[entity].color];
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}

/** The `dayComponent` of a Calendar. `marking` is `{ label, entities, isSelected, isToday }`. */
export default function CalendarDay({ date, marking, onPress }) {
  const { colors } = useTheme();
  const { label, entities, isSelected, isToday } = marking;
  const unselectedColor = isToday ? 'primary' : 'text';
  const discStyle = {
    backgroundColor: isSelected ? colors.primary : colors.surface,
    borderColor: isSelected || isToday ? colors.primary : colors.surface,
  };
  return (
    <Touchable aria-label={label} onPress={() => onPress(date)} style={styles.day}>
      <View style={[styles.disc, discStyle]}>
        <AppText
          variant={isSelected || isToday ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {entities.map((entity) => (
          <EntityDot key={entity} entity={entity} />
        ))}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    gap: 2,
    paddingTop: 2,
    borderRadius: RADII.field,
  },
  disc: {
    minWidth: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: DISC_SIZE / 2,
  },
  dots: { flexDirection: 'row', gap: 2 },
});
