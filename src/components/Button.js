// A labelled button.

import { StyleSheet } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  text: { background: 'transparent', foreground: 'primary' },
  danger: { background: 'error', foreground: 'onError' },
  dangerTonal: { background: 'errorContainer', foreground: 'error' },
  accent: { background: 'accent', foreground: 'onAccent' },
  onGradient: { background: 'gradientControl', foreground: 'onGradient' },
  textOnGradient: { background: 'transparent', foreground: 'onGradient' },
  inverse: { background: 'onGradient', foreground: 'gradientStart' },
};

/** `variant` is a key of VARIANTS. `isCompact` gives the pill that sits inside a row or card. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isCompact ? SPACING.xs : 0}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator size={18} color={colors[foreground]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 16 : 20} color={foreground} />}
      <AppText
        variant={isCompact ? 'captionStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
  },
  compact: {
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    gap: 6,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
