// Turns the rows of a gift list into gifts.

import { MAX_AMOUNT_PAISE, MAX_NOTE_LENGTH } from '../../../domain/limits';
import { parseRupees } from '../../../domain/money';
import { buildCreateChange } from '../../../domain/operations';
import { joinDetails } from '../../../utils/text';
import { createPhraseMatcher } from '../cellText';
import { skipRow } from './entryFields';

const findGiftType = createPhraseMatcher({
  gold: 'gold, sona, सोना, सोने',
  cash: 'cash, envelope, lifafa, upi, cheque, नकद, नगद, लिफ़ाफ़ा',
  item: 'item, kind, सामान, वस्तु',
});

// Families often keep one column for both "5,100" and "Silver plate".
function splitAmountAndItem({ amount, item }) {
  const itemPaise = amount ? null : parseRupees(item);
  if (itemPaise !== null) return { amountPaise: itemPaise || null, itemText: '' };
  return { amountPaise: amount?.paise || null, itemText: joinDetails(amount?.text, item) };
}

function inferGiftType(amountPaise, description) {
  if (amountPaise) return 'cash';
  return findGiftType(description) === 'gold' ? 'gold' : 'item';
}

function buildEntry(values, context) {
  if (!values.guest) return skipRow('noName');
  const { amountPaise, itemText } = splitAmountAndItem(values);
  if (amountPaise < 0 || values.worth?.paise < 0) return skipRow('negativeAmount');
  if (amountPaise > MAX_AMOUNT_PAISE) return skipRow('amountTooLarge');

  const statedType = values.giftType ? findGiftType(values.giftType) : null;
  const details = joinDetails(itemText, values.note);
  const type = statedType ?? inferGiftType(amountPaise, details);
  const description = details || (type === 'cash' ? '' : (values.giftType ?? ''));
  if (type === 'cash' ? !amountPaise : !description) return skipRow('noGift');
  if (description.length > MAX_NOTE_LENGTH)
    return skipRow('tooLong', { maxLength: MAX_NOTE_LENGTH, value: description });
  const date = values.date ?? context.defaultDate;
  if (!date) return skipRow('noDate');

  const entry = {
    title: values.guest,
    amountPaise: amountPaise ?? (values.worth?.paise || null),
    date,
    hasOwnDate: Boolean(values.date),
    type,
    description,
    relation: values.relation,
    links: { event: context.resolveLink('event', values.event) },
  };
  return { entry };
}

function listExistingEntries(records) {
  return records.listActive('gift').map((gift) => ({
    title: gift.guest,
    amountPaise: gift.amount_paise,
    description: gift.description,
    date: gift.date,
  }));
}

function getGiftKey({ title, amountPaise, description }) {
  return `${title}/${amountPaise ?? description}`.toLowerCase();
}

function buildChanges(entry, linkIds, createId) {
  const values = { ...entry, ...linkIds, guest: entry.title, amount_paise: entry.amountPaise };
  return [buildCreateChange('gift', createId(), values)];
}

export const giftImport = {
  buildEntry,
  listExistingEntries,
  duplicateKeys: [
    (entry) => `${getGiftKey(entry)}/${entry.date}`,
    (entry) => (entry.hasOwnDate ? null : getGiftKey(entry)),
  ],
  buildChanges,
};
