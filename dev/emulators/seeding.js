// Fills a workspace through the same callables that the app uses.

import { randomUUID } from 'node:crypto';
import chunk from 'lodash/chunk';
import { findUserPerson } from '../../src/domain/entities/person';
import { MAX_UPLOAD_CHUNK_ITEMS } from '../../src/domain/familyLimits';
import { LOCAL_USER_ID } from '../../src/domain/ids';
import { calculateTotals } from '../../src/domain/totals';
import { buildFakeReceipt } from '../functions/fakeReceipts';
import { callAs } from './server';

/** Returns the `chunks` and the `summary` that upload `wedding` (`{ records, auditEntries }`). */
export function buildUpload(wedding) {
  const records = wedding.records.listEveryRecord();
  const chunks = [
    ...chunk(records, MAX_UPLOAD_CHUNK_ITEMS).map((items) => ({ records: items })),
    ...chunk(wedding.auditEntries, MAX_UPLOAD_CHUNK_ITEMS).map((items) => ({
      audit_entries: items,
    })),
  ];
  return {
    chunks: chunks.map((items, index) => ({ ...items, chunk_index: index })),
    summary: {
      record_count: records.length,
      audit_entry_count: wedding.auditEntries.length,
      totals: calculateTotals(wedding.records),
    },
  };
}

/** Creates an empty workspace with a paid year for the account `admin`, and returns its id. */
export async function createPaidWorkspace(admin, displayName = 'Admin') {
  const workspace_id = randomUUID();
  await callAs(admin, 'createWorkspace', {
    workspace_id,
    name: 'Wedding',
    display_name: displayName,
  });
  await callAs(admin, 'recordPurchase', { workspace_id, receipt: buildFakeReceipt(randomUUID()) });
  return workspace_id;
}

/** Uploads `wedding` into the paid workspace `workspaceId`. Returns the output of `finishUpload`. */
export async function uploadWedding(admin, workspaceId, wedding) {
  const upload = { workspace_id: workspaceId, upload_id: randomUUID() };
  const { chunks, summary } = buildUpload(wedding);
  await callAs(admin, 'startUpload', upload);
  for (const items of chunks) await callAs(admin, 'uploadChunk', { ...upload, ...items });
  return callAs(admin, 'finishUpload', { ...upload, ...summary });
}

/** Moves `wedding` into a new, paid workspace of the account `admin`, and returns its id. */
export async function seedWorkspace(admin, wedding) {
  const owner = findUserPerson(wedding.records, LOCAL_USER_ID);
  const workspaceId = await createPaidWorkspace(admin, owner.name);
  await uploadWedding(admin, workspaceId, wedding);
  return workspaceId;
}

/** Invites `account` with `invitation` (`role`, `display_name`, `person_id?`) and accepts for it. */
export async function seedMember({ admin, workspaceId }, account, invitation) {
  const workspace = { workspace_id: workspaceId };
  const withoutMail = { services: { sendMail: async () => {} } };
  await callAs(
    admin,
    'inviteMember',
    { ...workspace, ...invitation, email: account.email },
    withoutMail,
  );
  const { membership } = await callAs(account, 'acceptInvitation', workspace);
  return membership;
}
