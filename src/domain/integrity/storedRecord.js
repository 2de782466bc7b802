// Validates a record or audit entry that was stored elsewhere, derived fields included.

import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import { z } from 'zod';
import { AUDIT_ACTIONS } from '../auditEntries';
import { ENTITY_NAMES, RULES_BY_ENTITY } from '../entities';
import { CASH_ENTRY_KINDS } from '../entities/cashEntry';
import {
  idSchema,
  modeSchema,
  nameSchema,
  noteSchema,
  positivePaiseSchema,
  timestampSchema,
} from '../fieldSchemas';
import { OperationRejection } from '../rejection';

const identitySchema = z.object({ entity: z.enum(ENTITY_NAMES), id: idSchema });
const userIdSchema = nameSchema;

// Every other derived field is an id.
const DERIVED_FIELD_SCHEMAS = {
  seq: z.int().positive(),
  reversed_kind: z.enum(CASH_ENTRY_KINDS),
  reason: noteSchema,
  refund_paise: positivePaiseSchema,
  refund_mode: modeSchema,
  total_paise: z.int().nonnegative(),
  user_id: userIdSchema,
};

const getNonEditableSchema = memoize((entity) =>
  identitySchema.extend({
    workspace_id: idSchema,
    created_by: userIdSchema,
    created_at: timestampSchema,
    updated_at: timestampSchema,
    deleted_at: timestampSchema.nullish(),
    deleted_by: userIdSchema.nullish(),
    deleted_with_id: idSchema.nullish(),
    ...mapValues(RULES_BY_ENTITY[entity].derivedDefaults, (_, field) =>
      (DERIVED_FIELD_SCHEMAS[field] ?? idSchema).nullable(),
    ),
  }),
);

const auditEntrySchema = identitySchema.extend({
  workspace_id: idSchema,
  operation_id: idSchema,
  actor_id: userIdSchema,
  action: z.enum(AUDIT_ACTIONS),
  entity_id: idSchema,
  at: timestampSchema,
  is_derived: z.boolean(),
  is_superseded: z.boolean(),
});

/** Rejects with `invalid_record`, naming `field` of `record`, unless `isValid`. */
export function assertField(isValid, { entity = null, id = null }, field) {
  if (!isValid) throw new OperationRejection('invalid_record', { entity, id, field });
}

function parseFields(schema, value, identity) {
  const { success, data, error } = schema.safeParse(value);
  assertField(success, identity, error?.issues[0].path.join('.'));
  return data;
}

// A reversal holds the fields of a valid entry, with the amount negated.
function parseReversalFields(schema, value, identity) {
  const original = { ...value, amount_paise: -value.amount_paise, kind: value.reversed_kind };
  const fields = parseFields(schema, original, identity);
  const kindField = identity.entity === 'cash_entry' ? { kind: 'reversal' } : {};
  return { ...fields, ...kindField, amount_paise: -fields.amount_paise };
}

/** Returns the untrusted `value` as a record without unknown fields, or rejects with `invalid_record`. */
export function parseStoredRecord(value) {
  const identity = parseFields(identitySchema, value, {});
  const nonEditableFields = parseFields(getNonEditableSchema(identity.entity), value, identity);
  const parseEditableFields = nonEditableFields.reverses_id ? parseReversalFields : parseFields;
  const { schema } = RULES_BY_ENTITY[identity.entity];
  return { ...parseEditableFields(schema, value, identity), ...nonEditableFields };
}

/** Like `parseStoredRecord`, for an audit entry and the record versions that it holds. */
export function parseStoredAuditEntry(value) {
  const fields = parseFields(auditEntrySchema, value, { entity: 'audit_entry' });
  const before = value.before === null ? null : parseStoredRecord(value.before);
  const after = parseStoredRecord(value.after);
  const identity = { entity: 'audit_entry', id: fields.id };
  assertField(after.entity === fields.entity, identity, 'entity');
  assertField((after.reverses_id ?? after.id) === fields.entity_id, identity, 'entity_id');
  assertField(
    !before || (before.entity === after.entity && before.id === after.id),
    identity,
    'before',
  );
  return { ...fields, before, after };
}
