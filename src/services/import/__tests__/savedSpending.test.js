// Rows whose money is already recorded, or is not spending.

import { buildCreateChange, buildOperation } from '../../../domain/operations';
import { createBuilder, importFile, listWarningCodes, previewFile } from './support/importing';

const date = '2027-01-20';

function previewDebits(builder, ...debits) {
  const lines = ['Date,Narration,Debit,Credit', ...debits.map((debit) => `20/01/27,${debit},`)];
  return previewFile('expense', lines.join('\n'), { builder });
}

function createPaymentGroup(builder, vendorNames) {
  const vendorIds = new Map(
    [...new Set(vendorNames)].map((name) => [name, builder.createRecord('vendor', { name }).id]),
  );
  const changes = vendorNames.map((name, index) =>
    buildCreateChange('payment', builder.createId(), {
      vendor_id: vendorIds.get(name),
      amount_paise: [1_00_000_00, 50_000_00][index],
      date,
      mode: 'bank',
    }),
  );
  builder.submitOperation(buildOperation(...changes));
}

describe('a payment split over two dues', () => {
  test.each([
    ['its total', ['NEFT,150000'], ['similar']],
    ['its parts', ['NEFT,100000', 'IMPS,50000'], ['similar', 'similar']],
    ['its total or its parts, not both', ['NEFT,150000', 'IMPS,50000'], ['similar', null]],
  ])('matches %s', async (_, debits, expectedCodes) => {
    const builder = createBuilder();
    createPaymentGroup(builder, ['Sur Band', 'Sur Band']);

    expect(listWarningCodes(await previewDebits(builder, ...debits))).toEqual(expectedCodes);
  });
});

test('payments to two vendors in one operation are not added up', async () => {
  const builder = createBuilder();
  createPaymentGroup(builder, ['Sur Band', 'Taal Band']);

  expect(listWarningCodes(await previewDebits(builder, 'NEFT,150000'))).toEqual([null]);
});

test('a debit matches a reimbursement', async () => {
  const builder = createBuilder();
  const [payer_id, recipient_id] = ['Papa', 'Nani'].map(
    (name) => builder.createRecord('person', { name }).id,
  );
  builder.createRecord('reimbursement', { payer_id, recipient_id, date, amount_paise: 900_00 });

  const { rows } = await previewDebits(builder, 'IMPS,900');

  expect(rows[0].warning).toEqual({ code: 'similar', title: 'Papa → Nani' });
});

describe('a saved withdrawal', () => {
  let builder;
  let withdrawal;

  beforeEach(() => {
    builder = createBuilder();
    withdrawal = builder.createRecord('cash_entry', {
      kind: 'withdrawal',
      date,
      amount_paise: 900_00,
    });
  });

  test('matches a debit with any narration', async () => {
    expect(listWarningCodes(await previewDebits(builder, 'CHQ 0041,900'))).toEqual(['similar']);
  });

  test('matches nothing once it is reversed', async () => {
    builder.reverseEntry(withdrawal);

    expect(listWarningCodes(await previewDebits(builder, 'CHQ 0041,900'))).toEqual([null]);
  });

  test('matches the ATM row before another debit of its amount', async () => {
    const preview = await previewDebits(builder, 'POS SILK,900', 'ATM WDL,900');

    expect(listWarningCodes(preview)).toEqual([null, 'similar']);
  });

  test('does not match the cash expense that it paid for', async () => {
    const text = 'Date,Item,Amount,Mode\n20/01/27,Dhol,900,Cash';

    expect(listWarningCodes(await previewFile('expense', text, { builder }))).toEqual([null]);
  });
});

test.each([
  ['ATM CASH WDL', 'withdrawal'],
  ['NWD-512345XXXXXX0000-S1AN0000-JAIPUR', 'withdrawal'],
  ['Cash withdrawal', 'withdrawal'],
  ['SELF - CHQ PAID - JAIPUR', 'withdrawal'],
  ['TO SELF', 'withdrawal'],
  ['नकद निकासी', 'withdrawal'],
  ['ATM WDL CHARGES', null],
  ['Self drive car', null],
  ['Skin treatment', null],
])('the unsaved debit %p has the warning %p', async (narration, expectedCode) => {
  const preview = await previewDebits(createBuilder(), `${narration},900`);

  expect(listWarningCodes(preview)).toEqual([expectedCode]);
});

test.each([
  ['ATM', 'withdrawal'],
  ['Cash from ATM', 'withdrawal'],
  ['Self cheque', 'withdrawal'],
  ['Tea near ATM', null],
  ['ATM Caterers', null],
  ['Gift to self', null],
])('outside a statement, %p has the warning %p', async (description, expectedCode) => {
  const preview = await previewFile('expense', `Item,Amount\n${description},900`);

  expect(listWarningCodes(preview)).toEqual([expectedCode]);
});

describe('importing a file again with a refund row added', () => {
  const TEXT = 'Date,Item,Amount\n14/01/27,Tent,1000\n15/01/27,Tea,80\n15/01/27,Dhol,500';

  async function previewUpdate(savedText, addedLine) {
    const builder = await importFile('expense', savedText);
    return previewFile('expense', `${savedText}\n${addedLine}`, { builder });
  }

  test('names the amount that is saved', async () => {
    const { rows } = await previewUpdate(TEXT, '20/01/27,Tent,-200');

    expect(rows[0].warning).toEqual({ code: 'savedBeforeRefund', paise: 1000_00 });
  });

  test('finds a row that was saved after an earlier refund', async () => {
    const { rows } = await previewUpdate(`${TEXT}\n20/01/27,Tent,-200`, '21/01/27,Tent,-100');

    expect(rows[0].warning).toEqual({ code: 'savedBeforeRefund', paise: 800_00 });
  });

  test('says that a fully refunded row is still saved', async () => {
    const { skipCodes } = await previewUpdate(TEXT, '20/01/27,Tent,-1000');

    expect(skipCodes).toEqual(['savedBeforeReversal', 'refund']);
  });
});
