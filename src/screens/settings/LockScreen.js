// Covers the whole app while it is locked.

import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Garland from '../../components/Garland';
import Gradient from '../../components/Gradient';
import Logo from '../../components/Logo';
import { SPACING } from '../../constants/theme';
import { useBackHandler } from '../../hooks/useBackHandler';

/** With `isCoveringContent`, Android's back button is ignored, so that it cannot close a hidden form. */
export default function LockScreen({ isCoveringContent, hasFailed, onUnlock }) {
  const { t } = useTranslation('settings');
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  useBackHandler({ isEnabled: isCoveringContent });

  return (
    <Gradient style={[StyleSheet.absoluteFill, { paddingTop: top, paddingBottom: bottom }]}>
      <StatusBar style="light" />
      <Garland width={width} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <Logo size={104} />
        <AppText role="heading" variant="title" color="onGradient" align="center">
          {t('lock.lockedTitle')}
        </AppText>
        <AppText aria-live="polite" color="onGradient" align="center">
          {t(hasFailed ? 'lock.failed' : 'lock.lockedMessage')}
        </AppText>
      </ScrollView>
      <View style={styles.footer}>
        <Button
          variant="accent"
          icon="lock-open-outline"
          label={t('lock.unlock')}
          onPress={onUnlock}
        />
      </View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  footer: { padding: SPACING.screen },
});
