// The records that a sequence of operations has written, over the records that it reads.

function getOrCreateMap(maps, key) {
  if (!maps.has(key)) maps.set(key, new Map());
  return maps.get(key);
}

function addToIndex(index, field, record) {
  if (record[field]) getOrCreateMap(index, record[field]).set(record.id, record);
}

export default class RecordOverlay {
  /** @param records Any object with `getRecord(entity, id)` and `findRecords(entity, field, value)`. */
  constructor(records) {
    this.records = records;
    this.writesByEntity = new Map();
    this.indexesByEntity = new Map();
  }

  getRecord(entity, id) {
    return this.writesByEntity.get(entity)?.get(id) ?? this.records.getRecord(entity, id);
  }

  findRecords(entity, field, value) {
    const writes = getOrCreateMap(this.writesByEntity, entity);
    const indexes = getOrCreateMap(this.indexesByEntity, entity);
    if (!indexes.has(field)) {
      const index = getOrCreateMap(indexes, field);
      for (const record of writes.values()) addToIndex(index, field, record);
    }
    return [
      ...this.records.findRecords(entity, field, value).filter(({ id }) => !writes.has(id)),
      ...(indexes.get(field).get(value)?.values() ?? []),
    ];
  }

  /** Adds `changedRecords`, or replaces their earlier versions. */
  writeRecords(changedRecords) {
    for (const record of changedRecords) {
      const writes = getOrCreateMap(this.writesByEntity, record.entity);
      const previous = writes.get(record.id);
      writes.set(record.id, record);
      this.indexesByEntity.get(record.entity)?.forEach((index, field) => {
        index.get(previous?.[field])?.delete(record.id);
        addToIndex(index, field, record);
      });
    }
  }

  /** Returns the last version of each written record. */
  listWrittenRecords() {
    return [...this.writesByEntity.values()].flatMap((writes) => [...writes.values()]);
  }
}
