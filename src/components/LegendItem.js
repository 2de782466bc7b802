// A coloured dot and the name of what that colour stands for.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII } from '../constants/theme';
import AppText from './AppText';

/** `color` and `textColor` are keys of the theme's colours. */
export default function LegendItem({ label, color, textColor = 'textSecondary' }) {
  const { colors } = useTheme();
  return (
    <View style={styles.item}>
      <View style={[styles.dot, { backgroundColor: colors[color] }]} />
      <AppText variant="caption" color={textColor}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  dot: { width: 8, height: 8, borderRadius: RADII.pill },
});
