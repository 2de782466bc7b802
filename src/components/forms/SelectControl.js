// The button of a field whose value is chosen in a sheet: a framed field, or a chip.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import AppText from '../AppText';
import Chip from '../Chip';
import Icon from '../Icon';
import IconButton from '../IconButton';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';

/** `valueText` is null while nothing is chosen. `onClear` adds a clear button to the framed form. */
export default function SelectControl({
  label,
  icon,
  valueText,
  placeholder,
  error,
  hint,
  isChip,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const shownText = valueText ?? placeholder ?? t('notSet');
  const accessibleName = `${label}: ${shownText}`;
  if (isChip)
    return (
      <Chip
        aria-label={accessibleName}
        icon={valueText ? icon : 'plus'}
        label={valueText ?? label}
        onPress={onPress}
      />
    );

  const isClearable = Boolean(onClear && valueText);
  return (
    <FieldFrame error={error} hint={hint}>
      <View style={styles.row}>
        <Touchable
          aria-label={accessibleName}
          onPress={onPress}
          style={[styles.row, styles.button]}
        >
          <View style={styles.text}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText
              variant={valueText ? 'bodyStrong' : 'body'}
              color={valueText ? 'text' : 'textSecondary'}
              numberOfLines={2}
            >
              {shownText}
            </AppText>
          </View>
          {!isClearable && <Icon name="chevron-down" color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="close"
            color="textSecondary"
            label={t('actions.clearField', { label })}
            onPress={onClear}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  button: { flex: 1, paddingLeft: 14, paddingRight: SPACING.sm, paddingVertical: SPACING.sm - 1 },
  text: { flex: 1 },
});
