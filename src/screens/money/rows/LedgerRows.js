// A few expenses, payments or cash entries in one card, each with its date.

import RowCard from '../../../components/RowCard';
import { formatShortDate } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { describeEntry } from './entrySummary';
import LedgerRow from './LedgerRow';

/** `omitsVendor` is the option of `describeEntry`. */
export default function LedgerRows({ records, entries, omitsVendor }) {
  return (
    <RowCard>
      {entries.map((entry) => {
        const summary = describeEntry(records, entry, { omitsVendor });
        const subtitle = joinDetails(formatShortDate(entry.date), summary.subtitle);
        return <LedgerRow key={entry.id} entry={entry} summary={{ ...summary, subtitle }} />;
      })}
    </RowCard>
  );
}
