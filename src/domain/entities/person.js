// Person: a relative who pays for things or takes tasks, with or without an account.

import { z } from 'zod';
import { nameSchema } from '../fieldSchemas';

export const MAX_SHARE_WEIGHT = 1000;

export const personSchema = z.object({
  name: nameSchema,
  share_weight: z
    .int('shareInvalid')
    .min(0, 'shareInvalid')
    .max(MAX_SHARE_WEIGHT, 'shareInvalid')
    .default(0),
});

export const personRules = {
  schema: personSchema,
  derivedDefaults: { user_id: null },
};

/** Returns the Person who is linked to the account `userId`, or null. */
export function findUserPerson(records, userId) {
  return records.findRecords('person', 'user_id', userId)[0] ?? null;
}
