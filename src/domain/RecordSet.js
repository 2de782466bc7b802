// An immutable snapshot of a wedding's records. Unchanged tables keep their identity.

import { accumulateRecord, copySums } from './ledgerSums';
import RecordTable, { buildIndex } from './RecordTable';

const EMPTY_TABLE = new RecordTable();

export default class RecordSet {
  constructor(tablesByEntity = {}, sums = copySums()) {
    this.tablesByEntity = tablesByEntity;
    this.sums = sums;
  }

  /** Returns the table of `entity`; use it as the input of a memoised selector. */
  getTable(entity) {
    return this.tablesByEntity[entity] ?? EMPTY_TABLE;
  }

  /** Returns the record that holds the wedding's name, date and budget, or null. */
  getWorkspace() {
    return this.listAll('workspace')[0] ?? null;
  }

  getRecord(entity, id) {
    return this.getTable(entity).getRecord(id);
  }

  listAll(entity) {
    return this.getTable(entity).listAll();
  }

  /** Returns the records of all entities, trashed ones included. */
  listEveryRecord() {
    return Object.values(this.tablesByEntity).flatMap((table) => table.listAll());
  }

  listActive(entity) {
    return this.getTable(entity).listActive();
  }

  findRecords(entity, field, value) {
    return this.getTable(entity).findRecords(field, value);
  }

  /** Returns a new snapshot in which `changedRecords` are added or replaced by id. */
  mergeRecords(changedRecords) {
    if (changedRecords.length === 0) return this;
    const tablesByEntity = { ...this.tablesByEntity };
    const sums = copySums(this.sums);
    const updateSums = (previous, record) => {
      if (previous) accumulateRecord(sums, previous, -1);
      accumulateRecord(sums, record, 1);
    };
    for (const [entity, entityRecords] of buildIndex(changedRecords, 'entity')) {
      tablesByEntity[entity] = this.getTable(entity).mergeRecords(entityRecords, updateSums);
    }
    return new RecordSet(tablesByEntity, sums);
  }

  /** Returns a new snapshot without the records that `removedRecords` name by entity and id. */
  removeRecords(removedRecords) {
    if (removedRecords.length === 0) return this;
    const tablesByEntity = { ...this.tablesByEntity };
    const sums = copySums(this.sums);
    for (const [entity, entityRecords] of buildIndex(removedRecords, 'entity')) {
      const recordsById = new Map(this.getTable(entity).recordsById);
      for (const { id } of entityRecords) {
        if (recordsById.has(id)) accumulateRecord(sums, recordsById.get(id), -1);
        recordsById.delete(id);
      }
      tablesByEntity[entity] = new RecordTable(recordsById);
    }
    return new RecordSet(tablesByEntity, sums);
  }
}
