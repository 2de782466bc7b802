// Copies a vertically merged cell to every row that it spans. An amount is never copied.

import { isBlankCell } from './cellText';
import { parseGiftText } from './giftText';
import { FIELDS_BY_KIND } from './importFields';

function isCopyable(field, cell) {
  if (!field || field.type === 'amount' || isBlankCell(cell)) return false;
  return !field.allowsAmount || parseGiftText(String(cell)).cashPaise === null;
}

// An unlabelled subtotal can lie inside a merged event or date, and must not become an entry.
function isBareAmount(ownCells, filledCells, { description, amount }) {
  if (description === undefined || !isBlankCell(filledCells[description])) return false;
  return ownCells.every((cell, index) => index === amount || isBlankCell(cell));
}

/** Returns the rows of a sheet with the merged cells of its mapped columns filled in. */
export function fillMergedCells({ rows, mergedRanges = [] }, { kind, headerIndex, mapping }) {
  if (mergedRanges.length === 0) return rows;
  const fieldsByColumn = new Map(
    Object.entries(mapping).map(([name, index]) => [index, FIELDS_BY_KIND[kind][name]]),
  );
  const filledRows = rows.map((cells) => [...cells]);
  for (const { columnIndex, firstRowIndex, lastRowIndex } of mergedRanges) {
    const cell = rows[firstRowIndex]?.[columnIndex];
    if (firstRowIndex <= headerIndex || !isCopyable(fieldsByColumn.get(columnIndex), cell))
      continue;
    for (const cells of filledRows.slice(firstRowIndex, lastRowIndex + 1))
      cells[columnIndex] = cell;
  }
  return filledRows.map((cells, index) =>
    isBareAmount(rows[index], cells, mapping) ? rows[index] : cells,
  );
}
