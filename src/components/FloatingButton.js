// The floating add button of a list.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Gradient from './Gradient';
import Icon from './Icon';
import { useShell } from './layout/ShellContext';
import { useBottomInset } from './layout/useBottomInset';
import Touchable from './Touchable';

/** `label` is the visible noun ("Vendor") and `description` the full action ("Add vendor"). */
export default function FloatingButton({ label, description, onPress }) {
  const { shadows } = useTheme();
  const bottom = useBottomInset() + SPACING.lg;
  const { frames } = useShell();
  if (frames?.MainAction)
    return <frames.MainAction label={label} description={description} onPress={onPress} />;

  // The shadow is on a wrapper, because the gradient's layer clips its own on iOS.
  return (
    <View style={[styles.container, { bottom, boxShadow: shadows.raised }]}>
      <Gradient style={styles.gradient}>
        <Touchable aria-label={description} onPress={onPress} style={styles.button}>
          <Icon name="plus" size={24} color="onGradient" />
          <AppText variant="bodyStrong" color="onGradient" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
        </Touchable>
      </Gradient>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', right: SPACING.screen, borderRadius: RADII.sheet },
  gradient: { borderRadius: RADII.sheet },
  button: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.screen,
    borderRadius: RADII.sheet,
  },
});
