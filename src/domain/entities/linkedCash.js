// Keeps the cash ledger in step with the payments, expenses and gifts that move cash.

import pick from 'lodash/pick';
import { isUnreversed } from '../ledgerEntries';

const FIELDS_COPIED_TO_REVERSAL = [
  'note',
  'payer_id',
  'is_self_funded',
  'payment_id',
  'expense_id',
  'gift_id',
  'refund_id',
  'funds_entry_id',
];

/** Returns whether the payer of a cash payment or expense used their own cash. */
export function isSelfFunded(record) {
  return record.is_self_funded && record.payer_id !== null;
}

/** Returns the fields of the cash entry for a cash payment or expense. */
export function buildSpendFields(record) {
  return {
    kind: 'spend',
    ...pick(record, ['amount_paise', 'date', 'payer_id']),
    is_self_funded: isSelfFunded(record),
  };
}

/** Creates a derived cash entry, defaulting the user-editable fields that `fields` omits. */
export function createLinkedCashEntry(draft, fields) {
  return draft.createRecord('cash_entry', {
    note: null,
    payer_id: null,
    is_self_funded: false,
    ...fields,
  });
}

/** Returns the unreversed cash entry whose `linkField` is `sourceId`, or null. */
export function findLinkedCashEntry(records, linkField, sourceId) {
  const entries = records.findRecords('cash_entry', linkField, sourceId);
  return entries.find((entry) => isUnreversed(records, entry)) ?? null;
}

/** Appends the reversal of `entry`, and of the withdrawal that funded it. Returns the first. */
export function appendCashReversal(draft, entry, reason) {
  const reversal = draft.createRecord('cash_entry', {
    ...pick(entry, FIELDS_COPIED_TO_REVERSAL),
    kind: 'reversal',
    reversed_kind: entry.kind,
    reverses_id: entry.id,
    amount_paise: -entry.amount_paise,
    date: draft.context.today,
    reason,
  });
  const fundingEntry =
    entry.is_self_funded && findLinkedCashEntry(draft, 'funds_entry_id', entry.id);
  if (fundingEntry) appendCashReversal(draft, fundingEntry, reason);
  return reversal;
}

function hasSameEffect(entry, fields) {
  const getFunderId = ({ is_self_funded, payer_id }) => (is_self_funded ? payer_id : null);
  return (
    entry.amount_paise === fields.amount_paise &&
    entry.date === fields.date &&
    getFunderId(entry) === getFunderId(fields)
  );
}

/**
 * Leaves exactly one unreversed entry matching `expectedFields` linked to `sourceId`, or none when
 * `expectedFields` is null. A reversal made here has no `reason`, since no user typed one.
 */
export function reconcileLinkedCashEntry(draft, linkField, sourceId, expectedFields) {
  const entry = findLinkedCashEntry(draft, linkField, sourceId);
  if (entry && expectedFields && hasSameEffect(entry, expectedFields)) return;
  if (entry) appendCashReversal(draft, entry, null);
  if (expectedFields) createLinkedCashEntry(draft, { ...expectedFields, [linkField]: sourceId });
}
