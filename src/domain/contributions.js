// Who put in how much: each person's contribution, and the entries behind it.

import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { weakMapMemoize } from 'reselect';
import { getCashEffect, getCashKind, isCountedExpense } from './ledgerSums';
import { getListedPaise } from './spendingList';

/** The contributor ids of money that belongs to no person. Every other contributor id is a person's. */
export const UNATTRIBUTED_IDS = { giftCash: 'gift-cash', noPayer: 'no-payer' };

function buildEntry(record, paise, payerId = record.payer_id) {
  return { contributorId: payerId ?? UNATTRIBUTED_IDS.noPayer, record, paise };
}

function isCashSpend(cashEntry) {
  return getCashKind(cashEntry) === 'spend';
}

// Spending the shared cash credits nobody, since its withdrawal already did.
const ENTRY_BUILDERS = {
  expense: (expense) =>
    isCountedExpense(expense) && expense.mode !== 'cash'
      ? [buildEntry(expense, expense.amount_paise)]
      : [],
  payment: (payment) =>
    payment.mode === 'cash' || payment.retained_from_id
      ? []
      : [buildEntry(payment, getListedPaise(payment))],
  cash_entry(cashEntry) {
    const payerId = cashEntry.gift_id ? UNATTRIBUTED_IDS.giftCash : cashEntry.payer_id;
    return isCashSpend(cashEntry) ? [] : [buildEntry(cashEntry, getCashEffect(cashEntry), payerId)];
  },
  reimbursement: (transfer) => [
    buildEntry(transfer, transfer.amount_paise),
    buildEntry(transfer, -transfer.amount_paise, transfer.recipient_id),
  ],
};

// Memoised per table, so that a save scans only the tables that it changed.
const groupTableEntries = weakMapMemoize((table) => {
  const groupsByContributor = new Map();
  for (const record of table.listAll()) {
    for (const entry of ENTRY_BUILDERS[record.entity](record)) {
      if (!groupsByContributor.has(entry.contributorId))
        groupsByContributor.set(entry.contributorId, { paise: 0, entries: [] });
      const group = groupsByContributor.get(entry.contributorId);
      group.paise += entry.paise;
      group.entries.push(entry);
    }
  }
  return groupsByContributor;
});

const sumUnbudgetedCash = weakMapMemoize((cashTable) =>
  sumBy(cashTable.listAll(), (entry) =>
    isCashSpend(entry) && !entry.expense_id && !entry.payment_id ? entry.amount_paise : 0,
  ),
);

function listEntryGroups(records, contributorId) {
  return Object.keys(ENTRY_BUILDERS).flatMap(
    (entity) => groupTableEntries(records.getTable(entity)).get(contributorId) ?? [],
  );
}

/**
 * Returns `{ record, paise }`, unsorted, for each record that changes the contribution of
 * `contributorId`. `paise` is signed, and reversals are entries of their own.
 */
export function listContributionEntries(records, contributorId) {
  return listEntryGroups(records, contributorId).flatMap(({ entries }) => entries);
}

/** Returns `entries` newest first. */
export function sortEntries(entries) {
  return orderBy(entries, ({ record }) => record.date + record.created_at, 'desc');
}

/** Returns the `{ contributionPaise, entryCount }` of a person's id or one of UNATTRIBUTED_IDS. */
export function getContribution(records, contributorId) {
  const groups = listEntryGroups(records, contributorId);
  return { contributionPaise: sumBy(groups, 'paise'), entryCount: sumBy(groups, 'entries.length') };
}

function getContributionTerm({ record, contributorId }) {
  if (record.entity === 'cash_entry') return getCashKind(record);
  if (record.entity !== 'reimbursement') return 'spending';
  return record.payer_id === contributorId ? 'reimbursementPaid' : 'reimbursementReceived';
}

/** Returns the signed paise of `entries` for each term of a contribution. */
export function sumEntriesByKind(entries) {
  const paiseByKind = {
    spending: 0,
    withdrawal: 0,
    deposit: 0,
    reimbursementPaid: 0,
    reimbursementReceived: 0,
  };
  for (const entry of entries) paiseByKind[getContributionTerm(entry)] += entry.paise;
  return paiseByKind;
}

/**
 * Returns `people` (`{ person, contributionPaise, entryCount }`, largest first), the `giftCash` and
 * `noPayer` rows, and their sum `totalPaise`, which equals actual spend + cash balance +
 * `unbudgetedCashPaise`. A trashed person stays while they have entries.
 */
export const calculateContributions = weakMapMemoize((records) => {
  const people = records
    .listAll('person')
    .map((person) => ({ person, ...getContribution(records, person.id) }))
    .filter(({ person, entryCount }) => !person.deleted_at || entryCount > 0);
  const giftCash = getContribution(records, UNATTRIBUTED_IDS.giftCash);
  const noPayer = getContribution(records, UNATTRIBUTED_IDS.noPayer);
  return {
    people: orderBy(people, ['contributionPaise', 'person.created_at'], ['desc', 'asc']),
    giftCash,
    noPayer,
    totalPaise: sumBy([...people, giftCash, noPayer], 'contributionPaise'),
    unbudgetedCashPaise: sumUnbudgetedCash(records.getTable('cash_entry')),
  };
});
