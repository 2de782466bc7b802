// What a replica shows while operations are queued and the server's records arrive.

import { randomUUID } from 'node:crypto';
import { createMemoryKeyValueStorage } from '../../../../dev/memoryKeyValueStorage';
import { fillRecordDefaults } from '../../../../dev/recordDefaults';
import { storeReplica } from '../../../../dev/storeReplica';
import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { getCashPaise, getSpendPaise } from '../../../domain/__tests__/support/queries';
import {
  buildCreateChange,
  buildOperation,
  buildReverseChange,
  buildUpdateChange,
} from '../../../domain/operations';
import { buildEnqueueCommit, buildResendCommit, buildResultCommit } from '../operationQueue';
import { openReplica } from '../replica';

const BOUGHT = { bought: true, actual_paise: 16_000_00 };

let server, expense, replica;

// Before each test: a vendor, a shopping list and a ₹12,000 cash expense.
beforeEach(async () => {
  server = createWeddingBuilder();
  server.createRecord('vendor');
  server.createRecord('shopping_list');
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

function rejectQueue() {
  const rejection = { code: 'plan_lapsed', details: {} };
  return replica.saveCommit(({ syncOps }) =>
    buildResultCommit(syncOps, { results: syncOps.map(() => ({ rejection })) }),
  );
}

async function resendQueue() {
  for (const { id } of replica.getState().syncOps)
    await replica.saveCommit((state) => buildResendCommit(state, id));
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
  await rejectQueue();

  expect(replica.getState().records.listEveryRecord()).toEqual(server.records.listEveryRecord());
  expect(getCashPaise(replica.getState())).toBe(-12_000_00);
});

test('a resent reversal finds the cash entry that a resent payment derived', async () => {
  const { changedRecords } = await enqueueChange(buildCreation('payment', { mode: 'cash' }));
  const cashEntry = changedRecords.find(({ entity }) => entity === 'cash_entry');
  await enqueueChange(buildReverseChange(cashEntry, 'Extra zero'));
  await rejectQueue();
  await resendQueue();

  expect(getSpendPaise(replica.getState())).toBe(12_000_00);
});

test('a resent rename keeps a purchase that arrived after its rejection', async () => {
  const itemCreation = buildCreation('shopping_item');
  await receiveChange(itemCreation);
  const item = server.getCurrentVersion(itemCreation);
  await enqueueChange(buildUpdateChange(item, { name: 'Renamed' }));
  await rejectQueue();
  await receiveChange(buildUpdateChange(item, BOUGHT));
  await resendQueue();

  const shownItem = replica.getState().records.getRecord('shopping_item', item.id);
  expect(shownItem).toMatchObject({ ...BOUGHT, name: 'Renamed' });
});

test("a resent rename keeps a vendor's contract that changed after its rejection", async () => {
  const [vendor] = server.records.listAll('vendor');
  await enqueueChange(buildUpdateChange(vendor, { name: 'Renamed' }));
  await rejectQueue();
  await receiveChange(buildUpdateChange(vendor, { contract_amount_paise: 70_000_00 }));
  await resendQueue();

  const shownVendor = replica.getState().records.getRecord('vendor', vendor.id);
  expect(shownVendor).toMatchObject({ name: 'Renamed', contract_amount_paise: 70_000_00 });
});

test('an untick and a tick are not applied again when their records arrive first', async () => {
  const getItem = () => replica.getState().records.listAll('shopping_item')[0];
  await receiveChange(buildCreation('shopping_item', BOUGHT));
  await enqueueChange(buildUpdateChange(getItem(), { bought: false }));
  await enqueueChange(buildUpdateChange(getItem(), BOUGHT));
  await replica.saveCommit(({ pendingRecords }) => ({ records: pendingRecords }));

  expect(getSpendPaise(replica.getState())).toBe(28_000_00);
});
