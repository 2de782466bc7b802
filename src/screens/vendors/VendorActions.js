// The shortcuts at the top of a vendor's screen.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Tile from '../../components/Tile';
import TileRow from '../../components/TileRow';
import { useServices } from '../../contexts/AppContext';
import { useNotices } from '../../hooks/useNotices';
import { usePermissions } from '../../hooks/usePermissions';
import { useAttachFile } from '../attachments/useAttachFile';

/** "Call" appears only when the vendor has a phone number. */
export default function VendorActions({ vendor }) {
  const { t } = useTranslation('vendors');
  const navigation = useNavigation();
  const { openUrl } = useServices();
  const { showFailure } = useNotices();
  const attachFile = useAttachFile(vendor);
  const isEditable = usePermissions().canEdit && !vendor.deleted_at;

  function handleCall() {
    openUrl(`tel:${vendor.phone.replace(/[^\d+]/g, '')}`).catch(() =>
      showFailure(t('callFailed', { phone: vendor.phone })),
    );
  }

  return (
    <TileRow>
      {vendor.phone && <Tile icon="phone" color="green" label={t('call')} onPress={handleCall} />}
      <Tile
        icon="share-variant"
        label={t('statement')}
        onPress={() => navigation.navigate('VendorStatement', { id: vendor.id })}
      />
      {isEditable && (
        <Tile
          icon="calendar-plus"
          color="orange"
          label={t('due.add')}
          onPress={() => navigation.navigate('DueForm', { vendorId: vendor.id })}
        />
      )}
      {isEditable && (
        <Tile
          icon="paperclip"
          color="blue"
          label={t('contractFile')}
          aria-label={t('attachContract')}
          onPress={attachFile}
        />
      )}
    </TileRow>
  );
}
