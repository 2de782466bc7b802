// A track of two to four segments of which one is selected.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Touchable from './Touchable';

/** `options` are `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.neutralContainer }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: SPACING.xs, bottom: SPACING.xs }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.surface }]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? 'primary' : 'neutral'}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.button },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.field - 1,
  },
});
