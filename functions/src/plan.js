// The yearly plan. An expiry is always computed here, never taken from a client.

import { createHash } from 'node:crypto';
import moment from 'moment';
import { createRefusal } from './refusal';
import { readDocuments, runTransaction } from './transactions';
import { getWorkspaceReference, runInWorkspace } from './WorkspaceTransaction';

/**
 * Extends the plan by one year from the later of now and its expiry, once per `transactionId`.
 * Returns the expiry as an ISO timestamp.
 */
export function extendPlan(firestore, workspaceId, transactionId) {
  const workspaceReference = getWorkspaceReference(firestore, workspaceId);
  const purchaseId = createHash('sha256').update(transactionId).digest('hex');
  const purchaseReference = firestore.collection('purchases').doc(purchaseId);
  return runTransaction(firestore, async (transaction) => {
    const [workspace, purchase] = await readDocuments(transaction, [
      workspaceReference,
      purchaseReference,
    ]);
    if (!workspace) throw new Error(`Workspace ${workspaceId} does not exist`);
    if (purchase && purchase.workspace_id !== workspaceId)
      throw createRefusal('receipt_already_used');
    if (purchase && workspace.plan_expires_at)
      return workspace.plan_expires_at.toDate().toISOString();

    // A workspace that was erased and created again gets the rest of the year that it paid for.
    const startMs = Math.max(Date.now(), workspace.plan_expires_at?.toMillis() ?? 0);
    const expiry =
      purchase?.plan_expires_at.toDate() ?? moment.utc(startMs).add(1, 'year').toDate();
    transaction.update(workspaceReference, { plan_expires_at: expiry });
    transaction.set(purchaseReference, {
      transaction_id: transactionId,
      workspace_id: workspaceId,
      plan_expires_at: expiry,
    });
    return expiry.toISOString();
  });
}

/** Verifies `receipt` and adds the year that it paid for. */
export async function recordPurchase(services, caller, { workspace_id, receipt }) {
  await runInWorkspace(services, caller, workspace_id, (scope) => scope.assertAdmin());
  const purchase = await services.verifyPurchase(receipt);
  if (!purchase) throw createRefusal('receipt_invalid');
  return {
    plan_expires_at: await extendPlan(services.firestore, workspace_id, purchase.transactionId),
  };
}
