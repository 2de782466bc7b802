// Turns the rows of a vendor list into vendors, each with its advance and its balance due.

import * as v from 'valibot';
import { vendorSchema } from '../../../domain/entities/vendor';
import { MAX_AMOUNT_PAISE } from '../../../domain/limits';
import { buildCreateChange } from '../../../domain/operations';
import i18n from '../../../i18n';
import { joinDetails } from '../../../utils/text';
import { toMatchKey } from '../cellText';
import { resolveSpending, skipRow } from './entryFields';

// Text that is not one phone number or UPI id, such as two numbers, is kept as the contact note.
function buildContactFields({ phone, upiId }) {
  const validPhone = v.parse(v.fallback(vendorSchema.entries.phone, null), phone);
  const validUpiId = v.parse(v.fallback(vendorSchema.entries.upi_id, null), upiId);
  return {
    phone: validPhone,
    upi_id: validUpiId,
    contact_note: joinDetails(!validPhone && phone, !validUpiId && upiId),
  };
}

function buildEntry(values, context) {
  if (!values.name) return skipRow('noName');
  const { contract, advance, balance } = values;
  if (contract?.paise < 0 || advance?.paise < 0) return skipRow('negativeAmount');
  const advancePaise = advance?.paise ?? 0;
  const amountPaise = contract?.paise ?? (balance?.paise >= 0 ? advancePaise + balance.paise : 0);
  if (amountPaise > MAX_AMOUNT_PAISE) return skipRow('amountTooLarge');
  const date = advancePaise > 0 ? (values.advanceDate ?? context.defaultDate) : null;
  if (advancePaise > 0 && !date) return skipRow('noDate');
  const category = context.resolveLink('category', values.category);
  if (!category) return skipRow('noCategory');

  const { payer = null, ...spending } = advancePaise > 0 ? resolveSpending(values, context) : {};
  const balancePaise = Math.max(0, amountPaise - advancePaise);
  const entry = {
    title: values.name,
    amountPaise,
    advancePaise,
    date,
    hasOwnDate: Boolean(values.advanceDate),
    ...spending,
    due: values.dueDate && balancePaise > 0 ? { date: values.dueDate, paise: balancePaise } : null,
    vendorFields: { ...buildContactFields(values), notes: values.note },
    links: { category, payer },
  };
  const isBalanceMismatched = balance && Math.max(0, balance.paise) !== balancePaise;
  return {
    entry,
    warning: isBalanceMismatched ? { code: 'balanceMismatch', paise: balancePaise } : null,
  };
}

function buildChanges(entry, linkIds, createId) {
  const vendorId = createId();
  const vendor = {
    ...linkIds,
    ...entry.vendorFields,
    name: entry.title,
    contract_amount_paise: entry.amountPaise,
  };
  const advance = entry.advancePaise > 0 && {
    ...linkIds,
    vendor_id: vendorId,
    amount_paise: entry.advancePaise,
    date: entry.date,
    mode: entry.mode,
    is_self_funded: entry.isSelfFunded,
    is_advance: true,
  };
  const due = entry.due && {
    vendor_id: vendorId,
    label: i18n.t('import:balanceDueLabel'),
    amount_paise: entry.due.paise,
    due_date: entry.due.date,
  };
  return [
    buildCreateChange('vendor', vendorId, vendor),
    advance && buildCreateChange('payment', createId(), advance),
    due && buildCreateChange('due', createId(), due),
  ].filter(Boolean);
}

export const vendorImport = {
  buildEntry,
  listExistingEntries: (records) =>
    records.listActive('vendor').map(({ name }) => ({ title: name })),
  duplicateKeys: [({ title }) => toMatchKey(title)],
  buildChanges,
};
