// Recognises the narration of cash taken out of a bank account.

import { toMatchKey } from '../cellText';

// Rejects most text before the slower `toMatchKey` call.
const WITHDRAWAL_HINT = /atm|atw|nwd|eaw|cwdr|cash|self|एटीएम|निका/i;
const WITHDRAWAL_PATTERNS = [
  /^(from )?(atm|एटीएम)( se| से)?$/,
  /(^| )(atm|एटीएम) ?(se |से )?(cash|wdl|wdr|withdr|nikal|\d|कैश|नकद|निका)/,
  /(^| )(cash|wdl|withdr\w+) (from |at )?atm( |$)/,
  /(^| )(cash ?(wdl|wdr|wd|withdr\w+)|withdr[ae]w cash)( |$)/,
  /(^| )(self (chq|cheque|wdl|withdrawal)|(chq|cheque|wdl|withdrawal) (to )?self)( |$)/,
  /(नकद|नगद|कैश|बैंक से) निका/,
];
// Outside a statement, these also match "ATM Caterers" and "Gift to self".
const STATEMENT_PATTERNS = [
  /^((to|by) )?atm( |$)/,
  /(^| )(atw|nwd|eaw|cwdr)\d*( |$)/,
  /(^| )(to|paid|cash|\d+) self( \d+)?$/,
  /^self($| (\d+|cash|trf|transfer)( |$))/,
];
const BANK_FEE = /(^| )(charges?|chgs?|chrgs?|fees?|amc|gst)( |$)/;

/** Returns whether `text` describes an ATM or self withdrawal. The bank's fee for one is spending. */
export function isCashWithdrawal(text, isStatement) {
  if (!text || !WITHDRAWAL_HINT.test(text)) return false;
  const key = toMatchKey(text);
  const patterns = [...WITHDRAWAL_PATTERNS, ...(isStatement ? STATEMENT_PATTERNS : [])];
  return patterns.some((pattern) => pattern.test(key)) && !BANK_FEE.test(key);
}
