// Vendor: a supplier and its contract.

import { z } from 'zod';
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

export const vendorSchema = z.object({
  name: nameSchema,
  category_id: idSchema,
  contract_amount_paise: nonNegativePaiseSchema,
  contract_date: allowNull(dateSchema),
  contact_note: allowNull(noteSchema),
  phone: allowNull(nameSchema.regex(PHONE_PATTERN, 'phoneInvalid')),
  upi_id: allowNull(nameSchema.regex(UPI_ID_PATTERN, 'upiIdInvalid')),
  notes: allowNull(noteSchema),
});

export const vendorRules = {
  schema: vendorSchema,
  references: { category_id: 'category' },
  dateFields: ['contract_date'],
};
