import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { applyDeviceOperation } from '../applyOperation';
import {
  buildOperation,
  buildRefundChange,
  buildUpdateChange,
  stampOperation,
} from '../operations';
import { buildLinkChange, buildPaymentOperation } from '../paymentOperation';
import { LOCAL_ACCESS } from '../permissions';
import { assertAccepted } from '../rejection';
import { buildPurchaseChange } from '../shoppingPurchase';
import { calculateTotals } from '../totals';

const MINUTE_MS = 60_000;

let builder, vendor;
beforeEach(() => {
  builder = createWeddingBuilder({ time: '2027-01-01T00:00:00.000Z' });
  vendor = builder.createRecord('vendor');
});

// Stamps `changes` a minute after the previous call, without applying them.
function stampChanges(...changes) {
  builder.setTime(builder.nowMs + MINUTE_MS);
  const stamp = { id: builder.createId(), actorId: LOCAL_ACCESS.userId, nowMs: builder.nowMs };
  return stampOperation(buildOperation(...changes), builder.records, stamp);
}

function stampUpdate(record, values) {
  return stampChanges(buildUpdateChange(record, values));
}

function stampLinkedCheque(expense) {
  const cheque = {
    vendor_id: vendor.id,
    amount_paise: 50_000_00,
    date: builder.today,
    mode: 'cheque',
  };
  const { changes } = buildPaymentOperation(builder.records, builder.createId(), cheque, {
    linkedExpenses: [expense],
  });
  return stampChanges(...changes);
}

function applyOperations(...operations) {
  const context = { workspaceId: builder.workspaceId, access: LOCAL_ACCESS };
  for (const operation of operations) {
    const result = applyDeviceOperation(builder.records, operation, context);
    assertAccepted(result);
    builder.records = builder.records.mergeRecords(result.changedRecords);
    builder.auditEntries.push(...result.auditEntries);
  }
}

function getSpendPaise() {
  return calculateTotals(builder.records).actualSpendPaise;
}

function listPaymentAmounts() {
  return builder.records.listAll('payment').map(({ amount_paise }) => amount_paise);
}

function getExpense() {
  return builder.records.listActive('expense')[0];
}

describe.each([
  ['earlier', (earlier, later) => applyOperations(earlier, later)],
  ['later', (earlier, later) => applyOperations(later, earlier)],
])('when the %s operation arrives first', (_, applyBoth) => {
  describe.each([
    ['an expense', 'expense', 'description', (rupees) => ({ amount_paise: rupees * 100 })],
    [
      'a gold purchase',
      'gold_purchase',
      'item',
      (rupees) => ({ grams: rupees / 5_000, rate_paise_per_g: 5_000_00, making_paise: 0 }),
    ],
  ])('%s', (_title, entity, textField, buildAmountValues) => {
    const RENAMED = { [textField]: 'Renamed' };

    function createBill(is_on_account) {
      const values = { ...buildAmountValues(50_000), mode: 'upi', vendor_id: vendor.id };
      return builder.createRecord(entity, { ...values, is_on_account });
    }

    test('linked to a cheque and renamed counts once', () => {
      const bill = createBill(false);
      applyBoth(stampLinkedCheque(getExpense()), stampUpdate(bill, RENAMED));

      expect(getSpendPaise()).toBe(50_000_00);
    });

    test('renamed and then linked keeps both changes', () => {
      const bill = createBill(false);
      const rename = stampUpdate(bill, RENAMED);
      const link = stampLinkedCheque(getExpense());
      applyBoth(rename, link);

      expect(builder.getCurrentVersion(bill)).toMatchObject({ ...RENAMED, is_on_account: true });
    });

    test('unlinked and renamed keeps both changes', () => {
      const bill = createBill(true);
      const unlink = stampChanges(buildLinkChange(builder.records, getExpense(), null));
      applyBoth(unlink, stampUpdate(bill, RENAMED));

      expect(builder.getCurrentVersion(bill)).toMatchObject({ ...RENAMED, is_on_account: false });
    });

    test('lowered with a refund and renamed records no further payment', () => {
      const bill = createBill(true);
      const [payment] = builder.records.listAll('payment');
      const discount = stampChanges(
        buildUpdateChange(bill, buildAmountValues(40_000)),
        buildRefundChange(payment, { amount_paise: 10_000_00, mode: 'upi', reason: 'Discount' }),
      );
      applyBoth(discount, stampUpdate(bill, RENAMED));

      expect(listPaymentAmounts()).toEqual([50_000_00, -50_000_00, 40_000_00]);
      expect(getExpense()).toMatchObject({ amount_paise: 40_000_00, description: 'Renamed' });
    });

    test('linked and moved to another vendor records no payment to that vendor', () => {
      const bill = createBill(false);
      const vendor_id = builder.createRecord('vendor').id;
      applyBoth(stampLinkedCheque(getExpense()), stampUpdate(bill, { vendor_id }));

      expect(listPaymentAmounts()).toEqual([50_000_00]);
      expect(getExpense()).toMatchObject({ vendor_id, payment_id: null });
    });

    test('relinked after a reversal and renamed has the new payment', () => {
      const bill = createBill(true);
      builder.reverseEntry(builder.records.listAll('payment')[0]);
      const relink = stampLinkedCheque(getExpense());
      applyBoth(relink, stampUpdate(bill, RENAMED));

      expect(getExpense().payment_id).toBe(relink.changes[0].id);
    });

    test('on account with two new amounts has the later one', () => {
      const bill = createBill(true);
      applyBoth(
        stampUpdate(bill, buildAmountValues(45_000)),
        stampUpdate(bill, buildAmountValues(40_000)),
      );

      expect(getExpense().amount_paise).toBe(40_000_00);
    });

    test('on account has the updated_at of the later operation', () => {
      const bill = createBill(true);
      const earlier = stampUpdate(bill, buildAmountValues(40_000));
      const later = stampUpdate(bill, RENAMED);
      applyBoth(earlier, later);

      expect(builder.getCurrentVersion(bill).updated_at).toBe(later.at);
    });

    test('that is not on account is replaced whole by the later version', () => {
      const bill = createBill(false);
      applyBoth(stampUpdate(bill, buildAmountValues(40_000)), stampUpdate(bill, RENAMED));

      expect(getExpense()).toMatchObject({ amount_paise: 50_000_00, description: 'Renamed' });
    });
  });

  describe('a shopping item', () => {
    function stampPurchase(item, values) {
      const defaults = {
        actual_paise: 16_000_00,
        date: builder.today,
        mode: 'upi',
        payer_id: null,
        event_id: null,
        is_self_funded: false,
      };
      return stampChanges(buildPurchaseChange(item, { ...defaults, ...values }, getExpense()));
    }

    function createBoughtItem() {
      return builder.createRecord('shopping_item', { bought: true, actual_paise: 16_000_00 });
    }

    test('bought and renamed has its expense under the new name', () => {
      const item = builder.createRecord('shopping_item');
      applyBoth(stampPurchase(item, { mode: 'cash' }), stampUpdate(item, { name: 'Renamed' }));

      expect(builder.records.listActive('expense')).toMatchObject([
        { amount_paise: 16_000_00, mode: 'cash', description: 'Renamed' },
      ]);
    });

    test('unticked and renamed adds nothing to spend', () => {
      const item = createBoughtItem();
      applyBoth(stampUpdate(item, { bought: false }), stampUpdate(item, { name: 'Renamed' }));

      expect(getSpendPaise()).toBe(0);
    });

    test('bought again twice has the later cost, even when that is its former cost', () => {
      const item = builder.updateRecord(createBoughtItem(), { bought: false });
      applyBoth(stampPurchase(item, { actual_paise: 15_000_00 }), stampPurchase(item, {}));

      expect(getSpendPaise()).toBe(16_000_00);
    });

    test('with a new mode and a new cost keeps both changes', () => {
      const item = createBoughtItem();
      applyBoth(
        stampPurchase(item, { mode: 'cash' }),
        stampPurchase(item, { actual_paise: 15_000_00 }),
      );

      expect(getExpense()).toMatchObject({ amount_paise: 15_000_00, mode: 'cash' });
    });

    test('with two new modes has the later one', () => {
      const item = createBoughtItem();
      applyBoth(stampPurchase(item, { mode: 'cash' }), stampPurchase(item, { mode: 'card' }));

      expect(getExpense().mode).toBe('card');
    });
  });
});

