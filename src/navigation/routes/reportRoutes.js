// Routes of reports, statements, the activity log and the trash.

import ActivityScreen from '../../screens/activity/ActivityScreen';
import TrashScreen from '../../screens/trash/TrashScreen';

export const REPORT_ROUTES = [
  { name: 'Activity', component: ActivityScreen, path: 'activity' },
  { name: 'Trash', component: TrashScreen, path: 'trash' },
];
