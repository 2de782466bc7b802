// One vendor: what is still owed, its schedule, payments, expenses and contract.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import HeadlineAmount from '../../components/HeadlineAmount';
import LabeledProgress from '../../components/LabeledProgress';
import HeroTitle from '../../components/layout/HeroTitle';
import { formatRupees } from '../../domain/money';
import { getVendorAccount } from '../../domain/vendorAccounts';
import { useRecords } from '../../hooks/useWorkspace';
import { formatDate } from '../../utils/dateFormats';
import { joinDetails, joinSentences } from '../../utils/text';
import SpendingSections from '../money/SpendingSections';
import RecordDetailScreen from '../shared/RecordDetailScreen';
import PaymentSchedule from './PaymentSchedule';
import { usePaidProgress } from './usePaidProgress';
import VendorActions from './VendorActions';
import VendorContract from './VendorContract';

function describeTrashConsequence({ dueBalances, outstandingPaise, paidPaise }, t) {
  const unpaidCount = dueBalances.filter(({ status }) => status !== 'paid').length;
  return joinSentences(
    unpaidCount > 0 && t('trash.dues', { count: unpaidCount }),
    outstandingPaise > 0 && t('trash.owed', { amount: formatRupees(outstandingPaise) }),
    paidPaise > 0 && t('trash.payments'),
  );
}

/** `record` is the vendor. */
export default function VendorDetailScreen({ record: vendor }) {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const records = useRecords();
  const account = getVendorAccount(records, vendor);
  const progress = usePaidProgress(account.paidPaise, account.committedPaise);
  const subtitle = joinDetails(
    records.getRecord('category', vendor.category_id).name,
    vendor.contract_date && t('contractSigned', { date: formatDate(vendor.contract_date) }),
  );

  return (
    <RecordDetailScreen
      record={vendor}
      formRoute="VendorForm"
      trashConsequence={describeTrashConsequence(account, t)}
      hero={
        <>
          <HeroTitle title={vendor.name} subtitle={subtitle} />
          <HeadlineAmount label={t('common:totals.stillOwed')} paise={account.outstandingPaise} />
          <LabeledProgress {...progress} />
        </>
      }
      footer={
        <Button
          label={t('payments:add')}
          onPress={() => navigation.navigate('PaymentForm', { vendorId: vendor.id })}
        />
      }
    >
      <VendorActions vendor={vendor} />
      {!vendor.deleted_at && <PaymentSchedule account={account} />}
      <SpendingSections field="vendor_id" value={vendor.id} />
      <VendorContract vendor={vendor} />
    </RecordDetailScreen>
  );
}
