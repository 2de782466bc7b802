// Sums over all money records, updated per changed record so that saving never scans a table.

const CASH_SIGN_BY_KIND = { withdrawal: 1, deposit: -1, spend: -1 };

/** Returns the kind of `cashEntry`; for a reversal, that of the entry that it reverses. */
export function getCashKind(cashEntry) {
  return cashEntry.reversed_kind ?? cashEntry.kind;
}

/** Returns the signed change that `cashEntry` makes to the cash balance. */
export function getCashEffect(cashEntry) {
  return CASH_SIGN_BY_KIND[getCashKind(cashEntry)] * cashEntry.amount_paise;
}

/** Returns whether `expense` adds to actual spend: it is untrashed and not linked to a payment. */
export function isCountedExpense(expense) {
  return !expense.deleted_at && !expense.payment_id;
}

/** Returns whether `expense` has an unreversed entry in the cash ledger. */
export function isCountedCashExpense(expense) {
  return expense.mode === 'cash' && isCountedExpense(expense);
}

/** Returns a mutable copy of `sums`, or empty sums when `sums` is omitted. */
export function copySums(sums) {
  return {
    cashBalancePaise: sums?.cashBalancePaise ?? 0,
    expensePaiseByCategory: new Map(sums?.expensePaiseByCategory),
    spendPaiseByEvent: new Map(sums?.spendPaiseByEvent),
    paidPaiseByVendor: new Map(sums?.paidPaiseByVendor),
    paidPaiseByDue: new Map(sums?.paidPaiseByDue),
  };
}

function incrementSum(paiseByKey, key, paise) {
  paiseByKey.set(key, (paiseByKey.get(key) ?? 0) + paise);
}

/** Adds `record` to `sums` in place; a `sign` of -1 subtracts it. */
export function accumulateRecord(sums, record, sign) {
  if (record.entity === 'expense' && isCountedExpense(record)) {
    incrementSum(sums.expensePaiseByCategory, record.category_id, sign * record.amount_paise);
    incrementSum(sums.spendPaiseByEvent, record.event_id, sign * record.amount_paise);
  } else if (record.entity === 'payment') {
    incrementSum(sums.paidPaiseByVendor, record.vendor_id, sign * record.amount_paise);
    incrementSum(sums.paidPaiseByDue, record.due_id, sign * record.amount_paise);
    incrementSum(sums.spendPaiseByEvent, record.event_id, sign * record.amount_paise);
  } else if (record.entity === 'cash_entry') {
    sums.cashBalancePaise += sign * getCashEffect(record);
  }
}
