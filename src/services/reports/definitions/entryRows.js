// The values that every ledger table shows for an entry.

import { getLedgerState, getRecordName } from '../../../utils/recordSummary';
import { joinSentences } from '../../../utils/text';
import { translateKey } from '../cellFormats';

/** Returns a copy of `entries` in order of `date`, then of entry. */
export function sortByDate(entries) {
  return entries
    .map((entry) => ({ entry, sortKey: entry.date + entry.created_at }))
    .sort((first, second) => (first.sortKey > second.sortKey) - (first.sortKey < second.sortKey))
    .map(({ entry }) => entry);
}

/** Returns the note `name`; with a `range`, it also says in which period a correction counts. */
export function buildLedgerNote(name, range) {
  return joinSentences(
    translateKey(`reports:notes.${name}`),
    range && translateKey('reports:notes.rangedCorrections'),
  );
}

/** Returns the row of an expense, payment, cash entry or reimbursement, with `values` merged in. */
export function buildEntryRow(records, entry, values) {
  const ordinaryStatus = entry.is_advance ? 'advance' : null;
  const isLinkedExpense = entry.entity === 'expense' && entry.payment_id !== null;
  return {
    record: entry,
    date: entry.date,
    mode: entry.mode && translateKey(`modes.${entry.refund_mode ?? entry.mode}`),
    payer: getRecordName(records, 'person', entry.payer_id),
    reference: entry.reference,
    reason: entry.reason,
    status: isLinkedExpense ? 'onAccount' : (getLedgerState(records, entry) ?? ordinaryStatus),
    ...values,
  };
}
