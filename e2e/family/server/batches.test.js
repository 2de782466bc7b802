// processOperationBatch: each batch applies exactly once, as the domain would apply it on a phone.

import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk';
import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { callAs } from '../../../dev/emulators/server';
import { buildSampleWedding } from '../../../dev/sampleWedding';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { applyDeviceOperation } from '../../../src/domain/applyOperation';
import {
  buildDeleteChange,
  buildRefundChange,
  buildRestoreChange,
  buildReverseChange,
  buildUpdateChange,
} from '../../../src/domain/operations';
import { LOCAL_ACCESS } from '../../../src/domain/permissions';
import { calculateTotals } from '../../../src/domain/totals';
import {
  buildCreation,
  stampChanges,
  storeBatch,
  submitBatch,
  submitChanges,
} from '../support/batches';
import { getOutcome } from '../support/refusals';
import { createFamily, readCollection, readRecords } from '../support/workspaces';

const DAY_MS = 24 * 60 * 60 * 1000;

let family;
let admin;
let editor;
let payment;
let expense;

// Before each test: ₹30,000 withdrawn, a ₹10,000 cash payment and a ₹12,000 cash expense.
beforeEach(async () => {
  const wedding = createWeddingBuilder({ time: Date.now() - DAY_MS });
  wedding.createRecord('cash_entry', { kind: 'withdrawal', amount_paise: 30_000_00 });
  payment = wedding.createRecord('payment', { mode: 'cash', amount_paise: 10_000_00 });
  expense = wedding.createRecord('expense', { mode: 'cash', amount_paise: 12_000_00 });
  family = await createFamily({ wedding, roles: ['editor'] });
  ({ admin, editor } = family);
});

async function readTotals() {
  return calculateTotals(await readRecords(family.workspaceId));
}

function stampCashExpense(account) {
  return stampChanges(account, [
    buildCreation(family, 'expense', { mode: 'cash', amount_paise: 100_00 }),
  ]);
}

function editAmount(account, amount_paise, nowMs) {
  return submitBatch(family, account, [
    stampChanges(account, [buildUpdateChange(expense, { amount_paise })], nowMs),
  ]);
}

test('an operation sees the earlier operations of its batch', async () => {
  const vendor = buildCreation(family, 'vendor');
  const advance = buildCreation(family, 'payment', { vendor_id: vendor.id, mode: 'cash' });
  const changes = [vendor, advance, buildReverseChange(advance, 'Wrong vendor')];
  const { results } = await submitBatch(
    family,
    editor,
    changes.map((change) => stampChanges(editor, [change])),
  );
  expect(results.map(({ rejection }) => rejection)).toEqual([null, null, null]);
});

test('last_server_seq is the server_seq of the last record written', async () => {
  const { last_server_seq } = await submitBatch(family, editor, [stampCashExpense(editor)]);
  const documents = await readCollection(family.workspaceId, 'records');
  expect(sortBy(documents.map(({ server_seq }) => server_seq))).toEqual(
    range(1, last_server_seq + 1),
  );
});

test('the server stores what a phone with every record computes, for each action on each record', async () => {
  const sample = await createFamily({ wedding: buildSampleWedding(), roles: [] });
  const context = {
    workspaceId: sample.workspaceId,
    access: { ...LOCAL_ACCESS, userId: sample.admin.userId },
  };
  let expected = await readRecords(sample.workspaceId);
  const operations = [
    (record) => buildUpdateChange(record, { amount_paise: 4_00_000_00, mode: 'cash' }),
    buildDeleteChange,
    buildRestoreChange,
    (record) => buildReverseChange(record, 'Entered twice'),
  ].flatMap((buildChange) =>
    expected.listEveryRecord().map((record) => stampChanges(sample.admin, [buildChange(record)])),
  );

  for (const operation of operations) {
    expected = expected.mergeRecords(
      applyDeviceOperation(expected, operation, context).changedRecords,
    );
  }
  for (const batch of chunk(operations, 50)) await submitBatch(sample, sample.admin, batch);

  const actual = await readRecords(sample.workspaceId);
  expect(sortBy(actual.listEveryRecord(), 'id')).toEqual(sortBy(expected.listEveryRecord(), 'id'));
});

