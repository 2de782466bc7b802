// The dashboard's newest expenses and payments.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShell } from '../../src/components/layout/ShellContext';
import Section from '../../src/components/Section';
import { listSpending } from '../../src/domain/spendingList';
import { useRecords } from '../../src/hooks/useWorkspace';
import SpendingTable from '../tables/SpendingTable';
import { listNewestRecords } from './newestRecords';

const ROW_COUNT = 6;

/** Renders nothing before the first entry. */
export default function LatestSpending() {
  const { t } = useTranslation('web');
  const { openSection } = useShell();
  const records = useRecords();
  const entries = useMemo(
    () =>
      listNewestRecords(
        listSpending(records, 'expense').concat(listSpending(records, 'payment')),
        ROW_COUNT,
      ),
    [records],
  );

  if (entries.length === 0) return null;
  return (
    <Section
      title={t('latestSpending')}
      action={{ label: t('allExpenses'), onPress: () => openSection('expenses') }}
    >
      <SpendingTable
        label={t('latestSpending')}
        records={records}
        items={entries}
        isSortable={false}
      />
    </Section>
  );
}
