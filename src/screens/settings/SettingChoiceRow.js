// A device setting whose value is chosen in a sheet.

import MenuRow from '../../components/MenuRow';
import { useSheets } from '../../components/sheets/SheetContext';
import { useNotices } from '../../hooks/useNotices';
import { useSetting } from '../../hooks/useSettings';

/** `name` is the setting's key, and `options` are those of OptionSheet. */
export default function SettingChoiceRow({ name, icon, title, options }) {
  const { chooseOption } = useSheets();
  const { runSave } = useNotices();
  const [value, saveValue] = useSetting(name);
  const valueLabel = options.find((option) => option.value === value)?.label;

  async function handlePress() {
    const choice = await chooseOption({ title, options, selectedValue: value });
    if (choice) await runSave(() => saveValue(choice.value));
  }

  return (
    <MenuRow
      aria-label={`${title}: ${valueLabel}`}
      icon={icon}
      title={title}
      value={valueLabel}
      onPress={handlePress}
    />
  );
}
