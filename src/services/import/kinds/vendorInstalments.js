// Combines the rows of a vendor that is listed once per instalment, and works out its contract.

import findLast from 'lodash/findLast';
import pickBy from 'lodash/pickBy';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import { toMatchKey } from '../cellText';
import { getRowContent } from '../rowStructure';
import { isUnreadRow } from '../tableParser';

const PHONE_DIGIT_COUNT = 10;

function getIdentity({ category, phone, upiId }) {
  return pickBy({
    category: toMatchKey(category ?? ''),
    phone: phone?.replace(/\D/g, '').slice(-PHONE_DIGIT_COUNT),
    upiId: upiId?.toLowerCase(),
  });
}

function isSameVendor(identity, otherIdentity) {
  return Object.entries(identity).every(
    ([name, value]) => (otherIdentity[name] ?? value) === value,
  );
}

/**
 * Returns `rows` with each vendor's later rows skipped, and their values in the `laterRows` value of
 * its first row. One name with two categories, phone numbers or UPI ids is two vendors. An exact
 * repeat of a first row is left apart, and one of a later row has the value `isRepeat`. The value
 * `unreadRowNumber` names a row of the vendor that could not be read.
 */
export function groupVendorRows(rows, mapping) {
  const unreadRowNumbers = new Map(
    rows.filter(isUnreadRow).map((row) => [toMatchKey(row.cells[mapping.name]), row.rowNumber]),
  );
  const groupsByName = new Map();
  const firstContents = new Set();
  const laterContents = new Set();
  return rows.map((row) => {
    const content = getRowContent(row.cells);
    if (!row.values?.name || firstContents.has(content)) return row;

    const nameKey = toMatchKey(row.values.name);
    const identity = getIdentity(row.values);
    if (!groupsByName.has(nameKey)) groupsByName.set(nameKey, []);
    const groups = groupsByName.get(nameKey);
    const group = findLast(groups, (other) => isSameVendor(identity, other.identity));
    if (!group) {
      const laterRows = [];
      const unreadRowNumber = unreadRowNumbers.get(nameKey);
      groups.push({ rowNumber: row.rowNumber, identity, laterRows });
      firstContents.add(content);
      return { ...row, values: { ...row.values, laterRows, unreadRowNumber } };
    }
    Object.assign(group.identity, identity);
    group.laterRows.push({ ...row.values, isRepeat: laterContents.has(content) });
    laterContents.add(content);
    const skipReason = { code: 'instalment', rowNumber: group.rowNumber };
    return { rowNumber: row.rowNumber, cells: row.cells, skipReason };
  });
}

/** Returns what is open on one row: its amount less its payment. */
export function getOpenPaise({ contract, advance }) {
  return Math.max(0, (contract?.paise ?? 0) - (advance?.paise ?? 0));
}

// Each later row's amount is what the row before it left open after a payment.
function isCarriedForward(instalments) {
  return instalments.slice(1).every(({ contract }, index) => {
    const previousRow = instalments[index];
    return previousRow.advance?.paise > 0 && contract?.paise === getOpenPaise(previousRow);
  });
}

/**
 * Returns the `contractPaise` of one vendor's rows, and the `statedBalancePaise` if they give one.
 * `isSummed` is true when each row holds a part of the contract, and `isUncertain` when the rows
 * allow both readings.
 *
 * @param sheetFacts.isContractTotal The amount column is headed "Total", "Contract" or the like.
 * @param sheetFacts.hasEventColumn A repeated total may then be one booking for each event.
 */
export function resolveContract(instalments, { isContractTotal, hasEventColumn }) {
  const amounts = instalments.map(({ contract }) => contract?.paise).filter(Boolean);
  const paidPaise = sumBy(instalments, ({ advance }) => advance?.paise ?? 0);
  const balances = instalments.filter(({ balance }) => balance).map(({ balance }) => balance.paise);
  // A running balance is lowest after the latest payment, whichever way the rows are sorted.
  const statedBalancePaise = balances.length > 0 ? Math.min(...balances) : undefined;
  if (amounts.length === 0) {
    const isDerivable = statedBalancePaise >= 0 && !instalments.some(({ contract }) => contract);
    return {
      contractPaise: isDerivable ? paidPaise + statedBalancePaise : 0,
      statedBalancePaise,
      isUncertain: balances.length > 1,
    };
  }

  const single = { contractPaise: amounts[0], statedBalancePaise };
  const summed = { contractPaise: sum(amounts), isSummed: true };
  if (amounts.length === 1) return single;
  const isRepeated = amounts.every((paise) => paise === amounts[0]) && paidPaise <= amounts[0];
  const isPaymentSchedule =
    !hasEventColumn && instalments.slice(1).every(({ advance, dueDate }) => advance || dueDate);
  if (isRepeated && isContractTotal && isPaymentSchedule) return single;
  const hasCarriedBalance = [instalments, [...instalments].reverse()].some(isCarriedForward);
  if (hasCarriedBalance && !hasEventColumn)
    return { ...single, contractPaise: Math.max(...amounts), isUncertain: true };
  if (instalments.every((row) => row.balance?.paise === getOpenPaise(row))) return summed;
  if (isRepeated) return { ...single, isUncertain: statedBalancePaise !== amounts[0] - paidPaise };
  return { ...summed, isUncertain: isContractTotal };
}
