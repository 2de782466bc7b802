// The working state of one operation: the records it has written, over the records it reads.

import { deriveId, getRecordKey } from './ids';
import { OperationRejection } from './rejection';

export default class Draft {
  /**
   * @param records Any object with `getRecord(entity, id)` and `findRecords(entity, field, value)`.
   * @param rulesByEntity The entity modules, whose `afterSave` derives linked records.
   * @param context `{ operationId, workspaceId, access, at, today, lastCashSeq }`
   */
  constructor(records, rulesByEntity, context) {
    this.records = records;
    this.rulesByEntity = rulesByEntity;
    this.context = context;
    this.writesByKey = new Map();
    this.derivedCounts = new Map();
    this.lastCashSeq = context.lastCashSeq;
  }

  getRecord(entity, id) {
    return (
      this.writesByKey.get(getRecordKey({ entity, id }))?.after ??
      this.records.getRecord(entity, id)
    );
  }

  /** Like `getRecord`, but rejects with `not_found`. */
  requireRecord(entity, id) {
    const record = this.getRecord(entity, id);
    if (!record) throw new OperationRejection('not_found', { entity, id });
    return record;
  }

  findRecords(entity, field, value) {
    const unchanged = this.records
      .findRecords(entity, field, value)
      .filter((record) => !this.writesByKey.has(getRecordKey(record)));
    const written = this.listWrites()
      .map(({ after }) => after)
      .filter((record) => record.entity === entity && record[field] === value);
    return [...unchanged, ...written];
  }

  /** Returns `{ before, after }` for each written record, in order of first write. */
  listWrites() {
    return [...this.writesByKey.values()];
  }

  /** Returns the id of this operation's next derived record of `entity`. */
  allocateId(entity) {
    const index = this.derivedCounts.get(entity) ?? 0;
    this.derivedCounts.set(entity, index + 1);
    return deriveId(this.context.operationId, `${entity}/${index}`);
  }

  allocateCashSeq() {
    this.lastCashSeq += 1;
    return this.lastCashSeq;
  }

  /** Creates a record. Without `fields.id`, the id is derived from the operation's id. */
  createRecord(entity, fields, options) {
    const id = fields.id ?? this.allocateId(entity);
    if (this.getRecord(entity, id)) throw new OperationRejection('already_exists', { entity, id });
    const { workspaceId, access, at } = this.context;
    const metadata = {
      id,
      entity,
      workspace_id: workspaceId,
      created_by: access.userId,
      created_at: at,
      updated_at: at,
    };
    return this.saveRecord(
      { ...this.rulesByEntity[entity].derivedDefaults, ...fields, ...metadata },
      null,
      options,
    );
  }

  /** Merges `fields` into the current version of `record`. */
  updateRecord(record, fields, options) {
    const previous = this.getRecord(record.entity, record.id);
    const updatedAt = previous.updated_at > this.context.at ? previous.updated_at : this.context.at;
    return this.saveRecord({ ...previous, ...fields, updated_at: updatedAt }, previous, options);
  }

  /** Like `updateRecord`, but writes nothing when `record` already holds `fields`. */
  updateRecordIfChanged(record, fields) {
    const isChanged = Object.entries(fields).some(([field, value]) => record[field] !== value);
    return isChanged ? this.updateRecord(record, fields) : record;
  }

  /** Sets derived fields on the current version of `record` without running `afterSave` again. */
  setDerivedFields(record, fields) {
    this.writeRecord({ ...this.getRecord(record.entity, record.id), ...fields });
    return this.getRecord(record.entity, record.id);
  }

  saveRecord(record, previous, options = {}) {
    this.writeRecord(record);
    this.rulesByEntity[record.entity].afterSave?.(this, record, previous, options);
    return this.getRecord(record.entity, record.id);
  }

  writeRecord(record) {
    const before = this.records.getRecord(record.entity, record.id);
    this.writesByKey.set(getRecordKey(record), { before, after: record });
  }
}
