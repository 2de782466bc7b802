// Saves an import batch by batch, and resumes it after a failure or a stop.

import { useRef, useState } from 'react';
import { useServices } from '../../contexts/AppContext';
import { useWorkspaceStore } from '../../contexts/WorkspaceContext';
import { useNotices } from '../../hooks/useNotices';
import { buildImportBatches } from '../../services/import/importBatches';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';

/**
 * Returns `startImport(selection)`, `stopImport()`, `resumeImport()` and `run`. `run` is null before
 * the start, then `selection` with `savedCount`, `errorMessage` and a `status` of saving, stopped
 * or done. `selection` holds the `kind` and the `entries` to save.
 */
export function useImportRun() {
  const store = useWorkspaceStore();
  const { createId } = useServices();
  const { showSuccess, describeError } = useNotices();
  const [run, setRun] = useState(null);
  // A ref, because the second tap of a double tap arrives before the next render.
  const jobRef = useRef({
    selection: null,
    batches: null,
    isSaving: false,
    isStopRequested: false,
  });

  async function submitBatches(job) {
    await yieldToEventLoop();
    const { records, submitOperation } = store.getState();
    const { kind, entries } = job.selection;
    job.batches ??= buildImportBatches(kind, entries, { records, createId });
    while (job.batches.length > 0 && !job.isStopRequested) {
      await submitOperation(job.batches[0].operation);
      const { rowCount } = job.batches.shift();
      setRun((previous) => ({ ...previous, savedCount: previous.savedCount + rowCount }));
      await yieldToEventLoop();
    }
  }

  async function startImport(selection) {
    const job = jobRef.current;
    if (job.isSaving) return;
    Object.assign(job, { selection, isSaving: true, isStopRequested: false });
    setRun((previous) => ({ savedCount: 0, ...previous, ...selection, status: 'saving' }));
    const errorMessage = await submitBatches(job).catch(describeError);
    job.isSaving = false;
    const status = job.batches?.length === 0 ? 'done' : 'stopped';
    setRun((previous) => ({ ...previous, status, errorMessage }));
    if (status === 'done') showSuccess();
  }

  function stopImport() {
    jobRef.current.isStopRequested = true;
  }

  return {
    run,
    startImport,
    stopImport,
    resumeImport: () => startImport(jobRef.current.selection),
  };
}
