// The files that were added to a form and are not saved yet.

import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/AppContext';
import { useWorkspaceStore } from '../../contexts/WorkspaceContext';
import { createPendingFileStore } from '../../stores/pendingFileStore';
import { useCopiedAttachments } from './useCopiedAttachments';

/**
 * Pass the result to AttachmentField. `buildChanges(ownerType, ownerId)` resolves to the changes
 * to save with the record, and `clearFiles()` empties the field for the next record. Files that
 * were not saved are deleted when the form closes. The attachments of `copiedRecord` prefill it.
 */
export function usePendingAttachments(copiedRecord = null) {
  const services = useServices();
  const workspaceStore = useWorkspaceStore();
  const [store] = useState(() => createPendingFileStore(services, workspaceStore));
  const { files, openForm, ...actions } = useStore(store);

  useEffect(() => openForm(), [openForm]);
  useCopiedAttachments(copiedRecord, actions);

  return { files, hasFiles: files.length > 0, ...actions };
}
