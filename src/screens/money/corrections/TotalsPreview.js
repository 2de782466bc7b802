// The dashboard totals that an unsaved operation changes, before and after.

import { useTranslation } from 'react-i18next';
import DetailCard from '../../../components/DetailCard';
import FieldGroup from '../../../components/forms/FieldGroup';
import { formatRupees } from '../../../domain/money';
import { calculateTotals } from '../../../domain/totals';

const LABEL_KEY_BY_TOTAL = {
  actualSpendPaise: 'totals.spent',
  outstandingPaise: 'totals.stillOwed',
  cashBalancePaise: 'totals.cashInHand',
};

/** `writes` come from `previewOperation`. Renders nothing when no total changes. */
export default function TotalsPreview({ title, records, writes }) {
  const { t } = useTranslation();
  const current = calculateTotals(records);
  const next = calculateTotals(records.mergeRecords(writes.map(({ after }) => after)));
  const rows = Object.entries(LABEL_KEY_BY_TOTAL)
    .filter(([total]) => current[total] !== next[total])
    .map(([total, labelKey]) => ({
      label: t(labelKey),
      value: `${formatRupees(current[total])} → ${formatRupees(next[total])}`,
    }));
  if (rows.length === 0) return null;
  return (
    <FieldGroup label={title}>
      <DetailCard rows={rows} />
    </FieldGroup>
  );
}
