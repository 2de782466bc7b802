// Checks an uploaded wedding as a whole and closes the upload permanently.

import { findUserPerson } from '../../../src/domain/entities/person';
import { assertWeddingIntegrity } from '../../../src/domain/integrity/weddingIntegrity';
import RecordSet from '../../../src/domain/RecordSet';
import { calculateTotals } from '../../../src/domain/totals';
import { linkPerson } from '../members/people';
import { toRecord } from '../recordDocuments';
import { createRefusal } from '../refusal';
import { listDocumentData } from '../transactions';
import { buildMembership, getWorkspaceReference, runInWorkspace } from '../WorkspaceTransaction';
import { assertCurrentUpload } from './uploadState';

function assertMatches(actual, expected) {
  const field = Object.keys(actual).find((name) => actual[name] !== expected[name]);
  if (field) throw createRefusal('upload_mismatch', { field });
}

async function readVerifiedRecords({ firestore }, input) {
  const reference = getWorkspaceReference(firestore, input.workspace_id);
  const [documents, auditCount] = await Promise.all([
    reference.collection('records').get(),
    reference.collection('audit_entries').count().get(),
  ]);
  assertMatches(
    { record_count: documents.size, audit_entry_count: auditCount.data().count },
    input,
  );
  const records = new RecordSet().mergeRecords(listDocumentData(documents).map(toRecord));
  assertWeddingIntegrity(records);
  assertMatches(calculateTotals(records), input.totals);
  return records;
}

function buildOutput(workspace, member) {
  return {
    membership: buildMembership(workspace, member),
    last_server_seq: workspace.last_server_seq,
  };
}

// Returns the output as it stands, refusing unless `uploadId` is open or is the one that finished.
function getCurrentOutput(scope, uploadId) {
  scope.assertAdmin();
  const isFinished = scope.workspace.is_ready && scope.workspace.upload_id === uploadId;
  if (!isFinished) assertCurrentUpload(scope, uploadId);
  return buildOutput(scope.workspace, scope.member);
}

/** Makes the workspace ready if its records are consistent and match the phone's counts and totals. */
export async function finishUpload(services, caller, input) {
  const { workspace_id, upload_id } = input;
  const initial = await runInWorkspace(services, caller, workspace_id, (scope) =>
    getCurrentOutput(scope, upload_id),
  );
  if (initial.membership.is_ready) return initial;

  // A whole wedding is too large to lock, so it is read between two transactions.
  const records = await readVerifiedRecords(services, input);
  const ownPerson = findUserPerson(records, caller.userId);

  return runInWorkspace(services, caller, workspace_id, async (scope) => {
    const current = getCurrentOutput(scope, upload_id);
    if (current.membership.is_ready) return current;
    assertMatches({ last_server_seq: current.last_server_seq }, initial);

    const personId = await linkPerson(scope, ownPerson?.id ?? null, scope.member.display_name);
    const member = { ...scope.member, person_id: personId };
    scope.saveMember(member);
    scope.updateWorkspace({ is_ready: true, last_cash_seq: records.getTable('cash_entry').size });
    return buildOutput(scope.workspace, member);
  });
}
