// Adds or edits a gold purchase, working out the bill as it is typed.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import FormScreen from '../../../components/forms/FormScreen';
import { calculateGoldPayable, calculateGoldTotal, readGoldBill } from '../../../domain/gold';
import { isBillCovered } from '../../../domain/vendorBills';
import { useRecords } from '../../../hooks/useWorkspace';
import VendorAccountField from '../../money/VendorAccountField';
import RecordField from '../../shared/RecordField';
import SpendingFields from '../SpendingFields';
import GoldAdjustmentFields from './GoldAdjustmentFields';
import GoldBill, { GoldBillHeadline } from './GoldBill';
import GoldItemFields from './GoldItemFields';
import { useGoldForm } from './useGoldForm';

/** `record` is the purchase to edit, or null. */
export default function GoldFormScreen({ record }) {
  const { t } = useTranslation('gold');
  const records = useRecords();
  const { form, expense, spendingProps } = useGoldForm(records, record);
  const values = useWatch({ control: form.control });
  const bill = readGoldBill(values);
  const payablePaise = bill && calculateGoldPayable(bill);
  const isCovered = isBillCovered(records, { ...values, amount_paise: payablePaise }, expense);

  return (
    <FormScreen
      form={form}
      title={t(record ? 'edit' : 'add')}
      saveLabel={t('save')}
      hero={
        bill ? (
          <GoldBillHeadline bill={bill} variant="display" align="center" />
        ) : (
          <AppText variant="bodyStrong" color="onGradient" align="center">
            {t('validation:totalTooLarge')}
          </AppText>
        )
      }
    >
      <GoldItemFields />
      <GoldAdjustmentFields totalPaise={bill ? calculateGoldTotal(bill) : 0} />
      {bill && <GoldBill bill={bill} />}
      <VendorAccountField amountPaise={payablePaise} expense={expense} />
      {/* A chip cannot show an error, so a missing category is a full field. */}
      {!values.category_id && <RecordField entity="category" />}
      <SpendingFields {...spendingProps} isCovered={isCovered}>
        {values.category_id && <RecordField entity="category" isChip />}
      </SpendingFields>
    </FormScreen>
  );
}
