// Adds or edits a function.

import { useTranslation } from 'react-i18next';
import AmountField from '../../components/forms/AmountField';
import DateField from '../../components/forms/DateField';
import FormScreen from '../../components/forms/FormScreen';
import SuggestionChips from '../../components/forms/SuggestionChips';
import TextField from '../../components/forms/TextField';
import { COMMON_EVENTS } from '../../domain/weddingSetup';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWorkspace } from '../../hooks/useWorkspace';
import { normalizeText } from '../../utils/text';
import AttachmentField from '../attachments/AttachmentField';
import { usePendingAttachments } from '../attachments/usePendingAttachments';

function NameSuggestions() {
  const { t } = useTranslation('schedule');
  const events = useWorkspace(({ records }) => records.listActive('event'));
  const usedNames = events.map(({ name }) => normalizeText(name));
  const unusedNames = COMMON_EVENTS.map(({ key }) => t(`onboarding:events.${key}`)).filter(
    (name) => !usedNames.includes(normalizeText(name)),
  );
  return (
    <SuggestionChips
      isScrollable
      name="name"
      label={t('events.suggestions')}
      values={unusedNames}
    />
  );
}

/** `record` is the event to edit, or null. A new one is offered the common names not yet in use. */
export default function EventFormScreen({ record }) {
  const { t } = useTranslation('schedule');
  const pendingAttachments = usePendingAttachments();
  const form = useRecordForm({
    entity: 'event',
    record,
    defaultValues: { name: '', date: null, venue: '', budget_paise: null },
    pendingAttachments,
  });
  return (
    <FormScreen
      form={form}
      title={t(record ? 'events.edit' : 'events.add')}
      saveLabel={t('events.save')}
    >
      <TextField
        name="name"
        label={t('events.fields.name')}
        autoFocus
        autoCapitalize="words"
        nextField="venue"
      />
      {!record && <NameSuggestions />}
      <DateField isOptional />
      <TextField
        name="venue"
        label={t('events.fields.venue')}
        autoCapitalize="words"
        nextField="budget_paise"
      />
      <AmountField name="budget_paise" label={t('common:fields.budget')} />
      <AttachmentField pendingAttachments={pendingAttachments} />
    </FormScreen>
  );
}
