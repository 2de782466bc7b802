// The rules between the records of a whole wedding.

import * as fc from 'fast-check';
import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { captureRejection } from '../../__tests__/support/queries';
import { buildRandomWedding, commandsArbitrary } from '../../__tests__/support/randomWedding';
import { assertWeddingIntegrity } from '../weddingIntegrity';

const wedding = createWeddingBuilder();
const payment = wedding.createRecord('payment', { mode: 'cash' });
const reversal = wedding.reverseEntry(wedding.createRecord('payment'));
const expense = wedding.createRecord('expense', { mode: 'cash' });
const gift = wedding.createRecord('gift', { is_added_to_cash: true });
const purchase = wedding.createRecord('gold_purchase');
const item = wedding.createRecord('shopping_item', { bought: true, actual_paise: 500_00 });
const cashReversal = wedding.reverseEntry(wedding.createRecord('cash_entry'));
const otherVendor = wedding.createRecord('vendor');
const otherDue = wedding.createRecord('due', { vendor_id: otherVendor.id });
const unusedId = wedding.createId();
const { records } = wedding;

function getRejection(recordSet) {
  return captureRejection(() => assertWeddingIntegrity(recordSet));
}

test('every wedding that operations build is accepted', () => {
  const property = fc.property(commandsArbitrary, (commands) => {
    buildRandomWedding(commands, (builder) => expect(getRejection(builder.records)).toBeNull());
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});

test.each([
  ['a second workspace record', 'id', { ...records.getWorkspace(), id: unusedId }],
  ['a reference to a missing record', 'category_id', { ...expense, category_id: unusedId }],
  ["a payment of another vendor's due", 'due_id', { ...payment, due_id: otherDue.id }],
  ['a trashed payment', 'deleted_at', { ...payment, deleted_at: payment.created_at }],
  ['a cash payment without its entry', 'cash_entry_id', { ...payment, cash_entry_id: null }],
  ['a payment that differs from its cash entry', 'amount_paise', { ...payment, amount_paise: 1 }],
  ['an expense that differs from its cash entry', 'amount_paise', { ...expense, amount_paise: 1 }],
  ['cash from a gift that was not added', 'amount_paise', { ...gift, is_added_to_cash: false }],
  ['a second reversal of one payment', 'reverses_id', { ...reversal, id: unusedId }],
  ['a partial reversal', 'amount_paise', { ...reversal, amount_paise: -1 }],
  ['a reversal in another mode', 'mode', { ...reversal, mode: 'card' }],
  ['a cash reversal of another kind', 'reversed_kind', { ...cashReversal, reversed_kind: 'spend' }],
  ['a gap in the cash sequence', 'seq', { ...cashReversal, seq: cashReversal.seq + 1 }],
  ['a wrong gold total', 'total_paise', { ...purchase, total_paise: 1 }],
  ['a gold purchase that differs from its expense', 'expense_id', { ...purchase, tax_paise: 1 }],
  ['an expense for an item that is not bought', 'expense_id', { ...item, bought: false }],
])('a wedding with %s is rejected for the field %s', (_, field, record) => {
  expect(getRejection(records.mergeRecords([record]))).toMatchObject({
    code: 'invalid_record',
    entity: record.entity,
    field,
  });
});
