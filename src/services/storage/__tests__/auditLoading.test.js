import range from 'lodash/range';
import { createMemoryKeyValueStorage } from '../../../../dev/memoryKeyValueStorage';
import { COMPACTION_THRESHOLD, openCommitLog } from '../commitLog';

const WEDDING = { userId: 'local', workspaceId: 'wedding' };
// Each entry fills a stored value of its own.
const STORED_ENTRIES = range(40).map((index) => ({
  id: `stored/${index}`,
  text: 'x'.repeat(100_000),
}));

async function openFilledLog() {
  const storage = createMemoryKeyValueStorage();
  const log = await openCommitLog(storage, WEDDING);
  await log.appendCommit({ auditEntries: STORED_ENTRIES });
  await log.waitUntilIdle();
  const multiGet = jest.spyOn(storage, 'multiGet');
  return { log, countReadKeys: () => multiGet.mock.calls.flat(2).length };
}

test('a load after a commit reads only that commit', async () => {
  const { log, countReadKeys } = await openFilledLog();
  await log.loadAuditEntries();
  const initialReadCount = countReadKeys();
  await log.appendCommit({ auditEntries: [{ id: 'new' }] });

  expect(await log.loadAuditEntries()).toHaveLength(STORED_ENTRIES.length + 1);
  expect(countReadKeys()).toBe(initialReadCount + 1);
});

test('a commit does not wait for a load to finish', async () => {
  const { log, countReadKeys } = await openFilledLog();
  const loading = log.loadAuditEntries();
  await log.appendCommit({ auditEntries: [{ id: 'new' }] });

  expect(countReadKeys()).toBeLessThan(4);
  await loading;
});

test('a compaction during a load loses and repeats no entry', async () => {
  const { log } = await openFilledLog();
  const newEntries = range(COMPACTION_THRESHOLD).map((index) => ({ id: `new/${index}` }));
  const loading = log.loadAuditEntries();
  await Promise.all(newEntries.map((entry) => log.appendCommit({ auditEntries: [entry] })));

  expect((await loading).map(({ id }) => id)).toEqual(
    [...STORED_ENTRIES, ...newEntries].map(({ id }) => id),
  );
});
