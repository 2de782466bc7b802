// Matching and ordering of search results.

import * as fc from 'fast-check';
import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { buildSearchIndex } from '../searchIndex';
import { searchRecords } from '../searchRecords';

async function findIds(builder, query, entity) {
  const groups = searchRecords(await buildSearchIndex(builder.records), query);
  return groups.find((group) => group.entity === entity)?.records.map(({ id }) => id) ?? [];
}

test.each([
  ['vendor', { phone: '00000 12345' }, '0000012345'],
  ['person', { name: 'Tauji' }, 'TAU'],
  ['event', { venue: 'Café Lawns' }, 'cafe'],
  ['category', { name: 'Fireworks' }, 'works'],
  ['expense', { amount_paise: 1_50_000_00 }, '1.5 lakh'],
  ['expense', { amount_paise: 7250_50 }, '₹७,२५०.५०'],
  ['payment', { reference: 'CHQ 004512' }, '4512'],
  ['due', { label: 'Final instalment' }, 'instalment final'],
  ['gift', { relation: 'Neighbour' }, 'neigh'],
  ['gold_purchase', { purity: '22K' }, '22k'],
  ['cash_entry', { note: 'ATM near the temple' }, 'temple'],
  ['reimbursement', { note: 'For the tickets' }, 'tickets'],
  ['task', { note: 'Ask about parking' }, 'parking'],
  ['shopping_list', { name: 'Chandni Chowk' }, 'chowk'],
  ['shopping_item', { est_paise: 1234_00 }, '1,234'],
  ['attachment', { name: 'Hall contract.pdf' }, 'hall'],
])('a record of entity %s with %j is found by %p', async (entity, values, query) => {
  const builder = createWeddingBuilder();
  const { id } = builder.createRecord(entity, values);

  expect(await findIds(builder, query, entity)).toEqual([id]);
});

test.each([
  ['Sharma', 'शर्मा'],
  ['Laxmi', 'लक्ष्मी'],
  ['Aggarwal', 'अग्रवाल'],
  ['Chowdhury', 'चौधरी'],
  ['Singh', 'सिंह'],
  ['Sanjay', 'संजय'],
  ['Pooja', 'पूजा'],
  ['Gupta', 'गुप्ता'],
  ['Verma', 'वर्मा'],
  ['Krishna', 'कृष्ण'],
  ['Mummy', 'मम्मी'],
  ['Mehendi', 'मेहंदी'],
  ['Lehenga', 'लहँगा'],
  ['Saree', 'साड़ी'],
  ['Phoolwala', 'फूलवाला'],
  ['Chachaji', 'चाचाजी'],
  ['Band', 'बैंड'],
])('%s and %s find each other, with the typed spelling first', async (latin, devanagari) => {
  const builder = createWeddingBuilder();
  const ids = [latin, devanagari].map((guest) => builder.createRecord('gift', { guest }).id);
  builder.createRecord('gift', { guest: 'Suresh जोशी' });

  expect(await findIds(builder, latin, 'gift')).toEqual(ids);
  expect(await findIds(builder, devanagari, 'gift')).toEqual(ids.toReversed());
});

test('an exact amount comes before the amounts that start with it', async () => {
  const builder = createWeddingBuilder();
  const [exact, longer] = [500_00, 5000_00, 1500_00].map((amount_paise) =>
    builder.createRecord('expense', { amount_paise }),
  );

  expect(await findIds(builder, '500', 'expense')).toEqual([exact.id, longer.id]);
});

test("a payment is found by its vendor's current name", async () => {
  const builder = createWeddingBuilder();
  const vendor = builder.createRecord('vendor', { name: 'Sur Band' });
  const payment = builder.createRecord('payment', { vendor_id: vendor.id });
  await buildSearchIndex(builder.records);

  builder.updateRecord(vendor, { name: 'Taal Band' });

  expect(await findIds(builder, 'taal', 'payment')).toEqual([payment.id]);
});

test('a trashed record is not found', async () => {
  const builder = createWeddingBuilder();
  builder.trashRecord(builder.createRecord('task', { title: 'Book the mare' }));

  expect(await findIds(builder, 'mare', 'task')).toEqual([]);
});

test('any text finds the record that holds it', async () => {
  const builder = createWeddingBuilder();
  const titles = fc.string({ unit: 'grapheme', maxLength: 12 }).map((text) => `x${text}`);
  const property = fc.asyncProperty(titles, async (title) => {
    const { id } = builder.createRecord('task', { title });
    expect(await findIds(builder, title, 'task')).toContain(id);
  });
  await fc.assert(property, { seed: 7, numRuns: 200 });
});
