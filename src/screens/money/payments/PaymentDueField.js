// The due that a payment is for, and the offer to split a larger amount across dues.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import ChoiceChips from '../../../components/ChoiceChips';
import FieldGroup from '../../../components/forms/FieldGroup';
import SwitchField from '../../../components/forms/SwitchField';
import RowCard from '../../../components/RowCard';
import { formatRupees } from '../../../domain/money';
import { getDueBalance } from '../../../domain/vendorAccounts';
import { allocateToDues, listVendorDues } from '../../../domain/vendorCredit';
import { formatShortDate } from '../../../utils/dateFormats';
import { joinDetails } from '../../../utils/text';

function SplitField({ records, due }) {
  const { t } = useTranslation('payments');
  const [amountPaise, isSplit] = useWatch({ name: ['amount_paise', 'is_split'] });
  const parts = amountPaise > 0 ? allocateToDues(records, due.vendor_id, amountPaise, due.id) : [];
  if (parts.every(({ due_id }) => due_id === due.id)) return null;
  const savedParts = isSplit ? parts : [{ due_id: due.id, amount_paise: amountPaise }];
  return (
    <RowCard>
      <SwitchField name="is_split" title={t('form.split')}>
        {savedParts.map(({ due_id, amount_paise }) => (
          <AppText key={String(due_id)} variant="caption" color="textSecondary">
            {joinDetails(
              formatRupees(amount_paise),
              records.getRecord('due', due_id)?.label ?? t('form.noDue'),
            )}
          </AppText>
        ))}
      </SwitchField>
    </RowCard>
  );
}

/** Calls `onSelect` with a due's id, or null for none. Renders nothing when no due is unpaid. */
export default function PaymentDueField({ records, onSelect }) {
  const { t } = useTranslation('payments');
  const [vendorId, dueId] = useWatch({ name: ['vendor_id', 'due_id'] });
  const balances = listVendorDues(records, vendorId)
    .map((due) => getDueBalance(records, due))
    .filter(({ due, openPaise }) => openPaise > 0 || due.id === dueId);
  if (balances.length === 0) return null;

  const selected = balances.find(({ due }) => due.id === dueId);
  const hint =
    selected &&
    t('form.dueSummary', {
      amount: formatRupees(selected.openPaise),
      date: formatShortDate(selected.due.due_date),
    });
  const options = [
    ...balances.map(({ due }) => ({ value: due.id, label: due.label })),
    { value: null, label: t('form.noDue') },
  ];
  return (
    <>
      <FieldGroup label={t('common:entities.due')} hint={hint}>
        <ChoiceChips
          label={t('common:entities.due')}
          options={options}
          value={dueId}
          onChange={onSelect}
        />
      </FieldGroup>
      {selected && <SplitField records={records} due={selected.due} />}
    </>
  );
}
