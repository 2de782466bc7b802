// Gallery scenes of people and settling up.

import { calculateSettlement } from '../../../src/domain/settlement';
import { buildSampleWedding } from '../../sampleWedding';
import { createWeddingBuilder } from '../../weddingBuilder';

const PEOPLE = ['Money', 'People'];
const PAPA = [...PEOPLE, 'Papa'];

function buildSettledWedding() {
  const builder = buildSampleWedding();
  for (const { payer, recipient, amountPaise } of calculateSettlement(builder.records).transfers) {
    const people = { payer_id: payer.id, recipient_id: recipient.id };
    builder.createRecord('reimbursement', { ...people, amount_paise: amountPaise });
  }
  return builder;
}

function buildWeddingWithoutShares() {
  const builder = createWeddingBuilder();
  const papa = builder.createRecord('person');
  builder.createRecord('payment', { payer_id: papa.id, amount_paise: 50_000_00 });
  builder.createRecord('expense');
  builder.createRecord('gift', { is_added_to_cash: true, amount_paise: 21_000_00 });
  builder.reverseEntry(builder.createRecord('reimbursement'));
  builder.trashRecord(papa);
  return builder;
}

export default [
  { name: 'people-empty', buildWedding: createWeddingBuilder, steps: PEOPLE },
  { name: 'people-list', steps: PEOPLE, height: 1200 },
  { name: 'people-settled', buildWedding: buildSettledWedding, steps: PEOPLE, height: 1200 },
  {
    name: 'people-no-shares',
    buildWedding: buildWeddingWithoutShares,
    steps: PEOPLE,
    height: 1200,
  },
  { name: 'people-detail', steps: PAPA, height: 1200 },
  { name: 'people-trashed', buildWedding: buildWeddingWithoutShares, steps: PAPA },
  {
    name: 'people-no-payer',
    buildWedding: buildWeddingWithoutShares,
    steps: [...PEOPLE, 'No payer named'],
  },
  { name: 'people-form', steps: [...PEOPLE, 'Add person', { label: 'Name', text: 'Papa' }] },
  { name: 'people-shares', steps: [...PEOPLE, 'Edit shares'] },
  {
    name: 'people-shares-errors',
    steps: [...PEOPLE, 'Edit shares', { label: 'Share of Papa', text: '33.3' }, 'Save shares'],
  },
  { name: 'people-repayment-form', steps: [...PEOPLE, 'Record:'] },
  { name: 'people-repayment-detail', steps: [...PEOPLE, '→'] },
  {
    name: 'people-repayment-reversal',
    buildWedding: buildWeddingWithoutShares,
    steps: [...PEOPLE, '→'],
  },
];
