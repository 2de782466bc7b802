// Starts, resumes and cancels the upload that moves a local wedding into an empty workspace.

import { createRefusal } from '../refusal';
import { runInWorkspace } from '../WorkspaceTransaction';

const UPLOADED_COLLECTIONS = ['records', 'audit_entries'];
const DELETION_PAGE_SIZE = 200;

function assertUploadOpen(scope) {
  scope.assertAdmin();
  if (scope.workspace.is_ready) throw createRefusal('upload_closed');
}

/** Refuses unless the user of `scope` may continue the upload `uploadId`. */
export function assertCurrentUpload(scope, uploadId) {
  assertUploadOpen(scope);
  scope.assertPlanActive();
  if (scope.workspace.upload_id !== uploadId) throw createRefusal('upload_not_found');
}

// Deletes one page of uploaded documents, or switches to `nextUploadId` when none is left. Returns
// whether it switched. Each page is a transaction, so a late call cannot delete a finished wedding.
async function discardNextPage(scope, nextUploadId) {
  const pages = await Promise.all(
    UPLOADED_COLLECTIONS.map((name) =>
      scope.getCollection(name).select().limit(DELETION_PAGE_SIZE).get(),
    ),
  );
  const snapshots = pages.flatMap((page) => page.docs);
  for (const snapshot of snapshots) scope.transaction.delete(snapshot.ref);
  const isEmpty = snapshots.length === 0;
  scope.updateWorkspace({
    upload_id: isEmpty ? nextUploadId : null,
    next_chunk_index: 0,
    // A `finishUpload` that is reading these documents detects the change by this counter.
    last_server_seq: scope.workspace.last_server_seq + (isEmpty ? 0 : 1),
  });
  return isEmpty;
}

/** Resumes the upload `upload_id`, or discards any other and starts it. */
export async function startUpload(services, caller, { workspace_id, upload_id }) {
  let workspace;
  do {
    workspace = await runInWorkspace(services, caller, workspace_id, async (scope) => {
      assertUploadOpen(scope);
      scope.assertPlanActive();
      if (scope.workspace.upload_id !== upload_id) await discardNextPage(scope, upload_id);
      return scope.workspace;
    });
  } while (workspace.upload_id !== upload_id);
  return { next_chunk_index: workspace.next_chunk_index };
}

/** Discards everything uploaded so far. The workspace and its plan stay. */
export async function cancelUpload(services, caller, { workspace_id }) {
  let isEmpty = false;
  while (!isEmpty) {
    isEmpty = await runInWorkspace(services, caller, workspace_id, (scope) => {
      assertUploadOpen(scope);
      return discardNextPage(scope, null);
    });
  }
}
