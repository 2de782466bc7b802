// Downloads records and audit entries in pages. Each page is stored with its cursor, so an
// interrupted download resumes.

const PAGE_SIZE = 1000;

async function downloadPages(cloud, range, savePage) {
  let page = { cursor: range.cursor };
  do {
    page = await cloud.fetchPage({ ...range, cursor: page.cursor, pageSize: PAGE_SIZE });
    if (page.items.length > 0) await savePage(page);
  } while (page.items.length === PAGE_SIZE);
}

/** Stores the records after the replica's cursor, and calls `onProgress` with values from 0 to 1. */
export async function downloadRecords(cloud, replica, onProgress) {
  const { wedding, values } = replica.getState();
  const range = { ...wedding, collectionName: 'records', cursor: values.record_cursor };
  const lastCursor = await cloud.fetchLastCursor(wedding);
  await downloadPages(cloud, range, async ({ items, cursor }) => {
    await replica.saveCommit(() => ({ records: items, values: { record_cursor: cursor } }));
    onProgress(Math.min(cursor / lastCursor, 1));
  });
}

/** Stores the audit entries after the replica's audit cursor. */
export function downloadAuditEntries(cloud, replica) {
  const { wedding, values } = replica.getState();
  const range = { ...wedding, collectionName: 'audit_entries', cursor: values.audit_cursor };
  return downloadPages(cloud, range, ({ items, cursor }) =>
    replica.saveCommit(() => ({ auditEntries: items, values: { audit_cursor: cursor } })),
  );
}
