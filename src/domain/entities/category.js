// Category: a budget line. `appearance` selects its icon and colour.

import { z } from 'zod';
import { nameSchema, nonNegativePaiseSchema } from '../fieldSchemas';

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

export const categorySchema = z.object({
  name: nameSchema,
  budget_paise: nonNegativePaiseSchema,
  appearance: z.enum(CATEGORY_APPEARANCES).default('other'),
  sort: z.int().nonnegative().default(0),
});

export const categoryRules = { schema: categorySchema };
