// The section of a detail screen that lists the entries linked to its record.

import { useTranslation } from 'react-i18next';
import Section from '../../../components/Section';
import LedgerRows from '../rows/LedgerRows';

/** Null `entries` are skipped, and without any the section is not rendered. */
export default function LinkedEntries({ records, entries, title }) {
  const { t } = useTranslation('payments');
  const existingEntries = entries.filter(Boolean);
  if (existingEntries.length === 0) return null;
  return (
    <Section title={title ?? t('detail.related')}>
      <LedgerRows records={records} entries={existingEntries} omitsVendor />
    </Section>
  );
}
