// An on/off field of a form. Place it in a RowCard.

import SwitchRow from '../SwitchRow';
import { useField } from './useField';

/** Takes the `title` and `subtitle` of SwitchRow. */
export default function SwitchField({ name, ...rowProps }) {
  const { value, setValue } = useField(name);
  return <SwitchRow isOn={Boolean(value)} onChange={setValue} {...rowProps} />;
}
