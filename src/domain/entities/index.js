// The rules of every entity, by the name stored in a record's `entity` field.

import { advanceConfirmationRules } from './advanceConfirmation';
import { attachmentRules } from './attachment';
import { cashEntryRules } from './cashEntry';
import { categoryRules } from './category';
import { dueRules } from './due';
import { eventRules } from './event';
import { expenseRules } from './expense';
import { giftRules } from './gift';
import { goldPurchaseRules } from './goldPurchase';
import { paymentRules } from './payment';
import { personRules } from './person';
import { reimbursementRules } from './reimbursement';
import { shoppingItemRules } from './shoppingItem';
import { shoppingListRules } from './shoppingList';
import { taskRules } from './task';
import { vendorRules } from './vendor';
import { workspaceRules } from './workspace';

/**
 * @typedef {object} EntityRules
 * @property {object} schema The Valibot schema of the fields that a user edits.
 * @property {string[]} [actions] Permitted actions; create, update, delete and restore by default.
 * @property {object} [references] The referenced entity of each id field.
 * @property {string[]} [dateFields] Fields that may be at most two years ahead.
 * @property {string[]} [immutableFields] Fields that an update may not change.
 * @property {Function} [isLinkedToLedger] `(version)`: when true of the stored or the incoming
 *   version, an update writes only the fields that its author changed.
 * @property {string[]} [ledgerLinkFields] Fields that define that link. An update that changes one,
 *   or names a `payment_id`, counts as changing all of them.
 * @property {object} [derivedDefaults] Initial values of the fields that only the rules write.
 * @property {Function} [afterSave] `(draft, record, previous, options)`: derives linked records.
 * @property {Function} [reverseEntry] `(draft, entry, change)`: appends the reversal.
 */

/** @type {Record<string, EntityRules>} */
export const RULES_BY_ENTITY = {
  workspace: workspaceRules,
  person: personRules,
  category: categoryRules,
  event: eventRules,
  vendor: vendorRules,
  due: dueRules,
  payment: paymentRules,
  advance_confirmation: advanceConfirmationRules,
  expense: expenseRules,
  cash_entry: cashEntryRules,
  reimbursement: reimbursementRules,
  gold_purchase: goldPurchaseRules,
  shopping_list: shoppingListRules,
  shopping_item: shoppingItemRules,
  gift: giftRules,
  task: taskRules,
  attachment: attachmentRules,
};

export const ENTITY_NAMES = Object.keys(RULES_BY_ENTITY);
