// Vendor: a supplier and its contract.

import * as v from 'valibot';
import {
  allowNull,
  dateSchema,
  idSchema,
  nameSchema,
  nonNegativePaiseSchema,
  noteSchema,
} from '../fieldSchemas';

const PHONE_PATTERN = /^\+?[ ()-]*(\d[ ()-]{0,3}){6,15}$/;
const UPI_ID_PATTERN = /^[\w.-]{2,80}@[a-z][\w.-]{1,38}$/i;

export const vendorSchema = v.object({
  name: nameSchema,
  category_id: idSchema,
  contract_amount_paise: nonNegativePaiseSchema,
  contract_date: allowNull(dateSchema),
  contact_note: allowNull(noteSchema),
  phone: allowNull(v.pipe(nameSchema, v.regex(PHONE_PATTERN, 'phoneInvalid'))),
  upi_id: allowNull(v.pipe(nameSchema, v.regex(UPI_ID_PATTERN, 'upiIdInvalid'))),
  notes: allowNull(noteSchema),
});

export const vendorRules = {
  schema: vendorSchema,
  references: { category_id: 'category' },
  dateFields: ['contract_date'],
};
