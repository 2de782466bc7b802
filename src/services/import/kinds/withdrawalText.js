// Recognises the narration of cash taken out of a bank account.

import { toMatchKey } from '../cellText';

const WITHDRAWAL_HINT = /atm|atw|nwd|eaw|cwdr|cash|self|एटीएम|निका/i;
const WITHDRAWAL_PATTERNS = [
  /(^| )(atm|atw|nwd|eaw|cwdr|एटीएम)(wdl|\d+)?( |$)/,
  /(^| )(cash ?(wdl|wdr|wd|withdrawals?|withdrawl|withdrawn)|withdr[ae]w cash)( |$)/,
  /(^| )(to|paid|chq|cheque|cash|wdl|withdrawal|\d+) self( \d+| chq.*| cheque.*)?$/,
  /^self($| (\d+|chq|cheque|cash|wdl|withdrawal|trf|transfer)( |$))/,
  /(नकद|नगद|कैश|बैंक से) निका/,
];
const BANK_FEE = /(^| )(charges?|chgs?|chrgs?|fees?|amc|gst)( |$)/;

/** Returns whether `text` describes an ATM or self withdrawal. The bank's fee for one is spending. */
export function isCashWithdrawal(text) {
  if (!text || !WITHDRAWAL_HINT.test(text)) return false;
  const key = toMatchKey(text);
  return WITHDRAWAL_PATTERNS.some((pattern) => pattern.test(key)) && !BANK_FEE.test(key);
}
