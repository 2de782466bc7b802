// The DetailCard rows that expenses, payments and cash entries share.

import { useTranslation } from 'react-i18next';
import { isSelfFunded } from '../../domain/entities/linkedCash';
import { useOpenRecord } from '../../hooks/useOpenRecord';
import { getRecordTitle } from '../../utils/recordSummary';
import { joinDetails } from '../../utils/text';

/** Returns `buildLinkRow(entity, id, label?)`, a row that opens that record, and `buildPayerRows(entry)`. */
export function useDetailRows(records) {
  const { t } = useTranslation();
  const openRecord = useOpenRecord();

  function buildLinkRow(entity, id, label = t(`entities.${entity}`)) {
    const record = records.getRecord(entity, id);
    return {
      label,
      value: record && getRecordTitle(records, record),
      onPress: () => openRecord(record),
    };
  }

  function buildPayerRows(entry) {
    const funding = entry.mode === 'cash' && isSelfFunded(entry) && t('cash:ownPocket');
    return [
      { label: t('fields.mode'), value: joinDetails(t(`modes.${entry.mode}`), funding) },
      buildLinkRow('person', entry.payer_id, t('fields.paidBy')),
    ];
  }

  return { buildLinkRow, buildPayerRows };
}
