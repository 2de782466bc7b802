import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { buildLinkChange, buildPaymentOperation } from '../paymentOperation';
import { getDueBalance } from '../vendorAccounts';
import { captureRejection, getCashPaise, getSpendPaise, listUnreversed } from './support/queries';

let builder;
let vendor;
beforeEach(() => {
  builder = createWeddingBuilder();
  vendor = builder.createRecord('vendor');
});

function createBill(amount_paise, values) {
  return builder.createRecord('expense', {
    vendor_id: vendor.id,
    is_on_account: true,
    amount_paise,
    ...values,
  });
}

function linkBill(bill, paymentId) {
  return builder.submitChange(buildLinkChange(builder.records, bill, paymentId));
}

function listPaymentAmounts() {
  return listUnreversed(builder, 'payment').map((payment) => payment.amount_paise);
}

test('a ₹50,000 cheque and then its bill count ₹50,000', () => {
  const cheque = builder.createRecord('payment', { amount_paise: 50_000_00, mode: 'cheque' });

  expect(createBill(50_000_00).payment_id).toBe(cheque.id);
  expect(getSpendPaise(builder)).toBe(50_000_00);
});

test('a ₹50,000 bill and then its cheque count ₹50,000', () => {
  const linkedExpenses = [createBill(50_000_00, { is_on_account: false })];
  const cheque = {
    vendor_id: vendor.id,
    amount_paise: 50_000_00,
    mode: 'cheque',
    date: builder.today,
  };
  builder.submitOperation(
    buildPaymentOperation(builder.records, builder.createId(), cheque, { linkedExpenses }),
  );

  expect(getSpendPaise(builder)).toBe(50_000_00);
});

test('an extra counts on top of the payments to its vendor', () => {
  builder.createRecord('payment', { amount_paise: 50_000_00 });
  createBill(4_000_00, { is_on_account: false });

  expect(getSpendPaise(builder)).toBe(54_000_00);
});

describe('a ₹3,00,000 necklace after a ₹1,00,000 advance', () => {
  let necklace;
  beforeEach(() => {
    builder.createRecord('payment', { amount_paise: 1_00_000_00, is_advance: true });
    necklace = createBill(3_00_000_00);
  });

  test('adds a ₹2,00,000 payment and counts ₹3,00,000', () => {
    expect(listPaymentAmounts()).toEqual([1_00_000_00, 2_00_000_00]);
    expect(getSpendPaise(builder)).toBe(3_00_000_00);
  });

  test('leaves no credit for a second ₹2,00,000 purchase', () => {
    createBill(2_00_000_00);

    expect(getSpendPaise(builder)).toBe(5_00_000_00);
  });

  test('records the difference when its amount is raised', () => {
    builder.updateRecord(necklace, { amount_paise: 3_20_000_00 });

    expect(listPaymentAmounts()).toEqual([1_00_000_00, 2_00_000_00, 20_000_00]);
  });

  test('leaves the payments as they are when its amount is lowered', () => {
    builder.updateRecord(necklace, { amount_paise: 2_50_000_00 });

    expect(listPaymentAmounts()).toEqual([1_00_000_00, 2_00_000_00]);
  });

  test('uses the freed credit when it is lowered and raised again', () => {
    builder.updateRecord(necklace, { amount_paise: 2_50_000_00 });
    builder.updateRecord(necklace, { amount_paise: 3_00_000_00 });

    expect(getSpendPaise(builder)).toBe(3_00_000_00);
  });

  test('leaves the payments as they are when it is trashed', () => {
    builder.trashRecord(necklace);

    expect(getSpendPaise(builder)).toBe(3_00_000_00);
  });

  test('adds no payment when it is restored', () => {
    builder.restoreRecord(builder.trashRecord(necklace));

    expect(getSpendPaise(builder)).toBe(3_00_000_00);
  });
});

describe('a bill whose payment is reversed', () => {
  let bill;
  let payment;
  beforeEach(() => {
    payment = builder.createRecord('payment', { amount_paise: 50_000_00 });
    bill = createBill(50_000_00);
    builder.reverseEntry(payment);
  });

  test('counts ₹0', () => {
    expect(getSpendPaise(builder)).toBe(0);
  });

  test('still counts ₹0 after its description is edited', () => {
    builder.updateRecord(bill, { description: 'Stage' });

    expect(getSpendPaise(builder)).toBe(0);
  });

  test('counts again once it is unlinked', () => {
    linkBill(bill, null);

    expect(getSpendPaise(builder)).toBe(50_000_00);
  });

  test('can be linked to another payment', () => {
    const { id } = builder.createRecord('payment', { amount_paise: 50_000_00 });

    expect(linkBill(bill, id).payment_id).toBe(id);
  });

  test('cannot be linked to the reversed payment', () => {
    expect(() => linkBill(bill, payment.id)).toThrow('payment_not_linkable');
  });
});

test('a bill links to the payment of its own amount', () => {
  const cheque = builder.createRecord('payment', { amount_paise: 50_000_00 });
  builder.createRecord('payment', { amount_paise: 2_00_000_00 });

  expect(createBill(50_000_00).payment_id).toBe(cheque.id);
});

test('reversing a small payment does not free the credit that a large bill has used', () => {
  builder.createRecord('payment', { amount_paise: 3_00_000_00 });
  const mistakenPayment = builder.createRecord('payment', { amount_paise: 5_000_00 });
  createBill(2_90_000_00);
  builder.reverseEntry(mistakenPayment);
  createBill(2_00_000_00);

  expect(getSpendPaise(builder)).toBe(4_90_000_00);
});

test('a shortfall pays the open dues of the vendor', () => {
  const due = builder.createRecord('due', { amount_paise: 30_000_00 });
  createBill(50_000_00);

  expect(getDueBalance(builder.records, due).status).toBe('paid');
});

test('a cash bill takes only its shortfall from the cash', () => {
  builder.createRecord('payment', { amount_paise: 20_000_00 });
  createBill(50_000_00, { mode: 'cash' });

  expect(getCashPaise(builder)).toBe(-30_000_00);
});

test('linking a cash expense to its cash payment takes the cash once', () => {
  const bill = createBill(50_000_00, { mode: 'cash', is_on_account: false });
  linkBill(bill, builder.createRecord('payment', { amount_paise: 50_000_00, mode: 'cash' }).id);

  expect(getCashPaise(builder)).toBe(-50_000_00);
});

test('a bill on account needs a vendor', () => {
  expect(captureRejection(() => createBill(100, { vendor_id: null }))).toMatchObject({
    field: 'vendor_id',
    message: 'required',
  });
});
