// The rows and filter state of the task list.

import mapValues from 'lodash/mapValues';
import { useMemo, useState } from 'react';
import { groupTasks, listSortedTasks, TASK_FILTERS } from '../../domain/taskList';
import { useCurrentPerson } from '../../hooks/useWorkspace';

/** Takes the result of `useSchedule`. Returns `sections`, `countByFilter`, `filter` and `setFilter`. */
export function useTaskList({ records, today, overdueCutoff }) {
  const [filter, setFilter] = useState('all');
  const personId = useCurrentPerson()?.id;
  const tasks = listSortedTasks(records.getTable('task'));

  const tasksByFilter = useMemo(
    () =>
      mapValues(TASK_FILTERS, (predicate) =>
        tasks.filter((task) => predicate(task, { overdueCutoff, personId })),
      ),
    [tasks, overdueCutoff, personId],
  );
  const sections = useMemo(
    () => groupTasks(tasksByFilter[filter], { today, overdueCutoff }),
    [tasksByFilter, filter, today, overdueCutoff],
  );

  return { sections, countByFilter: mapValues(tasksByFilter, 'length'), filter, setFilter };
}
