// Gallery scenes of expenses, payments and cash.

import { buildSampleWedding } from '../../sampleWedding';
import { createNamedRecord } from '../../sampleWedding/steps';
import { createWeddingBuilder } from '../../weddingBuilder';

const PAYMENTS = ['Money', { role: 'tab', name: 'Payments' }];
const CASH = ['Money', { role: 'tab', name: 'Cash' }];
const ADD_EXPENSE = ['Money', 'Add expense'];

const enterAmount = (text) => ({ label: 'Amount', text });
const selectRadio = (name) => ({ role: 'radio', name });
const filterByVendor = (name) => [
  'Vendor: All',
  { label: 'Search', text: name },
  selectRadio(name),
];
const payVendor = (name) => ['Vendors', name, 'Record payment'];
const OPEN_LEHENGA = ['Money', ...filterByVendor('Rangoli'), 'Bridal lehenga'];
const OPEN_STUDIO_PAYMENT = [...PAYMENTS, 'Drishti Studio'];

function buildWeddingWith(entity, values) {
  const builder = buildSampleWedding();
  createNamedRecord(builder, entity, values);
  return builder;
}

function buildWeddingWithDuplicate() {
  return buildWeddingWith('payment', {
    vendor: 'Drishti Studio',
    payer: 'Chachaji',
    amount_paise: 50_000_00,
    mode: 'cash',
    is_advance: true,
  });
}

function buildWeddingWithReversedBill() {
  const builder = buildSampleWedding();
  builder.reverseEntry({
    entity: 'payment',
    id: builder.findByName('expense', 'Bridal lehenga').payment_id,
  });
  return builder;
}

export default [
  { name: 'expenses-empty', buildWedding: createWeddingBuilder, steps: ['Money'] },
  { name: 'expenses-list', steps: ['Money'] },
  { name: 'expenses-filtered', steps: ['Money', 'Category: All', selectRadio('Clothes')] },
  { name: 'expenses-no-match', steps: ['Money', ...filterByVendor('Heena')] },
  { name: 'expenses-of-vendor', steps: ['Vendors', 'Annapurna Caterers', 'All 2'] },
  {
    name: 'expenses-form',
    steps: [
      ...ADD_EXPENSE,
      enterAmount('18500'),
      selectRadio('Decor'),
      { label: 'Description', text: 'Marigold strings for the gate' },
    ],
  },
  { name: 'expenses-form-errors', steps: [...ADD_EXPENSE, 'Save expense'] },
  {
    name: 'expenses-form-vendor',
    steps: [
      ...ADD_EXPENSE,
      enterAmount('550000'),
      'Mode:',
      selectRadio('Cash'),
      'Vendor: None',
      selectRadio('Annapurna'),
      'Part of their account',
    ],
    height: 1300,
  },
  {
    name: 'expenses-form-cash-edit',
    steps: ['Money', 'Tempo for guests', 'Edit', enterAmount('11000')],
  },
  { name: 'expenses-detail', steps: ['Money', 'Tempo for guests'] },
  { name: 'expenses-trash', steps: ['Money', 'Tempo for guests', 'Move to trash'] },
  {
    name: 'expenses-trashed',
    steps: [
      ...CASH,
      'Tempo for guests',
      'Correct entry',
      'Entered twice',
      'Reverse entry',
      'Not needed',
      'Expense: Tempo',
    ],
  },
  { name: 'expenses-of-gold', steps: ['Money', ...filterByVendor('Kanak'), 'Mangalsutra'] },
  { name: 'expenses-linked', steps: OPEN_LEHENGA },
  { name: 'expenses-linked-form', steps: [...OPEN_LEHENGA, 'Edit'], height: 1050 },
  {
    name: 'expenses-linked-lowered',
    steps: [...OPEN_LEHENGA, 'Edit', enterAmount('150000'), 'Save expense'],
  },
  {
    name: 'expenses-linked-reversed',
    buildWedding: buildWeddingWithReversedBill,
    steps: OPEN_LEHENGA,
  },
  {
    name: 'expenses-linked-relink',
    buildWedding: buildWeddingWithReversedBill,
    steps: [...OPEN_LEHENGA, 'Link to a payment'],
  },

  { name: 'payments-empty', buildWedding: createWeddingBuilder, steps: PAYMENTS },
  { name: 'payments-list', steps: PAYMENTS },
  { name: 'payments-form-errors', steps: [...PAYMENTS, 'Record payment', 'Save payment'] },
  {
    name: 'payments-form',
    buildWedding: () =>
      buildWeddingWith('expense', { description: 'Tasting dinner', vendor: 'Annapurna Caterers' }),
    steps: [...payVendor('Annapurna Caterers'), enterAmount('350000')],
    height: 1300,
  },
  {
    name: 'payments-duplicate',
    steps: [
      ...PAYMENTS,
      'Record payment',
      'Vendor: Choose',
      selectRadio('Drishti'),
      enterAmount('50000'),
      'This is an advance',
      'Save payment',
    ],
  },
  {
    name: 'payments-duplicate-alert',
    buildWedding: buildWeddingWithDuplicate,
    steps: [{ scrollTo: 'Reverse one' }],
  },
  {
    name: 'payments-duplicate-choice',
    buildWedding: buildWeddingWithDuplicate,
    steps: ['Reverse one'],
  },
  { name: 'payments-detail', steps: OPEN_STUDIO_PAYMENT },
  { name: 'payments-detail-correction', steps: [...PAYMENTS, 'Correction: Raja Band'] },
  { name: 'payments-correction', steps: [...OPEN_STUDIO_PAYMENT, 'Correct entry', 'Wrong amount'] },
  {
    name: 'payments-correction-offer',
    steps: [...OPEN_STUDIO_PAYMENT, 'Correct entry', 'Wrong amount', 'Reverse entry'],
  },
  {
    name: 'payments-refund-form',
    steps: [
      ...OPEN_STUDIO_PAYMENT,
      'Record refund',
      { label: 'Amount returned', text: '15000' },
      'Order reduced',
    ],
  },
  { name: 'payments-refund-list', steps: [...PAYMENTS, ...filterByVendor('Hotel')] },
  {
    name: 'payments-refund-detail',
    steps: [...PAYMENTS, ...filterByVendor('Hotel'), 'Partly refunded'],
  },

  { name: 'cash-empty', buildWedding: createWeddingBuilder, steps: CASH },
  { name: 'cash-list', steps: CASH },
  {
    name: 'cash-below-zero',
    buildWedding: () =>
      buildWeddingWith('payment', {
        vendor: 'Rajmahal Lawns',
        mode: 'cash',
        amount_paise: 1_50_000_00,
      }),
    steps: CASH,
  },
  { name: 'cash-form-withdrawal', steps: [...CASH, 'Withdraw', enterAmount('30000')] },
  { name: 'cash-form-spend', steps: [...CASH, 'Spend', enterAmount('150000')], height: 950 },
  { name: 'cash-detail', steps: [...CASH, 'Tempo for guests'] },
  { name: 'cash-correction', steps: [...CASH, 'Tempo for guests', 'Correct entry'] },
];
