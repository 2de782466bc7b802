// Continues the splash screen while the wedding loads.

import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Gradient from '../../components/Gradient';
import Logo from '../../components/Logo';

/** Shows no totals, so that an unloaded wedding never reads as ₹0. */
export default function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <Gradient accessible role="progressbar" accessibilityLabel={t('loading')} style={styles.screen}>
      <StatusBar style="light" />
      <Logo size={116} />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
