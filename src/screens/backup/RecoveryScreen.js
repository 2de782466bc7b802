// Shown when the stored wedding cannot be read. Nothing here changes or deletes that wedding.

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import MessageScreen from '../../components/layout/MessageScreen';
import MenuRow from '../../components/MenuRow';
import RowCard from '../../components/RowCard';
import { useServices, useStores } from '../../contexts/AppContext';
import { useApp } from '../../hooks/useApp';
import { useNotices } from '../../hooks/useNotices';
import { useSetting } from '../../hooks/useSettings';
import { shareRawData } from '../../services/backup/rawExport';
import AccountCard from '../family/account/AccountCard';
import { describeFailure } from './describeFailure';
import OtherWeddings from './OtherWeddings';
import TaskProgress from './TaskProgress';
import { useBackupTask } from './useBackupTask';

/**
 * Offers a retry, a restore from a backup, and an export of the raw data. A client without local
 * weddings offers sign-out instead of a restore, which erases its copy for a new download.
 */
export default function RecoveryScreen() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const services = useServices();
  const { appStore } = useStores();
  const { showFailure } = useNotices();
  const [account] = useSetting('account');
  const isNewerFormat = useApp((state) => state.loadError?.code === 'newer_format');
  const [isRetrying, setIsRetrying] = useState(false);
  const task = useBackupTask();

  async function handleRetry() {
    setIsRetrying(true);
    await appStore.getState().startApp();
    setIsRetrying(false);
    if (appStore.getState().status === 'unreadable') showFailure(t('recovery.failed'));
  }

  function handleExport() {
    task.runTask(
      (options) => shareRawData(services, { accountUserId: account?.userId, ...options }),
      'write_failed',
    );
  }

  return (
    <MessageScreen>
      <EmptyState
        icon={isNewerFormat ? 'cellphone-arrow-down' : 'book-alert-outline'}
        {...t(isNewerFormat ? 'recovery.newer' : 'recovery.unreadable', { returnObjects: true })}
        action={{
          icon: 'refresh',
          label: t('common:actions.retry'),
          isBusy: isRetrying,
          onPress: handleRetry,
        }}
      />
      {task.failure && <Banner tone="error" {...describeFailure(task.failure)} />}
      {task.progress ? (
        <Card>
          <TaskProgress task={task} />
        </Card>
      ) : (
        <RowCard>
          {services.canStoreLocalWeddings && (
            <MenuRow
              icon="backup-restore"
              title={t('restore.title')}
              subtitle={t('recovery.restoreDetail')}
              onPress={() => navigation.navigate('Restore')}
            />
          )}
          <MenuRow
            icon="export-variant"
            title={t('recovery.export')}
            subtitle={t('recovery.exportDetail')}
            onPress={handleExport}
          />
        </RowCard>
      )}
      {services.canStoreLocalWeddings ? <OtherWeddings /> : <AccountCard />}
    </MessageScreen>
  );
}
