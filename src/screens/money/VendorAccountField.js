// Asks whether a bill is part of the vendor's account or an extra.

import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FieldGroup from '../../components/forms/FieldGroup';
import { useField } from '../../components/forms/useField';
import RowCard from '../../components/RowCard';
import SelectableRow from '../../components/SelectableRow';
import { formatRupees } from '../../domain/money';
import {
  getLinkStatus,
  hasVendorAccount,
  isBillCovered,
  isLinkedAmountLowered,
} from '../../domain/vendorBills';
import { calculateShortfall } from '../../domain/vendorCredit';
import { useRecords } from '../../hooks/useWorkspace';
import { joinSentences } from '../../utils/text';

function AnswerRow(rowProps) {
  return (
    <SelectableRow
      role="radio"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      {...rowProps}
    />
  );
}

function describeShortfall(records, bill, expense, t) {
  if (!(Number.isSafeInteger(bill.amount_paise) && bill.amount_paise > 0))
    return t('account.onAccountHint');
  const shortfallPaise = calculateShortfall(records, bill, expense);
  if (shortfallPaise > 0) return t('account.shortfall', { amount: formatRupees(shortfallPaise) });
  const isReversed =
    expense?.vendor_id === bill.vendor_id && getLinkStatus(records, expense) === 'reversed';
  return t(isReversed ? 'link.reversedTitle' : 'account.covered');
}

/**
 * For a form with `vendor_id` and `is_on_account`; `expense` is the stored bill when editing.
 * The field is null until the question is answered, which fails validation.
 */
export default function VendorAccountField({ amountPaise, expense = null }) {
  const { t } = useTranslation('expenses');
  const records = useRecords();
  const { setValue: setFormValue, clearErrors } = useFormContext();
  const { value, setValue, error } = useField('is_on_account');
  const vendorId = useWatch({ name: 'vendor_id' });
  const vendor = records.getRecord('vendor', vendorId);
  const storedAnswer = expense && expense.vendor_id === vendorId ? expense.is_on_account : null;
  const isAsked = Boolean(vendor) && (storedAnswer || hasVendorAccount(records, vendor));

  useEffect(() => {
    setFormValue('is_on_account', isAsked ? storedAnswer : false);
    clearErrors('is_on_account');
  }, [vendorId, isAsked, storedAnswer, setFormValue, clearErrors]);

  if (!isAsked) return null;
  const bill = { vendor_id: vendorId, amount_paise: amountPaise, is_on_account: value };
  const isLowered = expense && isLinkedAmountLowered(records, expense, bill);
  return (
    <FieldGroup
      label={t('account.question', { name: vendor.name })}
      error={error && t('account.required')}
      hint={joinSentences(
        isLowered && t('account.paymentsStay'),
        isBillCovered(records, bill, expense) && t('account.payerOfPayments'),
      )}
    >
      <RowCard>
        <AnswerRow
          title={t('account.onAccount')}
          subtitle={describeShortfall(records, bill, expense, t)}
          isChecked={value === true}
          onPress={() => setValue(true)}
        />
        <AnswerRow
          title={t('account.extra')}
          subtitle={t('account.extraHint')}
          isChecked={value === false}
          onPress={() => setValue(false)}
        />
      </RowCard>
    </FieldGroup>
  );
}
