// Validates a record or audit entry that was stored elsewhere, derived fields included.

import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import * as v from 'valibot';
import { AUDIT_ACTIONS } from '../auditEntries';
import { ENTITY_NAMES, RULES_BY_ENTITY } from '../entities';
import { CASH_ENTRY_KINDS } from '../entities/cashEntry';
import {
  countSchema,
  createIntegerSchema,
  idSchema,
  modeSchema,
  nameSchema,
  noteSchema,
  positivePaiseSchema,
  timestampSchema,
} from '../fieldSchemas';
import { OperationRejection } from '../rejection';

const identitySchema = v.object({ entity: v.picklist(ENTITY_NAMES), id: idSchema });
const userIdSchema = nameSchema;

// Every other derived field is an id.
const DERIVED_FIELD_SCHEMAS = {
  seq: createIntegerSchema({ min: 1 }),
  reversed_kind: v.picklist(CASH_ENTRY_KINDS),
  reason: noteSchema,
  refund_paise: positivePaiseSchema,
  refund_mode: modeSchema,
  total_paise: countSchema,
  user_id: userIdSchema,
};

const getNonEditableSchema = memoize((entity) =>
  v.object({
    ...identitySchema.entries,
    workspace_id: idSchema,
    created_by: userIdSchema,
    created_at: timestampSchema,
    updated_at: timestampSchema,
    deleted_at: v.nullish(timestampSchema),
    deleted_by: v.nullish(userIdSchema),
    deleted_with_id: v.nullish(idSchema),
    ...mapValues(RULES_BY_ENTITY[entity].derivedDefaults, (_, field) =>
      v.nullable(DERIVED_FIELD_SCHEMAS[field] ?? idSchema),
    ),
  }),
);

const auditEntrySchema = v.object({
  ...identitySchema.entries,
  workspace_id: idSchema,
  operation_id: idSchema,
  actor_id: userIdSchema,
  action: v.picklist(AUDIT_ACTIONS),
  entity_id: idSchema,
  at: timestampSchema,
  is_derived: v.boolean(),
  is_superseded: v.boolean(),
});

/** Rejects with `invalid_record`, naming `field` of `record`, unless `isValid`. */
export function assertField(isValid, { entity = null, id = null }, field) {
  if (!isValid) throw new OperationRejection('invalid_record', { entity, id, field });
}

function parseFields(schema, value, identity) {
  const { success, output, issues } = v.safeParse(schema, value);
  assertField(success, identity, issues && v.getDotPath(issues[0]));
  return output;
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
