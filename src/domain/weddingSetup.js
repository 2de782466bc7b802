// The defaults offered for a new wedding, and the operation that creates it.

import sum from 'lodash/sum';
import * as v from 'valibot';
import { addDays } from './dates';
import { categorySchema } from './entities/category';
import { workspaceSchema } from './entities/workspace';
import { allowNull, nameSchema } from './fieldSchemas';
import { deriveId } from './ids';
import { buildCreateChange, buildOperation } from './operations';

export const DEFAULT_CATEGORIES = [
  { appearance: 'catering', percent: 22 },
  { appearance: 'jewellery', percent: 20 },
  { appearance: 'venue', percent: 16 },
  { appearance: 'decor', percent: 9 },
  { appearance: 'clothes', percent: 9 },
  { appearance: 'photos', percent: 7 },
  { appearance: 'travel', percent: 4 },
  { appearance: 'gifts', percent: 3 },
  { appearance: 'music', percent: 2 },
  { appearance: 'makeup', percent: 2 },
  { appearance: 'rituals', percent: 1 },
  { appearance: 'other', percent: 5 },
];

/** Common functions. `dayOffset` is relative to the wedding date; null when there is no usual day. */
export const COMMON_EVENTS = [
  { key: 'sagai', dayOffset: null },
  { key: 'mehendi', dayOffset: -2 },
  { key: 'haldi', dayOffset: -1 },
  { key: 'sangeet', dayOffset: -1 },
  { key: 'wedding', dayOffset: 0 },
  { key: 'reception', dayOffset: 1 },
];

export const setupFormSchema = v.object({
  ...workspaceSchema.entries,
  owner_name: allowNull(nameSchema),
  eventKeys: v.array(v.string()),
  // What the user changed in each default category, by its `appearance`.
  categoryEdits: v.looseObject({}),
});

export const categoryEditSchema = v.pick(categorySchema, ['name', 'budget_paise']);

/** Returns the date of one of COMMON_EVENTS, or null when either argument is null. */
export function suggestEventDate(weddingDate, dayOffset) {
  return weddingDate && dayOffset !== null ? addDays(weddingDate, dayOffset) : null;
}

/** Returns the suggested budget of each default category, in whole rupees; the last takes the remainder. */
export function suggestCategoryBudgets(budgetPaise) {
  const budgets = DEFAULT_CATEGORIES.slice(0, -1).map(
    ({ percent }) => Math.floor((budgetPaise * percent) / 10_000) * 100,
  );
  return [...budgets, budgetPaise - sum(budgets)];
}

/** Builds the first operation of a wedding: its details, its owner, its categories and its events. */
export function buildWeddingOperation(workspaceId, { owner_name, categories, events, ...details }) {
  return buildOperation(
    buildCreateChange('workspace', workspaceId, details, { owner_name }),
    ...categories.map((category, index) =>
      buildCreateChange('category', deriveId(workspaceId, `category/${index}`), {
        ...category,
        sort: index,
      }),
    ),
    ...events.map((event, index) =>
      buildCreateChange('event', deriveId(workspaceId, `event/${index}`), event),
    ),
  );
}
