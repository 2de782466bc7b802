// One wedding's append-only log in key-value storage. No key is ever overwritten.

import { Mutex } from 'async-mutex';
import uniqBy from 'lodash/uniqBy';
import { getRecordKey } from '../../domain/ids';
import { listLogParts, replayParts } from './logReplay';
import { formatLogKey, serializeLists } from './storageFormat';

// Each unmerged commit is one more read at launch.
export const COMPACTION_THRESHOLD = 16;
const AUDIT_KINDS = ['commit', 'audit'];

// A commit of several parts is merged at once, so that no launch has to read its audit entries.
function isCompactionDue(parts) {
  const commitParts = parts.filter(({ kind }) => kind === 'commit');
  return (
    commitParts.length >= COMPACTION_THRESHOLD || commitParts.some((part) => part.partCount > 1)
  );
}

// The merged parts must include every record written after the oldest of them; otherwise a new
// segment could place an old version of a record after a newer one.
function selectPartsToMerge(parts) {
  const firstCommitIndex = parts.findIndex(({ kind }) => kind === 'commit');
  const segments = parts.slice(0, firstCommitIndex);
  const lastSegments = ['records', 'audit'].map((kind) =>
    segments.findLast((part) => part.kind === kind),
  );
  return parts.filter(
    (part, index) =>
      index >= firstCommitIndex || part.kind === 'state' || lastSegments.includes(part),
  );
}

function serializeSegments({ records, auditEntries, state }) {
  const latestRecords = new Map(records.map((record) => [getRecordKey(record), record]));
  const listsByKind = {
    records: { records: [...latestRecords.values()] },
    audit: { audit_entries: uniqBy(auditEntries, 'id') },
    state: { state: [...state] },
  };
  return Object.entries(listsByKind).flatMap(([kind, lists]) =>
    serializeLists(lists).map((value) => ({ kind, value })),
  );
}

/**
 * Opens the log of `wedding` (`{ userId, workspaceId }`) in an AsyncStorage-compatible store.
 * Only one log may be open for writing per wedding.
 */
export async function openCommitLog(keyValueStorage, wedding) {
  const mutex = new Mutex();
  let {
    completeParts: parts,
    incompleteParts: abandonedParts,
    lastSequence,
  } = await listLogParts(keyValueStorage, wedding);
  const auditEntriesById = new Map();
  const readAuditKeys = new Set();

  async function removeAbandonedParts() {
    for (const { key } of abandonedParts) await keyValueStorage.removeItem(key);
    abandonedParts = [];
  }

  async function writeEntry(kind, values) {
    await removeAbandonedParts();
    lastSequence += 1;
    const newParts = values.map((value, partIndex) => {
      const part = { sequence: lastSequence, kind, partIndex, partCount: values.length };
      return { ...part, key: formatLogKey(wedding, part) };
    });
    abandonedParts = newParts;
    try {
      for (const part of newParts) await keyValueStorage.setItem(part.key, values[part.partIndex]);
    } catch (error) {
      // A failed write may still have reached the disk. The next write retries a failed removal.
      await removeAbandonedParts().catch(() => {});
      throw error;
    }
    abandonedParts = [];
    parts = parts.concat(newParts);
  }

  async function compactIfNeeded() {
    if (!isCompactionDue(parts)) return;
    const mergedParts = selectPartsToMerge(parts);
    for (const { kind, value } of serializeSegments(
      await replayParts(keyValueStorage, mergedParts),
    )) {
      await writeEntry(kind, [value]);
    }
    for (const mergedPart of mergedParts) {
      parts = parts.filter((part) => part !== mergedPart);
      abandonedParts = [mergedPart];
      await removeAbandonedParts();
    }
  }

  // Resolves to false when every part that holds audit entries has been read.
  async function readNextAuditPart() {
    const part = parts.find(
      ({ kind, key }) => AUDIT_KINDS.includes(kind) && !readAuditKeys.has(key),
    );
    if (!part) return false;
    const { auditEntries } = await replayParts(keyValueStorage, [part]);
    for (const entry of auditEntries) auditEntriesById.set(entry.id, entry);
    readAuditKeys.add(part.key);
    return true;
  }

  return {
    /** Resolves to `{ records, state }`; in `records`, a later version supersedes an earlier one. */
    async loadSnapshot() {
      const { records, state } = await mutex.runExclusive(() =>
        replayParts(
          keyValueStorage,
          parts.filter(({ kind }) => kind !== 'audit'),
        ),
      );
      return { records, state };
    },

    /**
     * Resolves to every stored audit entry. Each part is read once, in a turn of its own, so a
     * commit waits for at most one part and a later call reads only what was written since.
     */
    async loadAuditEntries() {
      let hasUnreadParts = true;
      while (hasUnreadParts) hasUnreadParts = await mutex.runExclusive(readNextAuditPart);
      return Array.from(auditEntriesById.values());
    },

    /**
     * Stores a commit atomically and resolves once it is durable. `state` holds named device
     * values, such as queued operations and cursors; a null value deletes its name.
     */
    async appendCommit({ records = [], auditEntries = [], state = {} }) {
      const values = serializeLists({
        records,
        audit_entries: auditEntries,
        state: Object.entries(state),
      });
      await mutex.runExclusive(() => writeEntry('commit', values));
      // A failed compaction loses nothing and is retried after the next commit.
      mutex.runExclusive(compactIfNeeded).catch(() => {});
    },

    /** Resolves when no commit or compaction is running. */
    waitUntilIdle: () => mutex.runExclusive(() => {}),
  };
}
