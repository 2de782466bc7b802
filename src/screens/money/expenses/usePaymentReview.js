// The offer to correct a vendor's payments after a linked bill is lowered or trashed.

import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheets } from '../../../components/sheets/SheetContext';
import { useWorkspaceStore } from '../../../contexts/WorkspaceContext';
import { formatRupees } from '../../../domain/money';
import { getVendorBalance } from '../../../domain/vendorAccounts';
import { isLinkedAmountLowered } from '../../../domain/vendorBills';
import { listPaymentOptions } from '../payments/paymentOptions';

/**
 * `offerPaymentReview(vendorId)` opens the payment that the user chooses, if any.
 * `closeWithPaymentReview(vendorId)` closes the screen, or replaces it with the chosen payment.
 * `closeBillForm(records, expense, bill)` makes that offer only when `bill` lowers the stored `expense`.
 */
export function usePaymentReview() {
  const { t } = useTranslation('expenses');
  const navigation = useNavigation();
  const { askConfirmation, chooseOption } = useSheets();
  const store = useWorkspaceStore();

  return useMemo(() => {
    async function choosePayment(vendorId) {
      const { records } = store.getState();
      const vendor = records.getRecord('vendor', vendorId);
      const amount = formatRupees(getVendorBalance(records, vendor).paidPaise);
      const isAccepted = await askConfirmation({
        icon: 'link-variant',
        title: t('review.title'),
        message: t('review.message', { name: vendor.name, amount }),
        confirmLabel: t('review.confirm'),
        cancelLabel: t('review.cancel'),
      });
      if (!isAccepted) return null;
      const options = listPaymentOptions(records, vendorId);
      return options.length > 1 ? chooseOption({ title: t('review.choose'), options }) : options[0];
    }

    async function offerPaymentReview(vendorId) {
      const choice = await choosePayment(vendorId);
      if (choice) navigation.navigate('PaymentDetail', { id: choice.value });
    }

    async function closeWithPaymentReview(vendorId) {
      const choice = await choosePayment(vendorId);
      if (choice) navigation.replace('PaymentDetail', { id: choice.value });
      else navigation.goBack();
    }

    async function closeBillForm(records, expense, bill) {
      if (!navigation.isFocused()) return;
      if (expense && isLinkedAmountLowered(records, expense, bill))
        await closeWithPaymentReview(expense.vendor_id);
      else navigation.goBack();
    }

    return { offerPaymentReview, closeWithPaymentReview, closeBillForm };
  }, [askConfirmation, chooseOption, navigation, store, t]);
}
