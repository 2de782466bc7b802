// Switches between weddings and answers invitations.

import { useTranslation } from 'react-i18next';
import ScrollScreen from '../../../components/layout/ScrollScreen';
import WeddingChooser from './WeddingChooser';

/** Works with or without an open wedding. */
export default function WeddingsScreen() {
  const { t } = useTranslation('family');
  return (
    <ScrollScreen title={t('weddings.title')}>
      <WeddingChooser />
    </ScrollScreen>
  );
}