describe('an earlier update of a field that a later one has changed', () => {
  let bill;
  beforeEach(() => {
    bill = builder.createRecord('expense', { vendor_id: vendor.id, is_on_account: true });
    const earlier = stampUpdate(bill, { amount_paise: 200, description: 'Renamed' });
    applyOperations(stampUpdate(bill, { amount_paise: 100 }), earlier);
  });

  test('writes none of its fields', () => {
    expect(getExpense()).toMatchObject({ amount_paise: 100, description: bill.description });
  });

  test('is kept in the audit log', () => {
    expect(builder.auditEntries.at(-1)).toMatchObject({
      is_superseded: true,
      after: { amount_paise: 200, description: 'Renamed' },
    });
  });
});

test('an update is refused when the merged record is invalid', () => {
  const purchase = builder.createRecord('gold_purchase', {
    grams: 10,
    rate_paise_per_g: 5_000_00,
    vendor_id: vendor.id,
    is_on_account: true,
  });
  const exchange = stampUpdate(purchase, { exchange_paise: 30_000_00 });
  applyOperations(stampUpdate(purchase, { grams: 5 }));

  expect(() => applyOperations(exchange)).toThrow(
    expect.objectContaining({ details: { field: 'exchange_paise', message: 'exchangeTooLarge' } }),
  );
});

test('a link applies to a bill that an earlier update moved to another vendor', () => {
  const bill = builder.createRecord('expense', { vendor_id: vendor.id, is_on_account: true });
  const move = stampUpdate(bill, { vendor_id: null, is_on_account: false });
  const link = stampLinkedCheque(bill);
  applyOperations(move, link);

  expect(getExpense()).toMatchObject({ vendor_id: vendor.id, payment_id: link.changes[0].id });
});

test("renaming a bought item's expense keeps the item's new cost", () => {
  const item = builder.createRecord('shopping_item', { bought: true, actual_paise: 16_000_00 });
  const expense = builder.records.getRecord('expense', item.expense_id);

  applyOperations(
    stampUpdate(item, { actual_paise: 18_000_00 }),
    stampUpdate(expense, { description: 'Silk suits' }),
  );

  expect(getSpendPaise()).toBe(18_000_00);
});
