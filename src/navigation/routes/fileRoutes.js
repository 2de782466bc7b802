// Routes of attachments and backup.

import AttachmentViewerScreen from '../../screens/attachments/AttachmentViewerScreen';
import BackupScreen from '../../screens/backup/BackupScreen';
import RestoreScreen from '../../screens/backup/RestoreScreen';

export const FILE_ROUTES = [
  {
    name: 'AttachmentViewer',
    component: AttachmentViewerScreen,
    path: 'attachments/:id',
    entity: 'attachment',
  },
  { name: 'Backup', component: BackupScreen },
  { name: 'Restore', component: RestoreScreen, isStandalone: true },
];
