// Validation of records and audit entries that were stored elsewhere.

import * as fc from 'fast-check';
import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { captureRejection } from '../../__tests__/support/queries';
import { buildRandomWedding, commandsArbitrary } from '../../__tests__/support/randomWedding';
import { parseStoredAuditEntry, parseStoredRecord } from '../storedRecord';

const wedding = createWeddingBuilder();
const task = wedding.createRecord('task');
const payment = wedding.createRecord('payment');
const paymentEntry = wedding.auditEntries.at(-1);
const reversal = wedding.reverseEntry(payment);

test('every record and audit entry that operations write parses to itself', () => {
  const property = fc.property(commandsArbitrary, (commands) => {
    const { records, auditEntries } = buildRandomWedding(commands);
    expect(records.listEveryRecord().map(parseStoredRecord)).toEqual(records.listEveryRecord());
    expect(auditEntries.map(parseStoredAuditEntry)).toEqual(auditEntries);
  });
  fc.assert(property, { seed: 1, numRuns: 40 });
});

test('unknown fields are dropped', () => {
  expect(parseStoredRecord({ ...payment, role: 'admin' })).toEqual(payment);
});

test.each([
  ['an unknown entity', 'entity', { ...payment, entity: 'member' }],
  ['an id that is a path', 'id', { ...payment, id: '../members/a' }],
  ['a fraction of a paisa', 'amount_paise', { ...payment, amount_paise: 100.5 }],
  ['a negative amount', 'amount_paise', { ...payment, amount_paise: -100 }],
  ['a positive reversal amount', 'amount_paise', { ...reversal, amount_paise: 100 }],
  ['a malformed time', 'updated_at', { ...payment, updated_at: 'yesterday' }],
  ['a missing derived field', 'cash_entry_id', { ...payment, cash_entry_id: undefined }],
])('a record with %s is rejected for the field %s', (_, field, record) => {
  const rejection = captureRejection(() => parseStoredRecord(record));
  expect(rejection).toMatchObject({ code: 'invalid_record', field });
});

describe.each([parseStoredRecord, parseStoredAuditEntry])('%p', (parseItem) => {
  test.each([[null], ['text'], [7], [[]]])('rejects the value %j', (value) => {
    expect(captureRejection(() => parseItem(value))).toMatchObject({ code: 'invalid_record' });
  });
});

test.each([
  ['an unknown action', 'action', { action: 'erase' }],
  ['a version of another entity', 'entity', { after: task }],
  ['the id of another record', 'entity_id', { entity_id: task.id }],
  ['versions of two records', 'before', { before: reversal }],
])('an audit entry with %s is rejected for the field %s', (_, field, fields) => {
  const rejection = captureRejection(() => parseStoredAuditEntry({ ...paymentEntry, ...fields }));
  expect(rejection).toMatchObject({ code: 'invalid_record', entity: 'audit_entry', field });
});
