// Due: one instalment of a vendor's payment schedule. Its status is derived from payments.

import * as v from 'valibot';
import { dateSchema, idSchema, nameSchema, positivePaiseSchema } from '../fieldSchemas';

const dueSchema = v.object({
  vendor_id: idSchema,
  label: nameSchema,
  amount_paise: positivePaiseSchema,
  due_date: dateSchema,
});

export const dueRules = {
  schema: dueSchema,
  references: { vendor_id: 'vendor' },
  dateFields: ['due_date'],
  immutableFields: ['vendor_id'],
};
