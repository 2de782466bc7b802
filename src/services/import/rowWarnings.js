// Finds the rows that start unticked: likely duplicates and possible totals.

import { hasPossibleTotalLabel } from './rowStructure';

// Each saved record accounts for one row, so two equal fares in a file survive a resumed import.
function matchExistingRecords(rows, existingEntries, duplicateKeys) {
  const matchesByRow = new Map();
  const unmatchedEntries = new Set(existingEntries);
  for (const getKey of duplicateKeys) {
    const rowsByKey = new Map();
    for (const row of rows) {
      const key = matchesByRow.has(row) ? null : getKey(row.entry);
      if (rowsByKey.has(key)) rowsByKey.get(key).push(row);
      else if (key !== null) rowsByKey.set(key, [row]);
    }
    if (rowsByKey.size === 0) continue;
    for (const existingEntry of unmatchedEntries) {
      const row = rowsByKey.get(getKey(existingEntry))?.shift();
      if (!row) continue;
      matchesByRow.set(row, existingEntry);
      unmatchedEntries.delete(existingEntry);
    }
  }
  return matchesByRow;
}

/** Returns the importable `rows` with the `warning` of each, which is null for an ordinary row. */
export function addRowWarnings(rows, records, { listExistingEntries, duplicateKeys }) {
  const matchesByRow = matchExistingRecords(rows, listExistingEntries(records), duplicateKeys);
  const rowNumbersByContent = new Map();

  function findWarning(row) {
    const content = row.cells.join('\t').toLowerCase();
    const rowNumber = rowNumbersByContent.get(content);
    if (!rowNumber) rowNumbersByContent.set(content, row.rowNumber);

    if (matchesByRow.has(row)) {
      const { title } = matchesByRow.get(row);
      return title === row.entry.title ? { code: 'duplicate' } : { code: 'similar', title };
    }
    if (rowNumber) return { code: 'repeatedRow', rowNumber };
    if (hasPossibleTotalLabel(row.cells)) return { code: 'possibleTotal' };
    return row.warning ?? null;
  }

  return rows.map((row) => ({ ...row, warning: findWarning(row) }));
}
