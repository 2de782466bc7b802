// The payment mode field of a form.

import { useTranslation } from 'react-i18next';
import { MODE_ICONS } from '../../constants/appearance';
import { PAYMENT_MODES } from '../../domain/fieldSchemas';
import { useSheets } from '../sheets/SheetContext';
import ChoiceField from './ChoiceField';
import SelectControl from './SelectControl';
import { useField } from './useField';

/** Returns an option for each payment mode. */
export function useModeOptions() {
  const { t } = useTranslation();
  return PAYMENT_MODES.map((mode) => ({
    value: mode,
    label: t(`modes.${mode}`),
    icon: MODE_ICONS[mode],
  }));
}

/** Shows every mode as a chip, or with `isChip` one chip that opens a sheet. */
export default function ModeField({ name = 'mode', label, isChip }) {
  const { t } = useTranslation();
  const { chooseOption } = useSheets();
  const { value, setValue } = useField(name);
  const options = useModeOptions();
  const title = label ?? t('fields.mode');

  async function handlePress() {
    const choice = await chooseOption({ title, options, selectedValue: value });
    if (choice) setValue(choice.value);
  }

  if (!isChip)
    return (
      <ChoiceField
        name={name}
        label={title}
        options={options.map(({ icon, ...option }) => option)}
      />
    );
  return (
    <SelectControl
      isChip
      label={title}
      icon={MODE_ICONS[value]}
      valueText={t(`modes.${value}`)}
      onPress={handlePress}
    />
  );
}
