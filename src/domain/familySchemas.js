// Sign-in and invitation inputs, shared by the forms and the server.

import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from './familyLimits';
import { allowNull, idSchema, nameSchema } from './fieldSchemas';
import { normalizeDigits } from './money';
import { ROLES } from './permissions';

const MAX_EMAIL_LENGTH = 254;

export const emailSchema = z
  .string('emailInvalid')
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH, 'emailInvalid')
  .pipe(z.email('emailInvalid'));

export const signInCodeSchema = z
  .string('codeInvalid')
  .trim()
  .overwrite(normalizeDigits)
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'codeInvalid');

export const roleSchema = z.enum(ROLES, 'required');

export const invitationSchema = z.object({
  email: emailSchema,
  display_name: nameSchema,
  role: roleSchema,
  // The existing Person whom the invitation is for; null creates a Person on acceptance.
  person_id: allowNull(idSchema),
});
