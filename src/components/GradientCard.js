// A card in the brand gradient, for the dominant number of a list.

import { StyleSheet } from 'react-native';
import { RADII, SPACING } from '../constants/theme';
import Gradient from './Gradient';

/** Its content uses the `onGradient` colours. */
export default function GradientCard({ style, ...viewProps }) {
  return <Gradient style={[styles.card, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: SPACING.lg, gap: SPACING.md },
});
