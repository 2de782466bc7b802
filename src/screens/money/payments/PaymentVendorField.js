// The vendor of a payment, as a card with what they are still owed.

import { useTranslation } from 'react-i18next';
import FieldMessage from '../../../components/forms/FieldMessage';
import { useField } from '../../../components/forms/useField';
import Icon from '../../../components/Icon';
import IconDisc from '../../../components/IconDisc';
import ListRow from '../../../components/ListRow';
import RowCard from '../../../components/RowCard';
import { ENTITY_APPEARANCE } from '../../../constants/appearance';
import { formatRupees } from '../../../domain/money';
import { getVendorBalance } from '../../../domain/vendorAccounts';
import { useRecordPicker } from '../../../hooks/useRecordPicker';
import { getRecordAppearance } from '../../../utils/recordOptions';

function describeBalance({ outstandingPaise, paidPaise }, t) {
  return outstandingPaise > 0
    ? t('form.owed', { amount: formatRupees(outstandingPaise) })
    : t('form.paid', { amount: formatRupees(paidPaise) });
}

/** Calls `onSelect` with the id of the chosen vendor. */
export default function PaymentVendorField({ records, onSelect }) {
  const { t } = useTranslation('payments');
  const { pickRecord } = useRecordPicker();
  const { value, error } = useField('vendor_id');
  const vendor = records.getRecord('vendor', value);
  const title = vendor?.name ?? t('form.chooseVendor');

  async function handlePress() {
    const choice = await pickRecord('vendor', { selectedId: value });
    if (choice) onSelect(choice.value);
  }

  return (
    <>
      <RowCard>
        <ListRow
          aria-label={`${t('common:entities.vendor')}: ${title}`}
          leading={
            <IconDisc
              {...(vendor ? getRecordAppearance(records, vendor) : ENTITY_APPEARANCE.vendor)}
            />
          }
          title={title}
          titleColor={error ? 'error' : 'text'}
          subtitle={vendor && describeBalance(getVendorBalance(records, vendor), t)}
          indicator={<Icon name="chevron-down" />}
          onPress={handlePress}
        />
      </RowCard>
      <FieldMessage error={error} />
    </>
  );
}
