// Describes an operation that the server refused or that lost to a later edit.

import i18n from '../../../i18n';
import { getRecordAppearance } from '../../../utils/recordOptions';
import { summarizeRecord } from '../../../utils/recordSummary';
import { joinDetails } from '../../../utils/text';

/**
 * Summarises the first change of `operation` as its author entered it, whether or not `records`
 * still holds the record. Returns `{ title, subtitle, amountPaise, action, appearance }`.
 */
export function summarizeOperation(records, { changes }) {
  const [{ action, entity, id, fields, refund }] = changes;
  const record = { ...records.getRecord(entity, id), ...fields, ...refund, entity, id };
  const entityName = i18n.t(`entities.${entity}`);
  const isKnown = Boolean(fields ?? records.getRecord(entity, id));
  return {
    ...(isKnown ? summarizeRecord(records, record) : { title: entityName, amountPaise: null }),
    appearance: getRecordAppearance(records, record),
    action: joinDetails(
      i18n.t(`sync:actions.${refund ? 'refund' : action}`, { entity: entityName }),
      changes.length > 1 && i18n.t('sync:moreChanges', { count: changes.length - 1 }),
    ),
  };
}
