// The appearance of records, and their options in pickers and filters.

import find from 'lodash/find';
import sortBy from 'lodash/sortBy';
import { CATEGORY_APPEARANCE, ENTITY_APPEARANCE } from '../constants/appearance';
import { CATEGORY_SORT_KEYS } from '../domain/entities/category';
import { EVENT_SORT_KEYS } from '../domain/entities/event';
import { normalizeText } from './text';

const SORT_KEYS = {
  category: CATEGORY_SORT_KEYS,
  event: EVENT_SORT_KEYS,
  person: ['created_at', 'name'],
  vendor: [(vendor) => normalizeText(vendor.name)],
};

function findCategory(records, record) {
  if (record.entity === 'category') return record;
  const owner =
    record.entity === 'payment' ? records.getRecord('vendor', record.vendor_id) : record;
  return records.getRecord('category', owner?.category_id);
}

/** Returns the `{ icon, color }` of the category that `record` counts under, otherwise of its entity. */
export function getRecordAppearance(records, record) {
  const category = findCategory(records, record);
  return category ? CATEGORY_APPEARANCE[category.appearance] : ENTITY_APPEARANCE[record.entity];
}

/** Returns the untrashed categories, events, people or vendors in display order, then `selectedId` if it is trashed. */
export function listSortedRecords(records, entity, selectedId = null) {
  const sortedRecords = sortBy(records.listActive(entity), SORT_KEYS[entity]);
  const selected = records.getRecord(entity, selectedId);
  return selected?.deleted_at ? [...sortedRecords, selected] : sortedRecords;
}

/** Returns the id of the first untrashed category that has `appearance`, or null. */
export function findCategoryId(records, appearance) {
  return find(listSortedRecords(records, 'category'), { appearance })?.id ?? null;
}

/** Returns `listSortedRecords` as the options of a sheet, filter or chip row. */
export function listRecordOptions(records, entity, selectedId) {
  return listSortedRecords(records, entity, selectedId).map((record) => ({
    value: record.id,
    label: record.name,
    ...getRecordAppearance(records, record),
  }));
}
