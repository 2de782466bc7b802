// Refunds, reimbursements and bulk entries made on one phone reach the other through the server.

import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { assertWeddingIntegrity } from '../../../src/domain/integrity/weddingIntegrity';
import { MAX_CHANGES_PER_OPERATION } from '../../../src/domain/limits';
import { sumAmounts } from '../../../src/domain/money';
import {
  buildOperation,
  buildRefundChange,
  buildReverseChange,
} from '../../../src/domain/operations';
import { buildCreation } from '../support/batches';
import { startFamilyDevices } from '../support/familyDevices';
import { stopDevices, waitForConvergence } from '../support/TestDevice';

let family, admin, editor;

// Before each test: a vendor, and ₹2,00,000 in cash.
beforeEach(async () => {
  const wedding = createWeddingBuilder();
  wedding.createRecord('vendor');
  wedding.createRecord('cash_entry', { amount_paise: 2_00_000_00 });
  ({ family, admin, editor } = await startFamilyDevices(wedding));
});
afterEach(stopDevices);

const syncDevices = () => waitForConvergence([admin, editor]);

async function refundPayment(payment, mode) {
  await syncDevices();
  const refund = { amount_paise: 30_000_00, mode, reason: 'Fewer plates' };
  await editor.submitChange(buildRefundChange(payment, refund));
  await syncDevices();
}

test.each([
  ['cash', 'cash', 1_30_000_00],
  ['cash', 'upi', 1_00_000_00],
  ['upi', 'cash', 2_30_000_00],
])('a %s payment refunded by %s leaves %i paise in cash', async (mode, refundMode, expected) => {
  const payment = await admin.createRecord('payment', { amount_paise: 1_00_000_00, mode });
  await refundPayment(payment, refundMode);

  expect(admin.totals).toMatchObject({ actualSpendPaise: 70_000_00, cashBalancePaise: expected });
});

test('a linked bill follows the retained amount of a refund', async () => {
  const payment = await admin.createRecord('payment', { amount_paise: 1_00_000_00 });
  const values = { vendor_id: payment.vendor_id, is_on_account: true };
  const bill = await admin.createRecord('expense', values);
  await refundPayment(payment, 'upi');

  const [retained] = admin.workspace.records.findRecords('payment', 'retained_from_id', payment.id);
  expect(admin.getCurrentVersion(bill).payment_id).toBe(retained.id);
});

test('a reimbursement from one phone can be reversed on the other', async () => {
  const reimbursement = await editor.createRecord('reimbursement');
  await syncDevices();
  await admin.submitChange(buildReverseChange(reimbursement, 'Not received'));
  await syncDevices();

  const entries = editor.workspace.records.listAll('reimbursement');
  expect([entries.length, sumAmounts(entries)]).toEqual([2, 0]);
});

test('2,000 expenses in a new category, a tenth of them cash, arrive once each', async () => {
  const category = buildCreation(family, 'category');
  const values = { category_id: category.id, amount_paise: 10_00 };
  const rows = times(2000, (index) =>
    buildCreation(family, 'expense', { ...values, mode: index % 10 === 0 ? 'cash' : 'upi' }),
  );
  for (const changes of chunk([category, ...rows], MAX_CHANGES_PER_OPERATION))
    await admin.workspace.submitOperation(buildOperation(...changes));
  await syncDevices();

  const expected = { actualSpendPaise: 20_000_00, cashBalancePaise: 1_98_000_00 };
  expect([admin.totals, editor.totals]).toMatchObject([expected, expected]);
  expect(() => assertWeddingIntegrity(editor.workspace.records)).not.toThrow();
});
