// The reason for a correction or refund, with common reasons as chips.

import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ChoiceChips from '../../../components/ChoiceChips';
import TextField from '../../../components/forms/TextField';

/** `suggestionsKey` names the object of common reasons in the `payments` namespace. */
export default function ReasonField({ suggestionsKey, autoFocus }) {
  const { t } = useTranslation('payments');
  const { setValue } = useFormContext();
  const reason = useWatch({ name: 'reason' });
  const suggestions = Object.values(t(suggestionsKey, { returnObjects: true }));
  return (
    <>
      <TextField name="reason" label={t('common:fields.reason')} autoFocus={autoFocus} />
      <ChoiceChips
        label={t('correction.suggestions')}
        options={suggestions.map((label) => ({ value: label, label }))}
        value={reason}
        onChange={(value) => setValue('reason', value, { shouldDirty: true, shouldValidate: true })}
      />
    </>
  );
}
