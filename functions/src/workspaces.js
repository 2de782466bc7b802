// Creates a workspace, and lists the workspaces and invitations of an account.

import sortBy from 'lodash/sortBy';
import { getVerifiedEmail } from './accounts/users';
import { consumeRateLimits } from './rateLimits';
import { createRefusal } from './refusal';
import { listDocumentData } from './transactions';
import { buildMembership, getWorkspaceReference, runInWorkspace } from './WorkspaceTransaction';

/** Returns two query snapshots of member documents: those with the caller's id, and their address. */
export async function fetchMemberDocuments(services, caller) {
  const email = await getVerifiedEmail(services, caller);
  const members = services.firestore.collectionGroup('members');
  return Promise.all([
    members.where('user_id', '==', caller.userId).get(),
    members.where('email', '==', email).get(),
  ]);
}

/** Creates an empty, unpaid workspace whose Admin is the caller. */
export async function createWorkspace(services, caller, { workspace_id, name, display_name }) {
  const email = await getVerifiedEmail(services, caller);
  return runInWorkspace(services, caller, workspace_id, async (scope) => {
    if (scope.workspace) {
      if (scope.access.role !== 'admin') throw createRefusal('already_exists');
      return { membership: buildMembership(scope.workspace, scope.member) };
    }
    await consumeRateLimits(services, scope.transaction, { workspacesPerUser: caller.userId });
    const workspace = {
      name,
      plan: 'family',
      plan_expires_at: null,
      is_ready: false,
      upload_id: null,
      next_chunk_index: 0,
      last_server_seq: 0,
      last_audit_seq: 0,
      last_cash_seq: 0,
      created_by: caller.userId,
      created_at: scope.now,
    };
    const member = {
      id: caller.userId,
      workspace_id,
      user_id: caller.userId,
      person_id: null,
      display_name,
      email,
      role: 'admin',
      status: 'active',
      invited_by_name: null,
      created_at: scope.now,
    };
    scope.transaction.create(scope.reference, workspace);
    scope.saveMember(member);
    return { membership: buildMembership(workspace, member) };
  });
}

async function readMembership(firestore, member) {
  const workspace = await getWorkspaceReference(firestore, member.workspace_id).get();
  return buildMembership(workspace.data(), member);
}

function listByStatus(querySnapshot, status) {
  return sortBy(
    listDocumentData(querySnapshot).filter((member) => member.status === status),
    'created_at',
  );
}

/** Returns the caller's active `memberships` and pending `invitations`, oldest first. */
export async function listMemberships(services, caller) {
  const { firestore } = services;
  const [own, addressed] = await fetchMemberDocuments(services, caller);
  return {
    memberships: await Promise.all(
      listByStatus(own, 'active').map((member) => readMembership(firestore, member)),
    ),
    invitations: await Promise.all(
      listByStatus(addressed, 'invited').map((member) => readMembership(firestore, member)),
    ),
  };
}
