// One due: what is left on it and the payments made against it.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import DetailCard from '../../components/DetailCard';
import HeadlineAmount from '../../components/HeadlineAmount';
import LabeledProgress from '../../components/LabeledProgress';
import HeroTitle from '../../components/layout/HeroTitle';
import { formatRupees } from '../../domain/money';
import { getDueBalance, getVendorAccount, hasOverstatedDues } from '../../domain/vendorAccounts';
import { useRecords } from '../../hooks/useWorkspace';
import { formatDate } from '../../utils/dateFormats';
import SpendingSections from '../money/SpendingSections';
import RecordDetailScreen from '../shared/RecordDetailScreen';
import { useDetailRows } from '../shared/useDetailRows';
import { usePaidProgress } from './usePaidProgress';

/** `record` is the due. */
export default function DueDetailScreen({ record: due }) {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const records = useRecords();
  const { buildLinkRow } = useDetailRows(records);
  const vendor = records.getRecord('vendor', due.vendor_id);
  const account = getVendorAccount(records, vendor);
  const { paidPaise, openPaise, status } = getDueBalance(records, due);
  const progress = usePaidProgress(paidPaise, due.amount_paise);
  const handlePay = () =>
    navigation.navigate('PaymentForm', { vendorId: vendor.id, dueId: due.id });

  return (
    <RecordDetailScreen
      record={due}
      formRoute="DueForm"
      trashConsequence={t('due.trashConsequence')}
      hero={
        <>
          <HeroTitle title={due.label} subtitle={vendor.name} />
          <HeadlineAmount label={t('due.open')} paise={openPaise} />
          <LabeledProgress {...progress} />
        </>
      }
      footer={status !== 'paid' && <Button label={t('payments:add')} onPress={handlePay} />}
    >
      {status !== 'paid' && !due.deleted_at && hasOverstatedDues(account) && (
        <Banner
          tone="warning"
          title={t('due.possiblyPaid.title')}
          message={t('due.possiblyPaid.message', {
            amount: formatRupees(account.unscheduledPaise),
          })}
        />
      )}
      <DetailCard
        rows={[
          buildLinkRow('vendor', vendor.id),
          { label: t('due.date'), value: formatDate(due.due_date) },
          { label: t('due.status'), value: t(`common:dueStatus.${status}`) },
        ]}
      />
      <SpendingSections field="due_id" value={due.id} />
    </RecordDetailScreen>
  );
}
