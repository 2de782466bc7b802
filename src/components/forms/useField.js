// Connects a field to the surrounding form.

import { useContext } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useShell } from '../layout/ShellContext';
import { SaveContext } from './SaveContext';

/** Returns the `value`, `setValue`, `inputRef` and translated `error` of the field `name`. */
export function useField(name) {
  const { t } = useTranslation('validation');
  const { field, fieldState } = useController({ name });
  const { value, onChange: setValue, ref: inputRef } = field;
  return {
    value,
    setValue,
    inputRef,
    error: fieldState.error ? t([fieldState.error.message, 'invalid']) : null,
  };
}

/** Returns the TextInput props for the return key: it saves on a desktop, and otherwise focuses `nextField`. */
export function useReturnKeyProps(nextField) {
  const { setFocus } = useFormContext();
  const handleSave = useContext(SaveContext);
  const { isDesktop } = useShell();
  if (isDesktop && handleSave) return { blurOnSubmit: false, onSubmitEditing: handleSave };
  if (!nextField) return { returnKeyType: 'done' };
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => setFocus(nextField),
  };
}
