// Restores a backup file as a separate wedding, after checking and previewing it.

import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import CenteredContent from '../../components/layout/CenteredContent';
import ScrollScreen from '../../components/layout/ScrollScreen';
import StackScreen from '../../components/layout/StackScreen';
import BackupPreview from './BackupPreview';
import { describeFailure } from './describeFailure';
import TaskProgress from './TaskProgress';
import { useRestore } from './useRestore';

function RestoreFooter({ task, backup, chooseFile, restoreWedding }) {
  const { t } = useTranslation('backup');
  if (task.progress) return <TaskProgress task={task} />;
  if (!backup) {
    const label = t(task.failure ? 'restore.chooseAnother' : 'restore.choose');
    return <Button icon="folder-zip-outline" label={label} onPress={chooseFile} />;
  }
  return (
    <>
      {task.failure && <Banner tone="error" {...describeFailure(task.failure)} />}
      <Button label={t('restore.confirm')} onPress={restoreWedding} />
    </>
  );
}

/** Works with or without an open wedding. */
export default function RestoreScreen() {
  const { t } = useTranslation('backup');
  const restore = useRestore();
  const { task, backup, chooseFile } = restore;
  const screenProps = { title: t('restore.title'), footer: <RestoreFooter {...restore} /> };

  if (backup) {
    return (
      <ScrollScreen {...screenProps}>
        <BackupPreview backup={backup} />
        {!task.progress && (
          <Button variant="text" label={t('restore.chooseAnother')} onPress={chooseFile} />
        )}
      </ScrollScreen>
    );
  }

  const prompt = task.failure
    ? { icon: 'file-alert-outline', ...describeFailure(task.failure) }
    : { icon: 'backup-restore', ...t('restore.intro', { returnObjects: true }) };
  return (
    <StackScreen {...screenProps}>
      <CenteredContent>
        <EmptyState {...prompt} />
      </CenteredContent>
    </StackScreen>
  );
}
