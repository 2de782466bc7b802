// The filter chips above the Expenses or Payments list.

import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';
import FilterChip from '../../../components/FilterChip';
import { useModeOptions } from '../../../components/forms/ModeField';
import { NONE_APPEARANCE } from '../../../constants/appearance';
import { NONE_FILTER_VALUE } from '../../../domain/spendingList';
import { listRecordOptions } from '../../../utils/recordOptions';

const FILTERS = {
  category_id: { entity: 'category', labelKey: 'entities.category' },
  event_id: { entity: 'event', labelKey: 'entities.event', noneLabelKey: 'noEvent' },
  vendor_id: { entity: 'vendor', labelKey: 'entities.vendor' },
  payer_id: { entity: 'person', labelKey: 'fields.paidBy', noneLabelKey: 'notSet' },
  mode: { labelKey: 'fields.mode' },
};
const FIELDS_BY_ENTITY = {
  expense: ['category_id', 'event_id', 'vendor_id', 'payer_id'],
  payment: ['vendor_id', 'event_id', 'mode', 'payer_id'],
};

/** `list` is the result of `useSpendingList`. A trashed record is an option only while selected. */
export default function SpendingFilters({
  list: { records, entity: listEntity, filters, setFilter },
}) {
  const { t } = useTranslation();
  const modeOptions = useModeOptions();
  // An initial filter comes first, so that it is visible without scrolling.
  const [fields] = useState(() => sortBy(FIELDS_BY_ENTITY[listEntity], (field) => !filters[field]));

  function listOptions(field) {
    const { entity, noneLabelKey } = FILTERS[field];
    if (!entity) return modeOptions;
    return [
      ...listRecordOptions(records, entity, filters[field]),
      noneLabelKey && {
        value: NONE_FILTER_VALUE,
        label: t(noneLabelKey),
        ...NONE_APPEARANCE,
      },
    ].filter(Boolean);
  }

  return (
    <ChipRow isScrollable>
      {fields.map((field) => (
        <FilterChip
          key={field}
          label={t(FILTERS[field].labelKey)}
          options={listOptions(field)}
          value={filters[field]}
          onChange={(value) => setFilter(field, value)}
        />
      ))}
    </ChipRow>
  );
}
