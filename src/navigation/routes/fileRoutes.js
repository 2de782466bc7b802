// Routes of attachments and backup.

export const FILE_ROUTES = [];
