// One due, event or task of the calendar, in the colour of its kind.

import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AmountText from '../../components/AmountText';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { SPACING } from '../../constants/theme';
import { countDaysBetween } from '../../domain/dates';
import { formatRupees } from '../../domain/money';
import { getDueBalance } from '../../domain/vendorAccounts';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { formatDayLabel } from '../../utils/dateFormats';
import { joinDetails } from '../../utils/text';
import PendingBadge from '../family/PendingBadge';
import LateBadge from './LateBadge';
import TaskRow from './TaskRow';

const RELATIVE_DUE_KEYS = { '-1': 'due.yesterday', 0: 'due.today', 1: 'due.tomorrow' };

const CalendarDueRow = memo(function CalendarDueRow({
  due,
  vendorName,
  openPaise,
  today,
  hasDate,
  canEdit,
}) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const openRecord = useOpenRecord();
  const isPaid = openPaise === 0;
  const amount = formatRupees(openPaise);
  const dueDayKey = RELATIVE_DUE_KEYS[countDaysBetween(today, due.due_date)] ?? 'due.onDate';
  const payButton = (
    <Button
      isCompact
      label={t('common:actions.pay')}
      aria-label={t('due.pay', { amount, name: vendorName })}
      onPress={() => navigation.navigate('PaymentForm', { vendorId: due.vendor_id, dueId: due.id })}
    />
  );
  const paidStatus = (
    <>
      <AmountText paise={due.amount_paise} color="textSecondary" />
      <Badge icon="check" tone="success" label={t('common:dueStatus.paid')} />
    </>
  );
  return (
    <ListRow
      leading={<IconDisc {...ENTITY_APPEARANCE.due} />}
      title={vendorName}
      titleColor={isPaid ? 'textSecondary' : 'text'}
      subtitle={hasDate ? t(dueDayKey, { date: formatDayLabel(due.due_date) }) : due.label}
      trailing={isPaid && paidStatus}
      action={!isPaid && canEdit && payButton}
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
  );
});

function CalendarEventRow({ event, hasDate }) {
  const openRecord = useOpenRecord();
  return (
    <ListRow
      leading={<IconDisc {...ENTITY_APPEARANCE.event} />}
      title={event.name}
      subtitle={joinDetails(event.venue, hasDate && formatDayLabel(event.date))}
      onPress={() => openRecord(event)}
    >
      <PendingBadge recordId={event.id} />
    </ListRow>
  );
}

/** `schedule` comes from `useSchedule`. `hasDate` is for a list that has no day headers. */
export default function CalendarRow({ record, schedule, hasDate }) {
  const { records, today, canEdit } = schedule;
  if (record.entity === 'event') return <CalendarEventRow event={record} hasDate={hasDate} />;
  if (record.entity === 'task')
    return <TaskRow task={record} schedule={schedule} hasDate={hasDate} />;
  return (
    <CalendarDueRow
      due={record}
      vendorName={records.getRecord('vendor', record.vendor_id)?.name}
      openPaise={getDueBalance(records, record).openPaise}
      today={today}
      hasDate={hasDate}
      canEdit={canEdit}
    />
  );
}

const styles = StyleSheet.create({
  openAmount: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
});
