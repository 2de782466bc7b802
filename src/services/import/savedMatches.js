// Pairs the rows of a file with the saved records that they repeat.

function listCurrentEntries({ entry }) {
  return entry ? [entry] : [];
}

/**
 * Returns a Map from each matched row to its saved entry. A saved record accounts for one row, so two
 * equal fares in a file survive a resumed import. A row with refunds that matches nothing is tried
 * again as each of its `earlierEntries`, since an older copy of the file may have been imported.
 */
export function matchSavedEntries(rows, savedEntries, duplicateKeys) {
  const matchesByRow = new Map();
  const matchedSources = new Set();

  function matchByKey(listEntries, getKey) {
    const rowsByKey = new Map();
    for (const row of rows.filter((candidate) => !matchesByRow.has(candidate))) {
      for (const key of listEntries(row).map(getKey)) {
        if (rowsByKey.has(key)) rowsByKey.get(key).push(row);
        else if (key !== null) rowsByKey.set(key, [row]);
      }
    }
    if (rowsByKey.size === 0) return;
    for (const savedEntry of savedEntries) {
      const sources = savedEntry.sourceRecords ?? [savedEntry];
      if (sources.some((source) => matchedSources.has(source))) continue;
      const candidates = rowsByKey.get(getKey(savedEntry)) ?? [];
      while (matchesByRow.has(candidates[0])) candidates.shift();
      if (candidates.length === 0) continue;
      matchesByRow.set(candidates.shift(), savedEntry);
      for (const source of sources) matchedSources.add(source);
    }
  }

  for (const listEntries of [listCurrentEntries, (row) => row.earlierEntries ?? []])
    for (const getKey of duplicateKeys) matchByKey(listEntries, getKey);
  return matchesByRow;
}
