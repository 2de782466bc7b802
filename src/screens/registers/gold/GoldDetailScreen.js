// One gold purchase: its bill, and the expense or payment through which it counts.

import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import DetailCard from '../../../components/DetailCard';
import HeroTitle from '../../../components/layout/HeroTitle';
import { findLinkedCashEntry } from '../../../domain/entities/linkedCash';
import { toMilligrams } from '../../../domain/gold';
import { getLinkStatus } from '../../../domain/vendorBills';
import { useRecords } from '../../../hooks/useWorkspace';
import { formatDate } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';
import { formatWeight } from '../../../utils/weightText';
import LinkedEntries from '../../money/details/LinkedEntries';
import ExpensePaymentLink from '../../money/expenses/ExpensePaymentLink';
import { useExpenseTrashProps } from '../../money/expenses/useExpenseTrashProps';
import RecordDetailScreen from '../../shared/RecordDetailScreen';
import { useDetailRows } from '../../shared/useDetailRows';
import GoldBill, { GoldBillHeadline } from './GoldBill';

/** `record` is the purchase. */
export default function GoldDetailScreen({ record: purchase }) {
  const { t } = useTranslation('gold');
  const records = useRecords();
  const { buildLinkRow, buildPayerRows } = useDetailRows(records);
  const expense = records.getRecord('expense', purchase.expense_id);
  const linkStatus = expense && getLinkStatus(records, expense);
  const isUnlinked = linkStatus === 'unlinked';
  const cashEntry = findLinkedCashEntry(records, 'expense_id', purchase.expense_id);
  const weight = formatWeight(toMilligrams(purchase.grams), t);
  const trashProps = useExpenseTrashProps(records, expense, cashEntry);

  return (
    <RecordDetailScreen
      record={purchase}
      formRoute="GoldForm"
      {...trashProps}
      hero={
        <>
          <HeroTitle
            title={purchase.item}
            subtitle={joinDetails(weight, purchase.purity, formatDate(purchase.date))}
          />
          <GoldBillHeadline bill={purchase} />
        </>
      }
    >
      <GoldBill bill={purchase} />
      {!expense && <Banner message={t('nothingPayable')} />}
      <DetailCard
        rows={[
          buildLinkRow('vendor', purchase.vendor_id, t('fields.jeweller')),
          ...(isUnlinked ? buildPayerRows(purchase) : []),
          buildLinkRow('category', purchase.category_id),
          buildLinkRow('event', purchase.event_id),
        ]}
      />
      <ExpensePaymentLink records={records} expense={expense} />
      <LinkedEntries records={records} entries={[isUnlinked && expense, cashEntry]} />
    </RecordDetailScreen>
  );
}
