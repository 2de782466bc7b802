// Every callable, with its input schema. docs/server-api.md describes them.

import * as v from 'valibot';
import { getJsonByteLength } from '../../src/domain/byteLength';
import { MAX_UPLOAD_CHUNK_BYTES, MAX_UPLOAD_CHUNK_ITEMS } from '../../src/domain/familyLimits';
import {
  emailSchema,
  invitationSchema,
  roleSchema,
  signInCodeSchema,
} from '../../src/domain/familySchemas';
import { countSchema, idSchema, nameSchema } from '../../src/domain/fieldSchemas';
import { deleteAccount } from './accounts/deleteAccount';
import { requestCode, verifyCode } from './accounts/signIn';
import { processOperationBatch } from './batches/processOperationBatch';
import { removeMedia } from './media';
import {
  acceptInvitation,
  cancelInvitation,
  declineInvitation,
  inviteMember,
} from './members/invitations';
import { changeRole, leaveWorkspace, removeMember } from './members/roles';
import { recordPurchase } from './plan';
import { finishUpload } from './upload/finishUpload';
import { uploadChunk } from './upload/uploadChunk';
import { cancelUpload, startUpload } from './upload/uploadState';
import { createWorkspace, listMemberships } from './workspaces';

const MAX_RECEIPT_LENGTH = 100_000;
// For the callables that read or erase a whole wedding.
const BULK_OPTIONS = { timeoutSeconds: 540, memory: '1GiB', concurrency: 4 };

const languageSchema = v.optional(v.picklist(['en', 'hi']), 'en');
const documentIdSchema = v.pipe(v.string(), v.regex(/^[a-z\d][\w-]{0,199}$/i));

function createInputSchema(entries) {
  return v.object({ workspace_id: idSchema, ...entries });
}

export const workspaceInputSchema = createInputSchema({});
const memberSchema = createInputSchema({ member_id: documentIdSchema });
const uploadSchema = createInputSchema({ upload_id: idSchema });

const chunkSchema = v.pipe(
  v.object({
    ...uploadSchema.entries,
    chunk_index: countSchema,
    records: v.optional(v.array(v.unknown()), []),
    audit_entries: v.optional(v.array(v.unknown()), []),
  }),
  v.check(({ records, audit_entries }) => {
    const items = [...records, ...audit_entries];
    return (
      items.length <= MAX_UPLOAD_CHUNK_ITEMS && getJsonByteLength(items) <= MAX_UPLOAD_CHUNK_BYTES
    );
  }, `A chunk holds at most ${MAX_UPLOAD_CHUNK_ITEMS} items and ${MAX_UPLOAD_CHUNK_BYTES} bytes`),
);

/** @type {Record<string, import('./createFunctions').Callable>} */
export const CALLABLES = {
  requestCode: {
    handle: requestCode,
    schema: v.object({ email: emailSchema, language: languageSchema }),
    isPublic: true,
  },
  verifyCode: {
    handle: verifyCode,
    schema: v.object({ email: emailSchema, code: signInCodeSchema }),
    isPublic: true,
  },
  deleteAccount: {
    handle: deleteAccount,
    schema: v.object({
      local_copies: v.optional(v.array(createInputSchema({ last_server_seq: countSchema })), []),
    }),
    options: BULK_OPTIONS,
  },
  createWorkspace: {
    handle: createWorkspace,
    schema: createInputSchema({ name: nameSchema, display_name: nameSchema }),
  },
  listMemberships: { handle: listMemberships, schema: v.object({}) },
  inviteMember: {
    handle: inviteMember,
    schema: createInputSchema({ ...invitationSchema.entries, language: languageSchema }),
  },
  cancelInvitation: { handle: cancelInvitation, schema: memberSchema },
  acceptInvitation: { handle: acceptInvitation, schema: workspaceInputSchema },
  declineInvitation: { handle: declineInvitation, schema: workspaceInputSchema },
  changeRole: {
    handle: changeRole,
    schema: v.object({ ...memberSchema.entries, role: roleSchema }),
  },
  removeMember: { handle: removeMember, schema: memberSchema },
  leaveWorkspace: { handle: leaveWorkspace, schema: workspaceInputSchema },
  recordPurchase: {
    handle: recordPurchase,
    schema: createInputSchema({
      receipt: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_RECEIPT_LENGTH)),
    }),
  },
  processOperationBatch: {
    handle: processOperationBatch,
    schema: createInputSchema({ batch_id: idSchema }),
    options: { memory: '512MiB' },
  },
  removeMedia: {
    handle: removeMedia,
    schema: createInputSchema({ key: documentIdSchema }),
  },
  startUpload: { handle: startUpload, schema: uploadSchema, options: BULK_OPTIONS },
  uploadChunk: { handle: uploadChunk, schema: chunkSchema, options: { memory: '512MiB' } },
  finishUpload: {
    handle: finishUpload,
    schema: v.object({
      ...uploadSchema.entries,
      record_count: countSchema,
      audit_entry_count: countSchema,
      totals: v.record(v.string(), v.pipe(v.number(), v.safeInteger())),
    }),
    options: BULK_OPTIONS,
  },
  cancelUpload: { handle: cancelUpload, schema: workspaceInputSchema, options: BULK_OPTIONS },
};
