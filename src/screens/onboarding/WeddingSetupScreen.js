// Creates a wedding on this device.

import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../components/ChipRow';
import DateField from '../../components/forms/DateField';
import FieldGroup from '../../components/forms/FieldGroup';
import FieldMessage from '../../components/forms/FieldMessage';
import FormScreen from '../../components/forms/FormScreen';
import HeroAmountField from '../../components/forms/HeroAmountField';
import TextField from '../../components/forms/TextField';
import { useField } from '../../components/forms/useField';
import ToggleChip from '../../components/ToggleChip';
import { COMMON_EVENTS } from '../../domain/weddingSetup';
import SetupCategories from './SetupCategories';
import { useWeddingSetupForm } from './useWeddingSetupForm';

function EventChoices() {
  const { t } = useTranslation('onboarding');
  const { value: eventKeys, setValue } = useField('eventKeys');
  return (
    <FieldGroup label={t('eventsLabel')} hint={t('eventsHint')}>
      <ChipRow>
        {COMMON_EVENTS.map(({ key }) => (
          <ToggleChip
            key={key}
            label={t(`events.${key}`)}
            isOn={eventKeys.includes(key)}
            onToggle={() => setValue(xor(eventKeys, [key]))}
          />
        ))}
      </ChipRow>
    </FieldGroup>
  );
}

/** Saving opens the new wedding's dashboard. */
export default function WeddingSetupScreen() {
  const { t } = useTranslation('onboarding');
  const { form, categories } = useWeddingSetupForm();
  return (
    <FormScreen
      form={form}
      title={t('setupTitle')}
      saveLabel={t('create')}
      hero={<HeroAmountField name="budget_paise" label={t('totalBudget')} nextField="name" />}
    >
      <FieldMessage hint={t('currency')} />
      <TextField
        name="name"
        label={t('weddingName')}
        placeholder={t('weddingNameExample')}
        autoCapitalize="words"
        nextField="owner_name"
      />
      <TextField
        name="owner_name"
        label={t('yourName')}
        hint={t('yourNameHint')}
        autoCapitalize="words"
      />
      <DateField name="wedding_date" label={t('weddingDate')} isOptional />
      <EventChoices />
      <SetupCategories categories={categories} />
    </FormScreen>
  );
}
