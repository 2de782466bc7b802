// The production entry: creates the real services and exports one Cloud Function per callable.

const { initializeApp } = require('firebase-admin/app');
const { defineSecret, defineString } = require('firebase-functions/params');
const { CALLABLES } = require('./callables');
const { createFunctions } = require('./createFunctions');
const { createFirebaseServices } = require('./firebaseServices');
const { sendSmtpMail } = require('./mail/smtp');
const { RATE_LIMITS } = require('./rateLimits');

const hashKey = defineSecret('HASH_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const mailFrom = defineString('MAIL_FROM', {
  description: 'The sender of sign-in codes and invitations, such as Toran <toran@example.com>',
});

const services = {
  ...createFirebaseServices(initializeApp()),
  getHashKey: () => hashKey.value(),
  sendMail: (message) => sendSmtpMail(smtpUrl.value(), { ...message, from: mailFrom.value() }),
  // There is no app store adapter, so no receipt can be verified.
  verifyPurchase: async () => null,
  rateLimits: RATE_LIMITS,
};

module.exports = createFunctions(CALLABLES, services, { secrets: [hashKey, smtpUrl] });
