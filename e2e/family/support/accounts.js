// Accounts for tests. The emulators are shared and never cleared, so every address is unique.

import { randomUUID } from 'node:crypto';
import { getOrCreateAccount, serverServices } from '../../../dev/emulators/server';

/** Returns an address that no other test uses. */
export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates an account, and returns `{ userId, email, token }`; `token` is a custom sign-in token. */
export async function createAccount(email = createEmail()) {
  const account = await getOrCreateAccount(email);
  return { ...account, token: await serverServices.auth.createCustomToken(account.userId) };
}
