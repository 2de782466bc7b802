// CashEntry: an append-only movement of the family's shared cash.

import * as v from 'valibot';
import {
  allowNull,
  dateSchema,
  flagSchema,
  idSchema,
  noteSchema,
  positivePaiseSchema,
} from '../fieldSchemas';
import { trashRecord } from '../trash';
import { appendCashReversal, createLinkedCashEntry, isSelfFunded } from './linkedCash';
import { reversePayment } from './payment';

export const CASH_ENTRY_KINDS = ['withdrawal', 'deposit', 'spend'];

export const cashEntrySchema = v.object({
  kind: v.picklist(CASH_ENTRY_KINDS),
  amount_paise: positivePaiseSchema,
  date: dateSchema,
  note: allowNull(noteSchema),
  payer_id: allowNull(idSchema),
  is_self_funded: flagSchema,
});

// The funding withdrawal takes the lower `seq`, so the running balance never dips because of it.
function sequenceCashEntry(draft, entry) {
  const isFunded = entry.kind === 'spend' && isSelfFunded(entry);
  if (isFunded) {
    const { amount_paise, date, payer_id } = entry;
    createLinkedCashEntry(draft, {
      kind: 'withdrawal',
      amount_paise,
      date,
      payer_id,
      funds_entry_id: entry.id,
    });
  }
  draft.setDerivedFields(entry, { seq: draft.allocateCashSeq(), is_self_funded: isFunded });
}

function detachSourceRecord(draft, entry) {
  if (entry.gift_id) {
    draft.updateRecord(draft.requireRecord('gift', entry.gift_id), { is_added_to_cash: false });
  } else if (entry.expense_id) {
    const expense = draft.requireRecord('expense', entry.expense_id);
    const purchaseId = expense.gold_purchase_id;
    trashRecord(draft, purchaseId ? draft.requireRecord('gold_purchase', purchaseId) : expense);
  }
}

function reverseCashEntry(draft, entry, { reason }) {
  if (entry.funds_entry_id) {
    reverseCashEntry(draft, draft.requireRecord('cash_entry', entry.funds_entry_id), { reason });
  } else if (entry.payment_id) {
    reversePayment(draft, draft.requireRecord('payment', entry.payment_id), { reason });
  } else {
    appendCashReversal(draft, entry, reason);
    detachSourceRecord(draft, entry);
  }
}

export const cashEntryRules = {
  schema: cashEntrySchema,
  actions: ['create', 'reverse'],
  references: { payer_id: 'person' },
  dateFields: ['date'],
  derivedDefaults: {
    seq: null,
    reverses_id: null,
    reversed_kind: null,
    reason: null,
    payment_id: null,
    expense_id: null,
    gift_id: null,
    // The reversal payment of the refund that moved this cash.
    refund_id: null,
    // The self-funded spend that this withdrawal paid for.
    funds_entry_id: null,
  },
  afterSave: sequenceCashEntry,
  reverseEntry: reverseCashEntry,
};
