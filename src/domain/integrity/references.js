// Lists the records that a record points to.

import { RULES_BY_ENTITY } from '../entities';

// The referenced entity of each id field that only the rules write.
const DERIVED_REFERENCES = {
  cash_entry_id: 'cash_entry',
  funds_entry_id: 'cash_entry',
  payment_id: 'payment',
  refund_id: 'payment',
  retained_from_id: 'payment',
  expense_id: 'expense',
  gift_id: 'gift',
  gold_purchase_id: 'gold_purchase',
  shopping_item_id: 'shopping_item',
};

/** Returns the referenced entity of each id field of `entity` that always names the same one. */
export function getReferencedEntities(entity) {
  return {
    ...RULES_BY_ENTITY[entity].references,
    ...DERIVED_REFERENCES,
    reverses_id: entity,
    payment_ids: 'payment',
  };
}

/** Returns `{ field, entity, id }` for each record that `record` references. */
export function listReferences(record) {
  const entitiesByField = { ...getReferencedEntities(record.entity), owner_id: record.owner_type };
  return Object.entries(entitiesByField).flatMap(([field, entity]) =>
    [record[field] ?? []].flat().map((id) => ({ field, entity, id })),
  );
}
