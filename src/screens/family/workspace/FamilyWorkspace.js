// The plan, people and sync state of a family wedding.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../../components/Banner';
import { useShell } from '../../../components/layout/ShellContext';
import MenuRow from '../../../components/MenuRow';
import RowCard from '../../../components/RowCard';
import { useOnlineGuard } from '../../../hooks/useCloudAction';
import { usePermissions } from '../../../hooks/usePermissions';
import { useWorkspace } from '../../../hooks/useWorkspace';
import MemberSection from '../members/MemberSection';
import PlanCard from '../plan/PlanCard';
import PlanPurchase from '../plan/PlanPurchase';
import NotSavedRow from '../sync/NotSavedRow';
import { useSyncStatus } from '../sync/useSyncStatus';
import { useLeaveWorkspace } from './useLeaveWorkspace';

function PlanSection() {
  const { t } = useTranslation('family');
  const { isDesktop } = useShell();
  const { isAdmin, isLapsed } = usePermissions();
  const workspaceId = useWorkspace((state) => state.wedding.workspaceId);
  const expiresAt = useWorkspace((state) => state.access.planExpiresAt);
  const status = { expiresAt, isLapsed };
  if (!isAdmin) return <PlanCard {...status} note={isLapsed && t('plan.askAdmin')} />;
  if (isDesktop) return <PlanCard {...status} note={t('plan.usePhone')} />;
  return <PlanPurchase {...status} workspaceId={workspaceId} />;
}

/** The content of "Workspace and plan" for an active member. */
export default function FamilyWorkspace() {
  const { t } = useTranslation('family');
  const navigation = useNavigation();
  const syncStatus = useSyncStatus();
  const requireOnline = useOnlineGuard();
  const handleLeave = useLeaveWorkspace('leave.prompt');
  return (
    <>
      {syncStatus.state === 'offline' && (
        <Banner
          tone="neutral"
          icon="cloud-off-outline"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
      <PlanSection />
      <MemberSection />
      <RowCard>
        <MenuRow
          icon={syncStatus.icon}
          title={t('sync:title')}
          value={syncStatus.label}
          onPress={() => navigation.navigate('Sync')}
        />
        <NotSavedRow />
        <MenuRow
          icon="exit-to-app"
          title={t('leave.action')}
          isDestructive
          onPress={requireOnline(handleLeave)}
        />
      </RowCard>
    </>
  );
}
