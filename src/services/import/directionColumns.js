// Tells a column of debits and credits from a column of debit and credit cards, by its values.

import { includesPhrase } from './cellText';
import { findMode, isBankMark, isIncomeLabel, parseDirection } from './directionCells';
import { scoreHeader, toHeaderKey } from './headerNames';
import { FIELDS_BY_KIND } from './importFields';

const { amount, category, description, mode, note, status } = FIELDS_BY_KIND.expense;
const CARD_TYPE = /^(credit|debit)$/i;

function hasHeaderOf(field, { header }) {
  return scoreHeader(toHeaderKey(header), field) > 0;
}

function hasTypeHeader({ header }) {
  return ['type', 'प्रकार'].some((phrase) => includesPhrase(toHeaderKey(header), phrase));
}

/** Returns whether "Credit" and "Debit" in `column` are cards, as they are beside "Cash". */
export function isCardColumn(column) {
  const marks = column.samples.filter(parseDirection);
  if (marks.length === 0 || !marks.every((cell) => CARD_TYPE.test(cell))) return false;
  if (hasHeaderOf(mode, column) && !hasTypeHeader(column)) return true;
  return column.samples.some((cell) => ['cash', 'upi'].includes(findMode(cell)));
}

// A family's "Deposit" is money paid to a vendor, unless the column also has other credits or debits.
function isPaymentStageColumn({ samples }) {
  const hasDeposit = samples.some((cell) => /^deposit$/i.test(cell));
  return hasDeposit && !samples.some((cell) => isBankMark(cell) || isIncomeLabel(cell));
}

/** Returns whether `column` says which way money moved. Banks head it "Type", or not at all. */
export function isDirectionColumn(column) {
  const { samples } = column;
  const directions = samples.map(parseDirection).filter(Boolean);
  if (directions.length === 0 || isCardColumn(column) || isPaymentStageColumn(column)) return false;
  if (hasHeaderOf(status, column) && !samples.some(isIncomeLabel)) return false;
  const hasMostlyMarks = directions.length > samples.length / 2;
  const hasBothDirections = directions.includes('credit') && directions.includes('debit');
  // "Payment" is also an ordinary description, and "Received" an ordinary status or note.
  if ([amount, category, description, note, status].some((field) => hasHeaderOf(field, column)))
    return hasMostlyMarks && hasBothDirections;
  if (hasTypeHeader(column)) return hasMostlyMarks || samples.some(isIncomeLabel);
  // "Received" under "Delivery" and "Return" under "Trip" are not about money.
  return hasMostlyMarks && (hasBothDirections || samples.some(isBankMark));
}
