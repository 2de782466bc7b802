// The dashboard's sync indicator, which opens the sync screen.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import IconButton from '../../components/IconButton';
import { useShell } from '../../components/layout/ShellContext';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/theme';
import { useSyncStatus } from './sync/useSyncStatus';

const MAX_SHOWN_COUNT = 99;

/** An icon on the gradient, or a labelled badge on a desktop. A local wedding has none. */
export default function SyncButton() {
  const { t } = useTranslation('sync');
  const { colors } = useTheme();
  const { isDesktop } = useShell();
  const navigation = useNavigation();
  const status = useSyncStatus();
  if (!status) return null;

  const { icon, tone, label, pendingCount } = status;
  const accessibleName = `${t('title')}: ${label}`;
  const handlePress = () => navigation.navigate('Sync');
  if (isDesktop)
    return (
      <Touchable aria-label={accessibleName} onPress={handlePress} style={styles.desktopButton}>
        <Badge icon={icon} tone={tone} label={label} />
      </Touchable>
    );

  return (
    <View>
      <IconButton
        icon={icon}
        label={accessibleName}
        color="onGradient"
        background="gradientControl"
        onPress={handlePress}
      />
      {pendingCount > 0 && (
        <View aria-hidden style={[styles.count, { backgroundColor: colors.accent }]}>
          <AppText variant="label" color="onAccent" allowFontScaling={false}>
            {pendingCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : pendingCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  desktopButton: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
  },
  count: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: RADII.pill,
    pointerEvents: 'none',
  },
});
