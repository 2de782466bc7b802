// An illustrated message for a list with no rows, or a screen that cannot show its content.

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADII, SPACING } from '../constants/theme';
import AppText from './AppText';
import Button from './Button';
import Garland from './Garland';
import Icon from './Icon';

const SHORT_SCREEN_HEIGHT = 700;

/**
 * `action` and `secondaryAction` hold the props of a Button; omit them for a Viewer.
 * A state that `isBelowFilters` has no illustration on a short screen, so that its action shows.
 */
export default function EmptyState({
  icon,
  title,
  message,
  action,
  secondaryAction,
  isBelowFilters,
  children,
}) {
  const { colors } = useTheme();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const size = isShortScreen ? 132 : 184;
  const archStyle = {
    width: size,
    height: size,
    borderTopLeftRadius: size / 2,
    borderTopRightRadius: size / 2,
    paddingTop: size / 7,
  };
  return (
    <View style={styles.container}>
      {!(isBelowFilters && isShortScreen) && (
        <View
          aria-hidden
          style={[styles.arch, archStyle, { backgroundColor: colors.primaryContainer }]}
        >
          <Garland width={size} />
          <Icon name={icon} size={size * 0.75 - 54} color="primary" />
        </View>
      )}
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      )}
      {action && <Button style={styles.action} {...action} />}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    maxWidth: 420,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xl,
  },
  arch: {
    alignItems: 'center',
    marginBottom: SPACING.md,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  action: { marginTop: SPACING.md },
});
