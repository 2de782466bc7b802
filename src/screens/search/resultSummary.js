// What a search result shows of its record.

import { getRecordAppearance } from '../../utils/recordOptions';
import { getLedgerState, getRecordName, summarizeRecord } from '../../utils/recordSummary';
import { joinDetails } from '../../utils/text';

/** Returns the display props of SearchResultRow. A payment looks and counts as it does in the ledger. */
export function summarizeResult(records, record) {
  const { title, subtitle, amountPaise } = summarizeRecord(records, record);
  const payerName =
    record.entity !== 'reimbursement' && getRecordName(records, 'person', record.payer_id);
  return {
    title,
    subtitle: joinDetails(subtitle, payerName),
    amountPaise,
    isStruck: 'reverses_id' in record && getLedgerState(records, record) === 'reversed',
    appearance: getRecordAppearance(records, record),
  };
}
