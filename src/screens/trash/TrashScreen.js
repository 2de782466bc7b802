// The trash: every trashed record, newest first.

import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import StackScreen from '../../components/layout/StackScreen';
import RecordList from '../../components/RecordList';
import { listTrashItems } from '../../domain/trashList';
import { usePermissions } from '../../hooks/usePermissions';
import { useRecords } from '../../hooks/useWorkspace';
import TrashRow from './TrashRow';

/** Every role can read it; only an Admin can restore. */
export default function TrashScreen() {
  const { t } = useTranslation('activity');
  const records = useRecords();
  const { canRestore } = usePermissions();
  const items = listTrashItems(records);
  return (
    <StackScreen title={t('trash.title')}>
      <RecordList
        hasSeparateCards
        items={items}
        getKey={({ record }) => record.id}
        renderRow={(item) => <TrashRow item={item} records={records} canRestore={canRestore} />}
        header={
          items.length > 0 && (
            <Banner message={t(canRestore ? 'trash.adminHint' : 'trash.memberHint')} />
          )
        }
        empty={
          <EmptyState
            icon="trash-can-outline"
            title={t('trash.empty.title')}
            message={t('trash.empty.message')}
          />
        }
      />
    </StackScreen>
  );
}
