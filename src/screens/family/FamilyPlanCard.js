// The card in More that opens "Workspace and plan".

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import GradientCard from '../../components/GradientCard';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { RADII } from '../../constants/theme';
import { MAX_MEMBER_COUNT } from '../../domain/limits';
import { listCurrentMembers } from '../../domain/members';
import { usePermissions } from '../../hooks/usePermissions';
import { useWorkspace } from '../../hooks/useWorkspace';
import { formatDate } from '../../utils/dateFormats';

function usePlanSummary() {
  const { t } = useTranslation('family');
  const { isFamilyPlan, isLapsed } = usePermissions();
  const { role, planExpiresAt, isMovingToCloud } = useWorkspace((state) => state.access);
  const memberCount = useWorkspace((state) => isFamilyPlan && listCurrentMembers(state).length);
  const values = { memberCount, limit: MAX_MEMBER_COUNT };
  if (isMovingToCloud) return t('card.moving');
  if (!isFamilyPlan) return t('card.local', values);
  if (!role) return t('card.removed');
  if (isLapsed) return t('card.lapsed', values);
  return t('card.active', { ...values, date: formatDate(planExpiresAt) });
}

/** Shows the member count and the expiry, or the offer for a local wedding. */
export default function FamilyPlanCard() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const summary = usePlanSummary();
  return (
    <Touchable onPress={() => navigation.navigate('Workspace')} style={styles.button}>
      <GradientCard style={styles.card}>
        <Icon name="account-group" size={30} color="onGradient" />
        <View style={styles.text}>
          <AppText variant="bodyStrong" color="onGradient">
            {t('title')}
          </AppText>
          <AppText variant="caption" color="onGradient">
            {summary}
          </AppText>
        </View>
        <Icon name="chevron-right" color="onGradient" />
      </GradientCard>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADII.card },
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
});
