// The values that rows take when the file gives none, and the import's switches.

import { useTranslation } from 'react-i18next';
import RowCard from '../../components/RowCard';
import SwitchRow from '../../components/SwitchRow';
import { useToday } from '../../hooks/useClock';
import { usePermissions } from '../../hooks/usePermissions';
import { useRecords } from '../../hooks/useWorkspace';
import { getDefaultDate } from '../../services/import/importSettings';
import { formatDate } from '../../utils/dateFormats';
import { getRecordName } from '../../utils/recordSummary';
import SettingRow from './SettingRow';
import { useChooseDefault } from './useChooseDefault';

// The field whose label each default shows.
const DEFAULT_FIELDS_BY_KIND = {
  expense: { category: 'category', date: 'date', mode: 'mode', person: 'payer', event: 'event' },
  vendor: { category: 'category', date: 'advanceDate', mode: 'mode', person: 'payer' },
  gift: { date: 'date', event: 'event' },
};

/** Only an Admin is offered to create the categories and events that the file names. */
export default function DefaultRows({ settings, onChange }) {
  const { t } = useTranslation('import');
  const { canEditWedding } = usePermissions();
  const records = useRecords();
  const defaultDate = getDefaultDate(settings, useToday());
  const chooseDefault = useChooseDefault(settings, onChange);
  const { kind, mapping, defaults } = settings;

  function getValueText(name) {
    if (name === 'date') return defaultDate && formatDate(defaultDate);
    if (name === 'mode') return t(`common:modes.${defaults.mode}`);
    return getRecordName(records, name, defaults[name]);
  }

  function renderSwitch(name) {
    return (
      <SwitchRow
        title={t(`switches.${name}.title`)}
        subtitle={t(`switches.${name}.hint`)}
        isOn={settings[name]}
        onChange={(isOn) => onChange({ [name]: isOn })}
      />
    );
  }

  return (
    <>
      <RowCard>
        {Object.entries(DEFAULT_FIELDS_BY_KIND[kind]).map(([name, fieldName]) => (
          <SettingRow
            key={name}
            title={t(`fields.${fieldName}`)}
            value={getValueText(name)}
            placeholder={t('common:notSet')}
            onPress={() => chooseDefault(name)}
          />
        ))}
      </RowCard>
      <RowCard>
        {canEditWedding &&
          ('category' in mapping || 'event' in mapping) &&
          renderSwitch('createsMissing')}
        {('mode' in mapping || defaults.mode === 'cash') && renderSwitch('isSelfFunded')}
      </RowCard>
    </>
  );
}
