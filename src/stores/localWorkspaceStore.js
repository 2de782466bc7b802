// The open wedding in free mode: operations apply on the device and commit before memory changes.

import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { stampAndApplyOperation } from '../domain/applyOperation';
import { LOCAL_ACCESS } from '../domain/permissions';
import RecordSet from '../domain/RecordSet';
import { assertAccepted } from '../domain/rejection';
import { openCommitLog } from '../services/storage/commitLog';

/** Loads `wedding` from storage. Rejects with a StoredDataError when it cannot be read. */
export async function openLocalWorkspaceStore({ keyValueStorage, createId }, wedding) {
  const commitLog = await openCommitLog(keyValueStorage, wedding);
  const snapshot = await commitLog.loadSnapshot();
  const mutex = new Mutex();
  let isClosed = false;

  // Once closed, the wedding may be open in another store, whose keys this one would overwrite.
  function runWrite(write) {
    return mutex.runExclusive(() => {
      if (isClosed) throw new Error(`The store of workspaceId ${wedding.workspaceId} is closed`);
      return write();
    });
  }

  function buildCloudMoveState(cloudMove) {
    return { cloudMove, access: { ...LOCAL_ACCESS, isMovingToCloud: cloudMove !== null } };
  }

  return createStore((set, get) => {
    async function commitOperation(operation) {
      const { records, access } = get();
      const result = stampAndApplyOperation(records, operation, {
        id: createId(),
        workspaceId: wedding.workspaceId,
        access,
      });
      assertAccepted(result);

      await commitLog.appendCommit({
        records: result.changedRecords,
        auditEntries: result.auditEntries,
      });
      set({ records: records.mergeRecords(result.changedRecords) });
      return result.changedRecords;
    }

    return {
      wedding,
      records: new RecordSet().mergeRecords(snapshot.records),
      // A local wedding has no sync state.
      sync: null,
      ...buildCloudMoveState(snapshot.state.get('cloud_move') ?? null),

      /** Resolves to the changed records once durable; rejects with an OperationRejection or a storage error. */
      submitOperation: (operation) => runWrite(() => commitOperation(operation)),

      /** Resolves to every audit entry, in no particular order. */
      loadAuditEntries: () => commitLog.loadAuditEntries(),

      /** Stores the progress of a move to the cloud. The wedding is read-only until it is null. */
      saveCloudMove: (cloudMove) =>
        runWrite(async () => {
          await commitLog.appendCommit({ state: { cloud_move: cloudMove } });
          set(buildCloudMoveState(cloudMove));
        }),

      /** Resolves when every write has finished. Later writes reject. */
      closeWorkspace: () =>
        mutex.runExclusive(() => {
          isClosed = true;
          return commitLog.waitUntilIdle();
        }),
    };
  });
}
