// The rows of the cash ledger.

import { useMemo } from 'react';
import { listRunningBalances, splitByDate } from '../../../domain/cashLedger';
import { useRecords } from '../../../hooks/useWorkspace';

/** Returns `records`, the current `balancePaise`, the `rows` newest first, and their `sections`. */
export function useCashLedger() {
  const records = useRecords();
  const cashEntries = records.listAll('cash_entry');
  const rows = useMemo(() => listRunningBalances(cashEntries), [cashEntries]);
  const sections = useMemo(() => splitByDate(rows), [rows]);
  return { records, rows, sections, balancePaise: records.sums.cashBalancePaise };
}
