// The top of the dashboard, which stays in place: the wedding's name, sync state and search.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Gradient from '../../components/Gradient';
import IconButton from '../../components/IconButton';
import HeroTitle from '../../components/layout/HeroTitle';
import Touchable from '../../components/Touchable';
import { SPACING } from '../../constants/theme';
import { usePermissions } from '../../hooks/usePermissions';
import SyncButton from '../family/SyncButton';
import { useWeddingHeading } from './useWeddingHeading';

/** For an Admin, the name opens the wedding's form. */
export default function DashboardHeader() {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const { canEditWedding } = usePermissions();
  const title = (
    <HeroTitle {...useWeddingHeading()} numberOfLines={2} maxFontSizeMultiplier={1.3} />
  );

  return (
    <Gradient isHorizontal style={[styles.header, { paddingTop: top + SPACING.sm }]}>
      <View style={styles.title}>
        {canEditWedding ? (
          <Touchable
            accessibilityHint={t('editWedding')}
            onPress={() => navigation.navigate('WeddingForm')}
          >
            {title}
          </Touchable>
        ) : (
          title
        )}
      </View>
      <SyncButton />
      <IconButton
        icon="magnify"
        label={t('common:actions.search')}
        color="onGradient"
        background="gradientControl"
        onPress={() => navigation.navigate('Search')}
      />
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.md,
  },
  title: { flex: 1 },
});
