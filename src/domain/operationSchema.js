// The shape of an operation. Each change's `fields` are checked against its entity's own schema.

import * as v from 'valibot';
import { ENTITY_NAMES } from './entities';
import { refundSchema } from './entities/payment';
import {
  checkField,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  spendingFields,
  timestampSchema,
} from './fieldSchemas';
import { MAX_CHANGES_PER_OPERATION } from './limits';

const targetFields = { entity: v.picklist(ENTITY_NAMES), id: idSchema };

// No field holds a nested object, so measuring an operation's JSON cannot overflow the stack.
const fieldsSchema = v.record(
  v.string(),
  v.nullish(v.union([v.string(), v.number(), v.boolean(), v.array(v.string())])),
);

// Inputs for derived records that are not stored on the edited record itself.
const optionsSchema = v.object({
  owner_name: v.optional(nameSchema),
  payment_id: v.optional(idSchema),
  spending: v.optional(v.object(spendingFields)),
  // The previous value of each changed `spending` field, when the author saw an expense.
  previous_spending: v.optional(fieldsSchema),
});

const saveFields = { ...targetFields, fields: fieldsSchema, options: v.optional(optionsSchema) };

const changeSchema = v.variant('action', [
  v.object({ action: v.literal('create'), ...saveFields }),
  v.object({ action: v.literal('update'), ...saveFields, previous_fields: fieldsSchema }),
  v.object({ action: v.picklist(['delete', 'restore']), ...targetFields }),
  v.pipe(
    v.object({
      action: v.literal('reverse'),
      ...targetFields,
      reason: noteSchema,
      refund: v.optional(refundSchema),
    }),
    checkField('refund', (change) => !change.refund || change.entity === 'payment'),
  ),
]);

export const operationSchema = v.object({
  id: idSchema,
  actor_id: v.string(),
  at: timestampSchema,
  // The author's local date, which dates any reversal.
  date: dateSchema,
  changes: v.pipe(v.array(changeSchema), v.nonEmpty(), v.maxLength(MAX_CHANGES_PER_OPERATION)),
});
