// A form that creates or edits one record.

import { useTranslation } from 'react-i18next';
import { RULES_BY_ENTITY } from '../domain/entities';
import { buildSaveChange, pickEditableFields, rebaseChange } from '../domain/operations';
import { useOpenedVersion } from './useOpenedVersion';
import { useSaveForm } from './useSaveForm';
import { useSubmitChanges } from './useWorkspace';

/**
 * Edits `record`, or when it is null creates an `entity` starting from `defaultValues`.
 * The files of `pendingAttachments` are saved in the same operation.
 * Other options are those of `useSaveForm`, whose result gains `buildChange(values)`.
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
  const openedRecord = useOpenedVersion(record);

  function buildChange(values) {
    return rebaseChange(buildSaveChange(entity, form.recordId, values, openedRecord), record);
  }

  async function saveRecord(values) {
    const change = buildChange(values);
    const attachmentChanges = await pendingAttachments?.buildChanges(entity, change.id);
    await submitChanges(change, ...(attachmentChanges ?? []));
  }

  const form = useSaveForm({
    schema: RULES_BY_ENTITY[entity].schema,
    defaultValues: record ? pickEditableFields(entity, record) : defaultValues,
    onSave: saveRecord,
    successMessage: t('saved'),
    hasUnsavedInput: pendingAttachments?.hasFiles,
    ...formOptions,
  });
  return { ...form, buildChange };
}
