// Merges an update field by field, so that it leaves the fields that its author did not change.

import pickBy from 'lodash/pickBy';

/** Returns the value in `record` of each of `fieldNames` that differs in `values`. */
export function pickPreviousValues(record, values, fieldNames) {
  const changedNames = fieldNames.filter((field) => values[field] !== record[field]);
  return Object.fromEntries(changedNames.map((field) => [field, record[field]]));
}

/**
 * Returns the `values` that an update made at the time `at` writes to the stored `record`: those
 * named in `previousValues`. Returns null when a later version has changed one of them.
 */
export function selectChangedValues(record, { values, previousValues, at }) {
  const changedValues = pickBy(values, (value, field) => field in previousValues);
  const hasConflict = Object.keys(changedValues).some(
    (field) => record[field] !== previousValues[field],
  );
  return hasConflict && at < record.updated_at ? null : changedValues;
}
