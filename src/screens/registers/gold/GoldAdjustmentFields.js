// The chips that add GST and old gold to a bill, and their amount fields.

import { useEffect, useRef, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChipRow from '../../../components/ChipRow';
import AmountField from '../../../components/forms/AmountField';
import TileRow from '../../../components/TileRow';
import ToggleChip from '../../../components/ToggleChip';
import { calculateGoldGst, GOLD_GST_PERCENT } from '../../../domain/gold';

function useOptionalAmount(name, initialPaise) {
  const { getValues, setValue } = useFormContext();
  const [isOn, setIsOn] = useState(() => getValues(name) > 0);

  function handleToggle() {
    setValue(name, isOn ? null : initialPaise, { shouldDirty: true, shouldValidate: true });
    setIsOn(!isOn);
  }

  return { isOn, onToggle: handleToggle };
}

/** The prefilled GST follows `totalPaise` until the user types another amount. */
export default function GoldAdjustmentFields({ totalPaise }) {
  const { t } = useTranslation('gold');
  const { getValues, setValue } = useFormContext();
  const gstPaise = calculateGoldGst(totalPaise);
  const tax = useOptionalAmount('tax_paise', gstPaise);
  const exchange = useOptionalAmount('exchange_paise', null);
  const previousGstRef = useRef(gstPaise);

  useEffect(() => {
    if (tax.isOn && getValues('tax_paise') === previousGstRef.current)
      setValue('tax_paise', gstPaise);
    previousGstRef.current = gstPaise;
  }, [gstPaise, tax.isOn, getValues, setValue]);

  return (
    <>
      <ChipRow>
        <ToggleChip label={t('gstChip', { percent: GOLD_GST_PERCENT })} {...tax} />
        <ToggleChip label={t('oldGold')} {...exchange} />
      </ChipRow>
      {(tax.isOn || exchange.isOn) && (
        <TileRow minCellWidth={150}>
          {tax.isOn && <AmountField name="tax_paise" label={t('fields.tax')} hasWords={false} />}
          {exchange.isOn && (
            <AmountField name="exchange_paise" label={t('fields.exchange')} hasWords={false} />
          )}
        </TileRow>
      )}
    </>
  );
}
