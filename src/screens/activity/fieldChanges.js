// Puts the fields of an audit entry into the family's words: labels, names, dates and rupees.

import { listEntryFields } from '../../domain/auditLog';
import { RULES_BY_ENTITY } from '../../domain/entities';
import { toMilligrams } from '../../domain/gold';
import { getCashKind } from '../../domain/ledgerSums';
import { formatRupees } from '../../domain/money';
import i18n from '../../i18n';
import { formatDate, formatTime } from '../../utils/dateFormats';
import { getRecordTitle } from '../../utils/recordSummary';
import { formatWeight } from '../../utils/weightText';

const formatMode = (mode) => i18n.t(`modes.${mode}`);

const FORMATTERS_BY_FIELD = {
  appearance: (appearance) => i18n.t(`categories:names.${appearance}`),
  deadline_time: formatTime,
  grams: (grams) => formatWeight(toMilligrams(grams)),
  kind: (kind, version) => i18n.t(`cash:kinds.${getCashKind(version)}`),
  mode: formatMode,
  refund_mode: formatMode,
  sort: (index) => String(index + 1),
  status: (status) => i18n.t(`schedule:taskStatus.${status}`),
  type: (type) => i18n.t(`gifts:types.${type}`),
};

function formatField(records, version, field) {
  const value = version[field];
  const { references, dateFields } = RULES_BY_ENTITY[version.entity];
  if (value === null) return i18n.t('notSet');
  if (typeof value === 'boolean') return i18n.t(value ? 'activity:yes' : 'activity:no');
  if (field.includes('_paise')) return formatRupees(value);
  if (dateFields?.includes(field)) return formatDate(value);
  if (references?.[field]) {
    const entity = references[field];
    return getRecordTitle(records, records.getRecord(entity, value) ?? { entity });
  }
  return (FORMATTERS_BY_FIELD[field] ?? String)(value, version);
}

/** Returns `{ label, beforeText, afterText }` per field; `beforeText` is null unless `entry` is an edit. */
export function describeFields(records, entry) {
  return listEntryFields(entry).map((field) => ({
    label: i18n.t(`activity:fields.${field}`),
    beforeText: entry.action === 'update' ? formatField(records, entry.before, field) : null,
    afterText: formatField(records, entry.after, field),
  }));
}
