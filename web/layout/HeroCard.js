// The gradient card that replaces Hero on a page.

import { StyleSheet } from 'react-native';
import GradientCard from '../../src/components/GradientCard';
import { SPACING } from '../../src/constants/theme';

/** Like Hero, it is placed outside the padded content. */
export default function HeroCard({ children }) {
  return <GradientCard style={styles.card}>{children}</GradientCard>;
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SPACING.screen, marginBottom: SPACING.md, padding: SPACING.screen },
});
