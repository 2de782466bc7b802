// Common values of a form field, as chips that fill it in.

import ChoiceChips from '../ChoiceChips';
import { useField } from './useField';

/** Takes the `label` and `isScrollable` of ChoiceChips. Renders nothing without `values`. */
export default function SuggestionChips({ name, values, formatValue = String, ...chipProps }) {
  const field = useField(name);
  if (values.length === 0) return null;
  const options = values.map((value) => ({ value, label: formatValue(value) }));
  return (
    <ChoiceChips options={options} value={field.value} onChange={field.setValue} {...chipProps} />
  );
}
