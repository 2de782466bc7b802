// Every callable, with its input schema. docs/server-api.md describes them.

import { z } from 'zod';
import { getJsonByteLength } from '../../src/domain/byteLength';
import { MAX_UPLOAD_CHUNK_BYTES, MAX_UPLOAD_CHUNK_ITEMS } from '../../src/domain/familyLimits';
import {
  emailSchema,
  invitationSchema,
  roleSchema,
  signInCodeSchema,
} from '../../src/domain/familySchemas';
import { idSchema, nameSchema } from '../../src/domain/fieldSchemas';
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

const languageSchema = z.enum(['en', 'hi']).default('en');
const documentIdSchema = z.string().regex(/^[a-z\d][\w-]{0,199}$/i);
const countSchema = z.int().nonnegative();
export const workspaceInputSchema = z.object({ workspace_id: idSchema });
const memberSchema = workspaceInputSchema.extend({ member_id: documentIdSchema });
const uploadSchema = workspaceInputSchema.extend({ upload_id: idSchema });

const chunkSchema = uploadSchema
  .extend({
    chunk_index: countSchema,
    records: z.array(z.unknown()).default([]),
    audit_entries: z.array(z.unknown()).default([]),
  })
  .refine(({ records, audit_entries }) => {
    const items = [...records, ...audit_entries];
    return (
      items.length <= MAX_UPLOAD_CHUNK_ITEMS && getJsonByteLength(items) <= MAX_UPLOAD_CHUNK_BYTES
    );
  }, `A chunk holds at most ${MAX_UPLOAD_CHUNK_ITEMS} items and ${MAX_UPLOAD_CHUNK_BYTES} bytes`);

/** @type {Record<string, import('./createFunctions').Callable>} */
export const CALLABLES = {
  requestCode: {
    handle: requestCode,
    schema: z.object({ email: emailSchema, language: languageSchema }),
    isPublic: true,
  },
  verifyCode: {
    handle: verifyCode,
    schema: z.object({ email: emailSchema, code: signInCodeSchema }),
    isPublic: true,
  },
  deleteAccount: {
    handle: deleteAccount,
    schema: z.object({
      local_copies: z
        .array(workspaceInputSchema.extend({ last_server_seq: countSchema }))
        .default([]),
    }),
    options: BULK_OPTIONS,
  },
  createWorkspace: {
    handle: createWorkspace,
    schema: workspaceInputSchema.extend({ name: nameSchema, display_name: nameSchema }),
  },
  listMemberships: { handle: listMemberships, schema: z.object({}) },
  inviteMember: {
    handle: inviteMember,
    schema: workspaceInputSchema.extend({ ...invitationSchema.shape, language: languageSchema }),
  },
  cancelInvitation: { handle: cancelInvitation, schema: memberSchema },
  acceptInvitation: { handle: acceptInvitation, schema: workspaceInputSchema },
  declineInvitation: { handle: declineInvitation, schema: workspaceInputSchema },
  changeRole: { handle: changeRole, schema: memberSchema.extend({ role: roleSchema }) },
  removeMember: { handle: removeMember, schema: memberSchema },
  leaveWorkspace: { handle: leaveWorkspace, schema: workspaceInputSchema },
  recordPurchase: {
    handle: recordPurchase,
    schema: workspaceInputSchema.extend({ receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH) }),
  },
  processOperationBatch: {
    handle: processOperationBatch,
    schema: workspaceInputSchema.extend({ batch_id: idSchema }),
    options: { memory: '512MiB' },
  },
  removeMedia: {
    handle: removeMedia,
    schema: workspaceInputSchema.extend({ key: documentIdSchema }),
  },
  startUpload: { handle: startUpload, schema: uploadSchema, options: BULK_OPTIONS },
  uploadChunk: { handle: uploadChunk, schema: chunkSchema, options: { memory: '512MiB' } },
  finishUpload: {
    handle: finishUpload,
    schema: uploadSchema.extend({
      record_count: countSchema,
      audit_entry_count: countSchema,
      totals: z.record(z.string(), z.int()),
    }),
    options: BULK_OPTIONS,
  },
  cancelUpload: { handle: cancelUpload, schema: workspaceInputSchema, options: BULK_OPTIONS },
};
