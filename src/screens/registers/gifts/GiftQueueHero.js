// The header of the gift queue: the event being entered, and its cash total so far.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import { useField } from '../../../components/forms/useField';
import { SPACING } from '../../../constants/theme';
import { summarizeGifts } from '../../../domain/registerTotals';
import { useRecordPicker } from '../../../hooks/useRecordPicker';
import { useRecords } from '../../../hooks/useWorkspace';
import CashGiftTotal from './CashGiftTotal';

/** Edits the form's `event_id`. With no event, the total is that of the whole book. */
export default function GiftQueueHero() {
  const { t } = useTranslation();
  const records = useRecords();
  const { pickRecord } = useRecordPicker();
  const { value: eventId, setValue } = useField('event_id');
  const gifts = records.listActive('gift');
  const summary = useMemo(
    () => summarizeGifts(eventId ? gifts.filter((gift) => gift.event_id === eventId) : gifts),
    [gifts, eventId],
  );
  const eventName = records.getRecord('event', eventId)?.name;

  async function handlePickEvent() {
    const choice = await pickRecord('event', { selectedId: eventId, isOptional: true });
    if (choice) setValue(choice.value);
  }

  return (
    <View style={styles.row}>
      <View style={styles.total}>
        <CashGiftTotal summary={summary} />
      </View>
      <Button
        isCompact
        variant="onGradient"
        icon="chevron-down"
        label={eventName ?? t('entities.event')}
        aria-label={`${t('entities.event')}: ${eventName ?? t('none')}`}
        style={styles.eventButton}
        onPress={handlePickEvent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  total: { maxWidth: '100%' },
  eventButton: { flexDirection: 'row-reverse', maxWidth: '100%' },
});
