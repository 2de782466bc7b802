// The rounded gradient block that continues a gradient TopBar and scrolls with the content.

import { StyleSheet, View } from 'react-native';
import { RADII, SPACING } from '../../constants/theme';
import Gradient from '../Gradient';
import { useShell } from './ShellContext';

const OVERSCROLL_HEIGHT = 600;

/** Its content uses the `onGradient` colours. The shell's banner follows it. */
export default function Hero({ children }) {
  const { banner, frames } = useShell();
  if (frames?.Hero) return <frames.Hero>{children}</frames.Hero>;
  return (
    <View style={styles.container}>
      <Gradient isHorizontal style={styles.overscroll} />
      <Gradient isHorizontal style={styles.hero}>
        {children}
      </Gradient>
      {banner}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md, paddingHorizontal: SPACING.screen, marginBottom: SPACING.md },
  // Fills the gap that opens under the top bar when iOS bounces the scroll view.
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
  },
  hero: {
    gap: SPACING.md,
    marginHorizontal: -SPACING.screen,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.screen,
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
  },
});
