// Routes of attachments and backup.

import AttachmentViewerScreen from '../../screens/attachments/AttachmentViewerScreen';

export const FILE_ROUTES = [
  {
    name: 'AttachmentViewer',
    component: AttachmentViewerScreen,
    path: 'attachments/:id',
    entity: 'attachment',
  },
];
