// Adds or renames a person.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { personFormSchema } from '../../domain/peopleForms';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useRecords } from '../../hooks/useWorkspace';
import { normalizeText } from '../../utils/text';

/** `record` is the person to rename, or null. Shares are edited together, in SharesFormScreen. */
export default function PersonFormScreen({ record }) {
  const { t } = useTranslation('people');
  const form = useRecordForm({
    entity: 'person',
    record,
    schema: personFormSchema,
    defaultValues: { name: '' },
  });
  const name = normalizeText(useWatch({ control: form.control, name: 'name' }));
  const personId = record?.id ?? form.recordId;
  const isDuplicateName = useRecords()
    .listActive('person')
    .some((person) => person.id !== personId && normalizeText(person.name) === name);
  return (
    <FormScreen
      form={form}
      title={t(record ? 'person.rename' : 'person.add')}
      saveLabel={t('person.save')}
    >
      <TextField
        name="name"
        label={t('common:fields.name')}
        hint={t('person.hint')}
        autoFocus
        autoCapitalize="words"
      />
      {isDuplicateName && <Banner tone="warning" message={t('person.duplicateName')} />}
    </FormScreen>
  );
}
