// The rules of each kind of import, by the entity that it creates.

import { expenseImport } from './expenseImport';
import { giftImport } from './giftImport';
import { vendorImport } from './vendorImport';

/**
 * @typedef {object} ImportRules
 * @property {Function} inspectSheet `(table)`: the `sheetFacts` that `context` gives every row,
 *   with an optional `notice` for the preview.
 * @property {Function} [groupRows] `(rows)`: combines the parsed rows that make one entry.
 * @property {Function} buildEntry `(values, context)`: `{ entry, warning? }`, or `{ skipReason }`.
 *   An entry has `title`, `amountPaise` and `links`, the named records that it refers to. See
 *   `applyRefundRows` for the optional `refundKey`, `refundPaise` and `voidPaise`.
 * @property {Function} listExistingEntries `(records)`: the saved records, in the shape of entries.
 *   Entries that share one of their optional `sourceRecords` match one row between them.
 * @property {Function[]} duplicateKeys Each maps an entry to a key, or to null when it does not
 *   apply; strictest first.
 * @property {Function} buildChanges `(entry, linkIds, { createId, getLinkId })`: the changes that
 *   save the entry.
 */

/** @type {Record<string, ImportRules>} */
export const RULES_BY_KIND = { expense: expenseImport, vendor: vendorImport, gift: giftImport };
