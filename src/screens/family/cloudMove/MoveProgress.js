// The progress of a move to the cloud, with resume and cancel.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import EmptyState from '../../../components/EmptyState';
import PercentProgress from '../../../components/PercentProgress';
import { useSheets } from '../../../components/sheets/SheetContext';
import { useCloudAction } from '../../../hooks/useCloudAction';
import { useCloudMove } from '../../../hooks/useFamilyStores';

/** The move goes on when this screen closes, and resumes after a restart. */
export default function MoveProgress() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const { askConfirmation } = useSheets();
  const { runAction } = useCloudAction();
  const { stage, progress, errorCode, canCancel, startMove, cancelMove } = useCloudMove();

  async function handleCancel() {
    const prompt = { tone: 'warning', ...t('move.cancelPrompt', { returnObjects: true }) };
    if (await askConfirmation(prompt)) await runAction('cancel', cancelMove);
  }

  const pause =
    errorCode === 'unauthenticated'
      ? {
          message: t('move.pausedSignedOut'),
          action: {
            label: t('signIn:title'),
            onPress: () => navigation.navigate('SignIn', { next: 'back' }),
          },
        }
      : {
          message: t('move.pausedOffline'),
          action: { label: t('move.resume'), onPress: () => runAction('resume', startMove) },
        };

  return (
    <>
      <EmptyState
        icon="cloud-upload-outline"
        title={t('banner.moving')}
        message={t('move.progressMessage')}
      />
      <Card>
        <PercentProgress
          label={t(stage === 'finishing' ? 'move.finishing' : 'move.uploading')}
          progress={progress}
        />
      </Card>
      {errorCode && (
        <Banner tone="warning" icon="pause-circle-outline" title={t('move.paused')} {...pause} />
      )}
      {canCancel && <Button variant="text" label={t('move.cancel')} onPress={handleCancel} />}
    </>
  );
}
