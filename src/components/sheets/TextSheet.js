// Asks for one line of text.

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { nameSchema } from '../../domain/fieldSchemas';
import Button from '../Button';
import TextField from '../forms/TextField';
import SheetContent from './SheetContent';

/** Closes with the text once `schema` accepts it. `inputProps` go to the text input. */
export default function TextSheet({
  title,
  label,
  value = '',
  schema = nameSchema,
  confirmLabel,
  inputProps,
  onClose,
}) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: { text: value },
    resolver: standardSchemaResolver(v.object({ text: schema })),
  });
  const handleSubmit = form.handleSubmit(({ text }) => onClose(text));
  return (
    <SheetContent title={title} onClose={onClose}>
      <FormProvider {...form}>
        <TextField
          name="text"
          label={label}
          autoFocus
          autoCapitalize="words"
          onSubmitEditing={handleSubmit}
          {...inputProps}
        />
      </FormProvider>
      <Button label={confirmLabel ?? t('actions.save')} onPress={handleSubmit} />
    </SheetContent>
  );
}
