// Buying a year. A paid receipt stays in the settings until the server has answered for it.

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { isRefusal } from '../services/firebase/cloudError';
import { createRetryLoop } from '../services/sync/retryLoop';
import { runWhileSignedIn } from './runWhileSignedIn';

// When restored receipts have different outcomes, the first of these is reported.
const RESTORE_OUTCOMES = ['unrecorded', 'recorded', 'refused'];

/** Creates the plan store over `services.billing`. */
export function createPlanStore({ cloud, billing, connectivity }, { appStore, settingsStore }) {
  const storageMutex = new Mutex();
  const getSettings = () => settingsStore.getState().settings;
  let recordingLoop = null;
  let purchaseInProgress = null;

  // A storage failure must not stop a paid receipt from being sent; `restorePurchases` recovers it.
  function setUnrecorded(purchase, isUnrecorded) {
    return storageMutex
      .runExclusive(() => {
        const others = getSettings().unrecordedPurchases.filter(
          ({ receipt }) => receipt !== purchase.receipt,
        );
        const unrecordedPurchases = isUnrecorded ? [...others, purchase] : others;
        return settingsStore.getState().updateSettings({ unrecordedPurchases });
      })
      .catch(() => {});
  }

  async function sendPurchase(purchase) {
    const input = { workspace_id: purchase.workspaceId, receipt: purchase.receipt };
    const outcome = await cloud.callFunction('recordPurchase', input).then(
      () => 'recorded',
      (error) => (isRefusal(error) ? 'refused' : 'unrecorded'),
    );
    if (outcome !== 'unrecorded') await setUnrecorded(purchase, false);
    return outcome;
  }

  async function recordReceipt(workspaceId, receipt) {
    const purchase = { userId: getSettings().account.userId, workspaceId, receipt };
    await setUnrecorded(purchase, true);
    const outcome = await sendPurchase(purchase);
    if (outcome === 'unrecorded') recordingLoop.requestRun();
    return outcome;
  }

  async function sendUnrecordedPurchases() {
    for (const purchase of store.getState().unrecordedPurchases) {
      if ((await sendPurchase(purchase)) === 'unrecorded')
        throw new Error(`recordPurchase gave no answer for workspaceId ${purchase.workspaceId}`);
    }
  }

  // A year that is paid for but not yet recorded is sent again instead of being charged twice.
  async function runPurchase(workspaceId) {
    const { unrecordedPurchases } = store.getState();
    const paidPurchase = unrecordedPurchases.find((other) => other.workspaceId === workspaceId);
    if (paidPurchase) return sendPurchase(paidPurchase);
    const { status, receipt } = await billing.purchaseYear();
    return status === 'purchased' ? recordReceipt(workspaceId, receipt) : status;
  }

  const store = createStore((set) => ({
    offer: null,
    // 'loading', 'ready' or 'unavailable'.
    offerStatus: 'loading',
    // The signed-in account's `{ userId, workspaceId, receipt }` that the server has yet to store.
    unrecordedPurchases: [],

    async loadOffer() {
      const offer = await billing.getOffer().catch(() => null);
      set({ offer, offerStatus: offer ? 'ready' : 'unavailable' });
    },

    /** Resolves to `recorded`, `unrecorded`, `refused`, `declined`, `cancelled` or `unavailable`. */
    purchaseYear(workspaceId) {
      purchaseInProgress ??= runPurchase(workspaceId).finally(() => {
        purchaseInProgress = null;
      });
      return purchaseInProgress;
    },

    /** Resolves to `recorded`, `unrecorded`, `refused` or `nothing_to_restore`. */
    async restorePurchases(workspaceId) {
      const outcomes = [];
      for (const receipt of await billing.restore())
        outcomes.push(await recordReceipt(workspaceId, receipt));
      return RESTORE_OUTCOMES.find((outcome) => outcomes.includes(outcome)) ?? 'nothing_to_restore';
    },
  }));

  settingsStore.subscribe(({ settings }) => {
    const unrecordedPurchases = settings.unrecordedPurchases.filter(
      ({ userId }) => userId === settings.account?.userId,
    );
    if (!shallow(unrecordedPurchases, store.getState().unrecordedPurchases))
      store.setState({ unrecordedPurchases });
  });

  runWhileSignedIn({ appStore, settingsStore }, () => {
    recordingLoop = createRetryLoop(sendUnrecordedPurchases, { connectivity });
    recordingLoop.requestRun();
    return recordingLoop.stopLoop;
  });

  return store;
}
