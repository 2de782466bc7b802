// The gift form's state. A new gift is one of a queue: saving it starts the next.

import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BLANK_GIFT, giftFormSchema, suggestGiftValues } from '../../../domain/giftQueue';
import { useToday } from '../../../hooks/useClock';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useRecords, useWorkspace } from '../../../hooks/useWorkspace';
import { usePendingAttachments } from '../../attachments/usePendingAttachments';

/** Returns the `form` and its `pendingAttachments`. `gift` is null for a new gift. */
export function useGiftForm(gift, eventId) {
  const { t } = useTranslation('gifts');
  const records = useRecords();
  const userId = useWorkspace((state) => state.access.userId);
  const pendingAttachments = usePendingAttachments();
  const [defaultValues] = useState(() => suggestGiftValues(records, userId, eventId));
  const today = useToday();
  const defaultDateRef = useRef(defaultValues.date);

  const form = useRecordForm({
    entity: 'gift',
    record: gift,
    schema: giftFormSchema,
    defaultValues,
    pendingAttachments,
    successMessage: t('saved'),
    onSaved: gift ? undefined : startNextGift,
  });

  // A date that the user chose is kept; the default date follows the clock past midnight.
  const moveDefaultDate = useEffectEvent((date) => {
    if (!gift && form.getValues('date') === defaultDateRef.current) form.setValue('date', date);
    defaultDateRef.current = date;
  });
  useEffect(() => moveDefaultDate(today), [today]);

  function startNextGift() {
    const { date, event_id, is_added_to_cash } = form.getValues();
    pendingAttachments.clearFiles();
    // Before the reset, which drops the field references that `setFocus` reads.
    form.setFocus('guest');
    form.startNextRecord({ ...BLANK_GIFT, date, event_id, is_added_to_cash });
  }

  return { form, pendingAttachments };
}
