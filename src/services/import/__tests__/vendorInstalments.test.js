// Vendors that a sheet lists once per instalment.

import times from 'lodash/times';
import { importFile, listWarningCodes, previewFile } from './support/importing';

function buildText(headers, rows) {
  return [`Vendor,${headers}`, ...rows.map((cells) => `Sur Band,${cells}`)].join('\n');
}

test.each([
  ['a repeated total', 'Total,Paid', ['900,200', '900,300']],
  ['a total in the first row', 'Total,Paid', ['900,200', ',300']],
  ['a running balance', 'Amount,Paid,Balance', ['900,200,700', '900,300,400']],
  ['different instalments', 'Amount,Paid', ['200,200', '700,300']],
  ['equal instalments with balances', 'Amount,Paid,Balance', ['450,450,0', '450,50,400']],
])('%s gives one ₹900 contract with ₹500 paid', async (_, headers, rows) => {
  const { entries } = await previewFile('vendor', buildText(headers, rows));

  expect(entries).toMatchObject([{ amountPaise: 900_00, advancePaise: 500_00 }]);
});

test('each payment keeps its date and payer, and only the first is an advance', async () => {
  const rows = ['900,200,14/01/27,Papa', '900,300,14/02/27,Nani'];

  const builder = await importFile('vendor', buildText('Total,Paid,Paid on,Paid by', rows));

  expect(builder.records.listAll('payment')).toMatchObject([
    { date: '2027-01-14', payer_id: builder.findByName('person', 'Papa').id, is_advance: true },
    { date: '2027-02-14', payer_id: builder.findByName('person', 'Nani').id, is_advance: false },
  ]);
});

test('each open instalment becomes a due', async () => {
  const text = buildText('Amount,Paid,Due date', ['200,50,14/04/27', '700,,14/05/27']);

  const { records } = await importFile('vendor', text);

  expect(records.listAll('due').map((due) => due.amount_paise)).toEqual([150_00, 700_00]);
});

test.each([
  ['two different totals', 'Total,Paid', ['900,200', '950,300']],
  ['one total for each event', 'Event,Total,Paid', ['Haldi,900,200', 'Baraat,900,300']],
  ['a repeated total and no payment', 'Total,Note', ['900,Haldi', '900,Baraat']],
  ['equal amounts that may be instalments', 'Amount,Paid', ['900,200', '900,300']],
])('a vendor with %s starts unticked', async (_, headers, rows) => {
  const preview = await previewFile('vendor', buildText(headers, rows));

  expect(listWarningCodes(preview)).toEqual(['uncertainContract']);
});

test.each([
  ['status', 'a pending instalment', 'Total,Paid,Status', ['900,200,Paid', '900,300,Pending']],
  ['status', 'an advance marked unpaid', 'Total,Advance,Status', ['900,200,Advance not paid']],
  ['uncertainPayments', 'two identical instalments', 'Total,Paid', ['900,200', ',200', ',200']],
  ['uncertainPayments', 'a cumulative paid column', 'Total,Total paid', ['900,200', '900,500']],
  ['unreadRow', 'an unreadable row', 'Total,Paid,Paid on', ['900,200,31/02/27', ',300,01/02/27']],
  ['otherPayment', 'a second payment column', 'Total,Advance,Final payment', ['900,200,700']],
  ['otherPayment', 'a paid balance', 'Total,Advance,Balance paid', ['900,200,700']],
])('%s unticks a vendor with %s', async (expectedCode, _, headers, rows) => {
  const preview = await previewFile('vendor', buildText(headers, rows));

  expect(listWarningCodes(preview)).toEqual([expectedCode]);
});

test.each([
  ['a pending balance', 'Total,Advance,Status', ['900,500,Pending']],
  [
    'a pending running balance',
    'Total,Paid,Balance,Status',
    ['900,200,700,Pending', '900,300,400,Pending'],
  ],
  ['a paid advance', 'Total,Advance,Status', ['900,500,Advance paid']],
  ['a cumulative column beside its parts', 'Total,Advance,Total paid', ['900,200,500']],
  [
    'identical instalments that the balance confirms',
    'Total,Paid,Balance',
    ['900,100,400', ',200,', ',200,'],
  ],
])('a vendor with %s is ticked with ₹500 paid', async (_, headers, rows) => {
  const { entries } = await previewFile('vendor', buildText(headers, rows));

  expect(entries).toMatchObject([{ amountPaise: 900_00, advancePaise: 500_00 }]);
});

test('bookings for two events are summed even when the second equals a balance', async () => {
  const text = buildText('Event,Amount,Paid,Balance', ['Baraat,1000,500,500', 'Haldi,500,250,250']);

  expect((await previewFile('vendor', text)).entries).toMatchObject([{ amountPaise: 1500_00 }]);
});

test.each([
  ['oldest', ['900,400,500', '500,300,200', '200,200,0']],
  ['newest', ['200,200,0', '500,300,200', '900,400,500']],
])(
  'a balance that is carried forward, %s first, is not added to the contract',
  async (_, lines) => {
    const text = buildText('Amount,Paid,Balance', lines);

    const { rows } = await previewFile('vendor', text);

    expect(rows).toMatchObject([
      {
        entry: { amountPaise: 900_00, advancePaise: 900_00 },
        warning: { code: 'uncertainContract' },
      },
    ]);
  },
);

test('one name under two categories is two vendors', async () => {
  const text = buildText('Category,Total', ['Music,900', 'Decor,900']);

  expect((await previewFile('vendor', text)).entries).toHaveLength(2);
});

test.each([
  [2, '00000 00002'],
  [1, '+91 0000000001'],
])('one name is %i vendors when its second phone number is %p', async (expectedCount, phone) => {
  const text = buildText('Phone,Total,Paid', ['00000 00001,900,200', `${phone},900,300`]);

  expect((await previewFile('vendor', text)).entries).toHaveLength(expectedCount);
});

test('vendors with many instalments stay within the operation limits', async () => {
  const rows = times(400, (index) => `Stall ${index % 8},90000,${index + 1}`);

  const { records } = await importFile('vendor', ['Vendor,Total,Paid', ...rows].join('\n'));

  expect(records.listAll('payment')).toHaveLength(400);
});

test('a vendor with more rows than one operation holds is skipped', async () => {
  const rows = times(51, (index) => `9000,${index + 1}`);

  const { skipCodes } = await previewFile('vendor', buildText('Total,Paid', rows));

  expect(skipCodes[0]).toBe('tooManyInstalments');
});
