// Makes a backup file, and says when the last one was made.

import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import IconDisc from '../../components/IconDisc';
import ScrollScreen from '../../components/layout/ScrollScreen';
import ListRow from '../../components/ListRow';
import MenuRow from '../../components/MenuRow';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { useRecords } from '../../hooks/useWorkspace';
import { formatFileSize } from '../../utils/fileSize';
import { describeFailure } from './describeFailure';
import LastBackup from './LastBackup';
import TaskProgress from './TaskProgress';
import { useBackup } from './useBackup';

function BackupFooter({ task, makeBackup }) {
  const { t } = useTranslation('backup');
  if (task.progress) return <TaskProgress task={task} />;
  const omitsAttachments = task.failure?.error.code === 'receipts_too_large';
  return (
    <>
      {task.failure && <Banner tone="error" {...describeFailure(task.failure)} />}
      <Button
        icon="export-variant"
        label={t(omitsAttachments ? 'backUpWithoutReceipts' : 'backUp')}
        onPress={() => makeBackup({ omitsAttachments })}
      />
    </>
  );
}

/** Open to every role, and after a lapse: a backup only reads. */
export default function BackupScreen() {
  const { t } = useTranslation('backup');
  const navigation = useNavigation();
  const records = useRecords();
  const backup = useBackup();
  const attachments = records.listAll('attachment');

  return (
    <ScrollScreen
      title={t('title')}
      hero={<LastBackup records={records} />}
      footer={<BackupFooter {...backup} />}
    >
      {Boolean(backup.omissions) && <Banner tone="warning" message={backup.omissions} />}
      <Section title={t('contents.title')}>
        <RowCard>
          <ListRow
            leading={<IconDisc icon="book-open-variant" color="indigo" />}
            title={t('contents.entries')}
            subtitle={t('contents.entriesDetail')}
          />
          <ListRow
            leading={<IconDisc icon="history" color="teal" />}
            title={t('contents.history')}
            subtitle={t('contents.historyDetail')}
          />
          <ListRow
            leading={<IconDisc icon="paperclip" color="orange" />}
            title={t('attachments:title')}
            subtitle={t(attachments.length > 0 ? 'contents.files' : 'contents.noFiles', {
              count: attachments.length,
              size: formatFileSize(sumBy(attachments, 'size_bytes')),
            })}
          />
        </RowCard>
      </Section>
      <Banner icon="shield-lock-outline" title={t('advice.title')} message={t('advice.message')} />
      {!backup.task.progress && (
        <RowCard>
          <MenuRow
            icon="backup-restore"
            title={t('restore.title')}
            onPress={() => navigation.navigate('Restore')}
          />
        </RowCard>
      )}
    </ScrollScreen>
  );
}
