// A stand-in for the system date picker, in which the value is typed.

import { z } from 'zod';
import TextSheet from '../../src/components/sheets/TextSheet';

const SCHEMAS = { date: z.iso.date(), time: z.iso.time({ precision: -1 }) };

/** Takes the props of the app's DatePicker service. */
export default function FakeDatePicker({ mode, ...sheetProps }) {
  return (
    <TextSheet
      label="Picker value"
      confirmLabel="Confirm picker"
      schema={SCHEMAS[mode]}
      {...sheetProps}
    />
  );
}
