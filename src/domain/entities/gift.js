// Gift: something a guest gave. It never changes spend.

import * as v from 'valibot';
import {
  allowNull,
  checkField,
  dateSchema,
  flagSchema,
  idSchema,
  nameSchema,
  noteSchema,
  positivePaiseSchema,
} from '../fieldSchemas';
import { reconcileLinkedCashEntry } from './linkedCash';

export const GIFT_TYPES = ['cash', 'gold', 'item'];

export const giftSchema = v.pipe(
  v.object({
    guest: nameSchema,
    relation: allowNull(nameSchema),
    event_id: allowNull(idSchema),
    date: dateSchema,
    type: v.picklist(GIFT_TYPES),
    amount_paise: allowNull(positivePaiseSchema),
    description: allowNull(noteSchema),
    is_added_to_cash: flagSchema,
  }),
  checkField(
    'amount_paise',
    (gift) => gift.type !== 'cash' || gift.amount_paise !== null,
    'amountRequired',
  ),
  checkField(
    'description',
    (gift) => gift.type === 'cash' || gift.description !== null,
    'required',
  ),
);

/** Returns whether `gift` has an unreversed entry in the cash ledger. */
export function isInCashLedger(gift) {
  return gift.type === 'cash' && gift.is_added_to_cash && !gift.deleted_at;
}

function reconcileGiftCash(draft, gift, previous) {
  if (!gift.is_added_to_cash && !previous?.is_added_to_cash) return;
  const withdrawal = { kind: 'withdrawal', amount_paise: gift.amount_paise, date: gift.date };
  reconcileLinkedCashEntry(draft, 'gift_id', gift.id, isInCashLedger(gift) ? withdrawal : null);
}

export const giftRules = {
  schema: giftSchema,
  references: { event_id: 'event' },
  dateFields: ['date'],
  afterSave: reconcileGiftCash,
};
