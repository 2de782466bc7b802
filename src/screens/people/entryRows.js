// The row of an expense, payment, cash entry or reimbursement, with the amount that it contributes.

import { REVERSAL_APPEARANCE } from '../../constants/appearance';
import { getCashKind } from '../../domain/ledgerSums';
import i18n from '../../i18n';
import { getRecordAppearance } from '../../utils/recordOptions';
import { getLedgerState, summarizeRecord } from '../../utils/recordSummary';
import { joinDetails } from '../../utils/text';
import LedgerRow from '../money/rows/LedgerRow';

/** Returns the memoised row of a `{ record, paise }` entry. */
export function renderEntryRow(records, { record, paise }) {
  const { title, subtitle } = summarizeRecord(records, record);
  const cashKind = record.kind && i18n.t(`people:terms.${getCashKind(record)}`);
  const summary = {
    appearance: record.reverses_id ? REVERSAL_APPEARANCE : getRecordAppearance(records, record),
    title,
    subtitle: joinDetails(subtitle, cashKind),
    paise,
    isStruck: record.entity !== 'expense' && getLedgerState(records, record) === 'reversed',
  };
  return <LedgerRow entry={record} summary={summary} />;
}
