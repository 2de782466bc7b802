// Who paid: each person's contribution, and the transfers that settle up.

import sumBy from 'lodash/sumBy';
import {
  calculateContributions,
  listContributionEntries,
  sumEntriesByKind,
  UNATTRIBUTED_IDS,
} from '../../../domain/contributions';
import { filterByRange, restrictToRange } from '../../../domain/dateRanges';
import { calculateSettlement } from '../../../domain/settlement';
import { calculateTotals } from '../../../domain/totals';
import i18n from '../../../i18n';
import { getRecordTitle } from '../../../utils/recordSummary';
import { buildEntryRow, sortByDate } from './entryRows';

const CONTRIBUTION_COLUMNS = {
  directPaise: 'column',
  netCashPaise: 'column',
  netRepaidPaise: 'column',
  contributionPaise: 'amount',
};

function sumContribution(records, contributorId) {
  const entries = listContributionEntries(records, contributorId);
  const paiseByKind = sumEntriesByKind(entries);
  return {
    directPaise: paiseByKind.spending,
    netCashPaise: paiseByKind.withdrawal + paiseByKind.deposit,
    netRepaidPaise: paiseByKind.reimbursementPaid + paiseByKind.reimbursementReceived,
    contributionPaise: sumBy(entries, 'paise'),
  };
}

function defineContributionTable(records) {
  const contributions = calculateContributions(records);
  const personRows = contributions.people.map(({ person }) => ({
    record: person,
    person: person.name,
    ...sumContribution(records, person.id),
  }));
  const unattributedRows = Object.entries(UNATTRIBUTED_IDS)
    .filter(([name]) => contributions[name].entryCount > 0)
    .map(([name, id]) => ({
      person: i18n.t(`reports:unattributed.${name}`),
      ...sumContribution(records, id),
    }));
  return {
    name: 'contributions',
    columns: { person: 'title', ...CONTRIBUTION_COLUMNS },
    summedKeys: Object.keys(CONTRIBUTION_COLUMNS),
    rows: [...personRows, ...unattributedRows],
  };
}

function defineSettlementTables(records) {
  const { balances, transfers } = calculateSettlement(records);
  return [
    {
      name: 'shares',
      columns: {
        person: 'title',
        contributionPaise: 'column',
        sharePaise: 'column',
        surplusPaise: 'amount',
      },
      summedKeys: ['contributionPaise', 'sharePaise', 'surplusPaise'],
      rows: balances.map(({ person, balancePaise, ...amounts }) => ({
        record: person,
        person: person.name,
        surplusPaise: balancePaise,
        ...amounts,
      })),
    },
    {
      name: 'transfers',
      columns: { transfer: 'title', amountPaise: 'amount' },
      rows: transfers.map(({ payer, recipient, amountPaise }) => ({
        transfer: `${payer.name} → ${recipient.name}`,
        amountPaise,
      })),
    },
  ];
}

/** Returns the table of the reimbursements within `range`. */
export function defineReimbursementTable(records, range) {
  const entries = filterByRange(records, records.listAll('reimbursement'), range);
  return {
    name: 'reimbursements',
    columns: {
      date: 'column',
      transfer: 'title',
      amountPaise: 'amount',
      status: 'badge',
      note: 'detail',
      reason: 'detail',
    },
    summedKeys: ['amountPaise'],
    rows: sortByDate(entries).map((entry) =>
      buildEntryRow(records, entry, {
        transfer: getRecordTitle(records, entry),
        amountPaise: entry.amount_paise,
        note: entry.note,
      }),
    ),
  };
}

function summarizeUses(records) {
  const { actualSpendPaise, cashBalancePaise } = calculateTotals(records);
  const { unbudgetedCashPaise } = calculateContributions(records);
  return {
    spentPaise: actualSpendPaise,
    cashBalancePaise,
    ...(unbudgetedCashPaise !== 0 && { unbudgetedCashPaise }),
  };
}

/** Shares apply to the whole wedding, so a report with a range proposes no transfers. */
export function defineWhoPaidReport(records, { range }) {
  const rangedRecords = restrictToRange(records, range);
  return {
    summary: {
      contributionPaise: calculateContributions(rangedRecords).totalPaise,
      ...(!range && summarizeUses(records)),
    },
    tables: [
      defineContributionTable(rangedRecords),
      ...(range ? [] : defineSettlementTables(records)),
      defineReimbursementTable(records, range),
    ],
    note: i18n.t('reports:notes.contributions'),
  };
}
