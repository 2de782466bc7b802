// Gallery scenes of vendors and dues.

import { createWeddingBuilder } from '../../weddingBuilder';

const OPEN_CATERER = ['Vendors', 'Annapurna Caterers'];

function buildWeddingWithUnlinkedPayment() {
  const builder = createWeddingBuilder();
  builder.createRecord('vendor', { name: 'Annapurna Caterers' });
  builder.createRecord('payment', { amount_paise: 2_00_000_00 });
  builder.createRecord('due', { label: 'Final payment', amount_paise: 9_00_000_00 });
  return builder;
}

export default [
  { name: 'vendors-empty', buildWedding: createWeddingBuilder, steps: ['Vendors'] },
  { name: 'vendors-list', steps: ['Vendors'] },
  { name: 'vendors-sort', steps: ['Vendors', 'Sort vendors'] },
  { name: 'vendors-no-match', steps: ['Vendors', { label: /^Search \d+ vendors/, text: 'zzz' }] },
  { name: 'vendors-detail', steps: OPEN_CATERER, height: 1700 },
  { name: 'vendors-trash', steps: [...OPEN_CATERER, 'Move to trash'] },
  { name: 'vendors-trashed', steps: ['More', 'Trash', 'Royal Tent House'] },
  { name: 'vendors-form', steps: [...OPEN_CATERER, 'Edit'] },
  { name: 'vendors-form-errors', steps: ['Vendors', 'Add vendor', 'Save vendor'] },
  { name: 'vendors-form-category', steps: ['Vendors', 'Add vendor', 'Category:'] },
  {
    name: 'vendors-form-discard',
    steps: ['Vendors', 'Add vendor', { label: 'Vendor name', text: 'Sharma Tents' }, 'Close'],
  },
  {
    name: 'vendors-form-disk-full',
    steps: [
      ...OPEN_CATERER,
      'Edit',
      (services) => Object.assign(services.keyValueStorage, { writeError: new Error('ENOSPC') }),
      'Save vendor',
    ],
  },
  { name: 'vendors-due-detail', steps: [...OPEN_CATERER, 'Second instalment'] },
  {
    name: 'vendors-due-possibly-paid',
    buildWedding: buildWeddingWithUnlinkedPayment,
    steps: [...OPEN_CATERER, 'Final payment'],
  },
  {
    name: 'vendors-due-overpayment',
    buildWedding: buildWeddingWithUnlinkedPayment,
    steps: [...OPEN_CATERER, 'Record payment', { label: 'Amount', text: '900000' }],
  },
  {
    name: 'vendors-due-form',
    steps: [...OPEN_CATERER, 'Add due', { label: 'Amount', text: '150000' }],
  },
];
