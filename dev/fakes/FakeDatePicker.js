// A stand-in for the system date picker, in which the value is typed.

import TextSheet from '../../src/components/sheets/TextSheet';
import { dateSchema, timeSchema } from '../../src/domain/fieldSchemas';

const SCHEMAS = { date: dateSchema, time: timeSchema };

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
