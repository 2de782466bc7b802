// Shows a photo or PDF inside the app, with share and trash actions.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { useShell } from '../../components/layout/ShellContext';
import StackScreen from '../../components/layout/StackScreen';
import LoadingState from '../../components/LoadingState';
import { useServices } from '../../contexts/AppContext';
import { getAttachmentPath, PDF_MIME } from '../../domain/entities/attachment';
import { formatRupees } from '../../domain/money';
import { findParent } from '../../domain/trash';
import { useNotices } from '../../hooks/useNotices';
import { usePermissions } from '../../hooks/usePermissions';
import { useTrash } from '../../hooks/useTrash';
import { useRecords } from '../../hooks/useWorkspace';
import { buildAttachmentName } from '../../services/attachments/fileIntake';
import { formatTimestamp } from '../../utils/dateFormats';
import { getActorName } from '../../utils/errorMessages';
import { formatFileSize } from '../../utils/fileSize';
import { summarizeRecord } from '../../utils/recordSummary';
import { joinDetails } from '../../utils/text';
import TrashedBanner from '../shared/TrashedBanner';
import FileProblem from './FileProblem';
import PdfDocument from './PdfDocument';
import UploadBadge from './UploadBadge';
import { useAttachmentFile } from './useAttachmentFile';
import ZoomableImage from './ZoomableImage';

function Caption({ records, attachment }) {
  const owner = findParent(records, attachment);
  const { title, amountPaise } = summarizeRecord(records, owner ?? attachment);
  return (
    <View style={styles.caption}>
      <AppText variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={1.3}>
        {joinDetails(amountPaise !== null && formatRupees(amountPaise), title)}
      </AppText>
      <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {joinDetails(
          getActorName(records, attachment.created_by),
          formatTimestamp(attachment.created_at),
          formatFileSize(attachment.size_bytes),
        )}
      </AppText>
      <UploadBadge record={attachment} />
    </View>
  );
}

function FileContent({ attachment, file, authorName }) {
  const { t } = useTranslation('attachments');
  if (file.status === 'loading') return <LoadingState message={t('loading')} />;
  if (file.status !== 'ready') {
    const retryAction = {
      icon: 'refresh',
      label: t('common:actions.retry'),
      onPress: file.retryLoad,
    };
    const action = ['offline', 'failed'].includes(file.status) && retryAction;
    return <FileProblem problem={file.status} authorName={authorName} action={action} />;
  }
  if (attachment.mime === PDF_MIME) return <PdfDocument uri={file.uri} />;
  return <ZoomableImage uri={file.uri} label={attachment.name} />;
}

/** `record` is the attachment. */
export default function AttachmentViewerScreen({ record: attachment }) {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const { fileStore, shareFile } = useServices();
  const { isDesktop } = useShell();
  const { showFailure } = useNotices();
  const { confirmAndTrash } = useTrash();
  const records = useRecords();
  const file = useAttachmentFile(attachment);
  const canTrash = usePermissions().canEdit && !attachment.deleted_at;

  async function handleShare() {
    try {
      const bytes = await fileStore.readBytes(getAttachmentPath(attachment));
      const { name, mime } = attachment;
      await shareFile({ name: buildAttachmentName(name, mime), mime, bytes });
    } catch {
      showFailure(t('shareFailed'));
    }
  }

  async function handleTrash() {
    if (await confirmAndTrash(attachment)) navigation.goBack();
  }

  return (
    <StackScreen
      isWide
      title={attachment.name}
      actions={[
        file.status === 'ready' && {
          icon: isDesktop ? 'download' : 'share-variant-outline',
          label: t(isDesktop ? 'web:download' : 'share'),
          onPress: handleShare,
        },
        canTrash && {
          icon: 'trash-can-outline',
          label: t('common:actions.trash'),
          onPress: handleTrash,
        },
      ]}
      footer={
        attachment.deleted_at ? (
          <TrashedBanner record={attachment} />
        ) : (
          <Caption records={records} attachment={attachment} />
        )
      }
    >
      <FileContent
        attachment={attachment}
        file={file}
        authorName={getActorName(records, attachment.created_by)}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  caption: { alignItems: 'flex-start', gap: 2 },
});
