// What a replica shows while operations are queued and the server's records arrive.

import { randomUUID } from 'node:crypto';
import { createMemoryKeyValueStorage } from '../../../../dev/memoryKeyValueStorage';
import { fillRecordDefaults } from '../../../../dev/recordDefaults';
import { storeReplica } from '../../../../dev/storeReplica';
import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { getCashPaise, getSpendPaise } from '../../../domain/__tests__/support/queries';
import { buildCreateChange, buildOperation, buildUpdateChange } from '../../../domain/operations';
import { buildEnqueueCommit, buildResultCommit } from '../operationQueue';
import { openReplica } from '../replica';

let server, expense, replica;

// Before each test: a vendor and a ₹12,000 cash expense.
beforeEach(async () => {
  server = createWeddingBuilder();
  server.createRecord('vendor');
  expense = server.createRecord('expense', { amount_paise: 12_000_00, mode: 'cash' });
  const keyValueStorage = createMemoryKeyValueStorage();
  replica = await openReplica(keyValueStorage, await storeReplica(keyValueStorage, server));
});

function enqueueChange(change) {
  const operation = buildOperation(change);
  return replica.saveCommit((state) => buildEnqueueCommit(state, operation, { id: randomUUID() }));
}

function buildCreation(entity, values) {
  return buildCreateChange(entity, randomUUID(), fillRecordDefaults(server, entity, values));
}

function receiveChange(change) {
  return replica.saveCommit(() => ({ records: server.submitOperation(buildOperation(change)) }));
}

test("a queued bill draws on another member's payment once it arrives", async () => {
  const [vendor] = server.records.listAll('vendor');
  const bill = { amount_paise: 30_000_00, vendor_id: vendor.id, is_on_account: true };
  await enqueueChange(buildCreation('expense', bill));
  await receiveChange(buildCreation('payment', { amount_paise: 10_000_00 }));

  expect(getSpendPaise(replica.getState())).toBe(42_000_00);
});

test("a queued cash entry is sequenced after another member's", async () => {
  const change = buildCreation('cash_entry');
  await enqueueChange(change);
  await receiveChange(buildCreation('cash_entry'));

  expect(replica.getState().records.getRecord('cash_entry', change.id).seq).toBe(3);
});

test('a queued operation is not computed again when an unrelated record arrives', async () => {
  const { changedRecords } = await enqueueChange(buildCreation('gift'));
  await receiveChange(buildCreation('task'));

  expect(replica.getState().pendingRecords[0]).toBe(changedRecords[0]);
});

test('a rejected edit is rolled back with the cash entries that it derived', async () => {
  await enqueueChange(buildUpdateChange(expense, { amount_paise: 5_000_00 }));
  const results = [{ rejection: { code: 'plan_lapsed', details: {} } }];
  await replica.saveCommit(({ syncOps }) => buildResultCommit(syncOps, { results }));

  expect(replica.getState().records.listEveryRecord()).toEqual(server.records.listEveryRecord());
  expect(getCashPaise(replica.getState())).toBe(-12_000_00);
});
