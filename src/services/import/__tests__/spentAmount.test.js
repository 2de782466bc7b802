// The part of an expense row that counts as spent.

import { listTickedPaise, listWarningCodes, previewFile } from './support/importing';

function previewLines(...lines) {
  return previewFile('expense', lines.join('\n'));
}

describe('direction', () => {
  test.each([
    ['Type', 'Expense', 'Income'],
    ['Type', 'Advance', 'Income'],
    ['Paid/Received', 'Paid', 'Received'],
    ['In/Out', 'Out', 'In'],
    ['प्रकार', 'खर्च', 'आय'],
    ['Payment type', 'Debit', 'Credit'],
    ['Category', 'Music', 'Income'],
  ])('under %p, %p is spent and %p is not', async (header, spent, received) => {
    const preview = await previewLines(
      `Item,${header},Amount`,
      `Dhol,${spent},900`,
      `Mama,${received},5000`,
    );

    expect(listTickedPaise(preview)).toEqual([900_00]);
  });

  test.each([
    ['Delivery', 'Received', 'Received'],
    ['Trip', 'Return', 'Return'],
    ['Type', 'Deposit', 'Payment'],
  ])('under %p, %p and %p are both spent', async (header, firstCell, secondCell) => {
    const preview = await previewLines(
      `Item,${header},Amount`,
      `Hall,${firstCell},900`,
      `Bus,${secondCell},500`,
    );

    expect(listTickedPaise(preview)).toEqual([900_00, 500_00]);
  });

  test('a Deposit beside a Withdrawal is not spent', async () => {
    const preview = await previewLines(
      'Item,Type,Amount',
      'Dhol,Withdrawal,900',
      'Salary,Deposit,5000',
    );

    expect(listTickedPaise(preview)).toEqual([900_00]);
  });

  test('an Expense or Income column leaves the default mode as it is', async () => {
    const { entries } = await previewLines('Item,Type,Amount', 'Dhol,Expense,900');

    expect(entries[0].mode).toBe('upi');
  });

  test('a row of the type Refund is taken off its expense', async () => {
    const preview = await previewLines('Item,Type,Amount', 'Tent,Expense,900', 'Tent,Refund,200');

    expect(listTickedPaise(preview)).toEqual([700_00]);
  });

  test.each([
    ['Payment mode', 'Cash', 'cash'],
    ['Payment mode', 'Credit', 'card'],
    ['Type', 'Cash', 'cash'],
  ])('under %p, Credit and Debit beside %p are cards', async (header, cell, mode) => {
    const { entries } = await previewLines(
      `Item,${header},Amount`,
      'Tent,Credit,900',
      'Dhol,Debit,500',
      `Tea,${cell},80`,
    );

    expect(entries.map((entry) => entry.mode)).toEqual(['card', 'card', mode]);
  });
});

