// The Billing of a build that has no app store adapter.

/**
 * @typedef {object} Billing
 * @property {Function} getOffer Resolves to `{ productId, priceText }`, or null when nothing is on sale.
 * @property {Function} purchaseYear Resolves to `{ status, receipt }`. `status` is `purchased`,
 *   `declined`, `cancelled` or `unavailable`; only a purchase has a `receipt`.
 * @property {Function} restore Resolves to the receipts of earlier purchases.
 * @property {Function} entitlement Resolves to the ISO expiry of the purchased years, or null.
 */

/** @type {Billing} */
export const unavailableBilling = {
  getOffer: async () => null,
  purchaseYear: async () => ({ status: 'unavailable' }),
  restore: async () => [],
  entitlement: async () => null,
};
