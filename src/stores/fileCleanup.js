// Deletes the files that an earlier run left behind. After a failure, the next launch retries.

import { ATTACHMENT_DIRECTORY } from '../domain/entities/attachment';
import { deleteOrphanedFiles } from '../services/attachments/orphanedFiles';

async function listCandidatePaths({ fileStore, deleteStaleCacheFiles }) {
  const [paths] = await Promise.all([
    fileStore.listFiles(ATTACHMENT_DIRECTORY),
    deleteStaleCacheFiles?.(),
  ]);
  return paths;
}

/**
 * Call it before any screen can store a file. Returns `finishCleanup(appState)`, which deletes the
 * orphaned attachment files if `appState.status` is `ready`, and never rejects.
 */
export function startFileCleanup(services) {
  const pathsPromise = listCandidatePaths(services).catch(() => []);
  return async function finishCleanup({ status, workspaceStore }) {
    const paths = await pathsPromise;
    if (status === 'ready')
      await deleteOrphanedFiles(services, paths, workspaceStore.getState()).catch(() => {});
  };
}
