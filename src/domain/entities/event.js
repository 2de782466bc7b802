// Event: one function of the wedding, such as the Haldi. Its date may be undecided.

import * as v from 'valibot';
import { allowNull, dateSchema, nameSchema, nonNegativePaiseSchema } from '../fieldSchemas';

export const EVENT_SORT_KEYS = ['date', 'created_at', 'name'];

const eventSchema = v.object({
  name: nameSchema,
  date: allowNull(dateSchema),
  venue: allowNull(nameSchema),
  budget_paise: nonNegativePaiseSchema,
});

export const eventRules = { schema: eventSchema, dateFields: ['date'] };
