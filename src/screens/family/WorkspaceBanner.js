// The notice on every screen of a wedding that is read-only or has entries that were not saved.

import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import { toCalendarDate } from '../../domain/dates';
import { useWorkspace } from '../../hooks/useWorkspace';
import { formatShortDate } from '../../utils/dateFormats';
import SessionExpiredBanner from './SessionExpiredBanner';
import { useBannerKind } from './useBannerKind';

// These screens list the entries that were not saved, or link to them.
const ROUTES_WITH_NOT_SAVED = ['NotSaved', 'Sync', 'Workspace'];

/** Must be rendered inside a screen. */
export default function WorkspaceBanner() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const route = useRoute();
  const kind = useBannerKind();
  const { role, planExpiresAt } = useWorkspace((state) => state.access);
  const rejectedCount = useWorkspace((state) => state.rejectedOperations?.length);

  function buildAction(label, routeName) {
    return route.name !== routeName && { label, onPress: () => navigation.navigate(routeName) };
  }

  if (kind === 'removed' && route.name !== 'Workspace')
    return (
      <Banner
        tone="error"
        icon="account-off-outline"
        title={t('banner.removed')}
        message={t('banner.removedMessage')}
        action={buildAction(t('banner.view'), 'Workspace')}
      />
    );
  if (kind === 'moving' && route.name !== 'Workspace')
    return (
      <Banner
        icon="cloud-upload-outline"
        title={t('banner.moving')}
        message={t('banner.movingMessage')}
        action={buildAction(t('banner.view'), 'Workspace')}
      />
    );
  if (kind === 'lapsed')
    return (
      <Banner
        tone="warning"
        icon="lock-outline"
        title={
          planExpiresAt
            ? t('banner.lapsedSince', { date: formatShortDate(toCalendarDate(planExpiresAt)) })
            : t('banner.lapsed')
        }
        message={t('banner.lapsedMessage')}
        action={role === 'admin' && buildAction(t('banner.renew'), 'Workspace')}
      />
    );
  if (kind === 'notSaved' && !ROUTES_WITH_NOT_SAVED.includes(route.name))
    return (
      <Banner
        tone="error"
        icon="cloud-alert-outline"
        title={t('banner.notSaved', { count: rejectedCount })}
        action={buildAction(t('banner.review'), 'NotSaved')}
      />
    );
  return <SessionExpiredBanner action={buildAction(t('signIn:title'), 'SignIn')} />;
}
