// The warning shown before an advance that may repeat an earlier one is saved.

import { useTranslation } from 'react-i18next';
import { useSheets } from '../../../components/sheets/SheetContext';
import { DUPLICATE_WINDOW_DAYS, hasAdvanceAmount } from '../../../domain/duplicateAdvances';
import { getRecordName } from '../../../utils/recordSummary';
import AdvanceCard from './AdvanceCard';

/** Returns `confirmDuplicateAdvance(records, values, advances)`, which resolves to whether to save. */
export function useDuplicateAdvancePrompt() {
  const { t } = useTranslation('payments');
  const { askConfirmation } = useSheets();

  return function confirmDuplicateAdvance(records, values, advances) {
    const hasSameAmount = advances.some((advance) =>
      hasAdvanceAmount(advance, values.amount_paise),
    );
    return askConfirmation({
      tone: 'warning',
      title: t('duplicate.title'),
      message: t(hasSameAmount ? 'duplicate.sameAmount' : 'duplicate.nearDate', {
        name: getRecordName(records, 'vendor', values.vendor_id),
        days: DUPLICATE_WINDOW_DAYS,
      }),
      details: <AdvanceCard records={records} advances={advances} />,
      cancelLabel: t('duplicate.cancel'),
      confirmLabel: t('duplicate.confirm'),
    });
  };
}
