// Sign-in and invitation inputs, shared by the forms and the server.

import * as v from 'valibot';
import { SIGN_IN_CODE_LENGTH } from './familyLimits';
import { allowNull, idSchema, nameSchema } from './fieldSchemas';
import { normalizeDigits } from './money';
import { ROLES } from './permissions';

const MAX_EMAIL_LENGTH = 254;
// `v.email` refuses an apostrophe, as in d'souza@example.com; `v.rfcEmail` allows a bare host name.
const EMAIL_PATTERN = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\d][a-z\d-]*\.)+[a-z]{2,}$/;

export const emailSchema = v.pipe(
  v.string('emailInvalid'),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(MAX_EMAIL_LENGTH, 'emailInvalid'),
  v.regex(EMAIL_PATTERN, 'emailInvalid'),
);

export const signInCodeSchema = v.pipe(
  v.string('codeInvalid'),
  v.trim(),
  v.transform(normalizeDigits),
  v.digits('codeInvalid'),
  v.length(SIGN_IN_CODE_LENGTH, 'codeInvalid'),
);

export const roleSchema = v.picklist(ROLES, 'required');

export const invitationSchema = v.object({
  email: emailSchema,
  display_name: nameSchema,
  role: roleSchema,
  // The existing Person whom the invitation is for; null creates a Person on acceptance.
  person_id: allowNull(idSchema),
});
