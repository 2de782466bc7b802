// The attachments of a record on its detail screen.

import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import AppText from '../../components/AppText';
import RowCard from '../../components/RowCard';
import Section from '../../components/Section';
import { listAttachments } from '../../domain/recordAttachments';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { usePermissions } from '../../hooks/usePermissions';
import { useWorkspace } from '../../hooks/useWorkspace';
import AttachmentRow from './AttachmentRow';
import SourceButtons from './SourceButtons';
import UploadBadge from './UploadBadge';
import { useAttachmentSources } from './useAttachFile';

/** A trashed `record` lists the attachments that were trashed with it. */
export default function AttachmentSection({ record }) {
  const { t } = useTranslation('attachments');
  const openRecord = useOpenRecord();
  const sourceProps = useAttachmentSources(record);
  const canAttach = usePermissions().canEdit && !record.deleted_at;
  const attachments = useWorkspace(useShallow(({ records }) => listAttachments(records, record)));

  if (attachments.length === 0 && !canAttach) return null;
  return (
    <Section title={t('title')}>
      {attachments.length === 0 && (
        <AppText variant="caption" color="textSecondary">
          {t('empty')}
        </AppText>
      )}
      <RowCard>
        {attachments.map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            file={attachment}
            hasChevron
            onPress={() => openRecord(attachment)}
          >
            <UploadBadge record={attachment} />
          </AttachmentRow>
        ))}
      </RowCard>
      {canAttach && <SourceButtons {...sourceProps} />}
    </Section>
  );
}
