// A form: gradient header, scrolling fields, and a Save button that stays above the keyboard.

import { FormProvider } from 'react-hook-form';
import Banner from '../Banner';
import Button from '../Button';
import ScrollScreen from '../layout/ScrollScreen';
import { SaveContext } from './SaveContext';

/** `form` is the result of `useSaveForm`; the fields inside need only their `name`. */
export default function FormScreen({ form, saveLabel, ...screenProps }) {
  const footer = (
    <>
      {form.saveError && <Banner tone="error" message={form.saveError} />}
      <Button label={saveLabel} isBusy={form.isSaving} onPress={form.handleSave} />
    </>
  );
  return (
    <FormProvider {...form}>
      <SaveContext value={form.handleSave}>
        <ScrollScreen isGradient isModal footer={footer} {...screenProps} />
      </SaveContext>
    </FormProvider>
  );
}
