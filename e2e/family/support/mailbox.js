// Reads the e-mail that the functions sent to the mail sink.

import { MAILBOX_URL } from '../../../dev/emulators/addresses';

/** Returns every `{ to, subject, text }` sent to `email`, oldest first. */
export async function listMessages(email) {
  const response = await fetch(`${MAILBOX_URL}/?to=${encodeURIComponent(email)}`);
  return response.json();
}

/** Returns the latest sign-in code sent to `email`, or null. It is there once `requestCode` resolves. */
export async function readSignInCode(email) {
  const messages = await listMessages(email);
  return messages.flatMap(({ subject }) => subject.match(/^\d{6}/) ?? []).at(-1) ?? null;
}
