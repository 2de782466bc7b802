// Checks one change of an operation and writes it to the draft.

import { getLatestAllowedDate } from './dates';
import { selectChangedValues } from './fieldMerge';
import { SPENDING_REFERENCES } from './fieldSchemas';
import { assertReversible } from './ledgerEntries';
import { getDenialCode } from './permissions';
import { OperationRejection, parseOrReject } from './rejection';
import { findParent, restoreRecord, trashRecord } from './trash';

const DEFAULT_ACTIONS = ['create', 'update', 'delete', 'restore'];
const SPENDING_OPTION_RULES = { references: SPENDING_REFERENCES, dateFields: ['date'] };

function assertReferencesAndDates(draft, { references = {}, dateFields = [] }, fields) {
  for (const [field, entity] of Object.entries(references)) {
    if (fields[field] !== null) draft.requireRecord(entity, fields[field]);
  }
  const { today } = draft.context;
  for (const field of dateFields) {
    const isFuture = fields[field] !== null && fields[field] > today;
    if (isFuture && fields[field] > getLatestAllowedDate(today))
      throw new OperationRejection('date_too_far', { field });
  }
}

function parseFields(draft, rules, change) {
  const fields = parseOrReject(rules.schema, change.fields);
  assertReferencesAndDates(draft, rules, fields);
  const spending = change.options?.spending;
  if (spending) assertReferencesAndDates(draft, SPENDING_OPTION_RULES, spending);
  return fields;
}

function applyCreate(draft, rules, change) {
  const record = draft.createRecord(
    change.entity,
    { ...parseFields(draft, rules, change), id: change.id },
    change.options,
  );
  // Another device may have trashed the parent; the new child then waits in the trash with it.
  const parent = findParent(draft, record);
  if (parent?.deleted_at) trashRecord(draft, record, parent.id);
}

// Returns the fields to store, or null when the update is superseded. Replacing a whole record that
// is linked to the ledger would undo the link, or derive entries from an amount that nobody edited.
function resolveUpdateFields(draft, rules, change, record, fields) {
  const { at } = draft.context;
  const isLinkedToLedger = [record, fields].some((version) => rules.isLinkedToLedger?.(version));
  if (!isLinkedToLedger) return at < record.updated_at ? null : fields;

  const update = { values: fields, previousValues: change.previous_fields, at };
  const changedFields = selectChangedValues(record, update);
  return changedFields && parseFields(draft, rules, { fields: { ...record, ...changedFields } });
}

function applyUpdate(draft, rules, change, record) {
  const fields = parseFields(draft, rules, change);
  const changedImmutableField = rules.immutableFields?.find(
    (field) => fields[field] !== record[field],
  );
  if (changedImmutableField)
    throw new OperationRejection('action_not_allowed', { field: changedImmutableField });

  const resolvedFields = resolveUpdateFields(draft, rules, change, record, fields);
  if (!resolvedFields) return { ...record, ...fields, updated_at: draft.context.at };
  draft.updateRecord(record, resolvedFields, change.options);
  return null;
}

/**
 * Applies `change` to `draft`, or throws an OperationRejection.
 * Returns the losing version when an update is superseded by the stored record, otherwise null.
 */
export function applyChange(draft, change, now) {
  const { entity, action } = change;
  const rules = draft.rulesByEntity[entity];
  const denialCode = getDenialCode(draft.context.access, change, now);
  if (denialCode) throw new OperationRejection(denialCode);
  if (!(rules.actions ?? DEFAULT_ACTIONS).includes(action))
    throw new OperationRejection('action_not_allowed', { entity, action });

  if (action === 'create') {
    applyCreate(draft, rules, change);
    return null;
  }
  const record = draft.requireRecord(entity, change.id);
  if (record.gold_purchase_id) throw new OperationRejection('owned_by_gold_purchase');
  if (action === 'update') return applyUpdate(draft, rules, change, record);

  if (action === 'delete') trashRecord(draft, record);
  if (action === 'restore') restoreRecord(draft, record);
  if (action === 'reverse') {
    assertReversible(draft, record);
    rules.reverseEntry(draft, record, change);
  }
  return null;
}
