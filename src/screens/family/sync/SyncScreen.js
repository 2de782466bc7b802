// The sync state, and the records that are waiting to be sent.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import StackScreen from '../../../components/layout/StackScreen';
import MenuRow from '../../../components/MenuRow';
import RecordList from '../../../components/RecordList';
import RowCard from '../../../components/RowCard';
import SummaryRow from '../../../components/SummaryRow';
import { DETAIL_ROUTE_BY_ENTITY } from '../../../constants/recordRoutes';
import { ENTITY_NAMES } from '../../../domain/entities';
import { useOpenRecord } from '../../../hooks/useOpenRecord';
import { useRecords, useWorkspace } from '../../../hooks/useWorkspace';
import { getRecordAppearance } from '../../../utils/recordOptions';
import { summarizeRecord } from '../../../utils/recordSummary';
import { joinDetails } from '../../../utils/text';
import StatusHeader from '../StatusHeader';
import NotSavedRow from './NotSavedRow';
import { useSyncStatus } from './useSyncStatus';

function listRecordsById(records, ids) {
  return [...ids].flatMap((id) =>
    ENTITY_NAMES.flatMap((entity) => records.getRecord(entity, id) ?? []),
  );
}

function PendingRow({ records, record }) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();
  const { title, subtitle, amountPaise } = summarizeRecord(records, record);
  return (
    <SummaryRow
      appearance={getRecordAppearance(records, record)}
      title={title}
      subtitle={joinDetails(t(`entities.${record.entity}`), subtitle)}
      amountPaise={amountPaise}
      onPress={record.entity in DETAIL_ROUTE_BY_ENTITY ? () => openRecord(record) : undefined}
    />
  );
}

/** For a family wedding only. */
export default function SyncScreen() {
  const { t } = useTranslation('sync');
  const records = useRecords();
  const { state, icon, tone, label } = useSyncStatus();
  const retrySync = useWorkspace((workspace) => workspace.retrySync);
  const pendingIds = useWorkspace(({ sync }) => sync.pendingRecordIds);
  const pendingRecords = useMemo(() => listRecordsById(records, pendingIds), [records, pendingIds]);
  const uploadCount = records.listActive('attachment').filter((file) => !file.remote_key).length;

  const header = (
    <>
      <Card>
        <StatusHeader
          icon={icon}
          tone={tone}
          title={label}
          message={t(`states.${state}.message`)}
        />
        {state === 'offline' && (
          <Button variant="tonal" label={t('common:actions.retry')} onPress={retrySync} />
        )}
      </Card>
      <RowCard>
        <MenuRow
          icon="paperclip"
          title={t('receipts')}
          value={uploadCount > 0 ? t('receiptsWaiting', { uploadCount }) : t('receiptsBackedUp')}
        />
        <NotSavedRow />
      </RowCard>
      {pendingRecords.length > 0 && (
        <AppText role="heading" variant="subheading">
          {t('waitingTitle')}
        </AppText>
      )}
    </>
  );
  return (
    <StackScreen title={t('title')}>
      <RecordList
        items={pendingRecords}
        header={header}
        renderRow={(record) => <PendingRow records={records} record={record} />}
      />
    </StackScreen>
  );
}
