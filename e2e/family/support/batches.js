// Builds operations by hand and submits them, bypassing the app and the security rules.

import { randomUUID } from 'node:crypto';
import { callAs } from '../../../dev/emulators/server';
import { fillRecordDefaults } from '../../../dev/recordDefaults';
import { buildCreateChange, buildOperation, stampOperation } from '../../../src/domain/operations';
import RecordSet from '../../../src/domain/RecordSet';
import { writeDocument } from './documents';
import { getReference } from './workspaces';

/** Builds the change that creates a record in `family`, with defaults for what `values` omits. */
export function buildCreation(family, entity, values = {}) {
  return buildCreateChange(
    entity,
    randomUUID(),
    fillRecordDefaults(family.wedding, entity, values),
  );
}

/** Builds the operation in which `account` makes `changes` at the epoch time `nowMs`. */
export function stampChanges(account, changes, nowMs = Date.now()) {
  const stamp = { id: randomUUID(), actorId: account.userId, nowMs };
  return stampOperation(buildOperation(...changes), new RecordSet(), stamp);
}

/** Stores a batch by `account`, and returns the input of `processOperationBatch`. */
export async function storeBatch({ workspaceId }, account, operationsJson) {
  const reference = getReference(workspaceId).collection('operation_batches').doc(randomUUID());
  await writeDocument(reference, { author_id: account.userId, operations_json: operationsJson });
  return { workspace_id: workspaceId, batch_id: reference.id };
}

/** Stores and processes `operations` as one batch, and returns the server's output. */
export async function submitBatch(family, account, operations) {
  const input = await storeBatch(family, account, JSON.stringify(operations));
  return callAs(account, 'processOperationBatch', input);
}

/** Submits `changes` as one operation, and returns its rejection code, or `ok`. */
export async function submitChanges(family, account, ...changes) {
  const { results } = await submitBatch(family, account, [stampChanges(account, changes)]);
  return results[0].rejection?.code ?? 'ok';
}
