// Selects the newest few of many records without sorting them all.

function isNewer(first, second) {
  return first.date === second.date
    ? first.created_at > second.created_at
    : first.date > second.date;
}

/** Returns the `count` newest of `records` by `date`, then `created_at`, newest first. */
export function selectNewest(records, count) {
  const newestRecords = [];
  for (const record of records) {
    const index = newestRecords.findLastIndex((other) => !isNewer(record, other)) + 1;
    if (index < count) newestRecords.splice(index, 0, record);
    if (newestRecords.length > count) newestRecords.pop();
  }
  return newestRecords;
}
