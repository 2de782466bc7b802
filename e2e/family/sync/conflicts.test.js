// Two phones change the same record while neither can see the other.

import { randomUUID } from 'node:crypto';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { buildDeleteChange, buildReverseChange } from '../../../src/domain/operations';
import { buildPaymentOperation } from '../../../src/domain/paymentOperation';
import { startFamilyDevices } from '../support/familyDevices';
import { stopDevices, waitForConvergence } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';

const DAY_MS = 24 * 60 * 60 * 1000;
let family, admin, editor;

afterEach(stopDevices);

// Starts both phones on a wedding with ₹30,000 in cash and one more record, which it returns.
async function startWithRecord(entity, values) {
  const wedding = createWeddingBuilder();
  wedding.createRecord('cash_entry', { amount_paise: 30_000_00 });
  const record = wedding.createRecord(entity, values);
  ({ family, admin, editor } = await startFamilyDevices(wedding));
  return record;
}

// The Admin's change is always the earlier one.
async function changeOffline(changeAsAdmin, changeAsEditor, reconnectOrder = [admin, editor]) {
  await Promise.all([admin.goOffline(), editor.goOffline()]);
  await changeAsAdmin(admin);
  const firstChangeMs = Date.now();
  await waitUntil(() => Date.now() > firstChangeMs);
  await changeAsEditor(editor);
  for (const device of reconnectOrder) await device.goOnline();
  await waitForConvergence([admin, editor]);
}

test('of two reversals of one payment one applies, and the other author learns whose', async () => {
  const payment = await startWithRecord('payment', { amount_paise: 10_000_00, mode: 'cash' });
  const reversePayment = (device) => device.submitChange(buildReverseChange(payment, 'Wrong'));
  await changeOffline(reversePayment, reversePayment);

  const expected = { actualSpendPaise: 0, cashBalancePaise: 30_000_00 };
  expect([admin.totals, editor.totals]).toMatchObject([expected, expected]);
  expect(editor.workspace.notice).toMatchObject({
    kind: 'rejected',
    rejection: { code: 'already_reversed', details: { actor_id: family.admin.userId } },
  });
});

describe.each([
  ['earlier', () => [admin, editor]],
  ['later', () => [editor, admin]],
])('when the %s edit arrives first', (_, getReconnectOrder) => {
  test('two edits of a cash expense leave the later amount in spend and cash', async () => {
    const expense = await startWithRecord('expense', { amount_paise: 12_000_00, mode: 'cash' });
    await changeOffline(
      (device) => device.updateRecord(expense, { amount_paise: 13_000_00 }),
      (device) => device.updateRecord(expense, { amount_paise: 11_000_00 }),
      getReconnectOrder(),
    );

    const expected = { actualSpendPaise: 11_000_00, cashBalancePaise: 19_000_00 };
    expect([admin.totals, editor.totals]).toMatchObject([expected, expected]);
  });

  test('two edits of a gold purchase leave one expense for the later weight', async () => {
    const purchase = await startWithRecord('gold_purchase', { rate_paise_per_g: 6_500_00 });
    await changeOffline(
      (device) => device.updateRecord(purchase, { grams: 20 }),
      (device) => device.updateRecord(purchase, { grams: 12 }),
      getReconnectOrder(),
    );

    for (const { workspace } of [admin, editor])
      expect(workspace.records.listAll('expense')).toMatchObject([{ amount_paise: 78_000_00 }]);
  });

  test('a bill that is linked to its cheque and renamed counts once', async () => {
    const vendor = await startWithRecord('vendor');
    const values = { vendor_id: vendor.id, amount_paise: 50_000_00, mode: 'cheque' };
    const bill = await admin.createRecord('expense', values);
    await waitForConvergence([admin, editor]);
    const cheque = { ...values, date: bill.date };
    await changeOffline(
      ({ workspace }) =>
        workspace.submitOperation(
          buildPaymentOperation(workspace.records, randomUUID(), cheque, {
            linkedExpenses: [bill],
          }),
        ),
      (device) => device.updateRecord(bill, { description: 'Stage' }),
      getReconnectOrder(),
    );

    for (const device of [admin, editor]) {
      expect(device.totals.actualSpendPaise).toBe(50_000_00);
      expect(device.getCurrentVersion(bill).description).toBe('Stage');
    }
  });

  test('a shopping item that is bought and renamed keeps its expense', async () => {
    const item = await startWithRecord('shopping_item');
    await changeOffline(
      (device) => device.updateRecord(item, { bought: true, actual_paise: 16_000_00 }),
      (device) => device.updateRecord(item, { name: 'Silk suits' }),
      getReconnectOrder(),
    );

    const expected = [{ amount_paise: 16_000_00, description: 'Silk suits' }];
    for (const { workspace } of [admin, editor])
      expect(workspace.records.listActive('expense')).toMatchObject(expected);
  });
});

test('an edit that loses gets a notice and stays in the history', async () => {
  const task = await startWithRecord('task');
  await changeOffline(
    (device) => device.updateRecord(task, { title: 'Earlier' }),
    (device) => device.updateRecord(task, { title: 'Later' }),
    [editor, admin],
  );

  expect(admin.workspace.notice).toMatchObject({ kind: 'superseded', count: 1 });
  const auditEntries = await editor.workspace.loadAuditEntries();
  expect(auditEntries.filter((entry) => entry.is_superseded)).toMatchObject([
    { after: { title: 'Earlier' } },
  ]);
});

test('two phones ticking one shopping item give one expense', async () => {
  const item = await startWithRecord('shopping_item');
  const markItemBought = (device) =>
    device.updateRecord(item, { bought: true, actual_paise: 16_000_00 });
  await changeOffline(markItemBought, markItemBought);

  expect(editor.workspace.records.listAll('expense')).toHaveLength(1);
  expect([admin.totals.actualSpendPaise, editor.totals.actualSpendPaise]).toEqual([
    16_000_00, 16_000_00,
  ]);
});

test('an edit does not bring back an expense that another phone trashed', async () => {
  const expense = await startWithRecord('expense', { mode: 'cash' });
  await changeOffline(
    (device) => device.submitChange(buildDeleteChange(expense)),
    (device) => device.updateRecord(expense, { amount_paise: 5_000_00 }),
  );

  expect(editor.totals).toMatchObject({ actualSpendPaise: 0, cashBalancePaise: 30_000_00 });
});

test('an edit from a clock that is a day fast does not outrank a later edit', async () => {
  const expense = await startWithRecord('expense');
  await Promise.all([admin.goOffline(), editor.goOffline()]);
  const fastClock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + DAY_MS);
  await admin.updateRecord(expense, { amount_paise: 1_000_00 });
  fastClock.mockRestore();
  await admin.goOnline();
  expect(admin.totals.actualSpendPaise).toBe(1_000_00);

  await editor.updateRecord(expense, { amount_paise: 2_000_00 });
  await editor.goOnline();
  await waitForConvergence([admin, editor]);
  expect(admin.totals.actualSpendPaise).toBe(2_000_00);
});
