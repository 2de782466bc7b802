// Describes a record of any entity in one row: a title, a subtitle and an amount.

import { findCashSource } from '../domain/cashLedger';
import { calculateGoldPayable, toMilligrams } from '../domain/gold';
import { findReversal } from '../domain/ledgerEntries';
import { getCashKind } from '../domain/ledgerSums';
import i18n from '../i18n';
import { formatShortDate } from './dateFormats';
import { joinDetails } from './text';
import { formatWeight } from './weightText';

/** Returns the name of the record `id` of `entity`, or null when there is none. */
export function getRecordName(records, entity, id) {
  return records.getRecord(entity, id)?.name ?? null;
}

/** Returns reversal, refund, reversed, refunded or retained, or null for an ordinary entry. */
export function getLedgerState(records, entry) {
  if (entry.entity === 'cash_entry' && entry.payment_id) {
    const [payment] = records.findRecords('payment', 'cash_entry_id', entry.id);
    if (payment) return getLedgerState(records, payment);
  }
  if (entry.reverses_id) return entry.refund_paise ? 'refund' : 'reversal';
  const reversal = findReversal(records, entry);
  if (reversal) return reversal.refund_paise ? 'refunded' : 'reversed';
  return entry.retained_from_id ? 'retained' : null;
}

function findTitle(records, record) {
  switch (record.entity) {
    case 'payment':
    case 'advance_confirmation':
      return getRecordName(records, 'vendor', record.vendor_id);
    case 'cash_entry': {
      const source = findCashSource(records, record);
      if (source) return findTitle(records, source);
      return record.note ?? i18n.t(`cash:kinds.${getCashKind(record)}`);
    }
    case 'reimbursement':
      return [record.payer_id, record.recipient_id]
        .map((id) => getRecordName(records, 'person', id) ?? i18n.t('entities.person'))
        .join(' → ');
    default:
      return (
        record.name ??
        record.title ??
        record.label ??
        record.item ??
        record.guest ??
        record.description
      );
  }
}

/** Returns what the family calls `record`: its name, or that of the record it belongs to. */
export function getRecordTitle(records, record) {
  return findTitle(records, record) ?? i18n.t(`entities.${record.entity}`);
}

function listDetails(records, record) {
  const getName = (entity, field = `${entity}_id`) => getRecordName(records, entity, record[field]);
  const calendarDate = record.date ?? record.due_date ?? record.deadline ?? record.wedding_date;
  const date = calendarDate && formatShortDate(calendarDate);
  switch (record.entity) {
    case 'payment':
      return [date, record.mode && i18n.t(`modes.${record.mode}`), record.reference];
    case 'gold_purchase':
      return [date, formatWeight(toMilligrams(record.grams)), record.purity];
    case 'gift':
      return [date, record.relation, record.description];
    case 'shopping_item':
      return [getName('shopping_list', 'list_id'), getName('person', 'assignee_id')];
    default:
      return [
        date,
        record.venue,
        getName('category'),
        getName('vendor'),
        getName('person', 'assignee_id'),
      ];
  }
}

/** Returns the amount that stands for `record`, in paise, or null when it has none. */
export function getRecordAmount(record) {
  if (record.refund_paise) return -record.refund_paise;
  if (record.entity === 'gold_purchase')
    return calculateGoldPayable({ tax_paise: 0, exchange_paise: 0, ...record });
  const { amount_paise, actual_paise, est_paise, contract_amount_paise, budget_paise } = record;
  return amount_paise || actual_paise || est_paise || contract_amount_paise || budget_paise || null;
}

/**
 * Returns `{ title, subtitle, amountPaise }` in the app's language. `record` may be a version that
 * `records` does not hold, and may refer to records that it does not hold.
 */
export function summarizeRecord(records, record) {
  const ledgerState = 'reverses_id' in record && getLedgerState(records, record);
  return {
    title: getRecordTitle(records, record),
    subtitle: joinDetails(
      ledgerState && i18n.t(`activity:ledgerStates.${ledgerState}`),
      ...listDetails(records, record),
    ),
    amountPaise: getRecordAmount(record),
  };
}
