// A synchronous view of the records loaded so far, which notes every read that it cannot answer.

import chunk from 'lodash/chunk';
import { getRecordKey } from '../../../src/domain/ids';
import { getReferencedEntities, listReferences } from '../../../src/domain/integrity/references';
import { getLookupKey, listLookupKeys } from '../recordDocuments';

// Firestore's limit for `array-contains-any`.
const MAX_KEYS_PER_QUERY = 30;

export default class RecordCache {
  /** @param scope The WorkspaceTransaction that loads the records. */
  constructor(scope) {
    this.scope = scope;
    this.recordsByKey = new Map();
    this.recordsByLookupKey = new Map();
    this.missedKeys = new Set();
    this.missedLookupKeys = new Set();
    this.prefetchKeys = new Set();
  }

  getRecord(entity, id) {
    const key = getRecordKey({ entity, id });
    if (!this.recordsByKey.has(key)) this.missedKeys.add(key);
    return this.recordsByKey.get(key) ?? null;
  }

  findRecords(entity, field, value) {
    const referencedEntity = getReferencedEntities(entity)[field];
    // No stored record references one that is not stored, so a new record needs no query.
    if (!value || (referencedEntity && !this.getRecord(referencedEntity, value))) return [];
    const lookupKey = getLookupKey(entity, field, value);
    if (!this.recordsByLookupKey.has(lookupKey)) this.missedLookupKeys.add(lookupKey);
    return this.recordsByLookupKey.get(lookupKey) ?? [];
  }

  /**
   * Adds `record` and what it references to the next load. An operation stops at its first missing
   * record, so without this each reference would cost a round trip.
   */
  prefetchRecord(record) {
    for (const target of [record, ...listReferences(record)])
      this.prefetchKeys.add(getRecordKey(target));
  }

  /** Calls the pure `compute`, loading what it missed, until it misses nothing. Returns its result. */
  async computeWithLoadedRecords(compute) {
    let result;
    do {
      await this.loadMisses();
      result = compute();
    } while (this.missedKeys.size > 0 || this.missedLookupKeys.size > 0);
    return result;
  }

  async loadMisses() {
    const keys = [...new Set([...this.missedKeys, ...this.prefetchKeys])];
    const lookupKeyChunks = chunk([...this.missedLookupKeys], MAX_KEYS_PER_QUERY);
    for (const set of [this.missedKeys, this.missedLookupKeys, this.prefetchKeys]) set.clear();
    await Promise.all([
      this.loadByKeys(keys.filter((key) => !this.recordsByKey.has(key))),
      ...lookupKeyChunks.map((lookupKeys) => this.loadByLookupKeys(lookupKeys)),
    ]);
  }

  async loadByKeys(keys) {
    const records = await this.scope.readRecords(keys);
    records.forEach((record, index) => {
      this.recordsByKey.set(keys[index], record);
      if (record) this.prefetchRecord(record);
    });
  }

  async loadByLookupKeys(lookupKeys) {
    const records = await this.scope.findRecordsByLookupKeys(lookupKeys);
    for (const lookupKey of lookupKeys) this.recordsByLookupKey.set(lookupKey, []);
    for (const record of records) {
      this.recordsByKey.set(getRecordKey(record), record);
      this.prefetchRecord(record);
      for (const lookupKey of listLookupKeys(record)) {
        if (lookupKeys.includes(lookupKey)) this.recordsByLookupKey.get(lookupKey).push(record);
      }
    }
  }
}
