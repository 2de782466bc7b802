// Task: something a relative must do. Its deadline is a local date with an optional time of day.

import * as v from 'valibot';
import {
  allowNull,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  timeSchema,
} from '../fieldSchemas';

export const TASK_STATUSES = ['todo', 'doing', 'done'];

const taskSchema = v.pipe(
  v.object({
    title: nameSchema,
    assignee_id: allowNull(idSchema),
    deadline: allowNull(dateSchema),
    deadline_time: allowNull(timeSchema),
    status: v.optional(v.picklist(TASK_STATUSES), 'todo'),
    event_id: allowNull(idSchema),
    note: allowNull(noteSchema),
  }),
  v.transform((task) => (task.deadline === null ? { ...task, deadline_time: null } : task)),
);

export const taskRules = {
  schema: taskSchema,
  references: { assignee_id: 'person', event_id: 'event' },
  dateFields: ['deadline'],
};
