// Vendor lists and gift lists.

import { importFile, previewFile } from './support/importing';

describe('vendors', () => {
  test('a row gives a vendor, its advance and a due for the balance', async () => {
    const text = 'Name,Total,Advance,Due date\nSur Band,80k,15000,20 Apr';

    const { records } = await importFile('vendor', text);

    expect(records.listAll('vendor')).toMatchObject([{ contract_amount_paise: 80_000_00 }]);
    expect(records.listAll('payment')).toMatchObject([
      { amount_paise: 15_000_00, is_advance: true },
    ]);
    expect(records.listAll('due')).toMatchObject([
      { amount_paise: 65_000_00, due_date: '2027-04-20' },
    ]);
  });

  test('a missing contract is the advance plus the balance', async () => {
    const { entries } = await previewFile('vendor', 'Vendor,Advance,Balance\nSur Band,100,400');

    expect(entries).toMatchObject([{ amountPaise: 500_00 }]);
  });

  test('a balance that contradicts the other amounts starts unticked', async () => {
    const { rows } = await previewFile(
      'vendor',
      'Vendor,Contract,Advance,Balance\nSur,900,100,400',
    );

    expect(rows[0].warning).toEqual({ code: 'balanceMismatch', paise: 800_00 });
  });

  test.each([
    ['Advance %,Advance Amount', '25,225'],
    ['Paid percent,Advance given', '25,225'],
    ['Advance (25%)', '225'],
  ])('the advance under %p is the rupee amount', async (headers, cells) => {
    const { entries } = await previewFile('vendor', `Vendor,Total,${headers}\nSur,900,${cells}`);

    expect(entries).toMatchObject([{ advancePaise: 225_00 }]);
  });

  test('a cancelled vendor starts unticked', async () => {
    const { rows } = await previewFile('vendor', 'Vendor,Total,Status\nSur,900,Cancelled');

    expect(rows[0].warning).toEqual({ code: 'status', title: 'Cancelled' });
  });

  test('two phone numbers are kept as the contact note', async () => {
    const { records } = await importFile(
      'vendor',
      'Vendor,Mobile\nSur Band,0000011111 / 0000022222',
    );

    expect(records.listAll('vendor')).toMatchObject([
      { phone: null, contact_note: '0000011111 / 0000022222' },
    ]);
  });
});

describe('gifts', () => {
  test.each(['शगुन', 'Gift'])('one %p column can hold amounts, gold and items', async (header) => {
    const text = `नाम,${header}\nनानी,२१००\nमौसी,सोने की अँगूठी\nMr Rao,Dinner set`;

    const { records } = await importFile('gift', text);

    expect(records.listAll('gift')).toMatchObject([
      { guest: 'नानी', type: 'cash', amount_paise: 2100_00 },
      { guest: 'मौसी', type: 'gold', description: 'सोने की अँगूठी' },
      { guest: 'Mr Rao', type: 'item', description: 'Dinner set' },
    ]);
  });

  test('a row needs a guest, and a clear amount or a gift', async () => {
    const { skipCodes } = await previewFile('gift', 'Guest,Amount\n,501\nMr Rao,-\nNani,"21,00"');

    expect(skipCodes).toEqual(['noName', 'noGift', 'invalidAmount']);
  });
});
