// Ticks and unticks shopping items.

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../../components/sheets/SheetContext';
import { useWorkspaceStore } from '../../../contexts/WorkspaceContext';
import { formatRupees } from '../../../domain/money';
import { buildUpdateChange } from '../../../domain/operations';
import { getLinkStatus } from '../../../domain/vendorBills';
import { useNotices } from '../../../hooks/useNotices';
import { useSubmitChanges } from '../../../hooks/useWorkspace';
import { usePaymentReview } from '../../money/expenses/usePaymentReview';

function getUntickMessageKey(expense) {
  if (expense.payment_id) return 'untick.linkedMessage';
  return expense.mode === 'cash' ? 'untick.cashMessage' : 'untick.message';
}

/**
 * Returns a stable `setBought(item, isBought)`. Ticking opens the form that asks for the cost;
 * unticking asks first when it trashes an expense.
 */
export function useSetBought() {
  const { t } = useTranslation('shopping');
  const navigation = useNavigation();
  const { askConfirmation } = useSheets();
  const { runSave } = useNotices();
  const store = useWorkspaceStore();
  const submitChanges = useSubmitChanges();
  const { offerPaymentReview } = usePaymentReview();

  return useCallback(
    async ({ id, name, expense_id }, isBought) => {
      const expense = store.getState().records.getRecord('expense', expense_id);
      if (isBought) {
        // Only the expense form says what a new amount does to the vendor's payments.
        if (expense?.payment_id) navigation.navigate('ExpenseForm', { id: expense.id });
        else navigation.navigate('ShoppingPurchaseForm', { id });
        return;
      }
      const isConfirmed =
        !expense ||
        (await askConfirmation({
          tone: 'error',
          icon: 'undo-variant',
          title: t('untick.title', { name }),
          message: t(getUntickMessageKey(expense), {
            amount: formatRupees(expense.amount_paise),
          }),
          confirmLabel: t('untick.confirm'),
        }));
      if (!isConfirmed) return;
      const { records } = store.getState();
      const item = records.getRecord('shopping_item', id);
      const isSaved = await runSave(
        () => submitChanges(buildUpdateChange(item, { bought: false })),
        t('untick.done'),
      );
      if (isSaved && expense && getLinkStatus(records, expense) === 'linked')
        await offerPaymentReview(expense.vendor_id);
    },
    [askConfirmation, navigation, offerPaymentReview, runSave, store, submitChanges, t],
  );
}
