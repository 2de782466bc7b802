// The functions' services in development: the mail sink, fake purchases and unlimited codes.

import omit from 'lodash/omit';
import { createFirebaseServices } from '../../functions/src/firebaseServices';
import { sendSmtpMail } from '../../functions/src/mail/smtp';
import { RATE_LIMITS } from '../../functions/src/rateLimits';
import { LOOPBACK_HOST, SMTP_PORT } from '../emulators/addresses';
import { verifyFakePurchase } from './fakeReceipts';

const SMTP_URL = `smtp://${LOOPBACK_HOST}:${SMTP_PORT}`;

/** Returns the services of the callables for the Admin SDK `app`. */
export function createDevServices(app) {
  return {
    ...createFirebaseServices(app),
    getHashKey: () => 'development-hash-key',
    sendMail: (message) =>
      sendSmtpMail(SMTP_URL, { ...message, from: 'Toran <toran@example.com>' }),
    verifyPurchase: verifyFakePurchase,
    // Every local client shares one IP address, and the test logins are used again and again.
    rateLimits: omit(RATE_LIMITS, ['codesPerAddress', 'codesPerCaller']),
  };
}
