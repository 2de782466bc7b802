// The line under an amount field that spells the amount out.

import { useTranslation } from 'react-i18next';
import { MAX_AMOUNT_PAISE } from '../../domain/limits';
import { spellRupees } from '../../utils/amountText';

/** Returns `paise` in words, or null when it is not a positive amount within the limit. */
export function useAmountWords(paise) {
  const { i18n } = useTranslation();
  return paise > 0 && paise <= MAX_AMOUNT_PAISE ? spellRupees(paise, i18n.language) : null;
}
