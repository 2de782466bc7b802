// The activity log: who did what and when, by day.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import StackScreen from '../../components/layout/StackScreen';
import ListSectionHeader from '../../components/ListSectionHeader';
import LoadingState from '../../components/LoadingState';
import NoMatchState from '../../components/NoMatchState';
import RecordList from '../../components/RecordList';
import { listActivitySections } from '../../domain/auditLog';
import { useFilters } from '../../hooks/useFilters';
import { formatDayLabel } from '../../utils/dateFormats';
import ActivityFilters from './ActivityFilters';
import ActivityRow from './ActivityRow';
import LoadFailureBanner from './LoadFailureBanner';
import { useAuditEntries } from './useAuditEntries';

const NO_FILTERS = { actorId: null, entity: null, action: null };

/** Every role can read it. */
export default function ActivityScreen() {
  const { t } = useTranslation('activity');
  const { records, entries, isOffline, hasFailed, retryLoad } = useAuditEntries();
  const { filters, setFilter, clearFilters } = useFilters(NO_FILTERS);
  const sections = useMemo(() => listActivitySections(entries ?? [], filters), [entries, filters]);

  function renderEmpty() {
    if (!entries) return !hasFailed && <LoadingState message={t('loading')} />;
    if (entries.length > 0) return <NoMatchState onClear={clearFilters} />;
    return <EmptyState icon="history" title={t('empty.title')} message={t('empty.message')} />;
  }

  return (
    <StackScreen title={t('title')}>
      <RecordList
        sections={sections}
        renderSectionHeader={({ key, items }) => (
          <ListSectionHeader
            title={formatDayLabel(key)}
            summary={t('changeCount', { count: items.length })}
          />
        )}
        renderRow={(entry) => <ActivityRow entry={entry} records={records} />}
        header={
          <>
            {hasFailed && <LoadFailureBanner onRetry={retryLoad} />}
            {isOffline && <Banner tone="neutral" icon="cloud-off-outline" message={t('offline')} />}
            {entries?.length > 0 && (
              <ActivityFilters
                records={records}
                entries={entries}
                filters={filters}
                onChange={setFilter}
              />
            )}
          </>
        }
        empty={renderEmpty()}
      />
    </StackScreen>
  );
}
