// What a list row or table row shows for an expense, payment or cash entry.

import { ENTITY_APPEARANCE, MODE_ICONS, REVERSAL_APPEARANCE } from '../../../constants/appearance';
import { STATUS_APPEARANCE } from '../../../constants/statusAppearance';
import { findCashSource } from '../../../domain/cashLedger';
import { findReversal } from '../../../domain/ledgerEntries';
import { getCashEffect } from '../../../domain/ledgerSums';
import { formatRupees } from '../../../domain/money';
import { tracePayment } from '../../../domain/refunds';
import { getLinkStatus } from '../../../domain/vendorBills';
import i18n from '../../../i18n';
import { getActorName } from '../../../utils/errorMessages';
import { getRecordAppearance } from '../../../utils/recordOptions';
import { getRecordName, getRecordTitle } from '../../../utils/recordSummary';
import { joinDetails } from '../../../utils/text';

const REFUND_APPEARANCE = { icon: 'cash-refund', color: 'green' };
export const CASH_APPEARANCE = {
  withdrawal: { icon: 'cash-plus', color: 'green' },
  deposit: { icon: 'bank', color: 'neutral' },
  spend: { icon: 'cash-minus', color: 'orange' },
};
const BADGES = {
  advance: { ...STATUS_APPEARANCE.advance, labelKey: 'payments:advance' },
  reversed: { ...STATUS_APPEARANCE.reversed, labelKey: 'reversed' },
  refunded: { ...STATUS_APPEARANCE.refunded, labelKey: 'payments:refunded' },
  partlyRefunded: { ...STATUS_APPEARANCE.refunded, labelKey: 'payments:partlyRefunded' },
  linkedBill: { ...STATUS_APPEARANCE.onAccount, labelKey: 'expenses:link.badges.linked' },
  reversedBill: {
    icon: 'alert-outline',
    tone: 'warning',
    labelKey: 'expenses:link.badges.reversed',
  },
};

function buildBadge({ labelKey, ...badge }) {
  return { ...badge, label: i18n.t(labelKey) };
}

function formatKindTitle(kind, name) {
  return [i18n.t(`payments:kinds.${kind}`), name].filter(Boolean).join(': ');
}

function describeExpense(records, expense) {
  const badge = { linked: BADGES.linkedBill, reversed: BADGES.reversedBill }[
    getLinkStatus(records, expense)
  ];
  return {
    appearance: getRecordAppearance(records, expense),
    title: expense.description,
    subtitle: badge
      ? getRecordName(records, 'vendor', expense.vendor_id)
      : joinDetails(
          i18n.t(`modes.${expense.mode}`),
          getRecordName(records, 'person', expense.payer_id),
          getRecordName(records, 'event', expense.event_id),
        ),
    paise: expense.amount_paise,
    color: badge ? 'textSecondary' : 'text',
    isStruck: Boolean(expense.deleted_at),
    badge: badge && buildBadge(badge),
  };
}

function describePaymentReversal(records, reversal, vendorName) {
  const { refund_paise, refund_mode, reason } = reversal;
  const detail = refund_paise
    ? i18n.t(`modes.${refund_mode}`)
    : i18n.t('payments:byName', { name: getActorName(records, reversal.created_by) });
  return {
    appearance: refund_paise ? REFUND_APPEARANCE : REVERSAL_APPEARANCE,
    title: formatKindTitle(refund_paise ? 'refund' : 'correction', vendorName),
    subtitle: joinDetails(reason, detail),
    paise: refund_paise ? -refund_paise : reversal.amount_paise,
    color: 'success',
  };
}

function selectPaymentBadge(records, payment) {
  const { reversals, currentPayment } = tracePayment(records, payment);
  if (reversals.length === 0) return payment.is_advance ? BADGES.advance : null;
  if (currentPayment) return BADGES.partlyRefunded;
  return reversals.at(-1).refund_paise ? BADGES.refunded : BADGES.reversed;
}

function describePayment(records, payment, { omitsVendor }) {
  const vendorName = omitsVendor ? null : getRecordTitle(records, payment);
  if (payment.reverses_id) return describePaymentReversal(records, payment, vendorName);
  const { mode, reference } = payment;
  const badge = selectPaymentBadge(records, payment);
  const appearance = getRecordAppearance(records, payment);
  const modeWords = [!omitsVendor && i18n.t(`modes.${mode}`), mode === 'cheque' && reference];
  return {
    appearance: omitsVendor ? { ...appearance, icon: MODE_ICONS[mode] } : appearance,
    title: vendorName ?? i18n.t(`payments:modeTitles.${mode}`),
    subtitle: joinDetails(
      payment.retained_from_id && i18n.t('payments:kinds.retained'),
      modeWords.filter(Boolean).join(' '),
      getRecordName(records, 'person', payment.payer_id),
    ),
    paise: payment.amount_paise,
    isStruck: badge === BADGES.reversed,
    badge: badge && buildBadge(badge),
  };
}

function describeCashMovement(records, entry, source) {
  const payerName = getRecordName(records, 'person', entry.payer_id);
  if (entry.refund_id) return i18n.t(`cash:refundTransfer.${entry.kind}`);
  if (entry.gift_id) return i18n.t('entities.gift');
  if (entry.funds_entry_id) return joinDetails(i18n.t('cash:ownPocket'), payerName);
  if (source?.retained_from_id) return i18n.t('payments:kinds.retained');
  const isUncounted = entry.kind === 'spend' && !source;
  return joinDetails(
    i18n.t(isUncounted ? 'cash:notInBudget' : `cash:kinds.${entry.kind}`),
    payerName,
  );
}

function getCashAppearance(records, entry, source) {
  if (entry.refund_id) return REFUND_APPEARANCE;
  if (entry.gift_id) return ENTITY_APPEARANCE.gift;
  return entry.kind === 'spend' && source
    ? getRecordAppearance(records, source)
    : CASH_APPEARANCE[entry.kind];
}

function describeCashEntry(records, entry) {
  const source = findCashSource(records, entry);
  const name = getRecordTitle(records, entry);
  const refundPaise = entry.payment_id && source && findReversal(records, source)?.refund_paise;
  const paise = getCashEffect(entry);
  const amount = { paise, isSigned: true, color: paise > 0 ? 'success' : 'text' };
  if (entry.reverses_id) {
    return {
      ...amount,
      appearance: refundPaise ? REFUND_APPEARANCE : REVERSAL_APPEARANCE,
      title: formatKindTitle(refundPaise ? 'refund' : 'correction', name),
      subtitle: refundPaise
        ? i18n.t('cash:refundOf', { amount: formatRupees(refundPaise) })
        : (entry.reason ?? i18n.t('cash:automaticReason')),
    };
  }
  const isReversed = findReversal(records, entry) !== null;
  return {
    ...amount,
    appearance: getCashAppearance(records, entry, source),
    title: entry.refund_id ? formatKindTitle('refund', name) : name,
    subtitle: describeCashMovement(records, entry, source),
    isStruck: isReversed,
    badge: isReversed ? buildBadge(refundPaise ? BADGES.refunded : BADGES.reversed) : null,
  };
}

const DESCRIBERS = {
  expense: describeExpense,
  payment: describePayment,
  cash_entry: describeCashEntry,
};

/**
 * Returns `{ appearance, title, subtitle, paise, color?, isSigned?, isStruck?, badge? }`.
 * `options.omitsVendor` titles a payment by its mode, for a screen that already names the vendor.
 */
export function describeEntry(records, entry, options = {}) {
  return DESCRIBERS[entry.entity](records, entry, options);
}
