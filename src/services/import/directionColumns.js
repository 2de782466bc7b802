// Tells a column of debits and credits from a column of debit and credit cards, by its values.

import { includesPhrase } from './cellText';
import { findMode, isIncomeLabel, parseDirection } from './directionCells';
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

/** Returns whether `column` says which way money moved. Banks head it "Type", or not at all. */
export function isDirectionColumn(column) {
  const directions = column.samples.map(parseDirection).filter(Boolean);
  if (directions.length === 0 || isCardColumn(column)) return false;
  if (hasHeaderOf(status, column) && !column.samples.some(isIncomeLabel)) return false;
  const hasMostlyMarks = directions.length > column.samples.length / 2;
  // "Payment" is also an ordinary description, and "Received" an ordinary status or note.
  if ([amount, category, description, note, status].some((field) => hasHeaderOf(field, column)))
    return hasMostlyMarks && directions.includes('credit') && directions.includes('debit');
  return hasMostlyMarks || (hasTypeHeader(column) && column.samples.some(isIncomeLabel));
}
