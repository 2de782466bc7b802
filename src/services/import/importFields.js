// The fields that each kind of import reads, and the headers that name them, best match first.

import { splitPhrases } from './cellText';

/**
 * @typedef {object} ImportField
 * @property {'name'|'note'|'amount'|'date'|'mode'|'direction'|'status'} type How its cells are parsed.
 * @property {string[]} headers Match keys.
 * @property {boolean} [isRequired] The import needs a column for it.
 * @property {boolean} [isUpcoming] A date with no year is taken to be ahead, not past.
 * @property {boolean} [allowsText] Words in this amount column describe a gift.
 * @property {boolean} [allowsAmount] This text column can hold a gift's amount.
 * @property {boolean} [needsExactHeader] A header that only contains one of `headers` is no match.
 * @property {boolean} [isUnpaidPart] A header such as "Balance paid" is no match.
 */

function defineField(type, headers, options) {
  return { type, headers: splitPhrases(headers), ...options };
}

/** The headers of a column that holds the sum of all payments up to its row. */
export const CUMULATIVE_HEADERS = `total paid, total amount paid, paid so far, paid till date,
  paid to date, कुल भुगतान, कुल चुकाया`;

const REQUIRED = { isRequired: true };
const EXACT = { needsExactHeader: true };
const STATUS_HEADERS = 'status, payment status, transaction status, txn status, स्थिति, स्टेटस';
const DATE_HEADERS = 'date, dated, dt, tarikh, तारीख, दिनांक, तिथि';
const AMOUNT_HEADERS = 'amount, amt, rs, inr, rupees, rakam, rashi, रकम, राशि, रुपये, रुपए';
const VENDOR_HEADERS = 'vendor, vendor name, vendors, supplier, party, shop, वेंडर, दुकान, विक्रेता';
const NOTE_HEADERS = 'note, notes, remark, remarks, comment, comments, नोट, टिप्पणी';

const category = defineField(
  'name',
  'category, head, expense head, expense type, service, vendor type, श्रेणी, मद, वर्ग',
);
const event = defineField(
  'name',
  'event, function, ceremony, occasion, फ़ंक्शन, कार्यक्रम, रस्म, समारोह',
);
const payer = defineField(
  'name',
  'paid by, payer, who paid, spent by, given by, किसने दिया, किसने दिए, भुगतानकर्ता',
);
const mode = defineField(
  'mode',
  'mode, payment mode, payment method, payment type, method, paid via, तरीका, माध्यम',
);
const note = defineField('note', NOTE_HEADERS);
const status = defineField('status', STATUS_HEADERS, EXACT);

