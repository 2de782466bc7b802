// The photos and PDFs of a form, with the buttons that add them.

import { useTranslation } from 'react-i18next';
import FieldGroup from '../../components/forms/FieldGroup';
import IconButton from '../../components/IconButton';
import RowCard from '../../components/RowCard';
import { useNotices } from '../../hooks/useNotices';
import AttachmentRow from './AttachmentRow';
import SourceButtons from './SourceButtons';
import { useFilePicker } from './useFilePicker';

/** `pendingAttachments` is the result of `usePendingAttachments`. */
export default function AttachmentField({ pendingAttachments }) {
  const { t } = useTranslation('attachments');
  const { showFailure } = useNotices();
  const { pickFiles, ...picker } = useFilePicker();
  const { files, addFiles, removeFile, trackPick } = pendingAttachments;

  async function pickAndAddFiles(source) {
    const pickedFiles = await pickFiles(source);
    if (pickedFiles.length > 0 && !addFiles(pickedFiles)) showFailure(t('errors.form_closed'));
  }

  return (
    <FieldGroup label={t('title')}>
      <RowCard>
        {files.map((file) => (
          <AttachmentRow
            key={file.id}
            file={file}
            action={
              <IconButton
                icon="close"
                color="textSecondary"
                label={t('remove', { name: file.name })}
                onPress={() => removeFile(file)}
              />
            }
          />
        ))}
      </RowCard>
      <SourceButtons {...picker} onPick={(source) => trackPick(pickAndAddFiles(source))} />
    </FieldGroup>
  );
}
