// Gallery scenes of the dashboard, the More tab and categories.

import { addDays, getToday } from '../../../src/domain/dates';
import { buildSampleWedding } from '../../sampleWedding';
import { createWeddingBuilder } from '../../weddingBuilder';

const OPEN_CATEGORIES = ['More', 'Categories'];

function buildOverBudgetWedding() {
  const builder = buildSampleWedding();
  builder.updateRecord(builder.records.getWorkspace(), { budget_paise: 15_00_000_00 });
  builder.createRecord('expense', { mode: 'cash', amount_paise: 2_00_000_00 });
  for (const due of builder.records.listActive('due'))
    builder.updateRecord(due, { due_date: addDays(getToday(), -2) });
  return builder;
}

function buildWeddingWithoutCategories() {
  const builder = createWeddingBuilder();
  for (const category of builder.records.listActive('category')) builder.trashRecord(category);
  return builder;
}

export default [
  { name: 'home-dashboard', steps: ['Dismiss'] },
  { name: 'home-dashboard-full', height: 2000 },
  { name: 'home-dashboard-new', buildWedding: createWeddingBuilder, height: 1400 },
  { name: 'home-dashboard-over-budget', buildWedding: buildOverBudgetWedding },
  { name: 'home-wedding-form', steps: ['Meera & Arjun'] },
  { name: 'home-more', steps: ['More'] },
  { name: 'home-more-new', buildWedding: createWeddingBuilder, steps: ['More'] },
  { name: 'categories-list', steps: OPEN_CATEGORIES },
  { name: 'categories-empty', buildWedding: buildWeddingWithoutCategories, steps: OPEN_CATEGORIES },
  { name: 'categories-detail', steps: [...OPEN_CATEGORIES, 'Catering'] },
  { name: 'categories-form', steps: [...OPEN_CATEGORIES, 'Catering', 'Edit'] },
];
