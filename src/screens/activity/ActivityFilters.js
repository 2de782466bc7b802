// The person, record type and action filters of the activity log.

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../components/ChipRow';
import FilterChip from '../../components/FilterChip';
import { ENTITY_APPEARANCE } from '../../constants/appearance';
import { AUDIT_ACTIONS } from '../../domain/auditEntries';
import { ENTITY_NAMES } from '../../domain/entities';
import { getActorName } from '../../utils/errorMessages';
import { ENTRY_APPEARANCE } from './entryKinds';

/** `filters` are those of `listActivitySections`. */
export default function ActivityFilters({ records, entries, filters, onChange }) {
  const { t } = useTranslation('activity');
  const actorIds = useMemo(() => [...new Set(entries.map((entry) => entry.actor_id))], [entries]);
  const optionsByFilter = {
    actorId: actorIds.map((value) => ({
      value,
      label: getActorName(records, value),
      ...ENTITY_APPEARANCE.person,
    })),
    entity: ENTITY_NAMES.filter((entity) => records.getTable(entity).size > 0).map((value) => ({
      value,
      label: t(`common:entities.${value}`),
      ...ENTITY_APPEARANCE[value],
    })),
    action: AUDIT_ACTIONS.map((value) => ({
      value,
      label: t(`actions.${value}`),
      ...ENTRY_APPEARANCE[value],
    })),
  };
  return (
    <ChipRow isScrollable>
      {Object.entries(optionsByFilter).map(([name, options]) => (
        <FilterChip
          key={name}
          label={t(`filters.${name}`)}
          options={options}
          value={filters[name]}
          onChange={(value) => onChange(name, value)}
        />
      ))}
    </ChipRow>
  );
}
