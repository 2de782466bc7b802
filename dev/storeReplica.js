// Stores a built wedding as a synced family wedding, for tests and benchmarks that need no server.

import { openReplica } from '../src/services/sync/replica';

/** Writes the replica of an Admin whose plan is active. Resolves to `{ userId, workspaceId }`. */
export async function storeReplica(keyValueStorage, { workspaceId, records }) {
  const wedding = { userId: 'admin', workspaceId };
  const replica = await openReplica(keyValueStorage, wedding);
  await replica.saveCommit(() => ({
    records: records.listEveryRecord(),
    values: { is_complete: true, role: 'admin', plan_expires_at: '2999-01-01T00:00:00.000Z' },
  }));
  await replica.closeReplica();
  return wedding;
}
