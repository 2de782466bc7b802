// One due on the calendar or the dashboard, with the button that pays it.

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { DUE_STATUS_APPEARANCE } from '../../constants/statusAppearance';
import { SPACING } from '../../constants/theme';
import { countDaysBetween } from '../../domain/dates';
import { formatRupees } from '../../domain/money';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatDayLabel } from '../../utils/dateFormats';
import PendingBadge from '../family/PendingBadge';
import LateBadge from './LateBadge';

const RELATIVE_DUE_KEYS = { '-1': 'due.yesterday', 0: 'due.today', 1: 'due.tomorrow' };
// In a narrower window, at the default text size, a button beside the amount would break it in two.
const MIN_INLINE_BUTTON_WIDTH = 324;

/** `hasDate` shows the due date in place of the due's label. */
export default memo(function CalendarDueRow({
  due,
  vendorName,
  payablePaise,
  today,
  hasDate,
  canEdit,
}) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const { width, fontScale } = useWindowDimensions();
  const isButtonInline = width >= MIN_INLINE_BUTTON_WIDTH * fontScale;
  const isPaid = payablePaise === 0;
  const amount = formatRupees(payablePaise);
  const dueDayKey = RELATIVE_DUE_KEYS[countDaysBetween(today, due.due_date)] ?? 'due.onDate';
  const payButton = !isPaid && canEdit && (
    <Button
      isCompact
      label={t('common:actions.pay')}
      aria-label={t('due.pay', { amount, name: vendorName })}
      onPress={() => navigation.navigate('PaymentForm', { vendorId: due.vendor_id, dueId: due.id })}
      style={!isButtonInline && styles.stackedButton}
    />
  );
  const paidStatus = isPaid && (
    <>
      <AmountText paise={due.amount_paise} color="textSecondary" />
      <Badge {...DUE_STATUS_APPEARANCE.paid} label={t('common:dueStatus.paid')} />
    </>
  );
  return (
    <>
      <ListRow
        leading={<IconDisc {...ENTITY_APPEARANCE.due} />}
        title={vendorName}
        titleColor={isPaid ? 'textSecondary' : 'text'}
        subtitle={hasDate ? t(dueDayKey, { date: formatDayLabel(due.due_date) }) : due.label}
        trailing={paidStatus}
        action={isButtonInline && payButton}
        onPress={() => openRecord(due)}
      >
        {!isPaid && (
          <View style={styles.openAmount}>
            <AppText variant="captionStrong">{t('vendors:openAmount', { amount })}</AppText>
            {due.due_date < today && <LateBadge date={due.due_date} today={today} />}
          </View>
        )}
        <PendingBadge recordId={due.id} />
      </ListRow>
      {!isButtonInline && payButton}
    </>
  );
});

const styles = StyleSheet.create({
  openAmount: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  stackedButton: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
