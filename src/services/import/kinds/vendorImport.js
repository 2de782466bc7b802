// Turns the rows of a vendor list into vendors, each with its payments and dues.

import findLast from 'lodash/findLast';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import * as v from 'valibot';
import { vendorSchema } from '../../../domain/entities/vendor';
import { MAX_AMOUNT_PAISE, MAX_NOTE_LENGTH } from '../../../domain/limits';
import { buildCreateChange } from '../../../domain/operations';
import i18n from '../../../i18n';
import { joinDetails } from '../../../utils/text';
import { toMatchKey } from '../cellText';
import { EXACT_MATCH_SCORE, scoreHeader, toHeaderKey } from '../headerNames';
import { FIELDS_BY_KIND } from '../importFields';
import { isCumulativeHeader } from '../otherPayments';
import { getAmountMeaning } from '../paidColumns';
import { resolveSpending, skipRow } from './entryFields';
import { getOpenPaise, groupVendorRows, resolveContract } from './vendorInstalments';
import { findVendorWarning } from './vendorWarnings';

// A vendor is saved in one operation, with up to a payment and a due for each of its rows.
const MAX_INSTALMENT_COUNT = 50;

function inspectSheet({ headers, headerCells }) {
  const isEventHeader = (cell) =>
    scoreHeader(toHeaderKey(cell), FIELDS_BY_KIND.expense.event) >= EXACT_MATCH_SCORE;
  return {
    isContractTotal: getAmountMeaning(headers.contract) === 'total',
    isPaidCumulative: isCumulativeHeader(headers.advance),
    hasEventColumn: headerCells.some(isEventHeader),
  };
}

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

function buildPayment(values, context) {
  return {
    paise: values.advance.paise,
    date: values.advanceDate ?? context.defaultDate,
    hasOwnDate: Boolean(values.advanceDate),
    ...resolveSpending(values, context),
  };
}

function listDues(instalments, { isSummed }, balancePaise) {
  const dues = isSummed
    ? instalments.map((row) => ({ date: row.dueDate, paise: getOpenPaise(row) }))
    : [{ date: findLast(instalments, 'dueDate')?.dueDate, paise: balancePaise }];
  const openDues = dues.filter(({ date, paise }) => date && paise > 0);
  // When one row overpays its own amount, the rows do not say which other due it covered.
  return sumBy(openDues, 'paise') > balancePaise
    ? listDues(instalments, { isSummed: false }, balancePaise)
    : openDues;
}

function buildEntry({ laterRows = [], ...firstRow }, context) {
  if (!firstRow.name) return skipRow('noName');
  const instalments = [firstRow, ...laterRows];
  if (instalments.length > MAX_INSTALMENT_COUNT)
    return skipRow('tooManyInstalments', { maxCount: MAX_INSTALMENT_COUNT });
  if (instalments.some(({ contract, advance }) => contract?.paise < 0 || advance?.paise < 0))
    return skipRow('negativeAmount');
  const contract = resolveContract(instalments, context.sheetFacts);
  if (contract.contractPaise > MAX_AMOUNT_PAISE) return skipRow('amountTooLarge');
  const payments = instalments
    .filter(({ advance }) => advance?.paise > 0)
    .map((values) => buildPayment(values, context));
  if (payments.some(({ date }) => !date)) return skipRow('noDate');
  const findValue = (fieldName) => instalments.find((values) => values[fieldName])?.[fieldName];
  const category = context.resolveLink('category', findValue('category'));
  if (!category) return skipRow('noCategory');
  const notes = joinDetails(...uniq(instalments.map(({ note }) => note)));
  if (notes.length > MAX_NOTE_LENGTH)
    return skipRow('tooLong', { maxLength: MAX_NOTE_LENGTH, value: notes });

  const advancePaise = sumBy(payments, 'paise');
  const balancePaise = Math.max(0, contract.contractPaise - advancePaise);
  const entry = {
    title: firstRow.name,
    amountPaise: contract.contractPaise,
    advancePaise,
    payments,
    dues: listDues(instalments, contract, balancePaise),
    vendorFields: {
      ...buildContactFields({ phone: findValue('phone'), upiId: findValue('upiId') }),
      notes,
    },
    links: { category },
  };
  const { sheetFacts } = context;
  return { entry, warning: findVendorWarning(instalments, contract, { balancePaise, sheetFacts }) };
}

function buildChanges(entry, linkIds, { createId, getLinkId }) {
  const vendorId = createId();
  const vendor = {
    ...linkIds,
    ...entry.vendorFields,
    name: entry.title,
    contract_amount_paise: entry.amountPaise,
  };
  const payments = entry.payments.map((payment, index) => ({
    vendor_id: vendorId,
    payer_id: getLinkId(payment.payer),
    amount_paise: payment.paise,
    date: payment.date,
    mode: payment.mode,
    is_self_funded: payment.isSelfFunded,
    is_advance: index === 0,
  }));
  const dues = entry.dues.map((due) => ({
    vendor_id: vendorId,
    label: i18n.t('import:balanceDueLabel'),
    amount_paise: due.paise,
    due_date: due.date,
  }));
  return [
    buildCreateChange('vendor', vendorId, vendor),
    ...payments.map((payment) => buildCreateChange('payment', createId(), payment)),
    ...dues.map((due) => buildCreateChange('due', createId(), due)),
  ];
}

export const vendorImport = {
  inspectSheet,
  groupRows: groupVendorRows,
  buildEntry,
  listExistingEntries: (records) =>
    records.listActive('vendor').map(({ name }) => ({ title: name })),
  duplicateKeys: [({ title }) => toMatchKey(title)],
  buildChanges,
};
