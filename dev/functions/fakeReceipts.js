// The receipts of the fake billing, and the verifier that accepts them.

const RECEIPT_PREFIX = 'fake-receipt:';

/** Returns the fake receipt of the purchase `transactionId`. */
export function buildFakeReceipt(transactionId) {
  return `${RECEIPT_PREFIX}${transactionId}`;
}

/** Returns `{ transactionId }` for a fake receipt, and null for any other. */
export async function verifyFakePurchase(receipt) {
  return receipt.startsWith(RECEIPT_PREFIX) ? { transactionId: receipt } : null;
}
