// What the calendar, the task lists and their rows read.

import { getOverdueCutoff } from '../../domain/taskList';
import { useClockValue, useToday } from '../../hooks/useClock';
import { usePermissions } from '../../hooks/usePermissions';
import { useRecords } from '../../hooks/useWorkspace';

/** Returns `{ records, today, overdueCutoff, canEdit }`. Call it once per list, not per row. */
export function useSchedule() {
  const records = useRecords();
  const today = useToday();
  const overdueCutoff = useClockValue(() => getOverdueCutoff(records, Date.now()));
  const { canEdit } = usePermissions();
  return { records, today, overdueCutoff, canEdit };
}
