// Deletes an account. Its entries stay in shared workspaces; a workspace it alone uses is erased.

import { hasAnotherAdmin } from '../members/roles';
import { listLinkedPeople, savePersonChanges, buildPersonUpdate } from '../members/people';
import { createRefusal } from '../refusal';
import { deleteCollection, listDocumentData, runTransaction } from '../transactions';
import { fetchMemberDocuments } from '../workspaces';
import { getWorkspaceReference, WorkspaceTransaction } from '../WorkspaceTransaction';
import { deleteUser } from './users';

async function readMembershipState(scope) {
  const [members, people] = await Promise.all([scope.listMembers(), listLinkedPeople(scope)]);
  const activeMembers = members.filter(({ status }) => status === 'active');
  const isSoleMember = scope.member.status === 'active' && activeMembers.length === 1;
  return { scope, members, people, isSoleMember };
}

function assertCanEndMembership({ scope, members, isSoleMember }, localCopies) {
  const { workspace, workspaceId } = scope;
  const details = { workspace_id: workspaceId, workspace_name: workspace.name };
  if (!isSoleMember && !hasAnotherAdmin(members, scope.member))
    throw createRefusal('last_admin', details);
  const localCopy = localCopies.find((copy) => copy.workspace_id === workspaceId);
  if (
    isSoleMember &&
    workspace.is_ready &&
    localCopy?.last_server_seq !== workspace.last_server_seq
  ) {
    throw createRefusal('local_copy_required', details);
  }
}

// Without a plan or an invitation, nothing can be added while the documents are being erased.
function closeWorkspace({ scope, members }) {
  scope.updateWorkspace({ is_ready: false, plan_expires_at: null });
  for (const member of members) {
    if (member.id !== scope.member.id) scope.deleteMember(member);
  }
}

function anonymizeMember({ scope, people }) {
  scope.saveMember({ ...scope.member, status: 'removed', email: null, display_name: null });
  savePersonChanges(
    scope,
    people.map((person) => buildPersonUpdate(scope, person, { user_id: null })),
  );
}

// The member document goes last, so that a repeated call finds an unfinished erasure.
async function eraseWorkspace(firestore, reference, userId) {
  for (const collection of await reference.listCollections()) {
    if (collection.id !== 'members') await deleteCollection(collection);
  }
  // Unlike a batch, a transaction is retried when its commit is cancelled.
  await runTransaction(firestore, async (transaction) => {
    transaction.delete(reference.collection('members').doc(userId)).delete(reference);
  });
}

/** Removes the caller's sign-in and address from everywhere, or refuses and changes nothing. */
export async function deleteAccount(services, caller, { local_copies }) {
  const { firestore } = services;
  const [own, addressed] = await fetchMemberDocuments(services, caller);
  const closedReferences = await runTransaction(firestore, async (transaction) => {
    const scopes = await Promise.all(
      listDocumentData(own).map(({ workspace_id }) => {
        const reference = getWorkspaceReference(firestore, workspace_id);
        return WorkspaceTransaction.open(transaction, reference, caller.userId);
      }),
    );
    // A simultaneous call may have erased a workspace since the query.
    const membershipStates = await Promise.all(
      scopes.filter(({ member }) => member).map(readMembershipState),
    );
    for (const membershipState of membershipStates) {
      assertCanEndMembership(membershipState, local_copies);
      if (membershipState.isSoleMember) closeWorkspace(membershipState);
      else anonymizeMember(membershipState);
    }
    for (const snapshot of addressed.docs) {
      if (snapshot.get('status') === 'invited') transaction.delete(snapshot.ref);
    }
    return membershipStates
      .filter(({ isSoleMember }) => isSoleMember)
      .map(({ scope }) => scope.reference);
  });
  for (const reference of closedReferences)
    await eraseWorkspace(firestore, reference, caller.userId);
  await deleteUser(services, caller.userId);
}
