// One cash entry: the balance after it, the record that created it, and its correction.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import DetailCard from '../../../components/DetailCard';
import { findCashSource } from '../../../domain/cashLedger';
import { findReversal, isUnreversed } from '../../../domain/ledgerEntries';
import { getCashKind } from '../../../domain/ledgerSums';
import { formatRupees } from '../../../domain/money';
import { findAttachmentOwner } from '../../../domain/recordAttachments';
import { joinDetails } from '../../../utils/text';
import RecordDetailScreen from '../../shared/RecordDetailScreen';
import { useDetailRows } from '../../shared/useDetailRows';
import EntryHero from '../details/EntryHero';
import LinkedEntries from '../details/LinkedEntries';
import { describeEntry } from '../rows/entrySummary';
import { useCashLedger } from './useCashLedger';

/** `record` is the cash entry. */
export default function CashEntryDetailScreen({ record: entry }) {
  const { t } = useTranslation('cash');
  const navigation = useNavigation();
  const { records, rows } = useCashLedger();
  const { buildLinkRow } = useDetailRows(records);
  const source = findCashSource(records, entry);
  const { balancePaise } = rows.find((row) => row.entry.id === entry.id);
  const kindText = joinDetails(
    t(entry.reverses_id ? 'payments:kinds.correction' : `kinds.${entry.kind}`),
    (entry.is_self_funded || entry.funds_entry_id) && t('ownPocket'),
    entry.kind === 'spend' && !source && t('notInBudget'),
  );
  const isDeposit = getCashKind(entry) === 'deposit';

  return (
    <RecordDetailScreen
      record={entry}
      attachmentOwner={findAttachmentOwner(records, entry)}
      hero={<EntryHero summary={describeEntry(records, entry)} date={entry.date} />}
      footer={
        isUnreversed(records, entry) && (
          <Button
            variant="tonal"
            icon="undo-variant"
            label={t('payments:correction.title')}
            onPress={() => navigation.navigate('CashCorrection', { id: entry.id })}
          />
        )
      }
    >
      <DetailCard
        rows={[
          { label: t('kind'), value: kindText },
          {
            label: t('common:fields.reason'),
            value: entry.reverses_id && (entry.reason ?? t('automaticReason')),
          },
          source ? buildLinkRow(source.entity, source.id) : {},
          buildLinkRow(
            'person',
            entry.payer_id,
            t(isDeposit ? 'returnedTo' : 'common:fields.paidBy'),
          ),
          { label: t('balanceAfter'), value: formatRupees(balancePaise) },
        ]}
      />
      <LinkedEntries
        records={records}
        entries={[records.getRecord('cash_entry', entry.reverses_id), findReversal(records, entry)]}
      />
    </RecordDetailScreen>
  );
}
