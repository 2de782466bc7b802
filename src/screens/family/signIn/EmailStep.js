// Asks for the address to which the sign-in code is sent.

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import TextField from '../../../components/forms/TextField';
import { emailSchema } from '../../../domain/familySchemas';
import { useCloudAction } from '../../../hooks/useCloudAction';
import { useSession } from '../../../hooks/useFamilyStores';
import StatusHeader from '../StatusHeader';

const formSchema = v.object({ email: emailSchema });

/** `onSent` receives the normalised address. */
export default function EmailStep({ defaultEmail, onSent }) {
  const { t, i18n } = useTranslation('signIn');
  const requestCode = useSession((state) => state.requestCode);
  const [errorMessage, setErrorMessage] = useState(null);
  const { runAction, runningAction } = useCloudAction(setErrorMessage);
  const form = useForm({
    defaultValues: { email: defaultEmail },
    resolver: standardSchemaResolver(formSchema),
  });

  const handleSubmit = form.handleSubmit(({ email }) =>
    runAction('request', async () => {
      setErrorMessage(null);
      await requestCode(email, i18n.language);
      onSent(email);
    }),
  );

  return (
    <FormProvider {...form}>
      <StatusHeader icon="account-group" title={t('email.title')} message={t('email.message')} />
      <TextField
        name="email"
        label={t('email.label')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onSubmitEditing={handleSubmit}
      />
      {errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label={t('email.send')} isBusy={runningAction !== null} onPress={handleSubmit} />
    </FormProvider>
  );
}
