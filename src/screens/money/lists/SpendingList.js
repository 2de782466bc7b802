// The Expenses or Payments list: filters, total, and rows under day headers with subtotals.

import { useTranslation } from 'react-i18next';
import FloatingButton from '../../../components/FloatingButton';
import ListSectionHeader from '../../../components/ListSectionHeader';
import RecordList from '../../../components/RecordList';
import { formatRupees } from '../../../domain/money';
import { sumListedPaise } from '../../../domain/spendingList';
import { usePermissions } from '../../../hooks/usePermissions';
import { formatDayLabel } from '../../../utils/dateFormats';
import { describeEntry } from '../rows/entrySummary';
import LedgerRow from '../rows/LedgerRow';
import SpendingEmptyState from './SpendingEmptyState';
import SpendingFilters from './SpendingFilters';
import SpendingTotal from './SpendingTotal';
import { useAddAction } from './useAddAction';
import { useSpendingList } from './useSpendingList';

/** Takes the arguments of `useSpendingList`. */
export default function SpendingList({ entity, initialFilters }) {
  const { t } = useTranslation();
  const { canEdit } = usePermissions();
  const list = useSpendingList(entity, initialFilters);
  const addAction = useAddAction(list);
  const hasTotal = list.entries.length > 0 && (entity === 'expense' || list.isFiltered);
  return (
    <>
      <RecordList
        sections={list.sections}
        renderSectionHeader={({ key, items }) => (
          <ListSectionHeader
            title={formatDayLabel(key)}
            summary={formatRupees(sumListedPaise(items))}
          />
        )}
        renderRow={(entry) => (
          <LedgerRow entry={entry} summary={describeEntry(list.records, entry)} />
        )}
        header={
          !list.isEmpty && (
            <>
              <SpendingFilters list={list} />
              {hasTotal && <SpendingTotal list={list} />}
            </>
          )
        }
        empty={<SpendingEmptyState list={list} />}
      />
      {canEdit && !list.isEmpty && (
        <FloatingButton
          label={t(`entities.${entity}`)}
          description={addAction.label}
          onPress={addAction.onPress}
        />
      )}
    </>
  );
}
