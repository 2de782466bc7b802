// Routes of events and tasks.

import EventDetailScreen from '../../screens/schedule/EventDetailScreen';
import EventFormScreen from '../../screens/schedule/EventFormScreen';
import TaskDetailScreen from '../../screens/schedule/TaskDetailScreen';
import TaskFormScreen from '../../screens/schedule/TaskFormScreen';

export const SCHEDULE_ROUTES = [
  { name: 'EventDetail', component: EventDetailScreen, path: 'events/:id', entity: 'event' },
  {
    name: 'EventForm',
    component: EventFormScreen,
    path: 'edit/event/:id?',
    entity: 'event',
    isForm: true,
  },
  { name: 'TaskDetail', component: TaskDetailScreen, path: 'tasks/:id', entity: 'task' },
  {
    name: 'TaskForm',
    component: TaskFormScreen,
    path: 'edit/task/:id?',
    entity: 'task',
    isForm: true,
  },
];
