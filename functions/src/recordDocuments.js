// Converts between records and their documents in the `records` collection, keyed by `getRecordKey`.

const LOOKUP_FIELD_PATTERN = /_(id|key)$/;

/** Returns the key that finds the records of `entity` whose `field` equals `value`. */
export function getLookupKey(entity, field, value) {
  if (!LOOKUP_FIELD_PATTERN.test(field))
    throw new Error(`Field ${entity}.${field} has no lookup key`);
  return `${entity}/${field}/${value}`;
}

/** Returns the lookup keys of `record`. One array index on them serves every query by reference. */
export function listLookupKeys({ workspace_id, ...record }) {
  return Object.keys(record)
    .filter((field) => LOOKUP_FIELD_PATTERN.test(field) && record[field])
    .map((field) => getLookupKey(record.entity, field, record[field]));
}

/** Returns the document that stores `record`. */
export function toRecordDocument(record, serverSeq) {
  return { ...record, server_seq: serverSeq, lookup_keys: listLookupKeys(record) };
}

/** Returns the record that a document stores. */
export function toRecord({ server_seq, lookup_keys, ...record }) {
  return record;
}
