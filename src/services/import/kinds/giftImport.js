// Turns the rows of a gift list into gifts.

import { MAX_AMOUNT_PAISE, MAX_NOTE_LENGTH } from '../../../domain/limits';
import { buildCreateChange } from '../../../domain/operations';
import { skipRow } from './entryFields';
import { inspectGiftSheet, resolveGiftContent } from './giftContent';

function findWarning({ status }, warningCode) {
  if (['void', 'unpaid', 'unclear'].includes(status?.state))
    return { code: 'status', title: status.text };
  return warningCode ? { code: warningCode } : null;
}

function buildEntry(values, context) {
  if (!values.guest) return skipRow('noName');
  const { type, amountPaise, description, warningCode } = resolveGiftContent(
    values,
    context.sheetFacts,
  );
  if (amountPaise < 0 || values.worth?.paise < 0) return skipRow('negativeAmount');
  if (amountPaise > MAX_AMOUNT_PAISE) return skipRow('amountTooLarge');
  if (type === 'cash' && !amountPaise) return skipRow('noAmount');
  if (type !== 'cash' && !description) return skipRow('noGift');
  if (description.length > MAX_NOTE_LENGTH)
    return skipRow('tooLong', { maxLength: MAX_NOTE_LENGTH, value: description });
  const date = values.date ?? context.defaultDate;
  if (!date) return skipRow('noDate');

  const entry = {
    title: values.guest,
    amountPaise,
    date,
    hasOwnDate: Boolean(values.date),
    type,
    description,
    relation: values.relation,
    links: { event: context.resolveLink('event', values.event) },
  };
  return { entry, warning: findWarning(values, warningCode) };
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

function buildChanges(entry, linkIds, { createId }) {
  const values = { ...entry, ...linkIds, guest: entry.title, amount_paise: entry.amountPaise };
  return [buildCreateChange('gift', createId(), values)];
}

export const giftImport = {
  inspectSheet: inspectGiftSheet,
  buildEntry,
  listExistingEntries,
  duplicateKeys: [
    (entry) => `${getGiftKey(entry)}/${entry.date}`,
    (entry) => (entry.hasOwnDate ? null : getGiftKey(entry)),
  ],
  buildChanges,
};
