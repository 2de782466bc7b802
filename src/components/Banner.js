// A tinted notice, with an optional action and dismiss button.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';

const DEFAULT_ICONS = {
  primary: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle',
  warning: 'alert-outline',
  error: 'alert-circle',
};

/** `tone` is a key of DEFAULT_ICONS; `action` holds the props of a Button. */
export default function Banner({
  tone = 'primary',
  icon = DEFAULT_ICONS[tone],
  title,
  message,
  action,
  onDismiss,
}) {
  const { colors } = useTheme();
  const { t } = useTranslation();
  return (
    <View
      aria-live="polite"
      style={[
        styles.banner,
        onDismiss && styles.dismissible,
        { backgroundColor: colors[`${tone}Container`] },
      ]}
    >
      <Icon name={icon} color={tone} />
      <View style={styles.content}>
        <View style={styles.text}>
          {Boolean(title) && <AppText variant="captionStrong">{title}</AppText>}
          {Boolean(message) && (
            <AppText variant="caption" color={title ? 'textSecondary' : 'text'}>
              {message}
            </AppText>
          )}
        </View>
        {action && <Button isCompact {...action} />}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('actions.dismiss')}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADII.card,
  },
  dismissible: { paddingRight: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});
