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
import { useCloudMove, useSession } from '../../../hooks/useFamilyStores';

/** The move goes on when this screen closes, and resumes after a restart. */
export default function MoveProgress() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const { askConfirmation } = useSheets();
  const { runAction } = useCloudAction();
  const { stage, progress, errorCode, canCancel, startMove, cancelMove } = useCloudMove();
  const isSignedIn = useSession((state) => state.account !== null);

  async function handleCancel() {
    const prompt = { tone: 'warning', ...t('move.cancelPrompt', { returnObjects: true }) };
    if (stage === 'finishing') prompt.message = t('move.cancelFinishingMessage');
    if (await askConfirmation(prompt)) await runAction('cancel', cancelMove);
  }

  function getPauseProps() {
    if (errorCode !== 'unauthenticated') {
      const onPress = () => runAction('resume', startMove);
      return { message: t('move.pausedOffline'), action: { label: t('move.resume'), onPress } };
    }
    if (isSignedIn) return { message: t('move.pausedOtherAccount') };
    const onPress = () => navigation.navigate('SignIn', { next: 'back' });
    return { message: t('move.pausedSignedOut'), action: { label: t('signIn:title'), onPress } };
  }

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
        <Banner
          tone="warning"
          icon="pause-circle-outline"
          title={t('move.paused')}
          {...getPauseProps()}
        />
      )}
      {canCancel && <Button variant="text" label={t('move.cancel')} onPress={handleCancel} />}
    </>
  );
}
