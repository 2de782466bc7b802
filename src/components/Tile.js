// A square button with an icon over its label, for quick actions and category grids.

import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../constants/theme';
import AppText from './AppText';
import Card from './Card';
import IconDisc from './IconDisc';

/** Place tiles in a TileRow. */
export default function Tile({ icon, color = 'indigo', label, isSelected, ...touchableProps }) {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
    : { borderColor: colors.surface };
  return (
    <Card aria-label={label} style={[styles.tile, colorStyle]} {...touchableProps}>
      <IconDisc icon={icon} color={color} size={38} />
      <AppText
        variant="label"
        align="center"
        numberOfLines={label.includes(' ') ? 2 : 1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
  },
});
