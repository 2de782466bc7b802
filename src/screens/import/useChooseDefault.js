// Asks for the value that rows take when the file gives none.

import { useTranslation } from 'react-i18next';
import { useModeOptions } from '../../components/forms/ModeField';
import { useSheets } from '../../components/sheets/SheetContext';
import { getToday } from '../../domain/dates';
import { useRecordPicker } from '../../hooks/useRecordPicker';

/** Returns `chooseDefault(name)` for a key of `settings.defaults`; it resolves to false when cancelled. */
export function useChooseDefault({ defaults }, onChange) {
  const { t } = useTranslation('import');
  const { chooseDate, chooseOption } = useSheets();
  const { pickRecord } = useRecordPicker();
  const modeOptions = useModeOptions();

  async function askForChoice(name) {
    const title = t(`defaults.questions.${name}`);
    if (name === 'mode')
      return chooseOption({ title, options: modeOptions, selectedValue: defaults.mode });
    if (name === 'date') {
      const value = await chooseDate({ title, value: defaults.date ?? getToday() });
      return value && { value };
    }
    return pickRecord(name, { title, selectedId: defaults[name], isOptional: name !== 'category' });
  }

  return async function chooseDefault(name) {
    const choice = await askForChoice(name);
    if (choice) onChange({ defaults: { ...defaults, [name]: choice.value } });
    return Boolean(choice);
  };
}
