// Selects, orders and compares audit entries for the activity log and a record's history.

import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import { toCalendarDate, toLocalDate } from './dates';
import { RULES_BY_ENTITY } from './entities';

const INTERNAL_FIELDS = [
  'owner_type',
  'owner_id',
  'mime',
  'size_bytes',
  'remote_key',
  'payment_ids',
];
const VISIBLE_DERIVED_FIELDS = ['total_paise', 'refund_paise', 'refund_mode', 'reason'];

/** The fields of each entity that a diff shows. */
export const AUDITED_FIELDS = mapValues(RULES_BY_ENTITY, ({ schema }) => [
  ...difference(Object.keys(schema.entries), INTERNAL_FIELDS),
  ...VISIBLE_DERIVED_FIELDS,
]);

/** Returns the audited fields that an edit changed; for any other action, those that have a value. */
export function listEntryFields({ entity, action, before, after }) {
  return AUDITED_FIELDS[entity].filter((field) =>
    action === 'update' ? before[field] !== after[field] : after[field],
  );
}

// An update of internal fields alone, such as a finished upload, is not something a person did.
function isVisibleEntry(entry) {
  return entry.action !== 'update' || listEntryFields(entry).length > 0;
}

function listNewestFirst(entries, predicate) {
  return entries
    .filter((entry) => predicate(entry) && isVisibleEntry(entry))
    .reverse()
    .sort((first, second) => (first.at < second.at) - (first.at > second.at));
}

/** Returns the entries of `record`, newest first. A reversal shares its original's history. */
export function listRecordHistory(entries, record) {
  const entityId = record.reverses_id ?? record.id;
  return listNewestFirst(
    entries,
    (entry) => entry.entity_id === entityId && entry.entity === record.entity,
  );
}

/**
 * Returns `{ key, items }` per local date, newest first, of the entries that match each filter that
 * is set. Derived entries, such as a cash payment's cash entry, appear only under their `entity`.
 */
export function listActivitySections(entries, { actorId, entity, action }) {
  const matches = listNewestFirst(
    entries,
    (entry) =>
      (entity ? entry.entity === entity : !entry.is_derived) &&
      (!actorId || entry.actor_id === actorId) &&
      (!action || entry.action === action),
  );
  const sections = [];
  let dayStart = null;
  for (const entry of matches) {
    if (dayStart === null || entry.at < dayStart) {
      const date = toCalendarDate(entry.at);
      dayStart = toLocalDate(date).toISOString();
      sections.push({ key: date, items: [] });
    }
    sections.at(-1).items.push(entry);
  }
  return sections;
}
