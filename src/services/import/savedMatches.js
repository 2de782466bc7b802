// Pairs the rows of a file with the saved records that they repeat.

function groupRowsByKey(candidates, getKey) {
  const rowsByKey = new Map();
  for (const { row, entry } of candidates) {
    const key = getKey(entry);
    if (key === null) continue;
    if (rowsByKey.has(key)) rowsByKey.get(key).push(row);
    else rowsByKey.set(key, [row]);
  }
  return rowsByKey;
}

/**
 * Returns a Map from each matched row to its saved entry. A saved record accounts for one row, so two
 * equal fares in a file survive a resumed import. A row with refunds that matches nothing is tried
 * again as each of its `earlierEntries`, since an older copy of the file may have been imported.
 */
export function matchSavedEntries(rows, savedEntries, duplicateKeys) {
  const matchesByRow = new Map();
  const matchedSources = new Set();

  function matchByKey(candidates, getKey) {
    const rowsByKey = groupRowsByKey(candidates, getKey);
    if (rowsByKey.size === 0) return;
    for (const savedEntry of savedEntries) {
      const keyRows = rowsByKey.get(getKey(savedEntry));
      if (!keyRows) continue;
      const sources = savedEntry.sourceRecords ?? [savedEntry];
      if (sources.some((source) => matchedSources.has(source))) continue;
      while (matchesByRow.has(keyRows[0])) keyRows.shift();
      if (keyRows.length === 0) continue;
      matchesByRow.set(keyRows.shift(), savedEntry);
      for (const source of sources) matchedSources.add(source);
    }
  }

  const currentCandidates = rows
    .filter(({ entry }) => entry)
    .map((row) => ({ row, entry: row.entry }));
  const earlierCandidates = rows
    .filter(({ earlierEntries }) => earlierEntries)
    .flatMap((row) => row.earlierEntries.map((entry) => ({ row, entry })));
  for (const candidates of [currentCandidates, earlierCandidates])
    for (const getKey of duplicateKeys) matchByKey(candidates, getKey);
  return matchesByRow;
}
