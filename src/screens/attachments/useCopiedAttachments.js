// Prefills a form with copies of the attachments of the entry that it replaces.

import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/AppContext';
import { useWorkspaceStore } from '../../contexts/WorkspaceContext';
import { listAttachments } from '../../domain/recordAttachments';
import { useNotices } from '../../hooks/useNotices';
import { copyAttachmentFile } from '../../services/attachments/fileCopy';

/** On mount, passes a copy of each attachment of `copiedRecord`, which may be null, to `addFiles`. */
export function useCopiedAttachments(copiedRecord, { addFiles, trackPick }) {
  const { t } = useTranslation('attachments');
  const services = useServices();
  const workspaceStore = useWorkspaceStore();
  const { showFailure } = useNotices();

  const copyAttachments = useEffectEvent(async () => {
    if (!copiedRecord) return;
    const state = workspaceStore.getState();
    for (const attachment of listAttachments(state.records, copiedRecord)) {
      const isAdded = await copyAttachmentFile(services, state, attachment).then(
        (file) => addFiles([file]),
        () => false,
      );
      if (!isAdded) showFailure(t('errors.not_copied', { name: attachment.name }));
    }
  });

  useEffect(() => {
    trackPick(copyAttachments());
  }, [trackPick]);
}
