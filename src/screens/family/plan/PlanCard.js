// The family plan on the brand gradient: its status, its terms and its controls.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import GradientCard from '../../../components/GradientCard';
import { SPACING } from '../../../constants/theme';
import { countDaysBetween, toCalendarDate } from '../../../domain/dates';
import { MAX_MEMBER_COUNT } from '../../../domain/limits';
import { useToday } from '../../../hooks/useClock';
import { formatDate } from '../../../utils/dateFormats';

const EXPIRY_WARNING_DAYS = 14;

function StatusBadge({ expiresAt, isLapsed }) {
  const { t } = useTranslation('family');
  const remainingDays = countDaysBetween(useToday(), toCalendarDate(expiresAt));
  if (isLapsed) return <Badge icon="lock-outline" tone="warning" label={t('plan.ended')} />;
  if (remainingDays <= EXPIRY_WARNING_DAYS)
    return <Badge icon="clock-outline" tone="warning" label={t('plan.endsSoon')} />;
  return <Badge icon="check" tone="success" label={t('plan.active')} />;
}

/** `expiresAt` is null while unpaid. An active plan's headline is its expiry, otherwise `price`. */
export default function PlanCard({ expiresAt, isLapsed, price, note, children }) {
  const { t } = useTranslation('family');
  const activeUntil = expiresAt && !isLapsed && t('plan.until', { date: formatDate(expiresAt) });
  const headline = activeUntil || price;
  const footnote = note || (activeUntil && price);
  return (
    <GradientCard>
      <View style={styles.terms}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="subheading" color="onGradient">
            {t('plan.title')}
          </AppText>
          {expiresAt && <StatusBadge expiresAt={expiresAt} isLapsed={isLapsed} />}
        </View>
        {Boolean(headline) && (
          <AppText variant="heading" color="onGradientAccent">
            {headline}
          </AppText>
        )}
        <AppText variant="caption" color="onGradient">
          {t('plan.terms', { limit: MAX_MEMBER_COUNT })}
        </AppText>
      </View>
      {Boolean(footnote) && (
        <AppText variant="bodyStrong" color="onGradient">
          {footnote}
        </AppText>
      )}
      {children}
    </GradientCard>
  );
}

const styles = StyleSheet.create({
  terms: { gap: SPACING.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
