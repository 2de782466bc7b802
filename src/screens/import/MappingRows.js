// Shows the column of each field with its first values, and lets the user change it.

import partition from 'lodash/partition';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import RowCard from '../../components/RowCard';
import { useSheets } from '../../components/sheets/SheetContext';
import { listColumns } from '../../services/import/columnMapping';
import { FIELDS_BY_KIND } from '../../services/import/importFields';
import { assignColumn } from '../../services/import/importSettings';
import { shortenCell, summarizeCells } from './cellSummary';
import SettingRow from './SettingRow';

/** Optional fields with no column stay behind one row, which names the columns left unused. */
export default function MappingRows({ sheet, settings: { kind, headerIndex, mapping }, onChange }) {
  const { t } = useTranslation('import');
  const { chooseOption } = useSheets();
  const [isExpanded, setIsExpanded] = useState(false);
  const columns = listColumns(sheet, headerIndex);
  const unusedColumns = columns.filter(({ index }) => !Object.values(mapping).includes(index));
  const fields = FIELDS_BY_KIND[kind];
  const [shownFieldNames, hiddenFieldNames] = partition(
    Object.keys(fields),
    (name) => isExpanded || name in mapping || fields[name].isRequired,
  );

  const getColumnName = ({ header, letter }) =>
    shortenCell(header) || t('columns.lettered', { letter });

  async function handleFieldPress(fieldName) {
    const columnOptions = columns.map((column) => ({
      value: column.index,
      label: getColumnName(column),
      subtitle: summarizeCells(column.samples, 3),
    }));
    const choice = await chooseOption({
      title: t('columns.question', { field: t(`fields.${fieldName}`) }),
      options: [...columnOptions, { value: null, label: t('columns.unmapped') }],
      selectedValue: mapping[fieldName] ?? null,
    });
    if (choice) onChange({ mapping: assignColumn(mapping, fieldName, choice.value) });
  }

  function renderField(fieldName) {
    const column = columns.find(({ index }) => index === mapping[fieldName]);
    return (
      <SettingRow
        key={fieldName}
        title={t(`fields.${fieldName}`)}
        subtitle={column && summarizeCells(column.samples, 1)}
        value={column && getColumnName(column)}
        placeholder={t('columns.unmapped')}
        onPress={() => handleFieldPress(fieldName)}
      />
    );
  }

  return (
    <RowCard>
      {shownFieldNames.map(renderField)}
      {hiddenFieldNames.length > 0 && (
        <ListRow
          aria-label={t('columns.more')}
          title={t('columns.more')}
          titleColor="primary"
          subtitle={
            unusedColumns.length > 0 &&
            t('columns.unused', { names: unusedColumns.map(getColumnName).join(', ') })
          }
          indicator={<Icon name="chevron-down" color="textSecondary" />}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </RowCard>
  );
}
