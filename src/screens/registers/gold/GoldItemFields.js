// The fields of the gold form that describe the ornament and its price.

import { useTranslation } from 'react-i18next';
import AmountField from '../../../components/forms/AmountField';
import NumberField from '../../../components/forms/NumberField';
import SegmentField from '../../../components/forms/SegmentField';
import TextField from '../../../components/forms/TextField';
import TileRow from '../../../components/TileRow';
import { GOLD_PURITIES, parseGrams } from '../../../domain/gold';
import RecordField from '../../shared/RecordField';

const PURITY_OPTIONS = GOLD_PURITIES.map((purity) => ({ value: purity, label: purity }));
const MIN_FIELD_WIDTH = 150;

/** In the order of a jeweller's bill. */
export default function GoldItemFields() {
  const { t } = useTranslation('gold');
  return (
    <>
      <TextField
        name="item"
        label={t('fields.item')}
        placeholder={t('itemExample')}
        autoFocus
        nextField="grams"
      />
      <SegmentField name="purity" label={t('fields.purity')} options={PURITY_OPTIONS} />
      <TileRow minCellWidth={MIN_FIELD_WIDTH}>
        <NumberField
          name="grams"
          label={t('fields.grams')}
          parseText={parseGrams}
          inputMode="decimal"
          placeholder="0"
          nextField="rate_paise_per_g"
        />
        <AmountField
          name="rate_paise_per_g"
          label={t('fields.rate')}
          hasWords={false}
          nextField="making_paise"
        />
      </TileRow>
      <TileRow minCellWidth={MIN_FIELD_WIDTH}>
        <AmountField name="making_paise" label={t('fields.making')} hasWords={false} />
        <RecordField entity="vendor" label={t('fields.jeweller')} isOptional />
      </TileRow>
    </>
  );
}
