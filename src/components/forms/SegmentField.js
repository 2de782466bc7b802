// A form field shown as a segmented control.

import SegmentedControl from '../SegmentedControl';
import { useField } from './useField';

/** Takes the `label` and `options` of SegmentedControl. */
export default function SegmentField({ name, ...controlProps }) {
  const { value, setValue } = useField(name);
  return <SegmentedControl value={value} onChange={setValue} {...controlProps} />;
}
