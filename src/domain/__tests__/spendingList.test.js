import { buildLargeWedding } from '../../../dev/largeWedding';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { getListedPaise, listSpending, NONE_FILTER_VALUE, sumListedPaise } from '../spendingList';
import { listCategoryTotals, listEventTotals } from '../totals';
import { listUnreversed } from './support/queries';

function buildRefundedWedding() {
  const builder = buildLargeWedding({ recordCount: 500 });
  for (const payment of listUnreversed(builder, 'payment').slice(0, 20))
    builder.refundPayment(payment, { amount_paise: 100 });
  builder.reverseEntry(
    listUnreversed(builder, 'payment').find((payment) => payment.retained_from_id),
  );
  return builder;
}

describe('a filtered list', () => {
  const { records } = buildRefundedWedding();
  const sumFiltered = (filters) =>
    sumListedPaise(
      ['expense', 'payment'].flatMap((entity) => listSpending(records, entity, filters)),
    );

  test('sums to the total of its category', () => {
    const totals = listCategoryTotals(records);

    expect(totals.map(({ category }) => sumFiltered({ category_id: category.id }))).toEqual(
      totals.map(({ spentPaise }) => spentPaise),
    );
  });

  test('sums to the total of its event, or of no event', () => {
    const totals = listEventTotals(records);

    expect(
      totals.map(({ event }) => sumFiltered({ event_id: event?.id ?? NONE_FILTER_VALUE })),
    ).toEqual(totals.map(({ spentPaise }) => spentPaise));
  });
});

test('a refund is listed as one row of the returned amount', () => {
  const builder = createWeddingBuilder();
  builder.refundPayment(builder.createRecord('payment', { amount_paise: 1_00_000_00 }), {
    amount_paise: 30_000_00,
  });

  expect(listSpending(builder.records, 'payment').map(getListedPaise)).toEqual([
    1_00_000_00, -30_000_00,
  ]);
});

test('a record must match every filter', () => {
  const builder = createWeddingBuilder();
  const event_id = builder.createRecord('event').id;
  builder.createRecord('expense', { event_id, mode: 'upi' });
  builder.createRecord('expense', { mode: 'card' });
  const expected = builder.createRecord('expense', { event_id, mode: 'card' });

  expect(
    listSpending(builder.records, 'expense', { event_id, mode: 'card', vendor_id: null }),
  ).toEqual([expected]);
});

test('a refund is filtered by the mode in which it was returned', () => {
  const builder = createWeddingBuilder();
  const payment = builder.createRecord('payment', { mode: 'upi' });
  builder.refundPayment(payment, { amount_paise: 3_000_00, mode: 'cash' });

  expect(sumListedPaise(listSpending(builder.records, 'payment', { mode: 'cash' }))).toBe(
    -3_000_00,
  );
});
