// A pill for a choice, a filter or a compact field.

import { StyleSheet, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `hasMenu` adds the arrow of a chip that opens a list of options. */
export default function Chip({ label, icon, isSelected = false, hasMenu, ...touchableProps }) {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const color = isSelected ? 'primary' : 'text';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      aria-label={label}
      hitSlop={SPACING.xs}
      style={[styles.chip, icon && styles.withIcon, colorStyle]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={17} color={color} />}

      <AppText
        variant="captionStrong"
        color={color}
        numberOfLines={Math.ceil(fontScale)}
        style={styles.label}
      >
        {label}
      </AppText>
      {hasMenu && <Icon name="chevron-down" size={17} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    minWidth: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 13,
    borderWidth: 1,
    borderRadius: RADII.pill,
  },
  withIcon: { paddingHorizontal: 10 },
  label: { flexShrink: 1 },
});
