// Gallery scenes of the gold register, the shopping lists and the gift book.

import { createWeddingBuilder } from '../../weddingBuilder';

const GOLD = ['More', 'Gold'];
const GOLD_FORM = [
  ...GOLD,
  'Add gold purchase',
  { label: 'Item', text: 'Mangalsutra' },
  { label: 'Weight in grams', text: '10.5' },
  { label: 'Rate per gram', text: '6500' },
  { label: 'Making charges', text: '5000' },
];
const SHOPPING = ['More', 'Shopping'];
const TROUSSEAU = [...SHOPPING, 'Trousseau'];
const GIFTS = ['More', 'Gift book'];

function enterGuest(name) {
  return [...GIFTS, 'Add gift', 'Event:', 'Reception', { label: 'Guest', text: name }];
}

function buildWeddingWithEmptyList() {
  const builder = createWeddingBuilder();
  builder.createRecord('shopping_list');
  return builder;
}

export default [
  { name: 'gold-empty', buildWedding: createWeddingBuilder, steps: GOLD },
  { name: 'gold-list', steps: GOLD },
  { name: 'gold-form', steps: GOLD_FORM },
  {
    name: 'gold-form-exchange',
    steps: [
      ...GOLD_FORM,
      'Jeweller:',
      'Kanak Jewellers',
      'GST 3%',
      'Old gold given',
      { label: 'Value of old gold', text: '20000' },
    ],
    height: 1300,
  },
  { name: 'gold-form-covered', steps: [...GOLD, 'Mangalsutra', 'Edit'], height: 1300 },
  { name: 'gold-form-errors', steps: [...GOLD, 'Add gold purchase', 'Save purchase'] },
  { name: 'gold-detail', steps: [...GOLD, 'Bangles'], height: 1300 },
  { name: 'gold-trash', steps: [...GOLD, 'Bangles', 'Move to trash'] },

  { name: 'shopping-empty', buildWedding: createWeddingBuilder, steps: SHOPPING },
  { name: 'shopping-lists', steps: SHOPPING },
  { name: 'shopping-list-form-errors', steps: [...SHOPPING, 'Add list', 'Save list'] },
  { name: 'shopping-list-empty', buildWedding: buildWeddingWithEmptyList, steps: TROUSSEAU },
  { name: 'shopping-list-detail', steps: TROUSSEAU },
  { name: 'shopping-item-form', steps: [...TROUSSEAU, 'Add item'] },
  {
    name: 'shopping-item-detail',
    steps: [...TROUSSEAU, { role: 'button', name: 'Kanjivaram saree' }],
  },
  { name: 'shopping-tick', steps: [...TROUSSEAU, { role: 'checkbox', name: 'Chooda set' }] },
  {
    name: 'shopping-untick',
    steps: [...TROUSSEAU, { role: 'checkbox', name: 'Kanjivaram saree' }],
  },

  { name: 'gifts-empty', buildWedding: createWeddingBuilder, steps: GIFTS },
  { name: 'gifts-list', steps: GIFTS },
  { name: 'gifts-no-match', steps: [...GIFTS, { label: /^Search \d+ gifts/, text: 'zzz' }] },
  {
    name: 'gifts-queue',
    steps: [
      ...enterGuest('Mohan Lal'),
      { label: 'Relation', text: 'Mama' },
      { role: 'radio', name: '₹5,100' },
    ],
  },
  {
    name: 'gifts-queue-notices',
    steps: [...enterGuest('Imran Qureshi'), { label: 'Amount', text: '2L' }],
  },
  {
    name: 'gifts-queue-errors',
    steps: [...GIFTS, 'Add gift', { role: 'tab', name: 'Gold' }, 'Save and next'],
  },
  { name: 'gifts-detail', steps: [...GIFTS, 'Kavita Joshi'] },
  { name: 'gifts-edit', steps: [...GIFTS, 'Kavita Joshi', 'Edit'] },
];
