// Finds the blocks that list a sheet's money a second time, such as totals by category or by person.

import sumBy from 'lodash/sumBy';
import { hasPossibleTotalLabel } from './rowStructure';

const SEPARATOR_CODES = ['empty', 'header', 'total'];

function splitIntoBlocks(rows) {
  const blocks = [];
  let isAfterSeparator = true;
  for (const row of rows) {
    const code = row.skipReason?.code;
    const isSeparator = SEPARATOR_CODES.includes(code);
    if (isAfterSeparator && !isSeparator) blocks.push({ rows: [], hasTotal: false });
    if (!isSeparator) blocks.at(-1).rows.push(row);
    if (code === 'total' && blocks.length > 0) blocks.at(-1).hasTotal = true;
    isAfterSeparator = isSeparator;
  }
  return blocks;
}

// A spreadsheet's own sum includes unpaid rows, so this is the amount as written, not as spent.
function getListedPaise({ values, cells, skipReason }) {
  if (!values || skipReason?.code === 'amountOnly' || hasPossibleTotalLabel(cells)) return 0;
  return (values.amount ?? values.contract)?.paise ?? 0;
}

/** Returns the Set of rows in each undated block that has a total and adds up to the rows above. */
export function findSummaryBlockRows(rows) {
  if (!rows.some(({ skipReason }) => skipReason?.code === 'total')) return new Set();

  const summaryBlocks = [];
  let earlierPaise = 0;
  for (const block of splitIntoBlocks(rows)) {
    const blockPaise = sumBy(block.rows, getListedPaise);
    const isUndated = block.rows.every(({ values }) => !values?.date);
    if (block.hasTotal && isUndated && blockPaise !== 0 && blockPaise === earlierPaise)
      summaryBlocks.push(block);
    else earlierPaise += blockPaise;
  }
  return new Set(summaryBlocks.flatMap((block) => block.rows));
}
