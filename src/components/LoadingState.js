// A spinner with a line that says what is loading.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SPACING } from '../constants/theme';
import AppText from './AppText';

/** Fills the available space. */
export default function LoadingState({ message }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator size="large" aria-label={t('loading')} />
      <AppText color="textSecondary" align="center">
        {message ?? t('loading')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: 2 * SPACING.xl,
  },
});
