import { randomUUID } from 'node:crypto';
import { createMemoryKeyValueStorage } from '../../../dev/memoryKeyValueStorage';
import { fillRecordDefaults } from '../../../dev/recordDefaults';
import { createWeddingBuilder, storeWedding } from '../../../dev/weddingBuilder';
import { buildCreateChange, buildOperation } from '../../domain/operations';
import { calculateTotals } from '../../domain/totals';
import { openLocalWorkspaceStore } from '../localWorkspaceStore';

const TOTALS_AFTER_ONE_EXPENSE = { actualSpendPaise: 500_00, cashBalancePaise: -500_00 };

let keyValueStorage;
let builder;
let wedding;
let store;

function openStore() {
  return openLocalWorkspaceStore({ keyValueStorage, createId: randomUUID }, wedding);
}

function submitExpense(id = randomUUID()) {
  const values = fillRecordDefaults(builder, 'expense', { mode: 'cash', amount_paise: 500_00 });
  return store.getState().submitOperation(buildOperation(buildCreateChange('expense', id, values)));
}

async function loadStoredTotals() {
  return calculateTotals((await openStore()).getState().records);
}

beforeEach(async () => {
  keyValueStorage = createMemoryKeyValueStorage();
  builder = createWeddingBuilder();
  wedding = await storeWedding(keyValueStorage, builder);
  store = await openStore();
});

test('an acknowledged operation survives a restart', async () => {
  await submitExpense();

  expect(await loadStoredTotals()).toMatchObject(TOTALS_AFTER_ONE_EXPENSE);
});

test('the audit entries of an operation are stored with it', async () => {
  const changedRecords = await submitExpense();
  const auditEntries = await store.getState().loadAuditEntries();

  expect(auditEntries.map(({ after }) => after)).toEqual(expect.arrayContaining(changedRecords));
});

test('a double tap saves once', async () => {
  const id = randomUUID();
  const results = await Promise.allSettled([submitExpense(id), submitExpense(id)]);

  expect(results).toMatchObject([{ status: 'fulfilled' }, { reason: { code: 'already_exists' } }]);
  expect(await loadStoredTotals()).toMatchObject(TOTALS_AFTER_ONE_EXPENSE);
});

test('concurrent operations get consecutive cash sequence numbers', async () => {
  await Promise.all([submitExpense(), submitExpense(), submitExpense()]);

  expect(store.getState().records.listAll('cash_entry')).toMatchObject([
    { seq: 1 },
    { seq: 2 },
    { seq: 3 },
  ]);
});

test('a failed write rejects and leaves the records unchanged', async () => {
  const { records } = store.getState();
  keyValueStorage.writeError = new Error('SQLITE_FULL');

  await expect(submitExpense()).rejects.toThrow('SQLITE_FULL');
  expect(store.getState().records).toBe(records);
});

test('a retry after a failed write saves once', async () => {
  const id = randomUUID();
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));
  await Promise.allSettled([submitExpense(id)]);
  await submitExpense(id);

  expect(await loadStoredTotals()).toMatchObject(TOTALS_AFTER_ONE_EXPENSE);
});

test('a move to the cloud keeps the wedding read-only after a restart', async () => {
  await store.getState().saveCloudMove({ workspaceId: 'cloud' });
  store = await openStore();

  await expect(submitExpense()).rejects.toMatchObject({ code: 'moving_to_cloud' });
});

test('cancelling a move to the cloud allows writes again', async () => {
  await store.getState().saveCloudMove({ workspaceId: 'cloud' });
  await store.getState().saveCloudMove(null);
  await submitExpense();

  expect(await loadStoredTotals()).toMatchObject(TOTALS_AFTER_ONE_EXPENSE);
});

test('closing finishes the pending write and refuses a later one', async () => {
  const results = await Promise.allSettled([
    submitExpense(),
    store.getState().closeWorkspace(),
    submitExpense(),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
  expect(await loadStoredTotals()).toMatchObject(TOTALS_AFTER_ONE_EXPENSE);
});
