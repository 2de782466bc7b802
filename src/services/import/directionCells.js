// Reads whether money went out or came in, and how it was paid.

import { createCellMatcher, createPhraseMatcher } from './cellText';

const BANK_MARK = /^(d|c|dr|db|cr|debit(ed)?|credit(ed)?|withdrawal|नामे|जमा|निकासी)\.?$/i;
const INCOME_PHRASES = 'income, received, recd, money in, cash in, आय, आमदनी, प्राप्त, मिला, आया';

/** Returns 'debit', 'credit' or 'refund' for a cell such as "DR" or "Income", otherwise null. */
export const parseDirection = createCellMatcher({
  debit: `d, dr, db, debit, debited, withdrawal, expense, expenses, exp, paid, payment, spent, spend,
    sent, given, out, money out, cash out, kharcha, नामे, निकासी, खर्च, खर्चा, व्यय, भुगतान, दिया`,
  credit: `c, cr, credit, credited, deposit, receipt, in, जमा, ${INCOME_PHRASES}`,
  refund: 'refund, return, वापसी',
});

/** Returns whether `cell` is a debit or credit mark that only banks and accountants write. */
export function isBankMark(cell) {
  return BANK_MARK.test(cell);
}

const findIncome = createCellMatcher({ income: INCOME_PHRASES });

/** Returns whether `cell` can only mean money received, unlike "Credit" or "Deposit". */
export function isIncomeLabel(cell) {
  return findIncome(cell) !== null;
}

const findNamedMode = createPhraseMatcher({
  upi: 'upi, gpay, g pay, google pay, phonepe, phone pe, paytm, bhim, यूपीआई',
  cheque: 'cheque, check, chq, dd, चेक',
  card: 'card, pos, visa, rupay, कार्ड',
  bank: 'bank, neft, rtgs, imps, transfer, netbanking, net banking, बैंक',
  cash: 'cash, nakad, नकद, नगद, कैश',
});
const findCardType = createCellMatcher({ card: 'credit, debit, क्रेडिट, डेबिट' });

/** Returns the payment mode that `cell` names, or null. A bare "Credit" or "Debit" is a card. */
export function findMode(cell) {
  return findNamedMode(cell) ?? findCardType(cell);
}
