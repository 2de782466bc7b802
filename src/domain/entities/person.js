// Person: a relative who pays for things or takes tasks, with or without an account.

import * as v from 'valibot';
import { createIntegerSchema, nameSchema } from '../fieldSchemas';

export const MAX_SHARE_WEIGHT = 1000;

export const personSchema = v.object({
  name: nameSchema,
  share_weight: v.nullish(
    createIntegerSchema({ min: 0, max: MAX_SHARE_WEIGHT, message: 'shareInvalid' }),
    0,
  ),
});

export const personRules = {
  schema: personSchema,
  derivedDefaults: { user_id: null },
};

/** Returns the Person who is linked to the account `userId`, or null. */
export function findUserPerson(records, userId) {
  return records.findRecords('person', 'user_id', userId)[0] ?? null;
}
