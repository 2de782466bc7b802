// Adds or edits a task.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import ChoiceField from '../../components/forms/ChoiceField';
import DateField from '../../components/forms/DateField';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import TimeField from '../../components/forms/TimeField';
import TileRow from '../../components/TileRow';
import { dateSchema } from '../../domain/fieldSchemas';
import { useRecordForm } from '../../hooks/useRecordForm';
import AttachmentField from '../attachments/AttachmentField';
import { usePendingAttachments } from '../attachments/usePendingAttachments';
import PersonChipsField from '../shared/PersonChipsField';
import RecordField from '../shared/RecordField';
import { useTaskStatusOptions } from './useTaskStatusOptions';

function DeadlineFields() {
  const { t } = useTranslation('schedule');
  const hasDeadline = useWatch({ name: 'deadline' }) !== null;
  return (
    <TileRow minCellWidth={165}>
      <DateField name="deadline" label={t('tasks.fields.deadline')} isOptional />
      {hasDeadline && (
        <TimeField
          name="deadline_time"
          label={t('tasks.fields.time')}
          placeholder={t('tasks.anyTime')}
        />
      )}
    </TileRow>
  );
}

/** `record` is the task to edit; a new one starts with `params.eventId` and `params.deadline`. */
export default function TaskFormScreen({ record, params }) {
  const { t } = useTranslation('schedule');
  const pendingAttachments = usePendingAttachments();
  const statusOptions = useTaskStatusOptions();
  const form = useRecordForm({
    entity: 'task',
    record,
    defaultValues: {
      title: '',
      assignee_id: null,
      deadline: v.is(dateSchema, params.deadline) ? params.deadline : null,
      deadline_time: null,
      status: 'todo',
      event_id: params.eventId ?? null,
      note: '',
    },
    pendingAttachments,
  });
  return (
    <FormScreen
      form={form}
      title={t(record ? 'tasks.edit' : 'tasks.add')}
      saveLabel={t('tasks.save')}
    >
      <TextField name="title" label={t('tasks.fields.title')} autoFocus />
      <PersonChipsField name="assignee_id" label={t('tasks.fields.assignee')} />
      <DeadlineFields />
      <RecordField entity="event" isOptional />
      <ChoiceField name="status" label={t('tasks.fields.status')} options={statusOptions} />
      <TextField name="note" label={t('common:fields.note')} multiline />
      <AttachmentField pendingAttachments={pendingAttachments} />
    </FormScreen>
  );
}
