// The behaviour of every form: validation, one save at a time, kept input, and the discard prompt.

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../components/sheets/SheetContext';
import { useServices } from '../contexts/AppContext';
import { useNotices } from './useNotices';

/**
 * Returns react-hook-form's methods with `recordId`, `handleSave`, `isSaving`, `saveError` and
 * `startNextRecord(values)`, which clears the form for another record.
 *
 * @param options.onSave `(values, recordId)`: saves the parsed values; returns false to stay on the form.
 * @param options.onSaved `(recordId, values)`: runs after a save. By default the form closes; null
 *   is for a save that itself replaces the navigator.
 * @param options.hasUnsavedInput True when input outside the fields, such as a photo, would be lost.
 * @param options.describeError Describes an error of `onSave`; by default as a failed save.
 */
export function useSaveForm({
  schema,
  defaultValues,
  onSave,
  onSaved,
  successMessage,
  hasUnsavedInput = false,
  describeError,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { createId } = useServices();
  const { askConfirmation } = useSheets();
  const notices = useNotices();
  const form = useForm({ defaultValues, resolver: standardSchemaResolver(schema) });
  const { isDirty, isSubmitting, errors } = form.formState;
  const [recordId, setRecordId] = useState(createId);
  const [failureMessage, setFailureMessage] = useState(null);
  // A ref, because the second tap of a double tap arrives before the next render.
  const phaseRef = useRef('editing');

  usePreventRemove(isDirty || hasUnsavedInput, async ({ data }) => {
    // A running save cannot be cancelled, so "Discard" is not offered until it has ended.
    if (phaseRef.current === 'saving') return;
    const prompt = { tone: 'warning', ...t('discard', { returnObjects: true }) };
    if (phaseRef.current === 'saved' || (await askConfirmation(prompt)))
      navigation.dispatch(data.action);
  });

  async function saveValues(values) {
    try {
      if ((await onSave(values, recordId)) === false) return;
    } catch (error) {
      setFailureMessage((describeError ?? notices.describeError)(error));
      return;
    }
    phaseRef.current = 'saved';
    notices.showSuccess(successMessage);
    if (onSaved === undefined && navigation.isFocused()) navigation.goBack();
    await onSaved?.(recordId, values);
  }

  async function handleSave() {
    if (phaseRef.current !== 'editing') return;
    phaseRef.current = 'saving';
    setFailureMessage(null);
    await form.handleSubmit(saveValues)();
    if (phaseRef.current === 'saving') phaseRef.current = 'editing';
  }

  function startNextRecord(values) {
    form.reset(values);
    setRecordId(createId());
    phaseRef.current = 'editing';
  }

  const validationMessage = Object.keys(errors).length > 0 ? t('validation:checkFields') : null;
  return {
    ...form,
    recordId,
    handleSave,
    startNextRecord,
    isSaving: isSubmitting,
    saveError: failureMessage ?? validationMessage,
  };
}
