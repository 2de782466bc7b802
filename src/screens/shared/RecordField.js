// A form field that holds the id of a category, event, person or vendor.

import { useTranslation } from 'react-i18next';
import SelectControl from '../../components/forms/SelectControl';
import { useField } from '../../components/forms/useField';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { useRecordPicker } from '../../hooks/useRecordPicker';
import { useWorkspace } from '../../hooks/useWorkspace';

/** `name` defaults to `<entity>_id`. `onPicked(id)` runs after a choice. Takes `isChip` and `hint`. */
export default function RecordField({
  entity,
  name = `${entity}_id`,
  label,
  isOptional,
  onPicked,
  ...controlProps
}) {
  const { t } = useTranslation();
  const { pickRecord } = useRecordPicker();
  const { value, setValue, error } = useField(name);
  const record = useWorkspace(({ records }) => records.getRecord(entity, value));
  const title = label ?? t(`entities.${entity}`);

  async function handlePress() {
    const choice = await pickRecord(entity, { title, selectedId: value, isOptional });
    if (!choice) return;
    setValue(choice.value);
    onPicked?.(choice.value);
  }

  return (
    <SelectControl
      label={title}
      icon={ENTITY_APPEARANCE[entity].icon}
      valueText={record?.name ?? null}
      placeholder={t(isOptional ? 'none' : 'actions.choose')}
      error={error}
      onPress={handlePress}
      {...controlProps}
    />
  );
}
