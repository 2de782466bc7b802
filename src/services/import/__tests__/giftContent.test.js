// Telling cash from gold and items in a gift list.

import { listWarningCodes, previewFile } from './support/importing';

function previewGifts(headers, ...rows) {
  const lines = [`Name,${headers}`, ...rows.map((cells, index) => `Guest ${index},${cells}`)];
  return previewFile('gift', lines.join('\n'));
}

test.each([
  ['Gift,Value', 'Cash,5100', 'cash', 5100_00, ''],
  ['Type,Value', 'Cash,5100', 'cash', 5100_00, ''],
  ['Gift,Value', 'Silver plate,3000', 'item', 3000_00, 'Silver plate'],
  ['Type,Amount', 'Silver,15000', 'item', 15_000_00, 'Silver'],
  ['Type,Gift,Amount', 'Jewellery,Anklets,9000', 'item', 9000_00, 'Jewellery · Anklets'],
  ['Type,Gift', 'Gold,Rs 50000', 'gold', 50_000_00, 'Gold'],
  ['Amount,Status', '5100,Not deposited', 'cash', 5100_00, ''],
  ['Gift', 'Cash 21000', 'cash', 21_000_00, ''],
  ['Gift', '"Rs 11,000 cash"', 'cash', 11_000_00, ''],
  ['Gift', 'Cash - 501/-', 'cash', 501_00, ''],
  ['Gift', '5100 (by cheque)', 'cash', 5100_00, ''],
  ['Gift', 'लिफ़ाफ़ा ११००', 'cash', 1100_00, ''],
  ['Gift', '5100 + saree', 'cash', 5100_00, 'saree'],
  ['Amount', 'Cash 21000', 'cash', 21_000_00, ''],
  ['Shagun,Gift', '5100,Saree', 'cash', 5100_00, 'Saree'],
  ['Gift', '"Gold chain, 22k"', 'gold', null, 'Gold chain, 22k'],
  ['Gift', 'Silver coin 100 g', 'item', null, 'Silver coin 100 g'],
  ['Gift', 'Sofa 3+2', 'item', null, 'Sofa 3+2'],
  ['Type,Amount', 'Family,5100', 'cash', 5100_00, 'Family'],
  ['Details,Amount', 'From Jaipur,5100', 'cash', 5100_00, 'From Jaipur'],
  ['Gift', 'Cup and saucer', 'item', null, 'Cup and saucer'],
])(
  '%p of %p is ticked as %s of %p paise',
  async (headers, cells, type, amountPaise, description) => {
    const { entries } = await previewGifts(headers, cells);

    expect(entries).toMatchObject([{ type, amountPaise, description }]);
  },
);

test('where cash rows say "Cash", the amount of any other gift is its worth', async () => {
  const { entries } = await previewGifts(
    'Gift,Amount',
    'Cash,5100',
    'Gold chain,120000',
    'Mixer,3000',
  );

  expect(entries.map(({ type }) => type)).toEqual(['cash', 'gold', 'item']);
});

test.each([
  ['Gift,Amount', 'Gold chain,120000', 'amountAsWorth'],
  ['Gift,Amount', 'Mixer,3000', 'amountAsCash'],
  ['Type,Amount', 'Cash + Gold,51000', 'amountAsCash'],
  ['Gift', '2 envelopes of 501', 'unreadCash'],
  ['Gift', 'Saree 5100', 'unreadCash'],
  ['Type,Amount,Gift', 'Gold,50000,Chain + cash 2100', 'unreadCash'],
  ['Type,Gift', 'Silver,Plate + 1100', 'amountAsWorth'],
  ['Amount,Status', '5100,Bounced', 'status'],
  ['Amount,Status', '5100,Not received', 'status'],
  ['Amount,Status', '5100,Promised', 'status'],
])('%p of %p starts unticked as %s', async (headers, cells, expectedCode) => {
  expect(listWarningCodes(await previewGifts(headers, cells))).toEqual([expectedCode]);
});

test.each([
  ['a remark under Details', 'Details,Amount', ['From Jaipur,5100', 'Cash,1100']],
  ['a gift where some cash has no label', 'Gift,Amount', ['Sweets,5100', 'Cash,1100', ',501']],
])('beside a "Cash" row, %s starts unticked', async (_, headers, rows) => {
  const preview = await previewGifts(headers, ...rows);

  expect(preview.rows[0].warning).toEqual({ code: 'amountAsCash' });
});

test('"Cash" with no amount is skipped', async () => {
  expect((await previewGifts('Gift', 'Cash')).skipCodes).toEqual(['noAmount']);
});
