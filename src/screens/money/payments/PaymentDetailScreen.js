// One payment, correction or refund, with its bills and linked entries.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import DetailCard from '../../../components/DetailCard';
import TileRow from '../../../components/TileRow';
import { SPACING } from '../../../constants/theme';
import { formatRupees } from '../../../domain/money';
import { tracePayment } from '../../../domain/refunds';
import { useRecords } from '../../../hooks/useWorkspace';
import RecordDetailScreen from '../../shared/RecordDetailScreen';
import { useDetailRows } from '../../shared/useDetailRows';
import EntryHero from '../details/EntryHero';
import LinkedEntries from '../details/LinkedEntries';
import { describeEntry } from '../rows/entrySummary';

function PaymentActions({ id }) {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  return (
    <TileRow>
      <Button
        variant="tonal"
        label={t('refund.title')}
        style={styles.action}
        onPress={() => navigation.navigate('RefundForm', { id })}
      />
      <Button
        variant="tonal"
        label={t('correction.title')}
        style={styles.action}
        onPress={() => navigation.navigate('PaymentCorrection', { id })}
      />
    </TileRow>
  );
}

/** `record` is the payment. After a partial refund, the actions apply to the retained amount. */
export default function PaymentDetailScreen({ record: payment }) {
  const { t } = useTranslation('payments');
  const records = useRecords();
  const { buildLinkRow, buildPayerRows } = useDetailRows(records);
  const { reversals, currentPayment } = tracePayment(records, payment);
  const originalPayment = records.getRecord(
    'payment',
    payment.reverses_id ?? payment.retained_from_id,
  );
  const bills = records
    .findRecords('expense', 'payment_id', currentPayment?.id ?? reversals.at(-1).reverses_id)
    .filter((expense) => !expense.deleted_at);
  const cashEntries = [
    records.getRecord('cash_entry', payment.cash_entry_id),
    ...records.findRecords('cash_entry', 'refund_id', payment.id),
  ];

  return (
    <RecordDetailScreen
      record={payment}
      hero={<EntryHero summary={describeEntry(records, payment)} date={payment.date} />}
      footer={currentPayment && !payment.reverses_id && <PaymentActions id={currentPayment.id} />}
    >
      <DetailCard
        rows={[
          { label: t('common:fields.reason'), value: payment.reason },
          {
            label: t('kinds.retained'),
            value: currentPayment?.retained_from_id && formatRupees(currentPayment.amount_paise),
          },
          buildLinkRow('vendor', payment.vendor_id),
          buildLinkRow('due', payment.due_id),
          buildLinkRow('event', payment.event_id),
          ...(payment.refund_mode
            ? [{ label: t('refund.mode'), value: t(`common:modes.${payment.refund_mode}`) }]
            : [
                ...buildPayerRows(payment),
                { label: t('common:fields.reference'), value: payment.reference },
              ]),
          { label: t('common:fields.note'), value: payment.note },
        ]}
      />
      <LinkedEntries records={records} entries={[originalPayment, ...reversals]} />
      <LinkedEntries records={records} entries={bills} title={t('detail.bills')} />
      <LinkedEntries
        records={records}
        entries={cashEntries}
        title={t('common:entities.cash_entry')}
      />
    </RecordDetailScreen>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
