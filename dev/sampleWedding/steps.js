// A step is `{ day, applyStep(builder) }`: what the family did `day` days from today (0 or less).

import { addDays } from '../../src/domain/dates';

const ENTITY_BY_REFERENCE = {
  category: 'category',
  event: 'event',
  vendor: 'vendor',
  list: 'shopping_list',
  payer: 'person',
  recipient: 'person',
  assignee: 'person',
};

/** Creates a record dated today, in which a reference is a name: `vendor` becomes `vendor_id`. */
export function createNamedRecord(builder, entity, values) {
  const fields = { ...values };
  for (const [reference, target] of Object.entries(ENTITY_BY_REFERENCE)) {
    if (values[reference])
      fields[`${reference}_id`] = builder.findByName(target, values[reference]).id;
  }
  return builder.createRecord(entity, fields);
}

/** Returns the date `targetDay` days from today, while the builder's clock is on `stepDay`. */
export function getDateOfDay(builder, stepDay, targetDay) {
  return addDays(builder.today, targetDay - stepDay);
}

/** Builds the step that creates a record with `createNamedRecord`. */
export function buildCreateStep(day, entity, values) {
  return { day, applyStep: (builder) => createNamedRecord(builder, entity, values) };
}

/** Builds the step that merges `values` into the record called `name`. */
export function buildUpdateStep(day, entity, name, values) {
  return {
    day,
    applyStep: (builder) => builder.updateRecord(builder.findByName(entity, name), values),
  };
}

/** Builds the step that trashes the record called `name`. */
export function buildTrashStep(day, entity, name) {
  return { day, applyStep: (builder) => builder.trashRecord(builder.findByName(entity, name)) };
}
