// The very large amount field in a form's gradient header.

import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { NO_OUTLINE, TYPOGRAPHY } from '../../constants/theme';
import AppText from '../AppText';
import Badge from '../Badge';
import { useFittedFont } from '../useFittedFont';
import { useAmountInput } from './useAmountInput';
import { useAmountWords } from './useAmountWords';
import { useField, useReturnKeyProps } from './useField';

/** Focused on open unless `autoFocus` is false. Its value is integer paise. */
export default function HeroAmountField({
  name = 'amount_paise',
  label,
  nextField,
  autoFocus = true,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, setValue, inputRef, error } = useField(name);
  const amountProps = useAmountInput(value, setValue);
  const returnKeyProps = useReturnKeyProps(nextField);
  const words = useAmountWords(value);
  const font = useFittedFont(amountProps.value, 'display');
  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <AppText variant="caption" color="onGradient">
          {label}
        </AppText>
      )}
      <TextInput
        ref={inputRef}
        aria-label={label ?? t('fields.amount')}
        autoFocus={autoFocus}
        allowFontScaling={false}
        placeholderTextColor={colors.gradientTrack}
        selectionColor={colors.accent}
        style={[styles.input, font, { color: colors.onGradient }]}
        {...amountProps}
        {...returnKeyProps}
      />
      {error ? (
        <View role="alert">
          <Badge tone="error" icon="alert-circle" label={error} />
        </View>
      ) : (
        <AppText variant="caption" color="onGradient" align="center">
          {words ?? t('fields.amount')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center' },
  input: {
    width: '100%',
    height: 62,
    padding: 0,
    textAlign: 'center',
    fontWeight: TYPOGRAPHY.display.fontWeight,
    ...NO_OUTLINE,
  },
});
