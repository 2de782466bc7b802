// The immutable records of one entity, with lazily built field indexes.

const NO_RECORDS = Object.freeze([]);
// Above this many changed records, rebuilding an index is cheaper than copying its buckets.
const MAX_INDEX_UPDATE_COUNT = 50;

/** Returns a Map from each truthy value of `field` to the `records` that hold it. */
export function buildIndex(records, field) {
  const index = new Map();
  for (const record of records) {
    const bucket = index.get(record[field]);
    if (bucket) bucket.push(record);
    else if (record[field]) index.set(record[field], [record]);
  }
  return index;
}

function updateIndex(index, field, previous, record) {
  if (previous?.[field]) {
    const remaining = index.get(previous[field]).filter((other) => other !== previous);
    index.set(previous[field], remaining);
  }
  if (record[field]) index.set(record[field], [...(index.get(record[field]) ?? []), record]);
}

export default class RecordTable {
  constructor(recordsById = new Map(), indexesByField = new Map()) {
    this.recordsById = recordsById;
    this.indexesByField = indexesByField;
  }

  get size() {
    return this.recordsById.size;
  }

  /** Returns the record with `id`, or null. */
  getRecord(id) {
    return this.recordsById.get(id) ?? null;
  }

  /** Returns every record, trashed ones included. The array is shared: do not mutate it. */
  listAll() {
    this.allRecords ??= Array.from(this.recordsById.values());
    return this.allRecords;
  }

  /** Returns the untrashed records. The array is shared: do not mutate it. */
  listActive() {
    this.activeRecords ??= this.listAll().filter((record) => !record.deleted_at);
    return this.activeRecords;
  }

  /** Returns the records, trashed ones included, whose `field` equals the truthy `value`. */
  findRecords(field, value) {
    if (!this.indexesByField.has(field))
      this.indexesByField.set(field, buildIndex(this.listAll(), field));
    return this.indexesByField.get(field).get(value) ?? NO_RECORDS;
  }

  /**
   * Returns a new table in which `changedRecords` are added or replaced by id. Calls
   * `onMerge(previous, record)` for each; `previous` is undefined for a new id.
   */
  mergeRecords(changedRecords, onMerge) {
    const recordsById = new Map(this.recordsById);
    const retainedIndexes =
      changedRecords.length <= MAX_INDEX_UPDATE_COUNT ? [...this.indexesByField] : [];
    const indexes = retainedIndexes.map(([field, index]) => [field, new Map(index)]);
    for (const record of changedRecords) {
      const previous = recordsById.get(record.id);
      for (const [field, index] of indexes) updateIndex(index, field, previous, record);
      recordsById.set(record.id, record);
      onMerge(previous, record);
    }
    return new RecordTable(recordsById, new Map(indexes));
  }
}
