// A framed text input with its label. TextField and AmountField connect it to a form.

import { useImperativeHandle, useRef } from 'react';
import { Pressable, StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import { NO_OUTLINE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import AppText from '../AppText';
import { useFocusState } from '../useFocusState';
import FieldFrame from './FieldFrame';

/** Takes the props of TextInput. Pressing anywhere in the frame focuses it. */
export default function LabeledInput({ ref, label, error, hint, ...inputProps }) {
  const { colors } = useTheme();
  const { isFocused, focusProps } = useFocusState();
  const inputRef = useRef(null);
  useImperativeHandle(ref, () => inputRef.current);
  return (
    <FieldFrame error={error} hint={hint} isFocused={isFocused}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current.focus()}
        style={styles.content}
      >
        <AppText aria-hidden variant="caption" color={isFocused ? 'primary' : 'textSecondary'}>
          {label}
        </AppText>
        <TextInput
          ref={inputRef}
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            inputProps.value !== '' && styles.filled,
            { color: colors.text },
          ]}
          {...focusProps}
          {...inputProps}
        />
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm - 2,
    ...NO_OUTLINE,
  },
  input: {
    minHeight: 24,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    ...NO_OUTLINE,
  },
  filled: { fontWeight: TYPOGRAPHY.bodyStrong.fontWeight },
  multiline: { minHeight: 56, textAlignVertical: 'top' },
});
