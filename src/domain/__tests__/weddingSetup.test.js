import sum from 'lodash/sum';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { suggestCategoryBudgets } from '../weddingSetup';

test.each([0, 99, 12_34_567_89, 45_00_000_00])(
  'the suggested budgets for %i paise add up to it',
  (budgetPaise) => {
    expect(sum(suggestCategoryBudgets(budgetPaise))).toBe(budgetPaise);
  },
);

test('a new wedding has its owner as a person', () => {
  const { records } = createWeddingBuilder({ owner_name: 'Asha' });

  expect(records.listAll('person')).toMatchObject([{ name: 'Asha', user_id: 'local' }]);
});
