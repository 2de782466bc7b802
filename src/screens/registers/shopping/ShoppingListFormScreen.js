// Adds or edits a shopping list.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import FormScreen from '../../../components/forms/FormScreen';
import TextField from '../../../components/forms/TextField';
import { useRecordForm } from '../../../hooks/useRecordForm';
import RecordField from '../../shared/RecordField';

/** `record` is the list to edit, or null. A new list opens after saving, ready for its items. */
export default function ShoppingListFormScreen({ record }) {
  const { t } = useTranslation('shopping');
  const navigation = useNavigation();
  const form = useRecordForm({
    entity: 'shopping_list',
    record,
    defaultValues: { name: '', category_id: null },
    onSaved: record ? undefined : (id) => navigation.replace('ShoppingListDetail', { id }),
  });
  return (
    <FormScreen form={form} title={t(record ? 'list.edit' : 'add')} saveLabel={t('list.save')}>
      <TextField name="name" label={t('list.name')} placeholder={t('list.example')} autoFocus />
      <RecordField entity="category" hint={t('list.categoryHint')} />
    </FormScreen>
  );
}
