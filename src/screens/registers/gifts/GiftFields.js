// The card of the gift form: type, guest, relation, and the amount or description.

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../../components/Card';
import AmountField from '../../../components/forms/AmountField';
import FieldMessage from '../../../components/forms/FieldMessage';
import SegmentField from '../../../components/forms/SegmentField';
import SuggestionChips from '../../../components/forms/SuggestionChips';
import TextField from '../../../components/forms/TextField';
import { useAmountWords } from '../../../components/forms/useAmountWords';
import TileRow from '../../../components/TileRow';
import { formatRupees } from '../../../domain/money';
import { useGiftTypeOptions } from './giftTypes';
import GuestNotices from './GuestNotices';

const CUSTOMARY_AMOUNTS_PAISE = [
  501_00, 1_100_00, 2_100_00, 5_100_00, 11_000_00, 21_000_00, 51_000_00,
];

/** `giftId` is the id of the gift being entered, which its own hints leave out. */
export default function GiftFields({ giftId }) {
  const { t } = useTranslation('gifts');
  const typeOptions = useGiftTypeOptions();
  const [type, amountPaise] = useWatch({ name: ['type', 'amount_paise'] });
  const amountWords = useAmountWords(amountPaise);
  const isCash = type === 'cash';
  return (
    <Card style={styles.card}>
      <SegmentField name="type" label={t('fields.type')} options={typeOptions} />
      <TextField
        name="guest"
        label={t('fields.guest')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        nextField="relation"
      />
      <GuestNotices giftId={giftId} />
      <TileRow minCellWidth={130}>
        <TextField
          name="relation"
          label={t('fields.relation')}
          nextField={isCash ? 'amount_paise' : 'description'}
        />
        <AmountField
          name="amount_paise"
          hasWords={!isCash}
          label={t(isCash ? 'common:fields.amount' : 'fields.worth')}
          nextField={isCash ? undefined : 'description'}
        />
      </TileRow>
      {isCash ? (
        <SuggestionChips
          isScrollable
          name="amount_paise"
          label={t('usualAmounts')}
          values={CUSTOMARY_AMOUNTS_PAISE}
          formatValue={formatRupees}
        />
      ) : (
        <TextField
          name="description"
          label={t('fields.description')}
          placeholder={t(`examples.${type}`)}
        />
      )}
      {/* Under the chips, so that choosing one does not move them. */}
      {isCash && <FieldMessage hint={amountWords} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
});
