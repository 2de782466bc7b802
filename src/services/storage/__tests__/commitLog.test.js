import keyBy from 'lodash/keyBy';
import range from 'lodash/range';
import { buildLargeWedding } from '../../../../dev/largeWedding';
import { createMemoryKeyValueStorage } from '../../../../dev/memoryKeyValueStorage';
import { storeWedding } from '../../../../dev/weddingBuilder';
import { COMPACTION_THRESHOLD, openCommitLog } from '../commitLog';

const WEDDING = { userId: 'local', workspaceId: 'wedding' };
const KEY_PREFIX = 'toran/weddings/local/wedding/';
const MAX_VALUE_BYTES = 512 * 1024;

// Each commit adds one record, replaces another, and sets and deletes a state value.
function buildCommit(index, note = '') {
  return {
    records: [
      { entity: 'expense', id: `expense-${index}`, note },
      { entity: 'task', id: `task-${index % 3}`, version: index, note },
    ],
    auditEntries: [{ id: `audit-${index}` }],
    state: { [`operation-${index - 1}`]: null, [`operation-${index}`]: index },
  };
}

function buildMultipartCommit(index) {
  return buildCommit(index, 'x'.repeat(90_000));
}

function foldCommits(commits) {
  const state = Object.assign({}, ...commits.map((commit) => commit.state));
  return {
    recordsById: keyBy(
      commits.flatMap((commit) => commit.records),
      'id',
    ),
    auditIds: commits.flatMap((commit) => commit.auditEntries.map(({ id }) => id)).sort(),
    state: Object.entries(state).filter(([, value]) => value !== null),
  };
}

async function loadContents(storage) {
  const log = await openCommitLog(storage, WEDDING);
  const { records, state } = await log.loadSnapshot();
  const auditEntries = await log.loadAuditEntries();
  return foldCommits([{ records, auditEntries, state: Object.fromEntries(state) }]);
}

// Resolves to the commits that were acknowledged.
async function appendCommits(storage, commits) {
  const log = await openCommitLog(storage, WEDDING);
  const acknowledgedCommits = [];
  for (const commit of commits) {
    const [{ status }] = await Promise.allSettled([log.appendCommit(commit)]);
    if (status === 'fulfilled') acknowledgedCommits.push(commit);
  }
  await log.waitUntilIdle();
  return acknowledgedCommits;
}

// Routes every setItem and removeItem through `intercept(stepIndex, mutate)`.
function interceptMutations(storage, intercept) {
  let stepCount = 0;
  const wrapMethod =
    (method) =>
    (...methodArguments) => {
      stepCount += 1;
      return intercept(stepCount - 1, () => method(...methodArguments));
    };
  return {
    ...storage,
    setItem: wrapMethod(storage.setItem),
    removeItem: wrapMethod(storage.removeItem),
  };
}

function getLargestValueBytes({ valuesByKey }) {
  return Math.max(...[...valuesByKey.values()].map((value) => Buffer.byteLength(value)));
}

let storage;
beforeEach(() => {
  storage = createMemoryKeyValueStorage();
});

test('a small commit is one value', async () => {
  await appendCommits(storage, [buildCommit(0)]);

  expect(await storage.getAllKeys()).toEqual([`${KEY_PREFIX}0000000001.commit.0-1`]);
});

test('concurrent commits are stored in call order', async () => {
  const log = await openCommitLog(storage, WEDDING);
  const commits = range(10).map((index) => buildCommit(index));
  await Promise.all(commits.map((commit) => log.appendCommit(commit)));

  expect(await loadContents(storage)).toEqual(foldCommits(commits));
});

describe('after two compactions', () => {
  const commits = range(2 * COMPACTION_THRESHOLD).map((index) => buildCommit(index));
  beforeEach(async () => {
    jest.spyOn(storage, 'setItem');
    await appendCommits(storage, commits);
  });

  test('one segment of each kind holds everything', async () => {
    expect((await storage.getAllKeys()).map((key) => key.split('.')[1])).toEqual([
      'records',
      'audit',
      'state',
    ]);
    expect(await loadContents(storage)).toEqual(foldCommits(commits));
  });

  test('no key has been written twice', () => {
    const keys = storage.setItem.mock.calls.map(([key]) => key);

    expect(keys).toEqual([...new Set(keys)]);
  });

  test('loading the snapshot reads no audit segment', async () => {
    const multiGet = jest.spyOn(storage, 'multiGet');
    await (await openCommitLog(storage, WEDDING)).loadSnapshot();

    expect(multiGet.mock.calls.flat(2).map((key) => key.split('.')[1])).toEqual([
      'records',
      'state',
    ]);
  });
});

