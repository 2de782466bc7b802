// Edits the wedding's name, date and budget.

import { useTranslation } from 'react-i18next';
import DateField from '../../components/forms/DateField';
import FormScreen from '../../components/forms/FormScreen';
import HeroAmountField from '../../components/forms/HeroAmountField';
import TextField from '../../components/forms/TextField';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWorkspace } from '../../hooks/useWorkspace';

/** Only an Admin is offered this screen. */
export default function WeddingFormScreen() {
  const { t } = useTranslation('onboarding');
  const workspace = useWorkspace(({ records }) => records.getWorkspace());
  const form = useRecordForm({ entity: 'workspace', record: workspace });
  return (
    <FormScreen
      form={form}
      title={t('editTitle')}
      saveLabel={t('saveDetails')}
      hero={<HeroAmountField name="budget_paise" label={t('totalBudget')} nextField="name" />}
    >
      <TextField name="name" label={t('weddingName')} autoCapitalize="words" />
      <DateField name="wedding_date" label={t('weddingDate')} isOptional />
    </FormScreen>
  );
}
