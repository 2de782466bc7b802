// The appearance and wording of each type of gift.

import { useTranslation } from 'react-i18next';
import { ENTITY_APPEARANCE } from '../../../constants/appearance';
import { GIFT_TYPES } from '../../../domain/entities/gift';
import { formatRupees } from '../../../domain/money';

export const GIFT_TYPE_APPEARANCE = {
  cash: ENTITY_APPEARANCE.cash_entry,
  gold: ENTITY_APPEARANCE.gold_purchase,
  item: ENTITY_APPEARANCE.gift,
};

/** Returns an option for each type of gift. */
export function useGiftTypeOptions() {
  const { t } = useTranslation('gifts');
  return GIFT_TYPES.map((type) => ({
    value: type,
    label: t(`types.${type}`),
    ...GIFT_TYPE_APPEARANCE[type],
  }));
}

/** Returns what the guest gave: the amount of a cash gift, otherwise its description. */
export function describeGift(gift) {
  return gift.type === 'cash' ? formatRupees(gift.amount_paise) : gift.description;
}
