// The default categories on the setup form, each of which can be edited or left out.

import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import pickBy from 'lodash/pickBy';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AmountText from '../../components/AmountText';
import Button from '../../components/Button';
import Checkbox from '../../components/Checkbox';
import AmountField from '../../components/forms/AmountField';
import FieldGroup from '../../components/forms/FieldGroup';
import FieldMessage from '../../components/forms/FieldMessage';
import TextField from '../../components/forms/TextField';
import { useField } from '../../components/forms/useField';
import IconDisc from '../../components/IconDisc';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import SheetContent from '../../components/sheets/SheetContent';
import { useSheets } from '../../components/sheets/SheetContext';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { categoryEditSchema } from '../../domain/weddingSetup';

function CategoryEditSheet({ title, category, onClose }) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: category,
    resolver: standardSchemaResolver(categoryEditSchema),
  });
  return (
    <SheetContent title={title} onClose={onClose}>
      <FormProvider {...form}>
        <TextField name="name" label={t('fields.name')} nextField="budget_paise" />
        <AmountField name="budget_paise" label={t('fields.budget')} autoFocus />
      </FormProvider>
      <Button label={t('actions.done')} onPress={form.handleSubmit(onClose)} />
    </SheetContent>
  );
}

/** Writes the user's changes to the form's `categoryEdits`. */
export default function SetupCategories({ categories }) {
  const { t } = useTranslation('onboarding');
  const { openSheet } = useSheets();
  const { value: edits, setValue } = useField('categoryEdits');

  function applyEdit({ appearance }, edit) {
    setValue({ ...edits, [appearance]: { ...edits[appearance], ...edit } });
  }

  async function handleEdit(category) {
    const edit = await openSheet(CategoryEditSheet, { title: t('categories:edit'), category });
    if (!edit) return;
    // A budget that the user left as it was keeps following the total.
    const changedValues = pickBy(edit, (value, field) => value !== category[field]);
    applyEdit(category, { ...changedValues, isIncluded: true });
  }

  return (
    <FieldGroup label={t('categoriesTitle')}>
      <FieldMessage hint={t('categoriesHint')} />
      <RowCard>
        {categories.map((category) => (
          <ListRow
            key={category.appearance}
            leading={<IconDisc {...CATEGORY_APPEARANCE[category.appearance]} size={34} />}
            title={category.name}
            titleColor={category.isIncluded ? 'text' : 'textSecondary'}
            trailing={category.isIncluded && <AmountText paise={category.budget_paise} />}
            control={
              <Checkbox
                label={t('includeCategory', { name: category.name })}
                isChecked={category.isIncluded}
                onChange={(isIncluded) => applyEdit(category, { isIncluded })}
              />
            }
            onPress={() => handleEdit(category)}
          />
        ))}
      </RowCard>
    </FieldGroup>
  );
}
