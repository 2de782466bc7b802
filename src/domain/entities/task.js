// Task: something a relative must do. Its deadline is a local date with an optional time of day.

import { z } from 'zod';
import { allowNull, dateSchema, idSchema, nameSchema, noteSchema } from '../fieldSchemas';

export const TASK_STATUSES = ['todo', 'doing', 'done'];

const taskSchema = z
  .object({
    title: nameSchema,
    assignee_id: allowNull(idSchema),
    deadline: allowNull(dateSchema),
    deadline_time: allowNull(z.iso.time({ precision: -1 })),
    status: z.enum(TASK_STATUSES).default('todo'),
    event_id: allowNull(idSchema),
    note: allowNull(noteSchema),
  })
  .overwrite((task) => (task.deadline === null ? { ...task, deadline_time: null } : task));

export const taskRules = {
  schema: taskSchema,
  references: { assignee_id: 'person', event_id: 'event' },
  dateFields: ['deadline'],
};