describe('totals and payments', () => {
  test.each([
    ['Total,Paid,Pending', '5000,1000,4000'],
    ['Amount,Paid', '5000,1000'],
    ['Total,Advance', '5000,1000'],
    ['Total,Advance,Balance', '5000,1000,4000'],
    ['Total,Balance', '5000,4000'],
    ['Amount,Pending', '5000,4000'],
    ['Amount,Pending', '1000,4000'],
    ['Amount,Balance', '1000,400'],
    ['Total,Remaining', '1000,99000'],
    ['Total,Paid,Status', '5000,1000,Pending'],
    ['Total,Paid,Status', '1000,,Paid'],
    ['Amount,Paid', '1000,Yes'],
    ['Amount,Paid', '1000,1'],
    ['Total,Advance,Status', '5000,1000,Advance paid'],
    ['Total,Advance,Total paid', '5000,400,1000'],
    ['Total,1st payment,2nd payment', '1000,400,600'],
    ['Total,Advance,Paid', '1000,400,1000'],
    ['Total,Advance,Paid,Balance', '5000,400,1000,4000'],
    ['कुल,एडवांस,कुल भुगतान', '5000,400,1000'],
    ['Amount,Installment', '1000,2'],
    ['Amount paid,Status', '1000,Advance paid'],
    ['Total,Paid,Payment ID', '5000,1000,77812'],
    ['कुल,चुकाया,बाकी', '5000,1000,4000'],
  ])('%p of %p is ₹1,000 spent', async (headers, cells) => {
    const preview = await previewLines(`Item,${headers}`, `Hall,${cells}`);

    expect(listTickedPaise(preview)).toEqual([1000_00]);
  });

  test.each([
    ['Total,Pending', '5000,5000'],
    ['Total,Paid', '5000,0'],
    ['Total,Paid,Balance', '5000,,5000'],
  ])('%p of %p is skipped as unpaid', async (headers, cells) => {
    const { skipCodes } = await previewLines(`Item,${headers}`, `Hall,${cells}`);

    expect(skipCodes).toEqual(['unpaid']);
  });

  test.each([
    ['Amount,Paid', '5000,'],
    ['Amount,Advance', '5000,0'],
    ['Amount,Advance,Status', '5000,1000,Paid'],
  ])('%p of %p starts unticked as the whole bill', async (headers, cells) => {
    const { rows } = await previewLines(`Item,${headers}`, `Hall,${cells}`);

    expect(rows).toMatchObject([
      { entry: { amountPaise: 5000_00 }, warning: { code: 'wholeBill' } },
    ]);
  });

  test.each([
    ['Total,Advance,Final payment', '5000,2000,3000'],
    ['Total,Advance paid,Balance paid', '5000,2000,3000'],
    ['Total,1st payment,2nd payment', '5000,1000,2000'],
    ['कुल,एडवांस,अंतिम भुगतान', '5000,2000,3000'],
  ])('%p of %p starts unticked for the ₹3,000 that is not read', async (headers, cells) => {
    const { rows } = await previewLines(`Item,${headers}`, `Hall,${cells}`);

    expect(rows[0].warning).toMatchObject({ code: 'otherPayment', paise: 3000_00 });
  });

  test('a balance that another column marks as paid starts unticked', async () => {
    const preview = await previewLines(
      'Item,Total,Advance,Balance,Balance paid',
      'Hall,5000,2000,3000,3000',
    );

    expect(listWarningCodes(preview)).toEqual(['otherPayment']);
  });

  test('one unpaid part above its Total does not change how other rows are read', async () => {
    const preview = await previewLines('Item,Total,Pending', 'Tent,5000,2000', 'Band,400,4000');

    expect(listTickedPaise(preview)).toEqual([3000_00]);
  });

  test('reading Amount as already paid is stated in a notice', async () => {
    const { notices } = await previewLines('Item,Amount,Pending', 'Band,400,4000');

    expect(notices).toContainEqual({ code: 'pendingAdditional', header: 'Pending' });
  });
});

describe('status', () => {
  const HEADER = 'Date,Item,Amount,Status';

  test.each(['Failed', 'DECLINED', 'Cancelled', 'Pending', 'Unpaid', 'Not paid', 'रद्द', 'बाकी'])(
    'a row marked %p is skipped with that word',
    async (status) => {
      const { skippedRows } = await previewLines(HEADER, `20/01/27,Tent,900,${status}`);

      expect(skippedRows[0].skipReason).toEqual({ code: 'status', value: status });
    },
  );

  test.each([
    ['Paid', null],
    ['Success', null],
    ['Received', null],
    ['Delivery pending', null],
    ['Balance paid', null],
    ['Paid (not refundable)', null],
    ['Nothing pending', null],
    ['Processing', 'status'],
    ['Delivered but payment pending', 'status'],
    ['Paid after the first cheque bounced', 'status'],
    ['Partly paid', 'status'],
    ['Advance paid', 'status'],
    ['Not fully paid', 'status'],
    ['Cheque not cleared', 'status'],
    ['Cancelled before delivery', 'status'],
    ['Refunded', 'refundedStatus'],
  ])('a row marked %p has the warning %p', async (status, expectedCode) => {
    const preview = await previewLines(HEADER, `20/01/27,Tent,900,${status}`);

    expect(listWarningCodes(preview)).toEqual([expectedCode]);
  });

  test('Pending in a column that tracks delivery starts unticked', async () => {
    const preview = await previewLines(
      'Item,Amount,Status',
      'Cards,900,Delivered',
      'Lehenga,500,Pending',
    );

    expect(listWarningCodes(preview)).toEqual([null, 'status']);
  });

  test('a No under Paid is not spent', async () => {
    const preview = await previewLines('Item,Amount,Paid?', 'Tent,900,No', 'Dhol,500,Yes');

    expect(listTickedPaise(preview)).toEqual([500_00]);
  });

  test('a note that only says Pending starts unticked', async () => {
    const preview = await previewLines('Item,Amount,Remarks', 'Tent,900,Pending');

    expect(listWarningCodes(preview)).toEqual(['status']);
  });

  test("a failed payment's refund leaves the successful retry as it is", async () => {
    const preview = await previewLines(
      HEADER,
      '20/01/27,Tent,900,Failed',
      '20/01/27,Tent,900,Success',
      '21/01/27,Tent,-900,Success',
    );

    expect(listTickedPaise(preview)).toEqual([900_00]);
  });
});
