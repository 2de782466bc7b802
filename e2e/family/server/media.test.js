// removeMedia.

import { randomUUID } from 'node:crypto';
import { callAs } from '../../../dev/emulators/server';
import { buildDeleteChange, buildUpdateChange } from '../../../src/domain/operations';
import { buildCreation, submitChanges } from '../support/batches';
import { writeDocument } from '../support/documents';
import { getOutcome } from '../support/refusals';
import { createFamily, getReference, readCollection, readRecords } from '../support/workspaces';

let family;
let attachmentId;
let key;

async function storeFile(chunkCount, id = randomUUID()) {
  const fileKey = `${family.editor.userId}_${id}`;
  const chunks = getReference(family.workspaceId).collection('media_chunks');
  for (let index = 0; index < chunkCount; index += 1)
    await writeDocument(chunks.doc(`${fileKey}_${index}`), { key: fileKey });
  return fileKey;
}

function removeMedia(account) {
  return callAs(account, 'removeMedia', { workspace_id: family.workspaceId, key });
}

function buildAttachmentCreation() {
  const values = { owner_type: 'person', owner_id: family.editor.personId, remote_key: key };
  return { ...buildCreation(family, 'attachment', values), id: attachmentId };
}

beforeEach(async () => {
  family = await createFamily({ roles: ['editor'] });
  attachmentId = randomUUID();
  key = await storeFile(2, attachmentId);
});

test("the uploader removes an unreferenced file's chunks and no others", async () => {
  const otherKey = await storeFile(1);
  await removeMedia(family.editor);
  expect(await readCollection(family.workspaceId, 'media_chunks')).toEqual([{ key: otherKey }]);
});

test("an Admin cannot remove another member's file", async () => {
  expect(await getOutcome(removeMedia(family.admin))).toBe('role_forbidden');
});

test('a file stays while an attachment references it, even from the trash', async () => {
  const attachment = buildAttachmentCreation();
  await submitChanges(family, family.editor, attachment, buildDeleteChange(attachment));
  expect(await getOutcome(removeMedia(family.editor))).toBe('media_in_use');
});

test("a file stays after an update that would clear its attachment's remote_key", async () => {
  await submitChanges(family, family.editor, buildAttachmentCreation());
  const attachment = (await readRecords(family.workspaceId)).getRecord('attachment', attachmentId);
  await submitChanges(family, family.editor, buildUpdateChange(attachment, { remote_key: null }));
  expect(await getOutcome(removeMedia(family.editor))).toBe('media_in_use');
});
