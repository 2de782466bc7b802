import { createWeddingBuilder } from '../../../../../dev/weddingBuilder';
import { buildOperation, buildRefundChange } from '../../../../domain/operations';
import { summarizeOperation } from '../operationSummary';

test('a rejected refund is summarized as a refund of the returned amount', () => {
  const builder = createWeddingBuilder();
  const change = buildRefundChange(builder.createRecord('payment'), {
    amount_paise: 3_000_00,
    mode: 'upi',
    reason: 'Order reduced',
  });

  expect(summarizeOperation(builder.records, buildOperation(change))).toMatchObject({
    action: 'Payment: refund',
    amountPaise: 3_000_00,
  });
});
