// Firebase Authentication users, each of whom has proved ownership of an e-mail address.

import { createRefusal } from '../refusal';

async function ignoreAuthError(promise, ignoredCode) {
  try {
    return await promise;
  } catch (error) {
    if (error.code === ignoredCode) return null;
    throw error;
  }
}

/** Deletes the user `userId`, if there is one. */
export async function deleteUser({ auth }, userId) {
  await ignoreAuthError(auth.deleteUser(userId), 'auth/user-not-found');
}

/** Returns the id of the user who owns `email`, creating the user on their first sign-in. */
export async function getOrCreateUserId(services, email) {
  const { auth } = services;
  const existing = await ignoreAuthError(auth.getUserByEmail(email), 'auth/user-not-found');
  if (existing?.emailVerified) return existing.uid;
  // Anyone can claim an address through the Auth API without proof, and may still hold that session.
  if (existing) await deleteUser(services, existing.uid);
  const creation = auth.createUser({ email, emailVerified: true });
  const created = await ignoreAuthError(creation, 'auth/email-already-exists');
  return created?.uid ?? getOrCreateUserId(services, email);
}

/** Returns the caller's verified address. It asks Auth, since an ID token outlives its account. */
export async function getVerifiedEmail({ auth }, caller) {
  const user = await ignoreAuthError(auth.getUser(caller.userId), 'auth/user-not-found');
  if (!user?.emailVerified) throw createRefusal('unauthenticated');
  return user.email;
}
