// Gets files from the camera, the photo library or the file picker, and stores them.

import { useTranslation } from 'react-i18next';
import { useSheets } from '../../components/sheets/SheetContext';
import { useServices } from '../../contexts/AppContext';
import { getToday } from '../../domain/dates';
import { MAX_ATTACHMENT_BYTES } from '../../domain/limits';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useNotices } from '../../hooks/useNotices';
import {
  AttachmentError,
  PICKABLE_MIME_TYPES,
  storePickedFile,
} from '../../services/attachments/fileIntake';
import { formatDate } from '../../utils/dateFormats';
import { formatFileSize } from '../../utils/fileSize';
import CameraCapture from './CameraCapture';
import PermissionSheet from './PermissionSheet';

const SOURCES = [
  { value: 'camera', icon: 'camera-outline', serviceName: 'CameraView' },
  { value: 'photos', icon: 'image-outline', serviceName: 'pickPhotos' },
  { value: 'files', icon: 'file-pdf-box', serviceName: 'pickDocument' },
];

function describePickError(error, t) {
  if (!(error instanceof AttachmentError)) return t('errors.picker_failed');
  const { name, sizeBytes = 0 } = error.details;
  return t(`errors.${error.code}`, {
    name,
    size: formatFileSize(sizeBytes),
    limit: formatFileSize(MAX_ATTACHMENT_BYTES),
  });
}

/**
 * Returns the `sources` that the services provide, the `activeSource`, and `pickFiles(source)`,
 * which reports any failure itself and resolves to the files that it stored.
 */
export function useFilePicker() {
  const { t } = useTranslation('attachments');
  const services = useServices();
  const { openSheet } = useSheets();
  const { showFailure } = useNotices();
  const { runAction, runningAction: activeSource } = useExclusiveAction();

  async function pickFromFiles() {
    const pickedFile = await services.pickDocument({ mimeTypes: PICKABLE_MIME_TYPES });
    return pickedFile ? [pickedFile] : [];
  }

  async function offerFilePicker(source) {
    return (await openSheet(PermissionSheet, { source })) ? pickFromFiles() : [];
  }

  async function pickFromCamera() {
    if (!(await services.requestCameraPermission())) return offerFilePicker('camera');
    const photo = await openSheet(CameraCapture);
    if (photo?.isUnavailable) return offerFilePicker('camera');
    return photo ? [photo] : [];
  }

  const pickersBySource = {
    camera: pickFromCamera,
    photos: () => services.pickPhotos().catch(() => offerFilePicker('photos')),
    files: pickFromFiles,
  };

  function reportError(error) {
    showFailure(describePickError(error, t));
  }

  async function pickAndStoreFiles(source) {
    const files = [];
    for (const pickedFile of (await pickersBySource[source]().catch(reportError)) ?? []) {
      const name = pickedFile.name || t('photoName', { date: formatDate(getToday()) });
      const file = await storePickedFile(services, { ...pickedFile, name }).catch(reportError);
      if (file) files.push(file);
    }
    return files;
  }

  const pickFiles = async (source) =>
    (await runAction(source, () => pickAndStoreFiles(source))) ?? [];

  const availableSources = SOURCES.filter(({ serviceName }) => services[serviceName]);
  const sources = availableSources.map(({ value, icon }) => ({
    value,
    icon,
    label: t(availableSources.length > 1 ? `sources.${value}` : 'sources.only'),
  }));
  return { sources, activeSource, pickFiles };
}