describe('exactly once', () => {
  test('a batch processed twice at the same time applies once', async () => {
    const input = await storeBatch(family, editor, JSON.stringify([stampCashExpense(editor)]));
    const [first, second] = await Promise.all(
      times(2, () => callAs(editor, 'processOperationBatch', input)),
    );
    expect(second).toEqual(first);
    expect(await readTotals()).toMatchObject({
      actualSpendPaise: 22_100_00,
      cashBalancePaise: 7_900_00,
    });
  });

  test('an author who lost the reply gets the same result after being removed', async () => {
    const input = await storeBatch(family, editor, JSON.stringify([stampCashExpense(editor)]));
    const first = await callAs(editor, 'processOperationBatch', input);
    await callAs(editor, 'leaveWorkspace', input);
    expect(await callAs(editor, 'processOperationBatch', input)).toEqual(first);
  });

  test.each([
    ['a later batch', 1],
    ['the same batch', 2],
  ])('an operation id reused in %s leaves the history as it was', async (_, batchSize) => {
    const id = randomUUID();
    const operations = ['First', 'Second'].map((title) => ({
      ...stampChanges(editor, [buildCreation(family, 'task', { title })]),
      id,
    }));
    for (const batch of chunk(operations, batchSize)) await submitBatch(family, editor, batch);
    const entries = await readCollection(family.workspaceId, 'audit_entries');
    expect(entries.filter(({ entity }) => entity === 'task')).toMatchObject([
      { after: { title: 'First' } },
    ]);
  });

  test("a member cannot process another member's batch", async () => {
    const input = await storeBatch(family, editor, JSON.stringify([stampCashExpense(editor)]));
    expect(await getOutcome(callAs(admin, 'processOperationBatch', input))).toBe('batch_not_found');
  });
});

describe('concurrent writers', () => {
  test('simultaneous batches give the cash ledger an unbroken sequence', async () => {
    const accounts = [admin, editor, admin, editor];
    await Promise.all(
      accounts.map((account) =>
        submitBatch(
          family,
          account,
          times(5, () => stampCashExpense(account)),
        ),
      ),
    );
    const entries = (await readRecords(family.workspaceId)).listAll('cash_entry');
    expect(sortBy(entries.map(({ seq }) => seq))).toEqual(range(1, 24));
  });

  test('of two simultaneous reversals of one payment, one applies', async () => {
    const change = buildReverseChange(payment, 'Entered twice');
    const outcomes = await Promise.all(
      [admin, editor].map((account) => submitChanges(family, account, change)),
    );
    expect(outcomes.sort()).toEqual(['already_reversed', 'ok']);
    expect(await readTotals()).toMatchObject({
      actualSpendPaise: 12_000_00,
      cashBalancePaise: 18_000_00,
    });
  });

  test('the later edit of a cash expense wins although it arrives first', async () => {
    await editAmount(admin, 11_000_00, Date.now() - 1000);
    const { results } = await editAmount(editor, 15_000_00, Date.now() - DAY_MS / 2);
    expect(results).toMatchObject([{ rejection: null, is_superseded: true }]);
    expect(await readTotals()).toMatchObject({
      actualSpendPaise: 21_000_00,
      cashBalancePaise: 9_000_00,
    });
  });

  test('an edit from a clock that is a day fast does not beat the next edit', async () => {
    await editAmount(editor, 15_000_00, Date.now() + DAY_MS);
    await editAmount(admin, 11_000_00, Date.now());
    expect(await readTotals()).toMatchObject({ actualSpendPaise: 21_000_00 });
  });
});

describe("Firestore's transaction limit", () => {
  // Changing one of these writes about 22 KB.
  async function createLargeExpenses(expenseCount, fields) {
    const values = { description: 'क'.repeat(2000), amount_paise: 100, ...fields };
    const expenses = times(expenseCount, () => buildCreation(family, 'expense', values));
    for (const changes of chunk(expenses, 30)) await submitChanges(family, admin, ...changes);
    return expenses;
  }

  test('a batch whose writes exceed it applies in several transactions', async () => {
    const expenses = await createLargeExpenses(30);
    const operations = times(15, (index) =>
      stampChanges(admin, expenses.map(index % 2 === 0 ? buildDeleteChange : buildRestoreChange)),
    );

    const { results } = await submitBatch(family, admin, operations);

    expect(results).toMatchObject(
      operations.map(({ id }) => ({ operation_id: id, rejection: null })),
    );
    expect(await readTotals()).toMatchObject({ actualSpendPaise: 22_000_00 });
  });

  test('an operation whose writes exceed it is rejected, and the next one applies', async () => {
    await createLargeExpenses(200, { vendor_id: payment.vendor_id, is_on_account: true });
    // A partial refund relinks every bill of the payment.
    const refund = { amount_paise: 100, mode: 'cash', reason: 'Discount' };
    const refunding = stampChanges(admin, [buildRefundChange(payment, refund)]);

    const { results } = await submitBatch(family, admin, [refunding, stampCashExpense(admin)]);

    expect(results).toMatchObject([
      { rejection: { code: 'operation_too_large' } },
      { rejection: null },
    ]);
  });
});
