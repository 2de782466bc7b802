// Sets form fields from code.

/** Sets the field `name` of `form` as an unsaved edit. A null `value` shows no error until a save. */
export function setFieldValue(form, name, value) {
  form.setValue(name, value, { shouldDirty: true, shouldValidate: value !== null });
}
