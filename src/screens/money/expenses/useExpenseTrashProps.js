// What trashing an expense, or the gold purchase that owns it, says and does next.

import { useTranslation } from 'react-i18next';
import { formatRupees } from '../../../domain/money';
import { getLinkStatus } from '../../../domain/vendorBills';
import { joinSentences } from '../../../utils/text';
import { usePaymentReview } from './usePaymentReview';

/** Returns the `trashConsequence` and `onTrashed` of RecordDetailScreen. `expense` may be null. */
export function useExpenseTrashProps(records, expense, cashEntry) {
  const { t } = useTranslation('expenses');
  const { closeWithPaymentReview } = usePaymentReview();
  if (!expense) return {};
  const linkStatus = getLinkStatus(records, expense);
  return {
    trashConsequence: joinSentences(
      linkStatus === 'unlinked' && t('trash.spent', { amount: formatRupees(expense.amount_paise) }),
      linkStatus === 'linked' && t('account.paymentsStay'),
      cashEntry && t('trash.cash'),
      expense.shopping_item_id && t('trash.shopping'),
    ),
    onTrashed: linkStatus === 'linked' ? () => closeWithPaymentReview(expense.vendor_id) : null,
  };
}
