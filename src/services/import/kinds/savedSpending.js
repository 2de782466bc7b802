// Lists the saved records that a row of an expense sheet or a bank statement may repeat.

import { findReversal, isUnreversed } from '../../../domain/ledgerEntries';
import { sumAmounts } from '../../../domain/money';
import { groupPaymentsByTransfer } from '../../../domain/splitPayments';
import i18n from '../../../i18n';

// The amount that a vendor kept after a refund left the bank on the original payment's date.
function getPaidDate(records, record) {
  const original = records.getRecord('payment', record.retained_from_id);
  return original ? getPaidDate(records, original) : record.date;
}

function isRefunded(records, record) {
  return record.entity === 'payment' && Boolean(findReversal(records, record)?.refund_paise);
}

function buildSavedEntry(records, parts, title) {
  return {
    title,
    amountPaise: sumAmounts(parts),
    date: getPaidDate(records, parts[0]),
    isRefunded: parts.some((record) => isRefunded(records, record)),
    sourceRecords: parts,
  };
}

function isManualWithdrawal({ kind, gift_id, refund_id, funds_entry_id }) {
  return kind === 'withdrawal' && !gift_id && !refund_id && !funds_entry_id;
}

/** Returns expenses, payments (even refunded ones), split totals, withdrawals and reimbursements. */
export function listSavedSpending(records) {
  const getName = (entity, id) => records.getRecord(entity, id)?.name ?? '';
  const listUnreversed = (entity) =>
    records.listAll(entity).filter((record) => isUnreversed(records, record));
  const payments = records
    .listAll('payment')
    .filter((payment) => isUnreversed(records, payment) || isRefunded(records, payment));
  const spending = [
    ...groupPaymentsByTransfer(payments).filter((parts) => parts.length > 1),
    ...[...records.listActive('expense'), ...payments].map((record) => [record]),
  ];
  const withdrawalTitle = i18n.t('import:withdrawalTitle');
  return [
    ...spending.map((parts) =>
      buildSavedEntry(
        records,
        parts,
        parts[0].description ?? getName('vendor', parts[0].vendor_id),
      ),
    ),
    ...listUnreversed('reimbursement').map((transfer) => {
      const names = [transfer.payer_id, transfer.recipient_id].map((id) => getName('person', id));
      return buildSavedEntry(records, [transfer], names.join(' → '));
    }),
    ...listUnreversed('cash_entry')
      .filter(isManualWithdrawal)
      .map((entry) => ({
        ...buildSavedEntry(records, [entry], entry.note ?? withdrawalTitle),
        isWithdrawal: true,
      })),
  ];
}
