// The bar that holds a screen's main action.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../../constants/theme';
import { useBottomInset } from './useBottomInset';

/** Extends under the home indicator. */
export default function Footer(viewProps) {
  const { colors } = useTheme();
  const paddingBottom = useBottomInset() + SPACING.md;
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
});
