// Says that the server ended the session.

import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { useSession } from '../../hooks/useFamilyStores';

/** Renders nothing unless the session has expired. `action` holds the props of a Button. */
export default function SessionExpiredBanner({ action }) {
  const { t } = useTranslation('signIn');
  const isExpired = useSession((state) => state.isExpired);
  if (!isExpired) return null;
  return (
    <Banner
      tone="warning"
      icon="account-clock-outline"
      title={t('expired.title')}
      message={t('expired.message')}
      action={action}
    />
  );
}
