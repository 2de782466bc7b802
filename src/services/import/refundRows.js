// Takes each negative row off the entry above it that it refunds or reverses.

import findLast from 'lodash/findLast';

const MAX_CANDIDATE_COUNT = 100;

function findRefundedIndex(rows, candidateIndexes, refundPaise) {
  const getPaise = (index) => rows[index].entry?.amountPaise;
  return (
    findLast(candidateIndexes, (index) => rows[index].voidPaise === refundPaise) ??
    findLast(candidateIndexes, (index) => getPaise(index) === refundPaise) ??
    findLast(candidateIndexes, (index) => getPaise(index) > refundPaise)
  );
}

function subtractRefund({ entry, voidPaise, ...row }, { rowNumber, refundPaise }) {
  if (voidPaise) return row;
  const amountPaise = entry.amountPaise - refundPaise;
  const earlierEntries = [...(row.earlierEntries ?? []), entry];
  if (amountPaise === 0)
    return { ...row, earlierEntries, skipReason: { code: 'reversed', rowNumber } };
  // The refund row says how much of a row marked "Refunded" came back.
  const warning = row.warning?.code === 'refundedStatus' ? null : row.warning;
  return { ...row, earlierEntries, warning, entry: { ...entry, amountPaise, isRefunded: true } };
}

/**
 * Returns `rows` with each `refundPaise` subtracted from an earlier entry of the same `refundKey`.
 * An entry that is refunded in full is skipped. A refunded row keeps its `earlierEntries`, one from
 * before each refund. The refund of a failed row's `voidPaise` leaves every entry as it is.
 */
export function applyRefundRows(rows) {
  const results = [...rows];
  const indexesByKey = new Map();
  rows.forEach(({ refundKey, refundPaise }, index) => {
    if (!refundKey) return;
    if (!indexesByKey.has(refundKey)) indexesByKey.set(refundKey, []);
    if (!refundPaise) {
      indexesByKey.get(refundKey).push(index);
      return;
    }
    const candidateIndexes = indexesByKey.get(refundKey).slice(-MAX_CANDIDATE_COUNT);
    const refundedIndex = findRefundedIndex(results, candidateIndexes, refundPaise);
    if (refundedIndex === undefined) return;

    const refundedRow = results[refundedIndex];
    results[index] = {
      ...rows[index],
      skipReason: { code: 'refund', rowNumber: refundedRow.rowNumber },
    };
    results[refundedIndex] = subtractRefund(refundedRow, rows[index]);
  });
  return results;
}
