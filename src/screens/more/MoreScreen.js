// The More tab: the registers, the family plan, and every other screen.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ScrollContent from '../../components/layout/ScrollContent';
import TabScreen from '../../components/layout/TabScreen';
import MenuRow from '../../components/MenuRow';
import RowCard from '../../components/RowCard';
import { toCalendarDate } from '../../domain/dates';
import { listTrashItems } from '../../domain/trashList';
import { usePermissions } from '../../hooks/usePermissions';
import { useWorkspacePreference } from '../../hooks/useSettings';
import { useRecords } from '../../hooks/useWorkspace';
import { formatDayLabel } from '../../utils/dateFormats';
import FamilyPlanCard from '../family/FamilyPlanCard';
import RegisterCards from './RegisterCards';

function RouteRow({ route, ...rowProps }) {
  const navigation = useNavigation();
  return <MenuRow onPress={() => navigation.navigate(route)} {...rowProps} />;
}

/** A Viewer is not offered Import. */
export default function MoreScreen() {
  const { t } = useTranslation('more');
  const { canEdit } = usePermissions();
  const records = useRecords();
  const [lastBackupAt] = useWorkspacePreference('lastBackupAt');
  return (
    <TabScreen title={t('common:tabs.More')}>
      <ScrollContent>
        <RegisterCards />
        <FamilyPlanCard />
        <RowCard>
          <RouteRow
            route="Categories"
            icon="shape-outline"
            title={t('categories')}
            value={records.listActive('category').length}
          />
          <RouteRow
            route="Reports"
            icon="file-chart-outline"
            title={t('reports')}
            value={t('reportFormats')}
          />
          {canEdit && (
            <RouteRow
              route="Import"
              icon="table-arrow-left"
              title={t('import')}
              value={t('importFormats')}
            />
          )}
        </RowCard>
        <RowCard>
          <RouteRow route="Activity" icon="history" title={t('activity')} />
          <RouteRow
            route="Trash"
            icon="trash-can-outline"
            title={t('trash')}
            value={listTrashItems(records).length}
          />
          <RouteRow
            route="Backup"
            icon="content-save-outline"
            title={t('backup')}
            value={lastBackupAt && formatDayLabel(toCalendarDate(lastBackupAt))}
          />
          <RouteRow route="Settings" icon="cog-outline" title={t('settings')} />
        </RowCard>
      </ScrollContent>
    </TabScreen>
  );
}
