// One reimbursement, and its reversal or the entry that it reverses.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import DetailCard from '../../components/DetailCard';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { findReversal } from '../../domain/ledgerEntries';
import { useRecords } from '../../hooks/useWorkspace';
import { getRecordTitle } from '../../utils/recordSummary';
import EntryHero from '../money/details/EntryHero';
import RecordDetailScreen from '../shared/RecordDetailScreen';
import { useDetailRows } from '../shared/useDetailRows';
import { renderEntryRow } from './entryRows';

/** `record` is the reimbursement. */
export default function ReimbursementDetailScreen({ record }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const records = useRecords();
  const { buildLinkRow } = useDetailRows(records);
  const counterpart =
    records.getRecord('reimbursement', record.reverses_id) ?? findReversal(records, record);
  const summary = {
    title: getRecordTitle(records, record),
    paise: record.amount_paise,
    badge: counterpart && {
      icon: 'undo-variant',
      label: t(record.reverses_id ? 'payments:kinds.correction' : 'common:reversed'),
    },
  };
  const handleCorrect = () => navigation.navigate('ReimbursementCorrection', { id: record.id });

  return (
    <RecordDetailScreen
      record={record}
      hero={<EntryHero summary={summary} date={record.date} />}
      footer={
        !counterpart && (
          <Button
            variant="tonal"
            icon="undo-variant"
            label={t('payments:correction.title')}
            onPress={handleCorrect}
          />
        )
      }
    >
      <DetailCard
        rows={[
          buildLinkRow('person', record.payer_id, t('common:fields.paidBy')),
          buildLinkRow('person', record.recipient_id, t('repayment.paidTo')),
          { label: t('common:fields.note'), value: record.note },
          { label: t('common:fields.reason'), value: record.reason },
        ]}
      />
      {counterpart && (
        <Section title={t('payments:detail.related')}>
          <RowCard>
            {renderEntryRow(records, { record: counterpart, paise: counterpart.amount_paise })}
          </RowCard>
        </Section>
      )}
    </RecordDetailScreen>
  );
}
