import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { buildPaymentOperation } from '../paymentOperation';
import { getDueBalance, getVendorAccount } from '../vendorAccounts';
import { captureRejection } from './support/queries';

let builder;
let vendor;
beforeEach(() => {
  builder = createWeddingBuilder({ time: '2027-01-08T10:00:00+05:30' });
  vendor = builder.createRecord('vendor');
});

function submitPayment(values, options) {
  const fields = { vendor_id: vendor.id, date: builder.today, mode: 'bank', ...values };
  return builder.submitOperation(
    buildPaymentOperation(builder.records, builder.createId(), fields, options),
  );
}

describe('a ₹1,00,000 due', () => {
  let due;
  beforeEach(() => {
    due = builder.createRecord('due', { amount_paise: 1_00_000_00, due_date: '2027-02-01' });
  });

  test.each([
    [99_999_99, 'partly_paid', 1],
    [1_00_000_00, 'paid', 0],
    [1_20_000_00, 'paid', 0],
  ])('with %i paise paid is %s', (amount_paise, status, openPaise) => {
    submitPayment({ due_id: due.id, amount_paise });

    expect(getDueBalance(builder.records, due)).toMatchObject({ status, openPaise });
  });

  test('is open again when its payment is reversed', () => {
    builder.reverseEntry(builder.createRecord('payment', { due_id: due.id }));

    expect(getDueBalance(builder.records, due)).toMatchObject({ status: 'open', paidPaise: 0 });
  });

  test('comes after an older unpaid due', () => {
    const olderDue = builder.createRecord('due', { due_date: '2027-01-15' });

    expect(getVendorAccount(builder.records, vendor).nextDueBalance.due).toBe(olderDue);
  });

  test('and a second one have ₹50,000 open after a split payment of ₹1,50,000', () => {
    builder.createRecord('due', { amount_paise: 1_00_000_00, due_date: '2027-03-01' });
    submitPayment({ due_id: due.id, amount_paise: 1_50_000_00 }, { isSplitAcrossDues: true });

    expect(getVendorAccount(builder.records, vendor).dueBalances).toMatchObject([
      { openPaise: 0 },
      { openPaise: 50_000_00 },
    ]);
  });

  test('leaves the excess of a split payment outside the schedule', () => {
    submitPayment({ due_id: due.id, amount_paise: 1_10_000_00 }, { isSplitAcrossDues: true });

    expect(getVendorAccount(builder.records, vendor).unscheduledPaise).toBe(10_000_00);
  });

  test('cannot take a payment to another vendor', () => {
    const values = { vendor_id: builder.createRecord('vendor').id, due_id: due.id };

    expect(() => builder.createRecord('payment', values)).toThrow('vendor_mismatch');
  });
});

describe('advances', () => {
  test('the parts of a split advance share one group_id', () => {
    builder.createRecord('due', { amount_paise: 10_000_00 });
    const [first, second] = submitPayment(
      { amount_paise: 15_000_00, is_advance: true },
      { isSplitAcrossDues: true },
    );

    expect([first.group_id, second.group_id]).toEqual([expect.any(String), first.group_id]);
  });

  test('confirming a second advance stores both payment ids', () => {
    const values = { amount_paise: 50_000_00, is_advance: true };
    const [first] = submitPayment(values);
    const [second, confirmation] = submitPayment(values, { confirmedPaymentIds: [first.id] });

    expect(confirmation.payment_ids).toEqual([first.id, second.id]);
  });

  test('a confirmation cannot list a payment to another vendor', () => {
    const { id } = builder.createRecord('payment', {
      vendor_id: builder.createRecord('vendor').id,
    });

    expect(() => submitPayment({ amount_paise: 100 }, { confirmedPaymentIds: [id] })).toThrow(
      'vendor_mismatch',
    );
  });
});

test('a payment reversal copies the vendor, due, event, payer and mode', () => {
  const links = {
    vendor_id: vendor.id,
    due_id: builder.createRecord('due').id,
    event_id: builder.createRecord('event').id,
    payer_id: builder.createRecord('person').id,
    mode: 'cheque',
  };

  expect(builder.reverseEntry(builder.createRecord('payment', links))).toMatchObject(links);
});

describe.each(['payment', 'cash_entry', 'reimbursement'])('a %s', (entity) => {
  let entry;
  beforeEach(() => {
    entry = builder.createRecord(entity, { amount_paise: 10_000_00 });
  });

  test('is reversed by a negated entry dated the day of the correction', () => {
    builder.setTime('2027-02-05T01:00:00+05:30');

    expect(builder.reverseEntry(entry, 'Entered twice')).toMatchObject({
      amount_paise: -10_000_00,
      date: '2027-02-05',
      reason: 'Entered twice',
      reverses_id: entry.id,
    });
  });

  test('needs a reason to be reversed', () => {
    expect(captureRejection(() => builder.reverseEntry(entry, '  '))).toMatchObject({
      code: 'invalid_input',
      message: 'required',
    });
  });

  test('refuses a second reversal and names the author of the first', () => {
    builder.reverseEntry(entry);

    expect(captureRejection(() => builder.reverseEntry(entry))).toEqual({
      code: 'already_reversed',
      actor_id: 'local',
    });
  });

  test('has a reversal that cannot be reversed', () => {
    const reversal = builder.reverseEntry(entry);

    expect(() => builder.reverseEntry(reversal)).toThrow('reversal_not_reversible');
  });

  test('cannot be edited', () => {
    expect(() => builder.updateRecord(entry, { amount_paise: 100 })).toThrow('action_not_allowed');
  });

  test('cannot be trashed', () => {
    expect(() => builder.trashRecord(entry)).toThrow('action_not_allowed');
  });
});
