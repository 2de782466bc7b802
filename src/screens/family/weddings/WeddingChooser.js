// Invitations and weddings to open. It brings no screen of its own, so any shell can frame it.

import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import EmptyState from '../../../components/EmptyState';
import LoadingState from '../../../components/LoadingState';
import RowCard from '../../../components/RowCard';
import { useServices } from '../../../contexts/AppContext';
import { useSession } from '../../../hooks/useFamilyStores';
import { useMemberships } from '../../../hooks/useMemberships';
import { useNotices } from '../../../hooks/useNotices';
import { describeCloudError } from '../../../utils/cloudErrorMessages';
import AccountCard from '../account/AccountCard';
import InvitationCard from './InvitationCard';
import StartWeddingRow from './StartWeddingRow';
import { useWeddingChoices } from './useWeddingChoices';
import WeddingRow from './WeddingRow';

/** Offline, it still lists the weddings that this device holds. */
export default function WeddingChooser() {
  const { t } = useTranslation('family');
  const { canStoreLocalWeddings } = useServices();
  const { showFailure } = useNotices();
  const account = useSession((state) => state.account);
  const { memberships, invitations, isLoading, error, reloadMemberships } = useMemberships();
  const choices = useWeddingChoices();
  if (!choices) return <LoadingState />;

  const hasNoFamilyWedding =
    !error && invitations?.length === 0 && !choices.some(({ isFamily }) => isFamily);
  const NoFamilyWedding = choices.length > 0 ? Banner : EmptyState;

  function handleInvitationFailure(message) {
    showFailure(message);
    reloadMemberships();
  }

  return (
    <>
      {error && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title={t('weddings.loadFailed')}
          message={describeCloudError(error)}
          action={{ label: t('common:actions.retry'), onPress: reloadMemberships }}
        />
      )}
      {invitations?.map((invitation) => (
        <InvitationCard
          key={invitation.workspace_id}
          invitation={invitation}
          onFailure={handleInvitationFailure}
        />
      ))}
      {hasNoFamilyWedding && (
        <NoFamilyWedding
          icon="email-outline"
          title={t('weddings.noneTitle')}
          message={t('weddings.noneMessage', { email: account.email })}
          action={{
            label: t('weddings.checkAgain'),
            isBusy: isLoading,
            onPress: reloadMemberships,
          }}
        />
      )}
      {isLoading && !memberships && choices.length === 0 && (
        <LoadingState message={t('weddings.loading')} />
      )}
      <RowCard>
        {choices.map((choice) => (
          <WeddingRow key={`${choice.wedding.userId}/${choice.wedding.workspaceId}`} {...choice} />
        ))}
        {canStoreLocalWeddings && <StartWeddingRow isFirst={choices.length === 0} />}
      </RowCard>
      <AccountCard />
    </>
  );
}
