// The rules of each kind of import, by the entity that it creates.

import { expenseImport } from './expenseImport';
import { giftImport } from './giftImport';
import { vendorImport } from './vendorImport';

/**
 * @typedef {object} ImportRules
 * @property {Function} buildEntry `(values, context)`: `{ entry, warning? }`, or `{ skipReason }`.
 *   An entry has `title`, `amountPaise` and `links`, the named records that it refers to. See
 *   `applyRefundRows` for the optional `refundKey` and `refundPaise`.
 * @property {Function} listExistingEntries `(records)`: the saved records, in the shape of entries.
 * @property {Function[]} duplicateKeys Each maps an entry to a key, or to null when it does not
 *   apply; strictest first.
 * @property {Function} buildChanges `(entry, linkIds, createId)`: the changes that save the entry.
 */

/** @type {Record<string, ImportRules>} */
export const RULES_BY_KIND = { expense: expenseImport, vendor: vendorImport, gift: giftImport };
