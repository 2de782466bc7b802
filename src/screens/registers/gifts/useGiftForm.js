// The gift form's state. A new gift is one of a queue: saving it starts the next.

import maxBy from 'lodash/maxBy';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getToday } from '../../../domain/dates';
import { giftSchema } from '../../../domain/entities/gift';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useRecords, useWorkspace } from '../../../hooks/useWorkspace';
import { usePendingAttachments } from '../../attachments/usePendingAttachments';

const BLANK_GIFT = { type: 'cash', guest: '', relation: '', amount_paise: null, description: '' };

// The switch stays on for the next envelope while a gold or item gift is entered.
const formSchema = giftSchema.transform((gift) => ({
  ...gift,
  is_added_to_cash: gift.type === 'cash' && gift.is_added_to_cash,
}));

// Reopening the form resumes the queue that this user was entering today.
function getInitialValues(records, userId, eventId) {
  const date = getToday();
  const ownGifts = records
    .listActive('gift')
    .filter((gift) => gift.date === date && gift.created_by === userId);
  const lastEnvelope = maxBy(
    ownGifts.filter((gift) => gift.type === 'cash'),
    'created_at',
  );
  const event = [
    records.getRecord('event', eventId),
    records.getRecord('event', maxBy(ownGifts, 'created_at')?.event_id),
    ...records.findRecords('event', 'date', date),
  ].find((candidate) => candidate && !candidate.deleted_at);
  return {
    ...BLANK_GIFT,
    date,
    event_id: event?.id ?? null,
    is_added_to_cash: lastEnvelope?.is_added_to_cash ?? false,
  };
}

/** Returns the `form` and its `pendingAttachments`. `gift` is null for a new gift. */
export function useGiftForm(gift, eventId) {
  const { t } = useTranslation('gifts');
  const records = useRecords();
  const userId = useWorkspace((state) => state.access.userId);
  const pendingAttachments = usePendingAttachments();
  const [defaultValues] = useState(() => getInitialValues(records, userId, eventId));
  const defaultDateRef = useRef(defaultValues.date);

  const form = useRecordForm({
    entity: 'gift',
    record: gift,
    schema: formSchema,
    defaultValues,
    pendingAttachments,
    successMessage: t('saved'),
    onSaved: gift ? undefined : startNextGift,
  });

  // A date that the user chose is kept; the default date follows the clock past midnight.
  function startNextGift() {
    const { date, event_id, is_added_to_cash } = form.getValues();
    const nextDate = date === defaultDateRef.current ? getToday() : date;
    defaultDateRef.current = getToday();
    pendingAttachments.clearFiles();
    // Before the reset, which drops the field references that `setFocus` reads.
    form.setFocus('guest');
    form.startNextRecord({ ...BLANK_GIFT, date: nextDate, event_id, is_added_to_cash });
  }

  return { form, pendingAttachments };
}
