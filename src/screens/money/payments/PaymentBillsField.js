// Offers the vendor's unlinked expenses for linking to the payment.

import xor from 'lodash/xor';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AmountText from '../../../components/AmountText';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import FieldGroup from '../../../components/forms/FieldGroup';
import { useField } from '../../../components/forms/useField';
import RowCard from '../../../components/RowCard';
import SelectableRow from '../../../components/SelectableRow';
import { formatRupees, sumAmounts } from '../../../domain/money';
import { listLinkableExpenses } from '../../../domain/vendorBills';
import { calculateVendorCredit } from '../../../domain/vendorCredit';
import { formatShortDate } from '../../../utils/dateFormats';

const PAGE_SIZE = 5;

/** Calls `onSelect(expenses)` when the checked bills change. */
export default function PaymentBillsField({ records, onSelect }) {
  const { t } = useTranslation('payments');
  const [vendorId, amountPaise] = useWatch({ name: ['vendor_id', 'amount_paise'] });
  const { value: checkedIds } = useField('expense_ids');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const expenses = listLinkableExpenses(records, vendorId);
  if (expenses.length === 0) return null;

  const checkedExpenses = expenses.filter(({ id }) => checkedIds.includes(id));
  const visibleExpenses = expenses.filter(
    (expense, index) => index < rowCount || checkedExpenses.includes(expense),
  );
  const creditPaise = Math.max(0, calculateVendorCredit(records, vendorId));
  const uncoveredPaise = sumAmounts(checkedExpenses) - creditPaise - amountPaise;
  return (
    <FieldGroup label={t('form.bills')} hint={t('form.billsHint')}>
      <RowCard>
        {visibleExpenses.map((expense) => (
          <SelectableRow
            key={expense.id}
            role="checkbox"
            title={expense.description}
            subtitle={formatShortDate(expense.date)}
            trailing={<AmountText paise={expense.amount_paise} />}
            isChecked={checkedExpenses.includes(expense)}
            onPress={() => onSelect(xor(checkedExpenses, [expense]))}
          />
        ))}
        {visibleExpenses.length < expenses.length && (
          <Button
            variant="text"
            label={t('form.moreBills')}
            onPress={() => setRowCount(rowCount * 2)}
          />
        )}
      </RowCard>
      {uncoveredPaise > 0 && (
        <Banner
          tone="warning"
          message={t('form.billsUncovered', { amount: formatRupees(uncoveredPaise) })}
        />
      )}
    </FieldGroup>
  );
}
