// The shape of an operation. Each change's `fields` are checked against its entity's own schema.

import { z } from 'zod';
import { ENTITY_NAMES } from './entities';
import { refundSchema } from './entities/payment';
import {
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  spendingFields,
  timestampSchema,
} from './fieldSchemas';
import { MAX_CHANGES_PER_OPERATION } from './limits';

const targetFields = { entity: z.enum(ENTITY_NAMES), id: idSchema };

// No field holds a nested object, so measuring an operation's JSON cannot overflow the stack.
const fieldsSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean(), z.array(z.string())]).nullish(),
);

// Inputs for derived records that are not stored on the edited record itself.
const optionsSchema = z.object({
  owner_name: nameSchema.optional(),
  payment_id: idSchema.optional(),
  spending: z.object(spendingFields).optional(),
});

const changeSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.enum(['create', 'update']),
    ...targetFields,
    fields: fieldsSchema,
    options: optionsSchema.optional(),
  }),
  z.object({ action: z.enum(['delete', 'restore']), ...targetFields }),
  z
    .object({
      action: z.literal('reverse'),
      ...targetFields,
      reason: noteSchema,
      refund: refundSchema.optional(),
    })
    .refine((change) => !change.refund || change.entity === 'payment', { path: ['refund'] }),
]);

export const operationSchema = z.object({
  id: idSchema,
  actor_id: z.string(),
  at: timestampSchema,
  // The author's local date, which dates any reversal.
  date: dateSchema,
  changes: z.array(changeSchema).min(1).max(MAX_CHANGES_PER_OPERATION),
});
