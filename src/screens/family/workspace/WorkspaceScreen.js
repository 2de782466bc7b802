// "Workspace and plan", for a local, moving, family or no longer shared wedding.

import { useTranslation } from 'react-i18next';
import ScrollScreen from '../../../components/layout/ScrollScreen';
import { useWorkspace } from '../../../hooks/useWorkspace';
import FamilyPlanOffer from '../cloudMove/FamilyPlanOffer';
import MoveProgress from '../cloudMove/MoveProgress';
import FamilyWorkspace from './FamilyWorkspace';
import RemovedWorkspace from './RemovedWorkspace';

/** Follows the wedding's state while it is open. */
export default function WorkspaceScreen() {
  const { t } = useTranslation('family');
  const { plan, role, isMovingToCloud } = useWorkspace((state) => state.access);
  return (
    <ScrollScreen title={t('title')}>
      {plan === 'local' && (isMovingToCloud ? <MoveProgress /> : <FamilyPlanOffer />)}
      {plan === 'family' && (role ? <FamilyWorkspace /> : <RemovedWorkspace />)}
    </ScrollScreen>
  );
}
