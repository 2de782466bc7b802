// Finds the reason that a vendor starts unticked.

import { getOpenPaise } from './vendorInstalments';

const PAYMENT_DENIAL = /\b(unpaid|not (yet )?(paid|given)|advance (pending|due))\b|नहीं/i;

function findStatusRow(instalments, { isSummed }) {
  return instalments.find((row) => {
    const { status, advance } = row;
    if (status?.state === 'void') return true;
    if (!(advance?.paise > 0) || !['unpaid', 'unclear'].includes(status?.state)) return false;
    // A bare "Pending" is about the open part of a row that has its own amount or a balance.
    const hasOpenPart =
      row.balance?.paise > 0 || ((isSummed || instalments.length === 1) && getOpenPaise(row) > 0);
    return !hasOpenPart || PAYMENT_DENIAL.test(status.text);
  });
}

function hasUncertainPayments(instalments, { isSummed }, { isPaidCumulative }) {
  if (instalments.some(({ isRepeat }) => isRepeat)) return true;
  const paymentCount = instalments.filter(({ advance }) => advance?.paise > 0).length;
  return isPaidCumulative && !isSummed && paymentCount > 1;
}

/** Returns the warning of a vendor's rows, or null. `contract` is the result of `resolveContract`. */
export function findVendorWarning(instalments, contract, { balancePaise, sheetFacts }) {
  const { unreadRowNumber } = instalments[0];
  if (unreadRowNumber) return { code: 'unreadRow', rowNumber: unreadRowNumber };
  const statusRow = findStatusRow(instalments, contract);
  if (statusRow) return { code: 'status', title: statusRow.status.text };
  if (contract.isUncertain) return { code: 'uncertainContract' };

  const { statedBalancePaise } = contract;
  const hasBalance = statedBalancePaise !== undefined;
  const isConfirmed = hasBalance && Math.max(0, statedBalancePaise) === balancePaise;
  const otherPayment = instalments.find((values) => values.otherPayment)?.otherPayment;
  const isPaidInFull = contract.contractPaise > 0 && balancePaise === 0;
  // A balance that equals another payment may be the figure from before that payment.
  if (otherPayment && !isPaidInFull && (!isConfirmed || otherPayment.paise === balancePaise))
    return { code: 'otherPayment', ...otherPayment };
  if (isConfirmed) return null;
  if (hasUncertainPayments(instalments, contract, sheetFacts)) return { code: 'uncertainPayments' };
  return hasBalance ? { code: 'balanceMismatch', paise: balancePaise } : null;
}
