// Sends e-mail through an SMTP server.

import { createTransport } from 'nodemailer';

// Shorter than a function's timeout, so that a silent server gives `mail_failed`.
const TIMEOUT_MS = 15_000;

/** Sends `message` (`from`, `to`, `subject`, `text`) through the server at the SMTP `url`. */
export async function sendSmtpMail(url, message) {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  await transport.sendMail(message);
}
