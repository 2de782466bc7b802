// Adds or edits a category.

import chunk from 'lodash/chunk';
import { useTranslation } from 'react-i18next';
import AmountField from '../../components/forms/AmountField';
import FieldGroup from '../../components/forms/FieldGroup';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { useField } from '../../components/forms/useField';
import Tile from '../../components/Tile';
import TileRow from '../../components/TileRow';
import { CATEGORY_APPEARANCE } from '../../constants/appearance';
import { CATEGORY_APPEARANCES } from '../../domain/entities/category';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useWorkspace } from '../../hooks/useWorkspace';

const TILES_PER_ROW = 4;

function AppearanceField() {
  const { t } = useTranslation('categories');
  const { value, setValue } = useField('appearance');
  return (
    <FieldGroup label={t('icon')}>
      {chunk(CATEGORY_APPEARANCES, TILES_PER_ROW).map((appearances) => (
        <TileRow key={appearances[0]}>
          {appearances.map((appearance) => (
            <Tile
              key={appearance}
              role="radio"
              aria-checked={appearance === value}
              isSelected={appearance === value}
              label={t(`names.${appearance}`)}
              onPress={() => setValue(appearance)}
              {...CATEGORY_APPEARANCE[appearance]}
            />
          ))}
        </TileRow>
      ))}
    </FieldGroup>
  );
}

/** `record` is the category to edit, or null. */
export default function CategoryFormScreen({ record }) {
  const { t } = useTranslation('categories');
  const categoryCount = useWorkspace(({ records }) => records.getTable('category').size);
  const form = useRecordForm({
    entity: 'category',
    record,
    defaultValues: { name: '', budget_paise: null, appearance: 'other', sort: categoryCount },
  });
  return (
    <FormScreen form={form} title={t(record ? 'edit' : 'add')} saveLabel={t('save')}>
      <TextField name="name" label={t('common:fields.name')} autoFocus nextField="budget_paise" />
      <AmountField name="budget_paise" label={t('common:fields.budget')} />
      <AppearanceField />
    </FormScreen>
  );
}
