// Budget vs actual, by category and by event.

import { restrictToRange } from '../../../domain/dateRanges';
import { formatRupees } from '../../../domain/money';
import {
  calculateTotals,
  isOverBudget,
  listCategoryTotals,
  listEventTotals,
  sumCategoryBudgets,
} from '../../../domain/totals';
import i18n from '../../../i18n';
import { getRecordAppearance } from '../../../utils/recordOptions';

const LIST_TOTALS_BY_ENTITY = { category: listCategoryTotals, event: listEventTotals };

function mapSpendByRecord(records, entity) {
  return new Map(
    LIST_TOTALS_BY_ENTITY[entity](records).map((total) => [total[entity], total.spentPaise]),
  );
}

function listBudgetRows(records, rangedRecords, entity) {
  const spendByRecord = mapSpendByRecord(records, entity);
  const rangedSpendByRecord = mapSpendByRecord(rangedRecords, entity);
  // A trashed record whose spend cancels out overall can still have spend within the range.
  return [...new Set([...spendByRecord.keys(), ...rangedSpendByRecord.keys()])]
    .map((record) => {
      const budgetPaise = record && !record.deleted_at ? record.budget_paise : 0;
      const spentPaise = spendByRecord.get(record) ?? 0;
      const isOver = isOverBudget(spentPaise, budgetPaise);
      const color = record ? getRecordAppearance(records, record).color : 'neutral';
      return {
        record,
        [entity]: record?.name ?? i18n.t('noEvent'),
        budgetPaise: budgetPaise || null,
        rangeSpentPaise: rangedSpendByRecord.get(record) ?? 0,
        spentPaise,
        remainingPaise: budgetPaise - spentPaise,
        status: isOver ? 'overBudget' : null,
        bar: { value: spentPaise, total: budgetPaise, color: isOver ? 'error' : color },
      };
    })
    .filter((row) => row.record || row.spentPaise !== 0 || row.rangeSpentPaise !== 0);
}

/** Budgets have no dates, so a range adds a column of its own spend beside the overall figures. */
export function defineBudgetReport(records, { range }) {
  const rangedRecords = restrictToRange(records, range);
  const totals = calculateTotals(records);
  const spendColumns = range
    ? { rangeSpentPaise: 'amount', spentPaise: 'column' }
    : { spentPaise: 'amount' };
  const amountColumns = { budgetPaise: 'column', ...spendColumns, remainingPaise: 'column' };
  const tables = ['category', 'event'].map((entity) => ({
    name: entity,
    columns: { [entity]: 'title', ...amountColumns, status: 'badge' },
    summedKeys: Object.keys(amountColumns),
    rows: listBudgetRows(records, rangedRecords, entity),
  }));
  const allocatedPaise = sumCategoryBudgets(records);
  return {
    summary: {
      ...(range && { rangeSpentPaise: calculateTotals(rangedRecords).actualSpendPaise }),
      spentPaise: totals.actualSpendPaise,
      budgetPaise: totals.budgetPaise,
      remainingPaise: totals.remainingPaise,
      ...(!range && { outstandingPaise: totals.outstandingPaise }),
    },
    tables,
    note:
      allocatedPaise === totals.budgetPaise
        ? null
        : i18n.t('reports:notes.budget', { amount: formatRupees(allocatedPaise) }),
  };
}
