// Warns about the entries and receipts that only this device holds.

import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { joinDetails } from '../../../utils/text';

/** `isKept` says that they wait for the next sign-in. Renders nothing when both counts are 0. */
export default function UnsentWarning({ operationCount, uploadCount, isKept }) {
  const { t } = useTranslation('sync');
  const items = joinDetails(
    operationCount > 0 && t('entryCount', { count: operationCount }),
    uploadCount > 0 && t('receiptCount', { count: uploadCount }),
  );
  if (!items) return null;
  return (
    <Banner
      tone={isKept ? 'warning' : 'error'}
      icon="cloud-alert-outline"
      title={t('unsent.title', { items })}
      message={t(isKept ? 'unsent.kept' : 'unsent.lost')}
    />
  );
}
