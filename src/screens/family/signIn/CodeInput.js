// The sign-in code, drawn as one box per digit.

import range from 'lodash/range';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../../components/AppText';
import { useFocusState } from '../../../components/useFocusState';
import { RADII, SPACING } from '../../../constants/theme';
import { SIGN_IN_CODE_LENGTH } from '../../../domain/familyLimits';
import { normalizeDigits } from '../../../domain/money';

function extractCode(text) {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

/** One text input lies over the boxes, so that paste, autofill and screen readers work. */
export default function CodeInput({ label, value, hasError, onChange, onSubmit }) {
  const { colors } = useTheme();
  const { isFocused, focusProps } = useFocusState();

  function getBorderColor(index) {
    if (hasError) return colors.error;
    return isFocused && index === value.length ? colors.primary : colors.border;
  }

  return (
    <View style={styles.row}>
      {range(SIGN_IN_CODE_LENGTH).map((index) => (
        <View
          key={index}
          aria-hidden
          style={[
            styles.box,
            { backgroundColor: colors.background, borderColor: getBorderColor(index) },
          ]}
        >
          <AppText variant="heading">{value[index]}</AppText>
        </View>
      ))}
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        onSubmitEditing={onSubmit}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
        {...focusProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
  box: {
    flex: 1,
    maxWidth: 52,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.field,
  },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, fontSize: 16 },
});
