import { buildSampleWedding } from '../../../dev/sampleWedding';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import RecordSet from '../../domain/RecordSet';
import { getLedgerState, summarizeRecord } from '../recordSummary';

test("a cash payment's cash entry is named after the vendor", () => {
  const builder = createWeddingBuilder();
  builder.createRecord('payment', { mode: 'cash' });
  const [entry] = builder.records.listAll('cash_entry');

  expect(summarizeRecord(builder.records, entry)).toMatchObject({
    title: 'Sharma Caterers',
    amountPaise: 10_000_00,
  });
});

test('a reversed payment says so', () => {
  const builder = createWeddingBuilder();
  const payment = builder.createRecord('payment');
  builder.reverseEntry(payment);

  expect(summarizeRecord(builder.records, payment).subtitle).toMatch(/^Reversed · /);
});

test('a record whose references are missing still has a title', () => {
  for (const record of buildSampleWedding().records.listEveryRecord()) {
    expect(summarizeRecord(new RecordSet(), record).title).toMatch(/\p{Letter}/u);
  }
});

describe('after ₹3,000 of a cash payment is refunded', () => {
  const builder = createWeddingBuilder();
  const payment = builder.createRecord('payment', { mode: 'cash' });
  const reversal = builder.refundPayment(payment, { amount_paise: 3_000_00 });
  const { records } = builder;

  test('the refund has the returned amount', () => {
    expect(summarizeRecord(records, reversal).amountPaise).toBe(-3_000_00);
  });

  test('each cash entry has the state of its payment', () => {
    expect(records.listAll('cash_entry').map((entry) => getLedgerState(records, entry))).toEqual([
      'refunded',
      'refund',
      'retained',
    ]);
  });
});
