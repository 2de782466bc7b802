// The reason for a correction or refund, with common reasons as chips.

import { useTranslation } from 'react-i18next';
import SuggestionChips from '../../../components/forms/SuggestionChips';
import TextField from '../../../components/forms/TextField';

/** `suggestionsKey` names the object of common reasons in the `payments` namespace. */
export default function ReasonField({ suggestionsKey, autoFocus }) {
  const { t } = useTranslation('payments');
  const suggestions = Object.values(t(suggestionsKey, { returnObjects: true }));
  return (
    <>
      <TextField name="reason" label={t('common:fields.reason')} autoFocus={autoFocus} />
      <SuggestionChips name="reason" label={t('correction.suggestions')} values={suggestions} />
    </>
  );
}
