// The latest payments and expenses of a vendor, due, event or category, on its detail screen.

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Section from '../../components/Section';
import { hasLargeVendorCash } from '../../domain/largeCash';
import { listSpending } from '../../domain/spendingList';
import { useRecords } from '../../hooks/useWorkspace';
import { sortNewestFirst } from '../../utils/daySections';
import { getRecordName } from '../../utils/recordSummary';
import LargeCashNotice from './LargeCashNotice';
import LedgerRows from './rows/LedgerRows';

const MAX_ROW_COUNT = 5;
// The Expenses list has no filter for a due, so a due shows all of its payments.
const LIST_PARAM_BY_FIELD = {
  vendor_id: 'vendorId',
  event_id: 'eventId',
  category_id: 'categoryId',
};

function SpendingSection({ records, entity, title, field, value }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useMemo(
    () => sortNewestFirst(listSpending(records, entity, { [field]: value })),
    [records, entity, field, value],
  );
  if (entries.length === 0) return null;

  const listParam = LIST_PARAM_BY_FIELD[field];
  const action = listParam && {
    label: t('allCount', { count: entries.length }),
    onPress: () => navigation.navigate('FilteredExpenses', { [listParam]: value }),
  };
  return (
    <Section title={title} action={action}>
      <LedgerRows
        records={records}
        entries={listParam ? entries.slice(0, MAX_ROW_COUNT) : entries}
        omitsVendor={field === 'vendor_id' || field === 'due_id'}
      />
    </Section>
  );
}

/** Lists the records whose `field` (vendor_id, due_id, event_id or category_id) is `value`. */
export default function SpendingSections({ field, value }) {
  const { t } = useTranslation();
  const records = useRecords();
  const sectionProps = { records, field, value };
  return (
    <>
      {field === 'vendor_id' && hasLargeVendorCash(records, value) && (
        <LargeCashNotice name={getRecordName(records, 'vendor', value)} />
      )}
      <SpendingSection entity="payment" title={t('sections.payments')} {...sectionProps} />
      <SpendingSection entity="expense" title={t('sections.expenses')} {...sectionProps} />
    </>
  );
}
