// A form that creates or edits one record.

import { useTranslation } from 'react-i18next';
import { RULES_BY_ENTITY } from '../domain/entities';
import { buildCreateChange, buildUpdateChange, pickEditableFields } from '../domain/operations';
import { useSaveForm } from './useSaveForm';
import { useSubmitChanges } from './useWorkspace';

/**
 * Edits `record`, or when it is null creates an `entity` starting from `defaultValues`.
 * `buildExtraChanges(values, recordId)` returns changes to save in the same operation.
 * Other options are those of `useSaveForm`.
 */
export function useRecordForm({
  entity,
  record,
  defaultValues,
  buildExtraChanges,
  ...formOptions
}) {
  const { t } = useTranslation();
  const submitChanges = useSubmitChanges();

  async function saveRecord(values, newId) {
    const change = record
      ? buildUpdateChange(record, values)
      : buildCreateChange(entity, newId, values);
    await submitChanges(change, ...(buildExtraChanges?.(values, change.id) ?? []));
  }

  return useSaveForm({
    schema: RULES_BY_ENTITY[entity].schema,
    defaultValues: record ? pickEditableFields(entity, record) : defaultValues,
    onSave: saveRecord,
    successMessage: t('saved'),
    ...formOptions,
  });
}
