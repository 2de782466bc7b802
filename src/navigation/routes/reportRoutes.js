// Routes of reports, statements, the activity log and the trash.

import ActivityScreen from '../../screens/activity/ActivityScreen';
import ReportScreen from '../../screens/reports/ReportScreen';
import ReportsScreen from '../../screens/reports/ReportsScreen';
import VendorStatementScreen from '../../screens/reports/VendorStatementScreen';
import TrashScreen from '../../screens/trash/TrashScreen';

export const REPORT_ROUTES = [
  { name: 'Reports', component: ReportsScreen, path: 'reports' },
  { name: 'Report', component: ReportScreen, path: 'reports/:kind' },
  {
    name: 'VendorStatement',
    component: VendorStatementScreen,
    path: 'vendors/:id/statement',
    entity: 'vendor',
  },
  { name: 'Activity', component: ActivityScreen, path: 'activity' },
  { name: 'Trash', component: TrashScreen, path: 'trash' },
];
