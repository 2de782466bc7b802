// Applies a stored batch exactly once, loading only the records that it involves.

import { error as logError } from 'firebase-functions/logger';
import attempt from 'lodash/attempt';
import * as v from 'valibot';
import { RULES_BY_ENTITY } from '../../../src/domain/entities';
import { MAX_BATCH_OPERATIONS } from '../../../src/domain/familyLimits';
import { operationSchema } from '../../../src/domain/operationSchema';
import { createRefusal } from '../refusal';
import { runOptimisticTransaction } from '../transactions';
import { getWorkspaceReference, WorkspaceTransaction } from '../WorkspaceTransaction';
import { applyOperations, getFirstAuditId } from './applyOperations';
import RecordCache from './RecordCache';

const operationListSchema = v.pipe(
  v.array(v.unknown()),
  v.nonEmpty(),
  v.maxLength(MAX_BATCH_OPERATIONS),
);

// A batch is immutable, so it is read outside the transaction.
async function readOperations(workspaceReference, caller, batchId) {
  const batch = (
    await workspaceReference.collection('operation_batches').doc(batchId).get()
  ).data();
  if (batch?.author_id !== caller.userId) throw createRefusal('batch_not_found');
  const operations = attempt(JSON.parse, batch.operations_json);
  if (!v.is(operationListSchema, operations)) throw createRefusal('invalid_batch');
  return operations;
}

function createRecordCache(scope, operations) {
  const cache = new RecordCache(scope);
  const changes = operations.flatMap((operation) =>
    v.is(operationSchema, operation) ? operation.changes : [],
  );
  for (const { entity, id, fields } of changes) {
    const { success, output } = attempt(v.safeParse, RULES_BY_ENTITY[entity].schema, fields);
    cache.prefetchRecord({ ...(success && output), entity, id });
  }
  return cache;
}

async function listStoredAuditIds(scope, operations) {
  const entries = await scope.readDocuments(
    'audit_entries',
    operations.map(getFirstAuditId).filter(Boolean),
  );
  return entries.filter(Boolean).map(({ id }) => id);
}

async function processNextOperations(scope, batchId, operations) {
  if (!scope.workspace) throw createRefusal('batch_not_found');
  const [[stored], storedAuditIds] = await Promise.all([
    scope.readDocuments('operation_results', [batchId]),
    listStoredAuditIds(scope, operations),
  ]);
  const earlierResults = stored?.results ?? [];
  const remaining = operations.slice(earlierResults.length);
  if (remaining.length === 0) return stored;

  const { workspaceId, workspace, access, now } = scope;
  const context = {
    workspaceId,
    access,
    now,
    lastCashSeq: workspace.last_cash_seq,
    storedAuditIds,
  };
  const cache = createRecordCache(scope, remaining);
  const outcome = await cache.computeWithLoadedRecords(() =>
    applyOperations(cache, remaining, context),
  );
  for (const error of outcome.errors) logError(`An operation of batch ${batchId} threw`, error);

  scope.saveChanges(outcome.changedRecords, outcome.auditEntries);
  scope.updateWorkspace({ last_cash_seq: outcome.lastCashSeq });
  const result = {
    author_id: access.userId,
    results: [...earlierResults, ...outcome.results],
    last_server_seq: scope.workspace.last_server_seq,
  };
  scope.transaction.set(scope.getCollection('operation_results').doc(batchId), result);
  return result;
}

/**
 * Applies the caller's batch and returns `{ results, last_server_seq }`. One transaction suffices
 * unless the writes exceed Firestore's limit; the stored result then records the progress.
 */
export async function processOperationBatch({ firestore }, caller, { workspace_id, batch_id }) {
  const reference = getWorkspaceReference(firestore, workspace_id);
  const operations = await readOperations(reference, caller, batch_id);
  let result;
  do {
    result = await runOptimisticTransaction(firestore, reference, async (transaction) => {
      const scope = await WorkspaceTransaction.open(transaction, reference, caller.userId);
      return processNextOperations(scope, batch_id, operations);
    });
  } while (result.results.length < operations.length);
  return { results: result.results, last_server_seq: result.last_server_seq };
}
