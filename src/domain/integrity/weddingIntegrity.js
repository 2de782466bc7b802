// Checks that a whole wedding obeys the rules that `applyOperation` maintains between records.

import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { ENTITY_NAMES, RULES_BY_ENTITY } from '../entities';
import { isInCashLedger } from '../entities/gift';
import { calculateGoldPayable, calculateGoldTotal } from '../gold';
import { findReversal, isUnreversed } from '../ledgerEntries';
import { isCountedCashExpense } from '../ledgerSums';
import { listReferences } from './references';
import { assertField } from './storedRecord';

const FIELDS_SHARED_WITH_REVERSAL = [
  'vendor_id',
  'due_id',
  'event_id',
  'payer_id',
  'recipient_id',
  'mode',
];

function assertReversal(records, reversal) {
  const original = records.getRecord(reversal.entity, reversal.reverses_id);
  const isOnlyReversal = findReversal(records, original).id === reversal.id;
  assertField(isOnlyReversal && !original.reverses_id, reversal, 'reverses_id');
  assertField(reversal.amount_paise === -original.amount_paise, reversal, 'amount_paise');
  for (const field of FIELDS_SHARED_WITH_REVERSAL) {
    assertField(reversal[field] === original[field], reversal, field);
  }
}

// `source` has exactly one unreversed cash entry of its amount if it moves cash, and none otherwise.
function assertLinkedCash(records, source, linkField, movesCash) {
  const linkedAmounts = records
    .findRecords('cash_entry', linkField, source.id)
    .filter((entry) => isUnreversed(records, entry))
    .map((entry) => entry.amount_paise);
  assertField(
    isEqual(linkedAmounts, movesCash ? [source.amount_paise] : []),
    source,
    'amount_paise',
  );
}

function assertLinkedExpense(records, source, linkField, expectedPaise) {
  const linkedExpenses = records
    .findRecords('expense', linkField, source.id)
    .filter((expense) => !expense.deleted_at)
    .map((expense) => [expense.id, expense.amount_paise]);
  const expected = expectedPaise ? [[source.expense_id, expectedPaise]] : [];
  assertField(isEqual(linkedExpenses, expected), source, 'expense_id');
}

const ASSERTIONS_BY_ENTITY = {
  payment(records, payment) {
    const isCash = payment.mode === 'cash';
    const cashEntry = records.getRecord('cash_entry', payment.cash_entry_id);
    const isLinked = cashEntry?.payment_id === (payment.reverses_id ?? payment.id);
    assertField(isCash ? isLinked : !cashEntry, payment, 'cash_entry_id');
    assertLinkedCash(records, payment, 'payment_id', isCash && isUnreversed(records, payment));
  },
  cash_entry(records, entry) {
    const original = records.getRecord('cash_entry', entry.reverses_id);
    assertField(entry.reversed_kind === (original?.kind ?? null), entry, 'reversed_kind');
    const isFunded = entry.is_self_funded && isUnreversed(records, entry);
    assertLinkedCash(records, entry, 'funds_entry_id', isFunded);
  },
  expense(records, expense) {
    assertLinkedCash(records, expense, 'expense_id', isCountedCashExpense(expense));
  },
  gift(records, gift) {
    assertLinkedCash(records, gift, 'gift_id', isInCashLedger(gift));
  },
  gold_purchase(records, purchase) {
    assertField(purchase.total_paise === calculateGoldTotal(purchase), purchase, 'total_paise');
    const payablePaise = purchase.deleted_at ? 0 : calculateGoldPayable(purchase);
    assertLinkedExpense(records, purchase, 'gold_purchase_id', payablePaise);
  },
  shopping_item(records, item) {
    assertLinkedExpense(records, item, 'shopping_item_id', item.bought ? item.actual_paise : 0);
  },
};

function assertReferences(records, record) {
  for (const { field, entity, id } of listReferences(record)) {
    const referenced = records.getRecord(entity, id);
    assertField(referenced, record, field);
    if (record.vendor_id && ['due', 'payment'].includes(entity)) {
      assertField(referenced.vendor_id === record.vendor_id, record, field);
    }
  }
}

/**
 * Rejects with `invalid_record` unless `records`, a RecordSet of parsed records, has one workspace
 * record, no dangling reference, an unbroken cash sequence and linked records that agree.
 */
export function assertWeddingIntegrity(records) {
  assertField(records.listAll('workspace').length === 1, { entity: 'workspace' }, 'id');
  sortBy(records.listAll('cash_entry'), 'seq').forEach((entry, index) =>
    assertField(entry.seq === index + 1, entry, 'seq'),
  );
  for (const entity of ENTITY_NAMES) {
    const isTrashable = RULES_BY_ENTITY[entity].actions?.includes('delete') ?? true;
    for (const record of records.listAll(entity)) {
      assertField(isTrashable || !record.deleted_at, record, 'deleted_at');
      assertReferences(records, record);
      if (record.reverses_id) assertReversal(records, record);
      ASSERTIONS_BY_ENTITY[entity]?.(records, record);
    }
  }
}