describe('at every step of small commits, multipart commits and compactions', () => {
  const commits = range(9).map((index) =>
    index % 4 === 3 ? buildMultipartCommit(index) : buildCommit(index),
  );
  let stepIndexes;
  beforeAll(async () => {
    const intercept = jest.fn((stepIndex, mutate) => mutate());
    await appendCommits(interceptMutations(createMemoryKeyValueStorage(), intercept), commits);
    stepIndexes = range(intercept.mock.calls.length);
  });

  async function appendWithFaults(isFaulty, { reachesDisk = false } = {}) {
    const disk = createMemoryKeyValueStorage();
    const faultyStorage = interceptMutations(disk, async (stepIndex, mutate) => {
      if (!isFaulty(stepIndex) || reachesDisk) await mutate();
      if (isFaulty(stepIndex)) throw new Error(`Injected failure at stepIndex ${stepIndex}`);
    });
    return { disk, acknowledgedCommits: await appendCommits(faultyStorage, commits) };
  }

  test('a stop leaves exactly the acknowledged commits', async () => {
    expect(stepIndexes.length).toBeGreaterThan(2 * commits.length);
    for (const stopIndex of stepIndexes) {
      const { disk, acknowledgedCommits } = await appendWithFaults((index) => index >= stopIndex);

      expect(await loadContents(disk)).toEqual(foldCommits(acknowledgedCommits));
    }
  });

  test('the log accepts commits and compacts again after a stop', async () => {
    const laterCommits = [buildCommit(20), buildMultipartCommit(21)];
    for (const stopIndex of stepIndexes) {
      const { disk, acknowledgedCommits } = await appendWithFaults((index) => index >= stopIndex);
      await appendCommits(disk, laterCommits);

      expect(await loadContents(disk)).toEqual(
        foldCommits([...acknowledgedCommits, ...laterCommits]),
      );
    }
  });

  test.each([
    { failureCount: 1, reachesDisk: false },
    { failureCount: 1, reachesDisk: true },
    { failureCount: 3, reachesDisk: false },
    { failureCount: 3, reachesDisk: true },
  ])(
    'failures with %j leave exactly the acknowledged commits',
    async ({ failureCount, reachesDisk }) => {
      for (const firstIndex of stepIndexes) {
        const isFaulty = (index) => index >= firstIndex && index < firstIndex + failureCount;
        const { disk, acknowledgedCommits } = await appendWithFaults(isFaulty, { reachesDisk });

        expect(acknowledgedCommits.length).toBeGreaterThanOrEqual(commits.length - failureCount);
        expect(await loadContents(disk)).toEqual(foldCommits(acknowledgedCommits));
      }
    },
  );
});

describe('value sizes', () => {
  test('Devanagari text is split into values of at most 512 KB', async () => {
    const records = range(400).map((id) => ({ entity: 'expense', id, note: 'श'.repeat(2000) }));
    await appendCommits(storage, [{ records }]);

    expect((await loadContents(storage)).recordsById).toEqual(keyBy(records, 'id'));
    expect(getLargestValueBytes(storage)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  });

  test('an item too large for one value is refused before anything is written', async () => {
    const log = await openCommitLog(storage, WEDDING);

    await expect(log.appendCommit(buildCommit(0, 'श'.repeat(180_000)))).rejects.toThrow(RangeError);
    expect(await storage.getAllKeys()).toEqual([]);
  });

  test('30,000 records reload whole from values of at most 512 KB', async () => {
    const builder = buildLargeWedding({ recordCount: 30_000 });
    const log = await openCommitLog(storage, await storeWedding(storage, builder));
    const { records } = await log.loadSnapshot();

    expect(records).toHaveLength(30_000);
    expect(JSON.stringify(records) === JSON.stringify(builder.records.listEveryRecord())).toBe(
      true,
    );
    expect(await log.loadAuditEntries()).toHaveLength(builder.auditEntries.length);
    expect(getLargestValueBytes(storage)).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  });
});

describe('data that this build cannot read', () => {
  test.each([
    ['truncated JSON', 'commit.0-1', '{"format_version":1,"reco', 'unreadable'],
    ['a value without a version', 'commit.0-1', 'null', 'unreadable'],
    ['an acknowledged commit that lost a part', 'commit.0-2', '{"format_version":1}', 'unreadable'],
    ['a newer version', 'commit.0-1', '{"format_version":2}', 'newer_format'],
    ['an unknown kind of key', 'snapshot.0-1', '{"format_version":2}', 'newer_format'],
  ])('%s fails the load and stays in storage', async (_title, keySuffix, value, code) => {
    const entries = [
      [`${KEY_PREFIX}0000000001.${keySuffix}`, value],
      [`${KEY_PREFIX}0000000002.commit.0-1`, '{"format_version":1}'],
    ];
    const disk = createMemoryKeyValueStorage(entries);

    await expect(loadContents(disk)).rejects.toMatchObject({ name: 'StoredDataError', code });
    expect([...disk.valuesByKey]).toEqual(entries);
  });

  test('an unreadable audit segment survives compaction and blocks no commit', async () => {
    const key = `${KEY_PREFIX}0000000001.audit.0-1`;
    await storage.setItem(key, '{"form');

    expect(await appendCommits(storage, [buildMultipartCommit(0), buildCommit(1)])).toHaveLength(2);
    expect(await storage.getItem(key)).toBe('{"form');
  });
});
