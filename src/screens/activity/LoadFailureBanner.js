// Says that the audit entries could not be read.

import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';

/** `onRetry` loads them again. */
export default function LoadFailureBanner({ onRetry }) {
  const { t } = useTranslation('activity');
  return (
    <Banner
      tone="error"
      title={t('failure.title')}
      message={t('failure.message')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
