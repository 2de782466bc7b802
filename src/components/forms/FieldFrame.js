// The outlined box of a field, with its label inside and its message below.

import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../../constants/theme';
import FieldMessage from './FieldMessage';

/** The outline shows the error first, then focus. */
export default function FieldFrame({ error, hint, isFocused, children }) {
  const { colors } = useTheme();
  const defaultBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <View style={styles.field}>
      <View
        style={[
          styles.frame,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.error : defaultBorderColor,
          },
        ]}
      >
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  frame: { borderWidth: 1, borderRadius: RADII.field, overflow: 'hidden' },
});
