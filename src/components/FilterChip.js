// A chip that narrows a list to one of several options.

import { useTranslation } from 'react-i18next';
import Chip from './Chip';
import { useSheets } from './sheets/SheetContext';

/** `options` are those of OptionSheet; a null `value` means no filter. */
export default function FilterChip({ label, options, value, onChange }) {
  const { t } = useTranslation();
  const { chooseOption } = useSheets();
  const selectedOption = options.find((option) => option.value === value);

  async function handlePress() {
    const allOption = {
      value: null,
      label: t('all'),
      icon: 'filter-variant-remove',
      color: 'neutral',
    };
    const choice = await chooseOption({
      title: label,
      options: [allOption, ...options],
      selectedValue: value ?? null,
    });
    if (choice) onChange(choice.value);
  }

  return (
    <Chip
      aria-label={`${label}: ${selectedOption?.label ?? t('all')}`}
      label={selectedOption?.label ?? label}
      isSelected={Boolean(selectedOption)}
      hasMenu
      onPress={handlePress}
    />
  );
}
