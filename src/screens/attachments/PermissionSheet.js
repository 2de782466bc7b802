// Explains that the camera or photo library is not accessible, and offers the file picker.

import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import ConfirmationSheet from '../../components/sheets/ConfirmationSheet';
import { useServices } from '../../contexts/AppContext';

const ICONS = { camera: 'camera-off-outline', photos: 'image-off-outline' };

/** `source` is `camera` or `photos`. Closes with true when the user chooses the file picker. */
export default function PermissionSheet({ source, onClose }) {
  const { t } = useTranslation('attachments');
  const { openSystemSettings } = useServices();

  function handleOpenSettings() {
    onClose(false);
    openSystemSettings();
  }

  return (
    <ConfirmationSheet
      icon={ICONS[source]}
      title={t(`denied.${source}.title`)}
      message={t(`denied.${source}.message`)}
      details={
        <Button variant="text" label={t('denied.openSettings')} onPress={handleOpenSettings} />
      }
      confirmLabel={t('denied.chooseFile')}
      onClose={onClose}
    />
  );
}
