// Attaches files to a record that is already saved.

import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheets/SheetContext';
import { useServices } from '../../contexts/AppContext';
import { useWorkspaceStore } from '../../contexts/WorkspaceContext';
import { useNotices } from '../../hooks/useNotices';
import { useSubmitChanges } from '../../hooks/useWorkspace';
import { buildAttachmentChanges, deleteUnsavedFiles } from '../../services/attachments/fileIntake';
import { useFilePicker } from './useFilePicker';

/** Returns the props of SourceButtons; `onPick(source)` saves the picked files on `record`. */
export function useAttachmentSources(record) {
  const { t } = useTranslation('attachments');
  const { fileStore } = useServices();
  const { runSave } = useNotices();
  const workspaceStore = useWorkspaceStore();
  const submitChanges = useSubmitChanges();
  const { pickFiles, ...picker } = useFilePicker();

  async function attachFromSource(source) {
    const files = await pickFiles(source);
    if (files.length === 0) return;
    await runSave(
      () => submitChanges(...buildAttachmentChanges(files, record.entity, record.id)),
      t('attached', { count: files.length }),
    );
    await deleteUnsavedFiles(fileStore, workspaceStore.getState(), files);
  }

  return { ...picker, onPick: attachFromSource };
}

/** Returns `attachFile()`, which asks for a source and saves the picked files on `record`. */
export function useAttachFile(record) {
  const { t } = useTranslation('attachments');
  const { chooseOption } = useSheets();
  const { sources, onPick } = useAttachmentSources(record);

  return async function attachFile() {
    const source =
      sources.length > 1
        ? await chooseOption({ title: t('chooseSource'), options: sources })
        : sources[0];
    if (source) await onPick(source.value);
  };
}
