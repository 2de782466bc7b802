// One expense, with its payment, cash entry and the purchase or item that it belongs to.

import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import DetailCard from '../../../components/DetailCard';
import { ENTITY_APPEARANCE } from '../../../constants/appearance';
import { findLinkedCashEntry } from '../../../domain/entities/linkedCash';
import { findAttachmentOwner } from '../../../domain/recordAttachments';
import { getLinkStatus } from '../../../domain/vendorBills';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useRecords } from '../../../hooks/useWorkspace';
import RecordDetailScreen from '../../shared/RecordDetailScreen';
import { useDetailRows } from '../../shared/useDetailRows';
import EntryHero from '../details/EntryHero';
import LinkedEntries from '../details/LinkedEntries';
import { describeEntry } from '../rows/entrySummary';
import ExpensePaymentLink from './ExpensePaymentLink';
import { useExpenseTrashProps } from './useExpenseTrashProps';

function OwnerBanner({ owner }) {
  const { t } = useTranslation('expenses');
  const openRecord = useOpenRecord();
  return (
    <Banner
      icon={ENTITY_APPEARANCE[owner.entity].icon}
      message={t(`owner.${owner.entity}`)}
      action={{ label: t(`owner.open.${owner.entity}`), onPress: () => openRecord(owner) }}
    />
  );
}

/** `record` is the expense. That of a gold purchase is edited and trashed only through the purchase. */
export default function ExpenseDetailScreen({ record: expense }) {
  const { t } = useTranslation('expenses');
  const records = useRecords();
  const { buildLinkRow, buildPayerRows } = useDetailRows(records);
  const linkStatus = getLinkStatus(records, expense);
  const cashEntry = findLinkedCashEntry(records, 'expense_id', expense.id);
  const owner =
    records.getRecord('gold_purchase', expense.gold_purchase_id) ??
    records.getRecord('shopping_item', expense.shopping_item_id);
  const trashProps = useExpenseTrashProps(records, expense, cashEntry);

  return (
    <RecordDetailScreen
      record={expense}
      attachmentOwner={findAttachmentOwner(records, expense)}
      formRoute={expense.gold_purchase_id ? null : 'ExpenseForm'}
      {...trashProps}
      hero={<EntryHero summary={describeEntry(records, expense)} date={expense.date} />}
    >
      {owner && <OwnerBanner owner={owner} />}
      <ExpensePaymentLink records={records} expense={expense} />
      <DetailCard
        rows={[
          buildLinkRow('category', expense.category_id),
          buildLinkRow('event', expense.event_id),
          buildLinkRow('vendor', expense.vendor_id),
          ...(linkStatus === 'unlinked' ? buildPayerRows(expense) : []),
        ]}
      />
      <LinkedEntries
        records={records}
        entries={[cashEntry]}
        title={t('common:entities.cash_entry')}
      />
    </RecordDetailScreen>
  );
}
