// Attachment: a photo or PDF on a record. The file's path and upload state stay on each device.

import * as v from 'valibot';
import { allowNull, createIntegerSchema, idSchema, nameSchema } from '../fieldSchemas';
import { MAX_ATTACHMENT_BYTES } from '../limits';
import { OperationRejection } from '../rejection';

export const JPEG_MIME = 'image/jpeg';
export const PNG_MIME = 'image/png';
export const PDF_MIME = 'application/pdf';
export const EXTENSION_BY_MIME = { [JPEG_MIME]: '.jpg', [PNG_MIME]: '.png', [PDF_MIME]: '.pdf' };
export const ATTACHMENT_DIRECTORY = 'attachments';

const OWNER_ENTITIES = [
  'person',
  'category',
  'event',
  'vendor',
  'due',
  'payment',
  'expense',
  'cash_entry',
  'reimbursement',
  'gold_purchase',
  'shopping_list',
  'shopping_item',
  'gift',
  'task',
];

const attachmentSchema = v.object({
  owner_type: v.picklist(OWNER_ENTITIES),
  owner_id: idSchema,
  name: nameSchema,
  mime: v.picklist(Object.keys(EXTENSION_BY_MIME)),
  size_bytes: createIntegerSchema({ min: 1, max: MAX_ATTACHMENT_BYTES }),
  // The MediaStore key, set once the upload has finished.
  remote_key: allowNull(nameSchema),
});

/** Returns the `remote_key` under which `userId` uploads the file of `attachment`. */
export function buildRemoteKey(userId, attachment) {
  return `${userId}_${attachment.id}`;
}

// `removeMedia` deletes a file that no `remote_key` names, so a stored key never changes.
function assertRemoteKey(draft, attachment, previous) {
  const previousKey = previous?.remote_key ?? null;
  const allowedKey = previousKey ?? buildRemoteKey(draft.context.access.userId, attachment);
  if (![previousKey, allowedKey].includes(attachment.remote_key))
    throw new OperationRejection('action_not_allowed', { field: 'remote_key' });
}

function checkAttachment(draft, attachment, previous) {
  draft.requireRecord(attachment.owner_type, attachment.owner_id);
  assertRemoteKey(draft, attachment, previous);
}

export const attachmentRules = {
  schema: attachmentSchema,
  immutableFields: ['owner_type', 'owner_id', 'mime', 'size_bytes'],
  afterSave: checkAttachment,
};

/** Returns the path of an attachment's file, relative to the documents directory. */
export function getAttachmentPath({ id, mime }) {
  return `${ATTACHMENT_DIRECTORY}/${id}${EXTENSION_BY_MIME[mime]}`;
}
