// A rounded, padded surface.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import Touchable from './Touchable';

/** With `onPress`, the whole card is a button. */
export default function Card({ style, ...props }) {
  const { colors, shadows } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, { backgroundColor: colors.surface, boxShadow: shadows.card }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
});
