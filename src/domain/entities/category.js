// Category: a budget line. `appearance` selects its icon and colour.

import * as v from 'valibot';
import { countSchema, nameSchema, nonNegativePaiseSchema } from '../fieldSchemas';

export const CATEGORY_APPEARANCES = [
  'catering',
  'jewellery',
  'venue',
  'decor',
  'clothes',
  'photos',
  'travel',
  'gifts',
  'music',
  'makeup',
  'rituals',
  'invitations',
  'hotel',
  'sweets',
  'lighting',
  'other',
];

export const CATEGORY_SORT_KEYS = ['sort', 'created_at'];

export const categorySchema = v.object({
  name: nameSchema,
  budget_paise: nonNegativePaiseSchema,
  appearance: v.optional(v.picklist(CATEGORY_APPEARANCES), 'other'),
  sort: v.optional(countSchema, 0),
});

export const categoryRules = { schema: categorySchema };
