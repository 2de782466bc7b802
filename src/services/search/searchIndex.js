// Builds the search index in slices, so that typing stays responsive meanwhile.

import memoize from 'lodash/memoize';
import { RULES_BY_ENTITY } from '../../domain/entities';
import { buildIndex } from '../../domain/RecordTable';
import { listSpending } from '../../domain/spendingList';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { encodeAmount, encodeText } from './searchText';

const SLICE_RECORD_COUNT = 400;

/** The searched fields of each entity, in the order that results are grouped. */
const SEARCH_FIELDS = {
  vendor: {
    texts: ['name', 'phone', 'upi_id', 'contact_note', 'notes'],
    amounts: ['contract_amount_paise'],
  },
  person: { texts: ['name'] },
  event: { texts: ['name', 'venue'], amounts: ['budget_paise'] },
  category: { texts: ['name'], amounts: ['budget_paise'] },
  expense: { texts: ['description'], amounts: ['amount_paise'] },
  payment: { texts: ['reference', 'note', 'reason'], amounts: ['amount_paise', 'refund_paise'] },
  due: { texts: ['label'], amounts: ['amount_paise'] },
  gift: { texts: ['guest', 'relation', 'description'], amounts: ['amount_paise'] },
  gold_purchase: { texts: ['item', 'purity'], amounts: ['total_paise'] },
  cash_entry: { texts: ['note', 'reason'], amounts: ['amount_paise'] },
  reimbursement: { texts: ['note', 'reason'], amounts: ['amount_paise'] },
  task: { texts: ['title', 'note'] },
  shopping_list: { texts: ['name'] },
  shopping_item: { texts: ['name'], amounts: ['est_paise', 'actual_paise'] },
  attachment: { texts: ['name'] },
};

// A record is also found by the names of these, when it refers to one.
const NAMED_ENTITIES = ['vendor', 'person', 'event', 'category', 'shopping_list'];

const encodedTextsByRecord = new WeakMap();
const groupsByTable = new WeakMap();

function createEncoder() {
  const encodedWords = new Map();
  const encodeCachedText = memoize((text) => encodeText(text, encodedWords));
  const encodeCachedAmount = memoize(encodeAmount);

  function encodeRecord(record) {
    if (!encodedTextsByRecord.has(record)) {
      const { texts, amounts = [] } = SEARCH_FIELDS[record.entity];
      let text = '';
      for (const field of texts) if (record[field]) text += encodeCachedText(record[field]);
      for (const field of amounts) if (record[field]) text += encodeCachedAmount(record[field]);
      encodedTextsByRecord.set(record, text);
    }
    return encodedTextsByRecord.get(record);
  }

  return { encodeRecord, encodeName: encodeCachedText };
}

function orderByRecency(records) {
  const reversedRecords = [...records].reverse();
  if (!records.every((record) => record.date)) return reversedRecords;
  const recordsByDate = buildIndex(reversedRecords, 'date');
  const dates = [...recordsByDate.keys()].sort().reverse();
  return dates.flatMap((date) => recordsByDate.get(date));
}

async function buildGroup(records, entity, { encodeRecord, encodeName }) {
  const table = records.getTable(entity);
  const references = Object.entries(RULES_BY_ENTITY[entity].references ?? {})
    .filter(([, namedEntity]) => NAMED_ENTITIES.includes(namedEntity))
    .map(([field, namedEntity]) => ({ field, namedTable: records.getTable(namedEntity) }));
  const cachedGroup = groupsByTable.get(table);
  const isUnchanged = ({ namedTable }, index) => namedTable === references[index].namedTable;
  if (cachedGroup?.references.every(isUnchanged)) return cachedGroup;

  // As in the ledger, the part of a payment kept after a refund is not a row of its own.
  const listedRecords = entity === 'payment' ? listSpending(records, entity) : table.listActive();
  const group = { entity, references, records: orderByRecency(listedRecords), texts: [] };
  for (const record of group.records) {
    const parts = [encodeRecord(record)];
    for (const { field, namedTable } of references)
      parts.push(encodeName(namedTable.getRecord(record[field])?.name ?? ''));
    group.texts.push(parts.join(''));
    if (group.texts.length % SLICE_RECORD_COUNT === 0) await yieldToEventLoop();
  }
  groupsByTable.set(table, group);
  return group;
}

/**
 * Resolves to one `{ entity, records, texts }` group per entity, holding its untrashed records,
 * newest first. Work is cached per table and per record, so an index after a save costs little.
 */
export async function buildSearchIndex(records) {
  const encoder = createEncoder();
  const groups = [];
  for (const entity of Object.keys(SEARCH_FIELDS)) {
    if (records.getTable(entity).size > 0) groups.push(await buildGroup(records, entity, encoder));
  }
  return groups;
}
