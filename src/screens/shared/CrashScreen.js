// Shown by the error boundary when a screen fails to render.

import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import MessageScreen from '../../components/layout/MessageScreen';

/** Retrying remounts the navigator on the dashboard. */
export default function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <MessageScreen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), icon: 'refresh', onPress: () => resetErrorBoundary() }}
      />
    </MessageScreen>
  );
}
