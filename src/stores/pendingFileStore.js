// The stored files of one open form, which become attachments when the form is saved.

import difference from 'lodash/difference';
import { createStore } from 'zustand/vanilla';
import { buildAttachmentChanges, deleteUnsavedFiles } from '../services/attachments/fileIntake';

/** A file that leaves this store is deleted, unless `workspaceStore` has its attachment by then. */
export function createPendingFileStore({ fileStore }, workspaceStore) {
  let isFormOpen = false;
  let runningPicks = Promise.resolve();

  return createStore((set, get) => {
    function releaseFiles(files) {
      set({ files: difference(get().files, files) });
      deleteUnsavedFiles(fileStore, workspaceStore.getState(), files);
    }

    return {
      files: [],

      /** Returns the function to call when the form closes. */
      openForm() {
        isFormOpen = true;
        return () => {
          isFormOpen = false;
          get().clearFiles();
        };
      },

      /** Returns false, and deletes `files`, when the form closed while they were being stored. */
      addFiles(files) {
        if (isFormOpen) set({ files: [...get().files, ...files] });
        else releaseFiles(files);
        return isFormOpen;
      },

      /** Makes `buildChanges` wait for `pickPromise`, which resolves once its files are added. */
      trackPick(pickPromise) {
        runningPicks = Promise.allSettled([runningPicks, pickPromise]);
      },

      removeFile: (file) => releaseFiles([file]),
      clearFiles: () => releaseFiles(get().files),

      async buildChanges(ownerType, ownerId) {
        await runningPicks;
        return buildAttachmentChanges(get().files, ownerType, ownerId);
      },
    };
  });
}
