// Stretches a wedding to long names and the largest amount, to check that layouts hold.

import { MAX_AMOUNT_PAISE } from '../../src/domain/limits';

const NAME_SUFFIX = ' and Sons of Johari Bazaar, Jaipur (Private) Limited';

const FIELDS_BY_ENTITY = {
  workspace: ['name', 'budget_paise'],
  category: [null, 'budget_paise'],
  event: ['venue', 'budget_paise'],
  vendor: ['name', 'contract_amount_paise'],
  due: ['label', 'amount_paise'],
  expense: ['description', 'amount_paise'],
  shopping_item: ['name', 'est_paise'],
  gift: ['guest', 'amount_paise'],
  task: ['title', null],
};

/** Lengthens every name, and raises the first and last amount of each entity to the limit. */
export function applyExtremeValues(builder) {
  for (const [entity, [nameField, amountField]] of Object.entries(FIELDS_BY_ENTITY)) {
    const records = builder.records.listActive(entity).filter((record) => !record.gold_purchase_id);
    for (const record of records) {
      const hasLargestAmount = amountField && [records[0], records.at(-1)].includes(record);
      builder.updateRecord(builder.getCurrentVersion(record), {
        ...(record[nameField] && { [nameField]: record[nameField] + NAME_SUFFIX }),
        ...(hasLargestAmount && { [amountField]: MAX_AMOUNT_PAISE }),
      });
    }
  }
}
