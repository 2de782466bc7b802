// Takes each negative row off the entry above it that it refunds or reverses.

import findLast from 'lodash/findLast';

const MAX_CANDIDATE_COUNT = 100;

function findRefundedIndex(rows, candidateIndexes, refundPaise) {
  const getPaise = (index) => rows[index].entry?.amountPaise;
  return (
    findLast(candidateIndexes, (index) => getPaise(index) === refundPaise) ??
    findLast(candidateIndexes, (index) => getPaise(index) > refundPaise)
  );
}

/**
 * Returns `rows` with each `refundPaise` subtracted from an earlier entry of the same `refundKey`.
 * An entry that is refunded in full is skipped.
 */
export function applyRefundRows(rows) {
  const results = [...rows];
  const indexesByKey = new Map();
  rows.forEach(({ rowNumber, refundKey, refundPaise }, index) => {
    if (!refundKey) return;
    if (!indexesByKey.has(refundKey)) indexesByKey.set(refundKey, []);
    if (!refundPaise) {
      indexesByKey.get(refundKey).push(index);
      return;
    }
    const candidateIndexes = indexesByKey.get(refundKey).slice(-MAX_CANDIDATE_COUNT);
    const refundedIndex = findRefundedIndex(results, candidateIndexes, refundPaise);
    if (refundedIndex === undefined) return;

    const { entry, ...refundedRow } = results[refundedIndex];
    const amountPaise = entry.amountPaise - refundPaise;
    results[index] = {
      ...rows[index],
      skipReason: { code: 'refund', rowNumber: refundedRow.rowNumber },
    };
    results[refundedIndex] =
      amountPaise > 0
        ? { ...refundedRow, entry: { ...entry, amountPaise, isRefunded: true } }
        : { ...refundedRow, skipReason: { code: 'reversed', rowNumber } };
  });
  return results;
}
