// The page of a URL that matches no route.

import { useTranslation } from 'react-i18next';
import EmptyState from '../../src/components/EmptyState';
import CenteredContent from '../../src/components/layout/CenteredContent';
import { useShell } from '../../src/components/layout/ShellContext';
import { useRouteTitle } from '../navigation/documentTitle';

/** Offers the dashboard. */
export default function NotFoundPage() {
  const { t } = useTranslation('web');
  const { openSection } = useShell();
  useRouteTitle(t('notFound.title'));
  return (
    <CenteredContent>
      <EmptyState
        icon="map-marker-question-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: () => openSection('dashboard') }}
      />
    </CenteredContent>
  );
}
