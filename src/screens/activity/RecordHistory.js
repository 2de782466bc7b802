// The audit entries of one record, at the end of its detail screen.

import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyCard from '../../components/EmptyCard';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { listRecordHistory } from '../../domain/auditLog';
import ActivityRow from './ActivityRow';
import LoadFailureBanner from './LoadFailureBanner';
import { useAuditEntries } from './useAuditEntries';

const INITIAL_ROW_COUNT = 5;
const ROW_COUNT_INCREMENT = 20;

/** The screen renders first; the history follows once it has loaded. */
export default function RecordHistory({ record }) {
  const { t } = useTranslation('activity');
  const { records, entries, hasFailed, retryLoad } = useAuditEntries();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const history = useMemo(() => listRecordHistory(entries ?? [], record), [entries, record]);

  return (
    <Section title={t('history.title')}>
      {hasFailed && <LoadFailureBanner onRetry={retryLoad} />}
      {!hasFailed && history.length === 0 && (
        <EmptyCard message={t(entries ? 'history.empty' : 'common:loading')} />
      )}
      <RowCard>
        {history.slice(0, rowCount).map((entry) => (
          <ActivityRow key={entry.id} entry={entry} records={records} isInHistory />
        ))}
      </RowCard>
      {history.length > rowCount && (
        <Button
          variant="text"
          label={t('history.showEarlier')}
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </Section>
  );
}
