// The garland, logo and tagline that frame the first screen of the phone app and the web client.

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../../components/AppText';
import Garland from '../../components/Garland';
import Gradient from '../../components/Gradient';
import Screen from '../../components/layout/Screen';
import Logo from '../../components/Logo';
import { SPACING } from '../../constants/theme';
import LanguageButton from './LanguageButton';

/** `children` follow the tagline. */
export default function BrandScreen({ children }) {
  const { t } = useTranslation('onboarding');
  const { colors, shadows } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  return (
    <Screen hasGradientTop>
      <Gradient style={[styles.screen, { paddingTop: top }]}>
        <ScrollView
          contentContainerStyle={[styles.scrollContent, { paddingBottom: bottom + SPACING.sm }]}
        >
          <Garland width={width} />
          <LanguageButton style={styles.language} />
          <View style={styles.column}>
            <View style={styles.brand}>
              <View
                style={[
                  styles.logo,
                  { borderColor: colors.gradientTrack, boxShadow: shadows.raised },
                ]}
              >
                <Logo size={104} />
              </View>
              <AppText role="heading" variant="headline" color="onGradient">
                {t('common:appName')}
              </AppText>
              <AppText color="onGradient" align="center">
                {t('tagline')}
              </AppText>
            </View>
            {children}
          </View>
        </ScrollView>
      </Gradient>
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingTop: SPACING.xs },
  language: { alignSelf: 'flex-end', marginRight: SPACING.screen },
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 460,
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
  },
  brand: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.lg },
  logo: { marginBottom: SPACING.md, borderWidth: 1, borderRadius: 25 },
});
