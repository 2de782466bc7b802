// A stand-in for the app stores' billing. Only the development functions accept its receipts.

import moment from 'moment';
import { buildFakeReceipt } from './functions/fakeReceipts';

const STATUS_BY_OUTCOME = { decline: 'declined', cancel: 'cancelled' };

/** Creates a Billing. Set `outcome` to `grant`, `decline` or `cancel` before a purchase. */
export function createFakeBilling({ cloud, createId }) {
  const receipts = [];
  let expiresAt = null;

  const billing = {
    outcome: 'grant',

    getOffer: async () => ({ productId: 'family_year', priceText: '₹999' }),

    async purchaseYear() {
      if (billing.outcome !== 'grant') return { status: STATUS_BY_OUTCOME[billing.outcome] };
      const receipt = buildFakeReceipt(createId());
      receipts.push(receipt);
      expiresAt = moment
        .max(moment(), moment(expiresAt ?? 0))
        .add(1, 'year')
        .toISOString();
      return { status: 'purchased', receipt };
    },

    restore: async () => [...receipts],

    entitlement: async () => expiresAt,

    /** Ends the purchased year now, here and on `workspaceId`. */
    async expireYear(workspaceId) {
      await cloud.callFunction('expirePlan', { workspace_id: workspaceId });
      expiresAt = new Date().toISOString();
    },
  };
  return billing;
}
