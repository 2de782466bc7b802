// Finds the rows that start unticked: likely duplicates, possible totals and unreadable text.

import { getRowContent, hasPossibleTotalLabel, isSummaryLabel } from './rowStructure';
import { matchSavedEntries } from './savedMatches';
import { findSummaryBlockRows } from './summaryBlocks';

function isSavedBeforeRefund(row, savedEntry) {
  if (!savedEntry || !row.earlierEntries || savedEntry.isRefunded) return false;
  return savedEntry.amountPaise !== row.entry?.amountPaise;
}

function findSavedWarning(row, savedEntry) {
  if (!savedEntry) return null;
  const { title, amountPaise } = savedEntry;
  if (isSavedBeforeRefund(row, savedEntry))
    return { code: 'savedBeforeRefund', paise: amountPaise };
  return title === row.entry.title ? { code: 'duplicate' } : { code: 'similar', title };
}

function findTotalWarning({ cells, entry, isBelowTotal }) {
  const isSummary = (isBelowTotal || !entry.hasOwnDate) && isSummaryLabel(entry.title);
  if (isSummary || hasPossibleTotalLabel(cells)) return { code: 'possibleTotal' };
  return isBelowTotal && !entry.hasOwnDate ? { code: 'belowTotal' } : null;
}

/**
 * Returns `rows` with the `warning` of each importable one, which is null for an ordinary row. The
 * `skipReason` of a row that is reversed in the file says so when the row is still saved.
 */
export function addRowWarnings(rows, records, { listExistingEntries, duplicateKeys }) {
  const matchesByRow = matchSavedEntries(rows, listExistingEntries(records), duplicateKeys);
  const summaryBlockRows = findSummaryBlockRows(rows);
  const rowNumbersByContent = new Map();

  function findRepeatWarning(row) {
    const content = getRowContent(row.cells);
    const rowNumber = rowNumbersByContent.get(content);
    if (!rowNumber) rowNumbersByContent.set(content, row.rowNumber);
    return rowNumber && { code: 'repeatedRow', rowNumber };
  }

  return rows.map((row) => {
    const savedEntry = matchesByRow.get(row);
    if (row.skipReason)
      return isSavedBeforeRefund(row, savedEntry)
        ? { ...row, skipReason: { ...row.skipReason, code: 'savedBeforeReversal' } }
        : row;
    const warnings = [
      findSavedWarning(row, savedEntry),
      row.hasLostLetters && { code: 'lostLetters' },
      summaryBlockRows.has(row) && { code: 'summaryBlock' },
      findRepeatWarning(row),
      findTotalWarning(row),
      row.warning,
    ];
    return { ...row, warning: warnings.find(Boolean) ?? null };
  });
}
