import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import {
  captureRejection,
  getCashPaise,
  getSpendPaise,
  listUnreversed,
} from '../../__tests__/support/queries';

let builder;
beforeEach(() => {
  builder = createWeddingBuilder();
});

test('a cash gift stays out of the cash ledger by default', () => {
  builder.createRecord('gift');

  expect(builder.records.listAll('cash_entry')).toEqual([]);
});

test.each([
  ['cash', 'amount_paise'],
  ['gold', 'description'],
  ['item', 'description'],
])('a gift of type %s needs %s', (type, field) => {
  expect(
    captureRejection(() => builder.createRecord('gift', { type, [field]: null })),
  ).toMatchObject({ code: 'invalid_input', field });
});

describe('a ₹5,100 gift added to cash in hand', () => {
  let gift;
  beforeEach(() => {
    gift = builder.createRecord('gift', { amount_paise: 5_100_00, is_added_to_cash: true });
  });

  test('is a withdrawal with no payer', () => {
    expect(listUnreversed(builder, 'cash_entry')).toMatchObject([
      { kind: 'withdrawal', amount_paise: 5_100_00, gift_id: gift.id, payer_id: null },
    ]);
  });

  test('does not change spend', () => {
    expect(getSpendPaise(builder)).toBe(0);
  });

  test.each([
    [{ amount_paise: 2_100_00 }, 2_100_00],
    [{ is_added_to_cash: false }, 0],
    [{ type: 'gold', description: 'Coin' }, 0],
  ])('edited with %j leaves %i paise in hand', (values, expectedPaise) => {
    builder.updateRecord(gift, values);

    expect(getCashPaise(builder)).toBe(expectedPaise);
  });

  test('leaves the cash when it is trashed', () => {
    builder.trashRecord(gift);

    expect(getCashPaise(builder)).toBe(0);
  });

  test('returns to the cash when it is restored', () => {
    builder.restoreRecord(builder.trashRecord(gift));

    expect(getCashPaise(builder)).toBe(5_100_00);
  });

  test('stays in the gift book when its entry is reversed', () => {
    builder.reverseEntry(listUnreversed(builder, 'cash_entry')[0]);

    expect(builder.records.listActive('gift')).toMatchObject([{ is_added_to_cash: false }]);
    expect(getCashPaise(builder)).toBe(0);
  });
});
