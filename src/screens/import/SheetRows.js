// Chooses the sheet of a workbook, and the row that holds its headers.

import { useTranslation } from 'react-i18next';
import RowCard from '../../components/RowCard';
import { useSheets } from '../../components/sheets/SheetContext';
import { NO_HEADER_INDEX, suggestMapping } from '../../services/import/columnMapping';
import { MAX_HEADER_SEARCH_ROW_COUNT } from '../../services/import/importLimits';
import { suggestSettings } from '../../services/import/importSettings';
import { summarizeCells } from './cellSummary';
import SettingRow from './SettingRow';

/** Changing either suggests the columns afresh. */
export default function SheetRows({ sheets, settings, onChange }) {
  const { t } = useTranslation('import');
  const { chooseOption } = useSheets();
  const { kind, sheetIndex, headerIndex } = settings;
  const sheet = sheets[sheetIndex];

  async function handleSheetPress() {
    const options = sheets.map(({ name, rows }, value) => ({
      value,
      label: name,
      subtitle: t('rowCount', { count: rows.length }),
      icon: 'table',
    }));
    const choice = await chooseOption({
      title: t('columns.sheet'),
      options,
      selectedValue: sheetIndex,
    });
    if (choice && choice.value !== sheetIndex)
      onChange(suggestSettings(kind, sheets, choice.value));
  }

  async function handleHeaderPress() {
    const rowOptions = sheet.rows.slice(0, MAX_HEADER_SEARCH_ROW_COUNT).map((cells, value) => ({
      value,
      label: t('row', { rowNumber: value + 1 }),
      subtitle: summarizeCells(cells),
    }));
    const choice = await chooseOption({
      title: t('columns.headerRow'),
      options: [
        { value: NO_HEADER_INDEX, label: t('columns.noHeader') },
        ...rowOptions.filter(({ subtitle }) => subtitle !== ''),
      ],
      selectedValue: headerIndex,
    });
    if (choice && choice.value !== headerIndex)
      onChange({ headerIndex: choice.value, mapping: suggestMapping(kind, sheet, choice.value) });
  }

  return (
    <RowCard>
      {sheets.length > 1 && (
        <SettingRow title={t('columns.sheet')} value={sheet.name} onPress={handleSheetPress} />
      )}
      <SettingRow
        title={t('columns.headerRow')}
        value={headerIndex !== NO_HEADER_INDEX && t('row', { rowNumber: headerIndex + 1 })}
        placeholder={t('columns.noHeader')}
        onPress={handleHeaderPress}
      />
    </RowCard>
  );
}
