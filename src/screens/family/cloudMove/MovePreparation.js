// Buys the year that a local wedding needs, then starts its move to the cloud.

import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import { useSheets } from '../../../components/sheets/SheetContext';
import { useStores } from '../../../contexts/AppContext';
import { findMoveTarget } from '../../../domain/members';
import { isPlanLapsed } from '../../../domain/permissions';
import { useClockValue } from '../../../hooks/useClock';
import { useCloudAction } from '../../../hooks/useCloudAction';
import { useCloudMove } from '../../../hooks/useFamilyStores';
import { useMemberships } from '../../../hooks/useMemberships';
import { describeCloudCode, describeCloudError } from '../../../utils/cloudErrorMessages';
import PlanCard from '../plan/PlanCard';
import PlanPurchase from '../plan/PlanPurchase';
import { useOwnerNamePrompt } from './useOwnerNamePrompt';

/** Buying is offered only once the server has said that the account holds no unused year. */
export default function MovePreparation() {
  const { t } = useTranslation('family');
  const { planStore } = useStores();
  const { askConfirmation } = useSheets();
  const ensureOwnerName = useOwnerNamePrompt();
  const { runAction, runningAction } = useCloudAction();
  const { createWorkspace, startMove, errorCode } = useCloudMove();
  const { memberships, isLoading, error, reloadMemberships } = useMemberships();
  const target = findMoveTarget(memberships ?? []);
  const expiresAt = target?.plan_expires_at ?? null;
  const isLapsed = useClockValue(() =>
    isPlanLapsed({ plan: 'family', planExpiresAt: expiresAt }, new Date().toISOString()),
  );

  // A purchase leaves `unrecordedPurchases` when the server has answered, possibly in the background.
  useEffect(
    () =>
      planStore.subscribe((state, previous) => {
        if (state.unrecordedPurchases.length < previous.unrecordedPurchases.length)
          reloadMemberships();
      }),
    [planStore, reloadMemberships],
  );

  async function handleMove() {
    if (!(await ensureOwnerName())) return;
    const prompt = { icon: 'cloud-upload-outline', ...t('move.prompt', { returnObjects: true }) };
    if (await askConfirmation(prompt)) await runAction('move', startMove);
  }

  if (!isLapsed)
    return (
      <>
        <PlanCard expiresAt={expiresAt} note={t('move.ready')}>
          <Button
            variant="accent"
            icon="cloud-upload-outline"
            label={t('move.action')}
            isBusy={runningAction !== null}
            onPress={handleMove}
          />
        </PlanCard>
        {errorCode && (
          <Banner tone="error" title={t('move.failed')} message={describeCloudCode(errorCode)} />
        )}
      </>
    );

  return (
    <>
      <PlanPurchase
        workspaceId={target?.workspace_id}
        getWorkspaceId={async () => (await createWorkspace()).workspace_id}
        expiresAt={expiresAt}
        isLapsed
        isBuyDisabled={isLoading || error !== null || memberships === null}
      />
      {error && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={describeCloudError(error)}
          action={{ label: t('common:actions.retry'), onPress: reloadMemberships }}
        />
      )}
    </>
  );
}
