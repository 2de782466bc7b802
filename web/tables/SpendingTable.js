// A table of expenses and payments.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { describeEntry } from '../../src/screens/money/rows/entrySummary';
import { formatShortDate } from '../../src/utils/dateFormats';
import { getRecordName } from '../../src/utils/recordSummary';
import { joinDetails } from '../../src/utils/text';
import { buildSpendingColumns } from './columns';
import DataTable from './DataTable';

/** `entity` is that of `buildSpendingColumns`. Takes the other props of DataTable. */
export default function SpendingTable({ records, entity = null, ...tableProps }) {
  const { t } = useTranslation();
  const columns = useMemo(() => buildSpendingColumns(records, t, entity), [records, t, entity]);

  function describeItem(entry, isCompact) {
    const { appearance, title, subtitle, badge, ...amountProps } = describeEntry(records, entry);
    const detail =
      entry.entity === 'expense' ? getRecordName(records, 'vendor', entry.vendor_id) : entry.reason;
    return {
      record: entry,
      appearance,
      title,
      subtitle: isCompact ? joinDetails(formatShortDate(entry.date), !badge && subtitle) : detail,
      badge,
      amountProps,
    };
  }

  return <DataTable columns={columns} describeItem={describeItem} {...tableProps} />;
}
