// Stands in for a record that this device does not have, or a form that the user's role forbids.

import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import ScrollScreen from '../../components/layout/ScrollScreen';

const ICONS = { missingRecord: 'file-question-outline', viewOnly: 'eye-outline' };

/** `reason` is `missingRecord` or `viewOnly`. */
export default function UnavailableScreen({ reason }) {
  const { t } = useTranslation();
  return (
    <ScrollScreen title={t('appName')}>
      <EmptyState
        icon={ICONS[reason]}
        title={t(`${reason}.title`)}
        message={t(`${reason}.message`)}
      />
    </ScrollScreen>
  );
}
