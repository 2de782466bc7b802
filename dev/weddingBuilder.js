// Builds a wedding in memory through real operations, with deterministic ids and a settable clock.

import { NIL as NIL_UUID } from 'uuid';
import { stampAndApplyOperation } from '../src/domain/applyOperation';
import { toCalendarDate } from '../src/domain/dates';
import { deriveId, LOCAL_USER_ID } from '../src/domain/ids';
import { findReversal } from '../src/domain/ledgerEntries';
import {
  buildCreateChange,
  buildDeleteChange,
  buildOperation,
  buildRefundChange,
  buildRestoreChange,
  buildReverseChange,
  buildUpdateChange,
} from '../src/domain/operations';
import { LOCAL_ACCESS } from '../src/domain/permissions';
import RecordSet from '../src/domain/RecordSet';
import { assertAccepted } from '../src/domain/rejection';
import {
  buildWeddingOperation,
  DEFAULT_CATEGORIES,
  suggestCategoryBudgets,
} from '../src/domain/weddingSetup';
import { openCommitLog } from '../src/services/storage/commitLog';
import { fillRecordDefaults } from './recordDefaults';

const NAME_FIELDS = ['name', 'title', 'label', 'item', 'guest', 'description', 'note'];

const CATEGORY_NAMES = {
  catering: 'Catering',
  jewellery: 'Jewellery',
  venue: 'Venue',
  decor: 'Decor',
  clothes: 'Clothes',
  photos: 'Photos',
  travel: 'Travel',
  gifts: 'Gifts',
  music: 'Music',
  makeup: 'Makeup',
  rituals: 'Rituals',
  other: 'Other',
};

function listDefaultCategories(budgetPaise) {
  const budgets = suggestCategoryBudgets(budgetPaise);
  return DEFAULT_CATEGORIES.map(({ appearance }, index) => ({
    name: CATEGORY_NAMES[appearance],
    appearance,
    budget_paise: budgets[index],
  }));
}

class WeddingBuilder {
  constructor(seed, time) {
    this.workspaceId = deriveId(NIL_UUID, `workspace/${seed}`);
    this.records = new RecordSet();
    this.auditEntries = [];
    this.idCount = 0;
    this.setTime(time);
  }

  /** The local calendar date of the builder's clock. */
  get today() {
    return toCalendarDate(this.nowMs);
  }

  /** Sets the clock to a Date, epoch value or ISO timestamp. Each operation advances it by 1 ms. */
  setTime(time) {
    this.nowMs = new Date(time).getTime();
  }

  /** Returns the next id of this builder's deterministic sequence. */
  createId() {
    this.idCount += 1;
    return deriveId(this.workspaceId, `builder/${this.idCount}`);
  }

  /** Applies an unstamped operation and returns the changed records, or throws an OperationRejection. */
  submitOperation(operation, access = LOCAL_ACCESS) {
    const { records, workspaceId } = this;
    const context = { id: this.createId(), nowMs: this.nowMs, workspaceId, access };
    const result = stampAndApplyOperation(records, operation, context);
    assertAccepted(result);
    const { changedRecords, auditEntries } = result;
    this.records = records.mergeRecords(changedRecords);
    this.auditEntries.push(...auditEntries);
    this.nowMs += 1;
    return changedRecords;
  }

  /** Applies one change and returns the current version of the record that it names. */
  submitChange(change) {
    this.submitOperation(buildOperation(change));
    return this.getCurrentVersion(change);
  }

  /** Returns the stored version of `record`, which later operations may have changed. */
  getCurrentVersion({ entity, id }) {
    return this.records.getRecord(entity, id);
  }

  /** Creates and returns a record. Required fields that `values` omits get defaults. */
  createRecord(entity, values = {}, options = {}) {
    const fields = fillRecordDefaults(this, entity, values);
    const id = values.id ?? this.createId();
    return this.submitChange(buildCreateChange(entity, id, fields, options));
  }

  /** Merges `values` into the current version of `record` and returns the result. */
  updateRecord(record, values, options) {
    return this.submitChange(buildUpdateChange(this.getCurrentVersion(record), values, options));
  }

  trashRecord(record) {
    return this.submitChange(buildDeleteChange(record));
  }

  restoreRecord(record) {
    return this.submitChange(buildRestoreChange(record));
  }

  /** Reverses a payment, cash entry or reimbursement and returns the reversal. */
  reverseEntry(entry, reason = 'Entered by mistake') {
    this.submitChange(buildReverseChange(entry, reason));
    return findReversal(this.records, entry);
  }

  /** Records a refund (`amount_paise`, optional `mode` and `reason`) and returns the reversal. */
  refundPayment(payment, refund) {
    const defaults = { mode: payment.mode, reason: 'Returned by the vendor' };
    this.submitChange(buildRefundChange(payment, { ...defaults, ...refund }));
    return findReversal(this.records, payment);
  }

  /** Returns the first record of `entity` whose name, title, label or similar field is `name`. */
  findByName(entity, name) {
    const record = this.records
      .listAll(entity)
      .find((candidate) => NAME_FIELDS.some((field) => candidate[field] === name));
    if (!record) throw new Error(`No record of entity ${entity} has the name "${name}"`);
    return record;
  }
}

/**
 * Returns a builder that holds a new wedding with its owner and the default categories.
 * Builders with different `seed` values have different ids. `time` is the clock's initial value.
 */
export function createWeddingBuilder({
  name = 'Meera & Arjun',
  budget_paise = 45_00_000_00,
  wedding_date = null,
  owner_name = 'Rohan',
  seed = 1,
  time = Date.now(),
} = {}) {
  const builder = new WeddingBuilder(seed, time);
  builder.submitOperation(
    buildWeddingOperation(builder.workspaceId, {
      name,
      budget_paise,
      wedding_date,
      owner_name,
      categories: listDefaultCategories(budget_paise),
      events: [],
    }),
  );
  return builder;
}

/** Writes the builder's wedding through the commit log. Resolves to `{ userId, workspaceId }`. */
export async function storeWedding(keyValueStorage, { workspaceId, records, auditEntries }) {
  const wedding = { userId: LOCAL_USER_ID, workspaceId };
  const commitLog = await openCommitLog(keyValueStorage, wedding);
  await commitLog.appendCommit({
    records: records.listEveryRecord(),
    auditEntries,
  });
  await commitLog.waitUntilIdle();
  return wedding;
}
