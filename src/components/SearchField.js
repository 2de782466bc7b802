// The search box above a list.

import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE, NO_OUTLINE, RADII, SPACING, TYPOGRAPHY } from '../constants/theme';
import Icon from './Icon';
import IconButton from './IconButton';
import { useFocusState } from './useFocusState';

/** `label` is also the placeholder. */
export default function SearchField({ label, value, onChange, ...inputProps }) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { isFocused, focusProps } = useFocusState();
  return (
    <View
      style={[
        styles.field,
        {
          backgroundColor: colors.surface,
          borderColor: isFocused ? colors.primary : colors.border,
        },
      ]}
    >
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        returnKeyType="search"
        style={[styles.input, { color: colors.text }]}
        {...focusProps}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          label={t('actions.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: 14,
    borderWidth: 1,
    borderRadius: RADII.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    ...NO_OUTLINE,
  },
});
