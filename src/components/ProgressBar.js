// A rounded bar of one or more coloured parts. The text beside it states the numbers.

import sumBy from 'lodash/sumBy';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../constants/theme';

/** `parts` are `{ value, color }` out of `total`; parts that exceed `total` fill the bar. */
export default function ProgressBar({ parts, total, height = 6, trackColor = 'neutralContainer' }) {
  const { colors } = useTheme();
  const visibleParts = parts.filter(({ value }) => value > 0);
  const fullValue = Math.max(total, sumBy(visibleParts, 'value'));
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors[trackColor] }]}>
      {visibleParts.map(({ value, color }, index) => (
        <View
          key={index}
          style={[
            styles.part,
            { width: `${(100 * value) / fullValue}%`, backgroundColor: colors[color] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    gap: 2,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  part: { flexShrink: 1, minWidth: 3 },
});
