import times from 'lodash/times';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { buildCreateChange, buildOperation } from '../operations';
import { captureRejection } from './support/queries';

let builder;
beforeEach(() => {
  builder = createWeddingBuilder({ time: '2027-01-08T10:00:00+05:30' });
});

describe.each([
  ['expense', 'amount_paise', 'amountTooLarge', 10_00_00_000_00, 10_00_00_000_01],
  ['payment', 'amount_paise', 'amountNotPositive', 1, 0],
  ['cash_entry', 'amount_paise', 'amountInvalid', 1, 1.5],
  ['category', 'budget_paise', 'amountInvalid', 0, -1],
  ['vendor', 'contract_amount_paise', 'amountInvalid', 0, -1],
  ['shopping_item', 'est_paise', 'amountInvalid', 0, -1],
  ['gold_purchase', 'making_paise', 'amountInvalid', 0, -1],
  ['vendor', 'name', 'nameTooLong', 'श'.repeat(120), 'श'.repeat(121)],
  ['task', 'title', 'required', 'A', '  '],
  ['expense', 'description', 'noteTooLong', 'a'.repeat(2000), 'a'.repeat(2001)],
  ['expense', 'date', 'dateRequired', '2028-02-29', '2027-02-29'],
  ['payment', 'date', 'date_too_far', '2029-01-08', '2029-01-09'],
  ['due', 'due_date', 'date_too_far', '2029-01-08', '2029-01-09'],
  ['task', 'deadline', 'date_too_far', '2029-01-08', '2029-01-09'],
  ['attachment', 'size_bytes', 'invalid_input', 20 * 1024 * 1024, 20 * 1024 * 1024 + 1],
])('%s.%s', (entity, field, expectedReason, validValue, invalidValue) => {
  test('accepts the value at its limit', () => {
    expect(builder.createRecord(entity, { [field]: validValue })[field]).toBe(validValue);
  });

  test(`refuses the value past its limit with ${expectedReason}`, () => {
    const rejection = captureRejection(() =>
      builder.createRecord(entity, { [field]: invalidValue }),
    );

    expect(rejection.field).toBe(field);
    expect([rejection.code, rejection.message]).toContain(expectedReason);
  });
});

test('an operation over 256 KB in UTF-8 is refused', () => {
  const values = { title: 'Task', note: 'श'.repeat(2000) };
  const changes = times(45, () => buildCreateChange('task', builder.createId(), values));

  expect(() => builder.submitOperation(buildOperation(...changes))).toThrow('operation_too_large');
});