/** @type {Record<string, Record<string, ImportField>>} */
export const FIELDS_BY_KIND = {
  expense: {
    amount: defineField(
      'amount',
      `debit, debit amount, debit amt, debits, withdrawal, withdrawals, withdrawal amt,
       withdrawal amount, dr, dr amount, amount dr, money out, paid out, निकासी, नामे, amount paid,
       paid amount, paid amt, ${CUMULATIVE_HEADERS}, paid, चुकाया, भुगतान, actual, actual cost, spent,
       ${AMOUNT_HEADERS}, total, total amount, total cost, cost, price, expense, expenses, kharcha,
       खर्च, खर्चा, कीमत, कुल`,
      REQUIRED,
    ),
    date: defineField(
      'date',
      `transaction date, txn date, tran date, ${DATE_HEADERS}, payment date, paid on, post date,
       value date, value dt`,
    ),
    description: defineField(
      'note',
      `description, particulars, particular, narration, details, detail, transaction details,
       transaction remarks, item, items, purpose, expense, expenses, kharcha, title, name, विवरण,
       ब्यौरा, सामान, खर्च, खर्चा`,
    ),
    category,
    payer,
    mode,
    event,
    vendor: defineField('name', `${VENDOR_HEADERS}, paid to, payee, merchant, किसे दिया`),
    note,
    credit: defineField(
      'amount',
      `credit, credits, credit amount, credit amt, deposit, deposits, deposit amt, deposit amount,
       cr, cr amount, amount cr, money in, paid in, received, amount received, income, जमा, जमा राशि`,
    ),
    direction: defineField(
      'direction',
      `dr cr, cr dr, debit credit, credit debit, paid received, received paid, income expense,
       expense income, in out`,
    ),
    status: defineField('status', `${STATUS_HEADERS}, paid, paid y n, paid unpaid`, EXACT),
    pending: defineField(
      'amount',
      `pending, pending amount, amount pending, due, due amount, amount due, balance due, outstanding,
       unpaid, to pay, बकाया, देना बाकी, balance, balance amount, remaining, बाकी, बाकी रकम, शेष`,
      EXACT,
    ),
    // Its headers are those of `amount`; `selectPaidColumns` maps it beside a paid column.
    bill: { type: 'amount', headers: [] },
  },
  vendor: {
    name: defineField('name', `${VENDOR_HEADERS}, name, company, firm, नाम`, REQUIRED),
    category,
    contract: defineField(
      'amount',
      `contract, contract amount, contract value, total, total amount, agreed, deal, quote, package,
       ${AMOUNT_HEADERS}, cost, price, कॉन्ट्रैक्ट, सौदा, ठेका, तय रकम,
       सौदे की रकम, कुल, कुल राशि, कुल रकम`,
    ),
    advance: defineField(
      'amount',
      `${CUMULATIVE_HEADERS}, paid, amount paid, paid amount, advance, advance paid,
       advance amount, advance amt, token, booking amount, bayana, बयाना, बयाना राशि, एडवांस, पेशगी, चुकाया`,
    ),
    advanceDate: defineField(
      'date',
      'advance date, advance paid on, paid on, payment date, बयाने की तारीख',
    ),
    balance: defineField(
      'amount',
      `balance, balance amount, balance amt, balance due, amount due, due amount, still owed, pending,
       pending amount, outstanding, remaining, open, due, बाकी, बाकी रकम, देना बाकी, बकाया, बकाया राशि, शेष`,
      { isUnpaidPart: true },
    ),
    dueDate: defineField(
      'date',
      `due date, balance due date, balance date, due on, due by, next due, pay by, deadline,
       balance due, due, देय तिथि, देने की तारीख, आखिरी तारीख, बाकी की तारीख, किस्त की तारीख`,
      { isUpcoming: true },
    ),
    phone: defineField(
      'name',
      'phone, phone no, phone number, mobile, mobile no, contact no, contact number, contact, फ़ोन, मोबाइल',
    ),
    upiId: defineField('name', 'upi id, upi, vpa'),
    payer,
    mode,
    note,
    status,
  },
  gift: {
    guest: defineField(
      'name',
      'guest, guest name, name, from, given by, gift from, naam, मेहमान, अतिथि, नाम, किसने दिया',
      REQUIRED,
    ),
    amount: defineField(
      'amount',
      `${AMOUNT_HEADERS}, cash, cash gifts, cash gift, cash amount, gift amount, shagun, शगुन, नकद, नकद शगुन, नेग`,
      { allowsText: true },
    ),
    item: defineField(
      'note',
      'gift, gifts, item, gift item, description, details, उपहार, सामान, भेंट, तोहफ़ा, विवरण',
      { allowsAmount: true },
    ),
    worth: defineField(
      'amount',
      'worth, value, approx value, estimated value, कीमत, मूल्य, अनुमानित कीमत',
    ),
    relation: defineField('name', 'relation, relationship, rishta, रिश्ता, संबंध'),
    giftType: defineField('name', 'type, gift type, kind, प्रकार'),
    date: defineField('date', `${DATE_HEADERS}, received on`),
    event,
    note,
    status,
  },
};

export const IMPORT_KINDS = Object.keys(FIELDS_BY_KIND);
