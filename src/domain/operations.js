// Builders for changes and operations. A store stamps an operation when it is submitted.

import pick from 'lodash/pick';
import { toCalendarDate } from './dates';
import { RULES_BY_ENTITY } from './entities';
import { pickPreviousValues } from './fieldMerge';

function listEditableFields(entity) {
  return Object.keys(RULES_BY_ENTITY[entity].schema.entries);
}

/** Returns the user-editable fields of `entity` that `values` defines. */
export function pickEditableFields(entity, values) {
  return pick(
    values,
    listEditableFields(entity).filter((field) => values[field] !== undefined),
  );
}

/** Builds the change that creates the record `id` from `values`. */
export function buildCreateChange(entity, id, values, options = {}) {
  return { action: 'create', entity, id, fields: pickEditableFields(entity, values), options };
}

function buildPreviousFields(record, fields, options) {
  const { ledgerLinkFields = [] } = RULES_BY_ENTITY[record.entity];
  const previousFields = pickPreviousValues(record, fields, listEditableFields(record.entity));
  const isLinkChanged =
    Boolean(options.payment_id) || ledgerLinkFields.some((field) => field in previousFields);
  return isLinkChanged ? { ...previousFields, ...pick(record, ledgerLinkFields) } : previousFields;
}

/**
 * Builds the change that merges `values` into `record`, the version that the user saw. `fields` is
 * the whole new version, and `previous_fields` has the value in `record` of each changed field.
 */
export function buildUpdateChange(record, values, options = {}) {
  const change = buildCreateChange(record.entity, record.id, { ...record, ...values }, options);
  return {
    ...change,
    action: 'update',
    previous_fields: buildPreviousFields(record, change.fields, options),
  };
}

/** Builds the change that updates `record`, or when it is null creates the record `id`. */
export function buildSaveChange(entity, id, values, record) {
  return record ? buildUpdateChange(record, values) : buildCreateChange(entity, id, values);
}

/**
 * Returns `change` with the values of `currentRecord` in the fields that the user did not
 * edit, so that it keeps what has synced since it was built. A create has no `currentRecord`.
 */
export function rebaseChange(change, currentRecord) {
  if (!currentRecord) return change;
  const editedFields = pick(change.fields, Object.keys(change.previous_fields));
  return {
    ...change,
    fields: pickEditableFields(change.entity, { ...currentRecord, ...editedFields }),
  };
}

/** Builds the change that moves `record` to the trash. */
export function buildDeleteChange({ entity, id }) {
  return { action: 'delete', entity, id };
}

/** Builds the change that restores `record` from the trash. */
export function buildRestoreChange({ entity, id }) {
  return { action: 'restore', entity, id };
}

/** Builds the change that reverses a payment, cash entry or reimbursement. */
export function buildReverseChange({ entity, id }, reason) {
  return { action: 'reverse', entity, id, reason };
}

/** Builds the change that records a vendor's refund of part or all of `payment`. */
export function buildRefundChange(payment, { amount_paise, mode, reason }) {
  return { ...buildReverseChange(payment, reason), refund: { amount_paise, mode } };
}

/** Builds an unstamped operation from `changes`, which apply in order, whole or not at all. */
export function buildOperation(...changes) {
  return { changes };
}

/**
 * Gives `operation` its id, actor and time. The time is later than every version that it updates,
 * so an edit wins over the version that its author saw even when the device's clock is slow.
 */
export function stampOperation(operation, records, { id, actorId, nowMs }) {
  const earliestTimes = operation.changes
    .filter((change) => change.action === 'update')
    .map((change) => records.getRecord(change.entity, change.id))
    .filter(Boolean)
    .map((record) => Date.parse(record.updated_at) + 1);
  return {
    id,
    actor_id: actorId,
    at: new Date(Math.max(nowMs, ...earliestTimes)).toISOString(),
    date: toCalendarDate(nowMs),
    changes: operation.changes,
  };
}
