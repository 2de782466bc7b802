// Buys, restores or requests a year, and keeps the outcome for the screen.

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloudAction, useOnlineGuard } from '../../../hooks/useCloudAction';
import { usePlan } from '../../../hooks/useFamilyStores';
import { useNotices } from '../../../hooks/useNotices';
import { useWorkspace } from '../../../hooks/useWorkspace';
import { useShareText } from '../useShareText';

const TONE_BY_OUTCOME = {
  declined: 'error',
  refused: 'error',
  cancelled: 'neutral',
  unavailable: 'neutral',
  nothing_to_restore: 'neutral',
};

/** `getWorkspaceId` resolves to the workspace that gets the year. `outcome` holds the props of a Banner. */
export function usePurchase(getWorkspaceId) {
  const { t } = useTranslation('family');
  const shareText = useShareText();
  const { showSuccess } = useNotices();
  const { offer, offerStatus, loadOffer, purchaseYear, restorePurchases } = usePlan();
  const name = useWorkspace(({ records }) => records.getWorkspace().name);
  const [outcome, setOutcome] = useState(null);
  const requireOnline = useOnlineGuard();
  const { runAction, runningAction } = useCloudAction((message) =>
    setOutcome({ tone: 'error', message }),
  );

  useEffect(() => {
    loadOffer();
  }, [loadOffer]);

  // The plan store keeps an `unrecorded` purchase, so that outcome needs no state here.
  async function runPurchase(sendPurchase, workspaceId) {
    const result = await sendPurchase(workspaceId);
    if (result === 'recorded') showSuccess(t('plan.outcomes.recorded'));
    if (result in TONE_BY_OUTCOME)
      setOutcome({ tone: TONE_BY_OUTCOME[result], message: t(`plan.outcomes.${result}`) });
  }

  function createHandler(actionName, runTask) {
    return requireOnline(() =>
      runAction(actionName, async () => {
        setOutcome(null);
        await runTask(await getWorkspaceId());
      }),
    );
  }

  return {
    offer,
    offerStatus,
    outcome,
    runningAction,
    handleBuy: createHandler('buy', (workspaceId) => runPurchase(purchaseYear, workspaceId)),
    handleRestore: createHandler('restore', (workspaceId) =>
      runPurchase(restorePurchases, workspaceId),
    ),
    // The operator needs `workspaceId` to grant a year.
    handleRequest: createHandler('request', (workspaceId) =>
      shareText(t('plan.requestText', { name, reference: workspaceId })),
    ),
    resendPurchase: requireOnline(({ workspaceId }) =>
      runAction('resend', () => runPurchase(purchaseYear, workspaceId)),
    ),
  };
}
