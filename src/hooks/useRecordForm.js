// A form that creates or edits one record.

import { useTranslation } from 'react-i18next';
import { RULES_BY_ENTITY } from '../domain/entities';
import { buildSaveChange, pickEditableFields } from '../domain/operations';
import { useSaveForm } from './useSaveForm';
import { useSubmitChanges } from './useWorkspace';

/**
 * Edits `record`, or when it is null creates an `entity` starting from `defaultValues`.
 * The files of `pendingAttachments` are saved in the same operation.
 * Other options are those of `useSaveForm`.
 */
export function useRecordForm({
  entity,
  record,
  defaultValues,
  pendingAttachments,
  ...formOptions
}) {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();

  async function saveRecord(values, newId) {
    const change = buildSaveChange(entity, newId, values, record);
    await submitChanges(change, ...(pendingAttachments?.buildChanges(entity, change.id) ?? []));
  }

  return useSaveForm({
    schema: RULES_BY_ENTITY[entity].schema,
    defaultValues: record ? pickEditableFields(entity, record) : defaultValues,
    onSave: saveRecord,
    successMessage: t('saved'),
    hasUnsavedInput: pendingAttachments?.hasFiles,
    ...formOptions,
  });
}
