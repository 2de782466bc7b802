// An invitation to a family wedding, to accept or decline.

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import GradientCard from '../../../components/GradientCard';
import HeroTitle from '../../../components/layout/HeroTitle';
import { useSheets } from '../../../components/sheets/SheetContext';
import { useCloudAction } from '../../../hooks/useCloudAction';
import { useSession } from '../../../hooks/useFamilyStores';
import { joinDetails } from '../../../utils/text';
import { useOpenWedding } from './useOpenWedding';

/** Accepting opens the wedding. `onFailure` receives the message of a failed answer. */
export default function InvitationCard({ invitation, onFailure }) {
  const { t } = useTranslation('family');
  const { askConfirmation } = useSheets();
  const { account, acceptInvitation, declineInvitation } = useSession();
  const { runAction, runningAction } = useCloudAction(onFailure);
  const openWedding = useOpenWedding();
  const { workspace_id: workspaceId, workspace_name, invited_by_name, role } = invitation;

  function handleAccept() {
    return runAction('accept', async () => {
      await acceptInvitation(workspaceId);
      await openWedding({ userId: account.userId, workspaceId });
    });
  }

  async function handleDecline() {
    const isConfirmed = await askConfirmation({
      tone: 'warning',
      icon: 'email-remove-outline',
      ...t('invitation.declinePrompt', { returnObjects: true }),
    });
    if (isConfirmed) await runAction('decline', () => declineInvitation(workspaceId));
  }

  return (
    <GradientCard>
      <View>
        <AppText variant="captionStrong" color="onGradient">
          {t('invitation.from', { name: invited_by_name ?? t('common:formerMember') })}
        </AppText>
        <HeroTitle
          title={workspace_name}
          subtitle={joinDetails(t(`roles.${role}.label`), t(`roles.${role}.description`))}
        />
      </View>
      <Button
        variant="accent"
        label={t('invitation.accept')}
        isBusy={runningAction === 'accept'}
        onPress={handleAccept}
      />
      <Button
        variant="textOnGradient"
        isCompact
        label={t('invitation.decline')}
        isBusy={runningAction === 'decline'}
        onPress={handleDecline}
      />
    </GradientCard>
  );
}
