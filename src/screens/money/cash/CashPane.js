// The cash ledger, with the balance after each entry.

import { useTranslation } from 'react-i18next';
import ListSectionHeader from '../../../components/ListSectionHeader';
import RecordList from '../../../components/RecordList';
import { formatDayLabel } from '../../../utils/dateFormats';
import EmptyListState from '../../shared/EmptyListState';
import { describeEntry } from '../rows/entrySummary';
import LedgerRow from '../rows/LedgerRow';
import CashHeader from './CashHeader';
import { useCashLedger } from './useCashLedger';

/** Entries are in descending `seq` order. */
export default function CashPane() {
  const { t } = useTranslation('cash');
  const ledger = useCashLedger();
  return (
    <RecordList
      sections={ledger.sections}
      getKey={({ entry }) => entry.id}
      renderSectionHeader={(section) => (
        <ListSectionHeader
          title={formatDayLabel(section.date)}
          summary={section === ledger.sections[0] && t('balance')}
        />
      )}
      renderRow={(row) => <LedgerRow {...row} summary={describeEntry(ledger.records, row.entry)} />}
      header={<CashHeader balancePaise={ledger.balancePaise} />}
      empty={<EmptyListState entity="cash_entry" textKey="cash:empty" />}
    />
  );
}
