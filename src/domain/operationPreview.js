// A dry run of an operation, so that a form predicts its effects with the rules that will save it.

import sumBy from 'lodash/sumBy';
import { NIL as NIL_UUID } from 'uuid';
import { stampAndApplyOperation } from './applyOperation';
import { getCashEffect } from './ledgerSums';
import { LOCAL_ACCESS } from './permissions';

/** Returns `{ before, after }` per record that the unstamped `operation` writes; none when it is rejected. */
export function previewOperation(records, operation) {
  const context = { id: NIL_UUID, workspaceId: records.getWorkspace().id, access: LOCAL_ACCESS };
  const { changedRecords } = stampAndApplyOperation(records, operation, context);
  return changedRecords.map((after) => ({
    before: records.getRecord(after.entity, after.id),
    after,
  }));
}

/** Returns how much `writes` change the sum of `getPaise(record)` over all records. */
export function calculateDelta(writes, getPaise) {
  return sumBy(writes, ({ before, after }) => getPaise(after) - (before ? getPaise(before) : 0));
}

/** Returns how much `writes` change the cash balance. */
export function calculateCashDelta(writes) {
  return calculateDelta(writes, (record) =>
    record.entity === 'cash_entry' ? getCashEffect(record) : 0,
  );
}
