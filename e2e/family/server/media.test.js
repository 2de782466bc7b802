// removeMedia.

import { randomUUID } from 'node:crypto';
import { callAs } from '../../../dev/emulators/server';
import { buildDeleteChange } from '../../../src/domain/operations';
import { buildCreation, submitChanges } from '../support/batches';
import { getOutcome } from '../support/refusals';
import { createFamily, getReference, readCollection } from '../support/workspaces';

let family;
let key;

async function storeFile(chunkCount) {
  const fileKey = `${family.editor.userId}_${randomUUID()}`;
  const chunks = getReference(family.workspaceId).collection('media_chunks');
  for (let index = 0; index < chunkCount; index += 1)
    await chunks.doc(`${fileKey}_${index}`).set({ key: fileKey });
  return fileKey;
}

function removeMedia(account) {
  return callAs(account, 'removeMedia', { workspace_id: family.workspaceId, key });
}

beforeEach(async () => {
  family = await createFamily({ roles: ['editor'] });
  key = await storeFile(2);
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
  const values = { owner_type: 'person', owner_id: family.editor.personId, remote_key: key };
  const attachment = buildCreation(family, 'attachment', values);
  await submitChanges(family, family.editor, attachment, buildDeleteChange(attachment));
  expect(await getOutcome(removeMedia(family.editor))).toBe('media_in_use');
});
