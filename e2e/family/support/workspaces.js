// Workspaces for tests, and direct access to what the server has stored in them.

import capitalize from 'lodash/capitalize';
import { seedMember, seedWorkspace } from '../../../dev/emulators/seeding';
import { serverServices } from '../../../dev/emulators/server';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { toRecord } from '../../../functions/src/recordDocuments';
import { listDocumentData } from '../../../functions/src/transactions';
import { getWorkspaceReference } from '../../../functions/src/WorkspaceTransaction';
import RecordSet from '../../../src/domain/RecordSet';
import { createAccount } from './accounts';
import { writeDocument } from './documents';

/** Returns the Admin SDK reference of the workspace document. */
export function getReference(workspaceId) {
  return getWorkspaceReference(serverServices.firestore, workspaceId);
}

/** Adds a new account to `family` as an active member with `role`, and returns the account. */
export async function addMember(family, role, displayName = capitalize(role)) {
  const account = await createAccount();
  const membership = await seedMember(family, account, { role, display_name: displayName });
  return { ...account, personId: membership.person_id };
}

/**
 * Creates a ready, paid workspace. Returns `{ workspaceId, wedding, admin, editor, viewer }`.
 *
 * @param options.wedding The wedding builder whose records are uploaded.
 * @param options.roles The members to add besides the Admin.
 */
export async function createFamily({
  wedding = createWeddingBuilder(),
  roles = ['editor', 'viewer'],
} = {}) {
  const admin = await createAccount();
  const family = { workspaceId: await seedWorkspace(admin, wedding), wedding, admin };
  for (const role of roles) family[role] = await addMember(family, role);
  return family;
}

/** Sets the plan's expiry to a Date, epoch time or ISO timestamp. */
export async function setPlanExpiry(workspaceId, expiry) {
  await writeDocument(getReference(workspaceId), { plan_expires_at: new Date(expiry) });
}

/** Sets the plan's expiry to a minute ago. */
export function expirePlan(workspaceId) {
  return setPlanExpiry(workspaceId, Date.now() - 60_000);
}

/** Returns the workspace document, or undefined. */
export async function readWorkspace(workspaceId) {
  return (await getReference(workspaceId).get()).data();
}

/** Returns every document in the workspace's collection `name`. */
export async function readCollection(workspaceId, name) {
  return listDocumentData(await getReference(workspaceId).collection(name).get());
}

/** Returns the workspace's stored records as a RecordSet. */
export async function readRecords(workspaceId) {
  const documents = await readCollection(workspaceId, 'records');
  return new RecordSet().mergeRecords(documents.map(toRecord));
}
