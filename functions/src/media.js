// Deletes media chunks, which clients can only create.

import { createRefusal } from './refusal';
import { runInWorkspace } from './WorkspaceTransaction';

/** Deletes the chunks that the caller uploaded under `key`, unless an attachment references them. */
export function removeMedia(services, caller, { workspace_id, key }) {
  return runInWorkspace(services, caller, workspace_id, async (scope) => {
    scope.assertMember();
    if (!key.startsWith(`${caller.userId}_`)) throw createRefusal('role_forbidden');
    const attachments = await scope.findRecords('attachment', 'remote_key', key);
    if (attachments.length > 0) throw createRefusal('media_in_use');
    const chunks = await scope.getCollection('media_chunks').where('key', '==', key).select().get();
    for (const chunk of chunks.docs) scope.transaction.delete(chunk.ref);
  });
}
