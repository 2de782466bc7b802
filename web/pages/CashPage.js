// The cash ledger as a table, with the balance after each entry.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getCashEffect, getCashKind } from '../../src/domain/ledgerSums';
import CashHeader from '../../src/screens/money/cash/CashHeader';
import { useCashLedger } from '../../src/screens/money/cash/useCashLedger';
import { CASH_APPEARANCE, describeEntry } from '../../src/screens/money/rows/entrySummary';
import EmptyListState from '../../src/screens/shared/EmptyListState';
import { formatShortDate } from '../../src/utils/dateFormats';
import { joinDetails } from '../../src/utils/text';
import { buildCashColumns } from '../tables/columns';
import DataTable from '../tables/DataTable';
import { listLargestParts } from './breakdown';
import TablePage from './TablePage';
import TableSummary from './TableSummary';

function listPartsByKind(rows) {
  return listLargestParts(
    rows,
    ({ entry }) => getCashKind(entry),
    ({ entry }) => getCashEffect(entry),
  );
}

/** Sorting moves rows, and each keeps the balance that followed it in the ledger. */
export default function CashPage() {
  const { t } = useTranslation();
  const { records, rows, balancePaise } = useCashLedger();
  const columns = useMemo(() => buildCashColumns(records, t), [records, t]);
  const parts = useMemo(() => listPartsByKind(rows), [rows]);
  const pageTitle = t('sections.cash');

  // The whole bar is the cash withdrawn: what is still in hand, then what has left.
  function describeKind(kind, paise) {
    const value = kind === 'withdrawal' ? balancePaise : -paise;
    return { label: t(`cash:kinds.${kind}`), color: CASH_APPEARANCE[kind].color, value };
  }

  function describeItem(row, isCompact) {
    const { appearance, title, subtitle, badge, ...amountProps } = describeEntry(
      records,
      row.entry,
    );
    return {
      record: row.entry,
      appearance,
      title,
      subtitle: isCompact
        ? joinDetails(formatShortDate(row.entry.date), !badge && subtitle)
        : subtitle,
      badge,
      amountProps,
      secondaryPaise: isCompact ? row.balancePaise : undefined,
    };
  }

  return (
    <TablePage title={pageTitle}>
      <TableSummary parts={parts} describeKey={describeKind}>
        <CashHeader balancePaise={balancePaise} />
      </TableSummary>
      {rows.length > 0 ? (
        <DataTable label={pageTitle} items={rows} columns={columns} describeItem={describeItem} />
      ) : (
        <EmptyListState entity="cash_entry" textKey="cash:empty" />
      )}
    </TablePage>
  );
}
