// The total of cash from which income-tax law restricts what one party may receive.

import sumBy from 'lodash/sumBy';
import { isCountedExpense } from './ledgerSums';
import { calculateDelta } from './operationPreview';

export const LARGE_CASH_PAISE = 2_00_000_00;

function getVendorCashPaise(record, vendorId) {
  const isCounted =
    record.entity === 'payment' || (record.entity === 'expense' && isCountedExpense(record));
  const isVendorCash = isCounted && record.mode === 'cash' && record.vendor_id === vendorId;
  return isVendorCash ? record.amount_paise : 0;
}

/**
 * Returns whether the vendor's net cash payments and unlinked cash expenses reach LARGE_CASH_PAISE.
 * `pendingWrites`, from `previewOperation`, are counted as saved.
 */
export function hasLargeVendorCash(records, vendorId, pendingWrites = []) {
  const getPaise = (record) => getVendorCashPaise(record, vendorId);
  const storedPaise = sumBy(['payment', 'expense'], (entity) =>
    sumBy(records.findRecords(entity, 'vendor_id', vendorId), getPaise),
  );
  return storedPaise + calculateDelta(pendingWrites, getPaise) >= LARGE_CASH_PAISE;
}
