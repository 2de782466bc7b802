// Finds advances that may have been paid or recorded twice.

import sortBy from 'lodash/sortBy';
import { weakMapMemoize } from 'reselect';
import { addDays } from './dates';
import { sumAmounts } from './money';
import { buildIndex } from './RecordTable';

export const DUPLICATE_WINDOW_DAYS = 30;

/**
 * @typedef {object} Advance The advance payments of one operation, with their retained amounts.
 * @property {object} firstPayment The first payment as recorded; it holds the date, payer and mode.
 * @property {object[]} payments The unreversed payments.
 * @property {number} amountPaise The sum of `payments`.
 * @property {number} recordedPaise The sum before any reversal or refund.
 */

function buildAdvance(groupPayments) {
  const reversedIds = new Set(groupPayments.map((payment) => payment.reverses_id));
  const entries = groupPayments.filter((payment) => !payment.reverses_id);
  const recordedPayments = entries.filter((payment) => !payment.retained_from_id);
  const payments = entries.filter((payment) => !reversedIds.has(payment.id));
  return {
    firstPayment: recordedPayments[0],
    payments,
    amountPaise: sumAmounts(payments),
    recordedPaise: sumAmounts(recordedPayments),
  };
}

function groupAdvances(advancePayments) {
  const advances = Array.from(buildIndex(advancePayments, 'group_id').values(), buildAdvance);
  return sortBy(
    advances.filter(({ payments }) => payments.length > 0),
    ({ firstPayment }) => firstPayment.created_at + firstPayment.id,
  );
}

function createWindowPredicate(date) {
  const startDate = addDays(date, -DUPLICATE_WINDOW_DAYS);
  const endDate = addDays(date, DUPLICATE_WINDOW_DAYS);
  return ({ firstPayment }) => firstPayment.date >= startDate && firstPayment.date <= endDate;
}

/** Returns whether `amountPaise` is what `advance` was recorded as, or what remains of it. */
export function hasAdvanceAmount(advance, amountPaise) {
  return advance.amountPaise === amountPaise || advance.recordedPaise === amountPaise;
}

/** Returns the advances that the unsaved payment `values` may repeat: equal amounts first, then newest. */
export function findDuplicateAdvances(records, { is_advance, vendor_id, amount_paise, date }) {
  if (!is_advance) return [];
  const payments = records.findRecords('payment', 'vendor_id', vendor_id);
  const isInWindow = createWindowPredicate(date);
  const matches = groupAdvances(payments.filter((payment) => payment.is_advance)).filter(
    (advance) => hasAdvanceAmount(advance, amount_paise) || isInWindow(advance),
  );
  return sortBy(matches, (advance) => hasAdvanceAmount(advance, amount_paise)).reverse();
}

// Recorded amounts are compared, so that a refund never turns two stored advances into duplicates.
function findUnconfirmedPair(advances, confirmedGroupSets) {
  for (let index = advances.length - 1; index > 0; index -= 1) {
    const later = advances[index];
    const isInWindow = createWindowPredicate(later.firstPayment.date);
    const groupSets = confirmedGroupSets.filter((ids) => ids.has(later.firstPayment.group_id));
    const earlier = advances
      .slice(0, index)
      .find(
        (advance) =>
          (advance.recordedPaise === later.recordedPaise || isInWindow(advance)) &&
          !groupSets.some((ids) => ids.has(advance.firstPayment.group_id)),
      );
    if (earlier) return [earlier, later];
  }
  return null;
}

const listUnconfirmedPairs = weakMapMemoize((paymentTable, confirmationTable) =>
  Array.from(
    buildIndex(paymentTable.findRecords('is_advance', true), 'vendor_id'),
    ([vendorId, payments]) => {
      const confirmedGroupSets = confirmationTable
        .findRecords('vendor_id', vendorId)
        .map(
          ({ payment_ids }) =>
            new Set(payment_ids.map((id) => paymentTable.getRecord(id)?.group_id)),
        );
      return {
        vendorId,
        advances: findUnconfirmedPair(groupAdvances(payments), confirmedGroupSets),
      };
    },
  ).filter(({ advances }) => advances),
);

/** Returns `{ vendorId, advances }` with each vendor's newest pair of duplicates that nobody has confirmed. */
export function listUnconfirmedDuplicates(records) {
  return listUnconfirmedPairs(
    records.getTable('payment'),
    records.getTable('advance_confirmation'),
  );
}
