// Finds the blocks that list a sheet's money a second time, such as totals by category or by person.

import sumBy from 'lodash/sumBy';
import { toMatchKey } from './cellText';
import { hasPossibleTotalLabel, listLabels } from './rowStructure';

const SEPARATOR_CODES = ['empty', 'header', 'total'];
const GROUP_FIELD_NAMES = ['category', 'payer', 'event', 'vendor'];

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

function hasOnlyLabels(block, labelKeys) {
  return block.rows.every((row) => {
    if (!getListedPaise(row)) return true;
    const labels = listLabels(row.cells);
    return labels.length === 1 && labelKeys.has(toMatchKey(labels[0]));
  });
}

// A category is a group only beside a title; on its own, it is the title.
function listGroupLabels({ values }) {
  const title = values?.description ?? values?.name;
  return title ? GROUP_FIELD_NAMES.map((fieldName) => toMatchKey(values[fieldName] ?? '')) : [];
}

/**
 * Returns the Set of rows in each undated block that has a total, and either adds up to the rows
 * above or has only their categories, payers, events or vendors, one to a row.
 */
export function findSummaryBlockRows(rows) {
  if (!rows.some(({ skipReason }) => skipReason?.code === 'total')) return new Set();

  const summaryBlocks = [];
  const earlierLabels = new Set();
  let earlierPaise = 0;
  for (const block of splitIntoBlocks(rows)) {
    const blockPaise = sumBy(block.rows, getListedPaise);
    const isUndated = block.rows.every(({ values }) => !values?.date);
    const isRepeat = blockPaise === earlierPaise || hasOnlyLabels(block, earlierLabels);
    if (block.hasTotal && isUndated && blockPaise !== 0 && isRepeat) {
      summaryBlocks.push(block);
    } else {
      earlierPaise += blockPaise;
      for (const label of block.rows.flatMap(listGroupLabels)) earlierLabels.add(label);
    }
  }
  return new Set(summaryBlocks.flatMap((block) => block.rows));
}
