import range from 'lodash/range';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { writeHtml } from '../pdf/reportHtml';
import { buildReport, buildVendorStatement } from '../reportCatalog';
import { writeCsv, writeWorkbook } from '../spreadsheetExport';
import { writeText } from '../textExport';

let builder;

beforeEach(() => {
  builder = createWeddingBuilder({ time: '2027-01-08T10:00:00.000Z' });
});

function buildLedger() {
  return buildReport(builder.records, 'ledger', { range: null, today: builder.today });
}

function getColumn([header, ...rows], label) {
  return rows.map((row) => row[header.indexOf(label)]);
}

async function readWorkbookColumn(label) {
  const [{ data }] = await readExcelFile(Buffer.from(writeWorkbook(buildLedger())));
  return getColumn(data, label);
}

function readWorkbookPart(path) {
  return strFromU8(unzipSync(writeWorkbook(buildLedger()))[path]);
}

function readCsvColumn(label) {
  return getColumn(Papa.parse(Buffer.from(writeCsv(buildLedger())).toString()).data, label);
}

describe('a workbook', () => {
  test.each(['=1+1', 'शर्मा हलवाई', 'A & <B> 🎉', '007'])(
    'keeps the vendor name %s as text',
    async (name) => {
      builder.createRecord('vendor', { name });
      builder.createRecord('payment');

      expect((await readWorkbookColumn('Vendor'))[0]).toBe(name);
    },
  );

  test('holds a reversal as a negative number', async () => {
    builder.reverseEntry(builder.createRecord('payment', { amount_paise: 500_00 }));

    expect(await readWorkbookColumn('Amount')).toEqual([500, -500, null, 0]);
  });

  test('holds a date as a date cell of the same day', async () => {
    builder.createRecord('expense', { date: '2026-08-01' });

    expect((await readWorkbookColumn('Date'))[0]).toEqual(new Date('2026-08-01T00:00:00Z'));
  });

  test('groups an amount in lakhs', () => {
    builder.createRecord('expense', { amount_paise: 1_50_000_00 });

    expect(readWorkbookPart('xl/styles.xml')).toContain('₹&quot;##\\,##\\,##0.00');
  });

  test('sets the width of every column', () => {
    const widths = readWorkbookPart('xl/worksheets/sheet1.xml').match(/<col [^>]*width=/g);

    expect(widths).toHaveLength(buildLedger().tables[0].columns.length);
  });
});

describe('a CSV file', () => {
  test('starts with a byte order mark', () => {
    expect([...writeCsv(buildLedger()).slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test.each(['=1+1', '@SUM(A1)', '=1+1\nsecond line'])('escapes the formula %j', (description) => {
    builder.createRecord('expense', { description });

    expect(readCsvColumn('Description')[0]).toBe(`'${description}`);
  });

  test('leaves a negative amount unescaped', () => {
    builder.reverseEntry(builder.createRecord('payment', { amount_paise: 500_00 }));

    expect(readCsvColumn('Amount')[1]).toBe('-500');
  });
});

describe('a PDF document', () => {
  test("escapes users' text", () => {
    const markup = '</title><b>Tent & "Co"</b>';
    builder.updateRecord(builder.records.getWorkspace(), { name: markup });
    builder.createRecord('vendor', { name: markup });
    builder.createRecord('payment', { note: `${markup}!` });
    const html = writeHtml(buildLedger());

    expect(html).toContain('&lt;b&gt;Tent &amp; &quot;Co&quot;');
    expect(html).not.toContain('<b>Tent');
  });

  test('refers to no external resource', () => {
    expect(writeHtml(buildLedger())).not.toMatch(/https?:|url\(|@import|src=|href=|<script/);
  });

  test('marks a reversed entry', () => {
    builder.reverseEntry(builder.createRecord('payment'));

    expect(writeHtml(buildLedger())).toMatch(/<tr class="reversed">.*>Reversed</);
  });

  describe('of several pages', () => {
    const descriptions = range(100).map((index) => `Box #${index}`);

    beforeEach(() => {
      for (const description of descriptions) builder.createRecord('expense', { description });
    });

    test('repeats the column headers on each page', () => {
      const pages = writeHtml(buildLedger()).split('<section>').slice(1);

      expect(pages.length).toBeGreaterThan(3);
      for (const page of pages) expect(page).toContain('>Description</th>');
    });

    test('prints every row once, in order', () => {
      expect(writeHtml(buildLedger()).match(/Box #\d+/g)).toEqual(descriptions);
    });
  });
});

describe('a vendor statement', () => {
  let vendor;
  const writeStatement = () =>
    writeText(buildVendorStatement(builder.records, vendor, builder.today));

  beforeEach(() => {
    vendor = builder.createRecord('vendor', { contract_amount_paise: 2_00_000_00 });
  });

  test('states the contract, the balance and each payment with its reference', () => {
    builder.createRecord('payment', {
      amount_paise: 50_000_00,
      reference: 'UTR 4471',
      is_advance: true,
    });

    expect(writeStatement().split('\n\n')).toEqual([
      'Vendor statement: Sharma Caterers\nMeera & Arjun\nAs of 8 Jan 2027',
      'Balance to pay: ₹1,50,000\nContract: ₹2,00,000\nPaid: ₹50,000',
      'Payments\n• ₹50,000 – UPI (Advance)\n  8 Jan 2027 · UTR 4471',
    ]);
  });

  test('omits a payment that was reversed', () => {
    builder.reverseEntry(builder.createRecord('payment'));

    expect(writeStatement()).toContain('Payments\nNo entries');
  });

  test('shows a refund as the returned amount', () => {
    builder.refundPayment(builder.createRecord('payment'), {
      amount_paise: 3_000_00,
      mode: 'cash',
    });

    expect(writeStatement().match(/•.*/g)).toEqual([
      '• ₹10,000 – UPI (Refunded)',
      '• −₹3,000 – Cash (Refund)',
    ]);
  });

  test("holds none of the family's notes or reasons", () => {
    const payment = builder.createRecord('payment', { note: 'Private note' });
    builder.refundPayment(payment, { amount_paise: 3_000_00, reason: 'Private reason' });

    expect(writeStatement()).not.toContain('Private');
  });

  test('states an amount paid above the contract', () => {
    builder.createRecord('payment', { amount_paise: 2_10_000_00 });

    expect(writeStatement()).toContain('Paid in excess: ₹10,000');
  });
});
