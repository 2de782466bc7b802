// Reading files into sheets, and refusing the ones that cannot be read.

import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { toPickedFile } from '../../../../dev/fakes/pickedFile';
import { buildExpenseRows, buildWorkbookFile } from '../../../../dev/sampleSpreadsheets';
import {
  ImportFileError,
  MAX_FILE_BYTES,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from '../importLimits';
import { readSpreadsheet } from '../readSpreadsheet';

// The phone bundles this build of fflate. Like Hermes, Node has no global Worker for it to start.
jest.mock('fflate', () => jest.requireActual('fflate/browser'));

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const COMPOUND_FILE_HEADER = Buffer.from('d0cf11e0a1b11ae1', 'hex');

async function readRows(bytes, encoding) {
  const file = toPickedFile({ name: 'Book.xls', bytes: new Uint8Array(bytes) });
  return (await readSpreadsheet(file, encoding))[0].rows;
}

function buildWorkbook(rows = [['Amount']]) {
  return buildWorkbookFile({ Sheet1: rows }).bytes;
}

function editPart(bytes, path, pattern, replacement) {
  const parts = unzipSync(bytes);
  return zipSync({
    ...parts,
    [path]: strToU8(strFromU8(parts[path]).replace(pattern, replacement)),
  });
}

function buildWorkbookWithRow(rowXml) {
  return editPart(buildWorkbook(), SHEET_PATH, '</sheetData>', `${rowXml}</sheetData>`);
}

// The uncompressed size is 22 bytes before the name in an entry's central directory header.
function declareSheetSize(sizeBytes) {
  const bytes = Buffer.from(buildWorkbook());
  bytes.writeUInt32LE(sizeBytes, bytes.lastIndexOf(SHEET_PATH) - 22);
  return bytes;
}

describe('CSV', () => {
  const EXPECTED_ROWS = [
    ['Item', 'Amount'],
    ['Décor', '1,500'],
  ];

  test.each([
    ['a byte order mark', Buffer.from('\ufeffItem,Amount\r\nDécor,"1,500"\r\n')],
    ['UTF-16LE', Buffer.from('\ufeffItem\tAmount\r\nDécor\t1,500', 'utf16le')],
    ['UTF-16BE', Buffer.from('\ufeffItem\tAmount\nDécor\t1,500', 'utf16le').swap16()],
    ['a sep= line', Buffer.from('sep=;\nItem;Amount\nDécor;1,500')],
    ['pipes and carriage returns', Buffer.from('Item | Amount\rDécor | 1,500\r')],
    ['text guards', Buffer.from('Item;Amount\n="Décor";\'1,500')],
    ['trailing empty rows', Buffer.from(`Item;Amount\nDécor;1,500${'\n;'.repeat(30_000)}`)],
  ])('a file with %s reads like a clean one', async (_, bytes) => {
    expect(await readRows(bytes)).toEqual(EXPECTED_ROWS);
  });

  test('Windows-1252 text is read when that encoding is chosen', async () => {
    const bytes = Buffer.from('Item;Amount\nDécor;1,500', 'latin1');

    expect(await readRows(bytes, 'windows-1252')).toEqual(EXPECTED_ROWS);
  });

  test('a header and 20,000 rows are within the limit', async () => {
    const rows = await readRows(Buffer.from(`Amount${'\n1'.repeat(MAX_ROW_COUNT)}`));

    expect(rows).toHaveLength(MAX_ROW_COUNT + 1);
  });
});

describe('.xlsx', () => {
  test('a date cell gives its calendar date, and a formula its result', async () => {
    const cells = [
      { t: 'n', v: 46422.9999999999, z: 'm/d/yy' },
      { t: 'n', v: 1500, f: '3*500' },
    ];

    expect(await readRows(buildWorkbook([cells]))).toEqual([['2027-02-05', 1500]]);
  });

  test("LibreOffice's 1904 date system gives the right year", async () => {
    const workbook = buildWorkbook([[{ t: 'n', v: 46423 - 1462, z: 'm/d/yy' }]]);
    const bytes = editPart(workbook, 'xl/workbook.xml', '<workbookPr', '$& date1904="true"');

    expect(await readRows(bytes)).toEqual([['2027-02-05']]);
  });

  test('a failed or uncalculated formula is not taken for an empty cell', async () => {
    const cellsXml = '<c r="A2" t="e"><f>1/0</f><v>#DIV/0!</v></c><c r="B2"><f>2*3</f><v></v></c>';

    const rows = await readRows(buildWorkbookWithRow(`<row r="2">${cellsXml}</row>`));

    expect(rows[1]).toEqual(['#DIV/0!', '=2*3']);
  });

  test('a large sheet is read without a Worker', async () => {
    const rows = buildExpenseRows(4000);

    expect(await readRows(buildWorkbook(rows))).toEqual(rows);
  });

  test('formatting on distant empty cells is within the limits', async () => {
    const bytes = buildWorkbookWithRow('<row r="60000"><c r="XFD60000" s="0"/></row>');

    expect(await readRows(bytes)).toEqual([['Amount']]);
  });

  test('a corrupted byte gives a refusal or the original values', async () => {
    const rows = [['Amount'], [1250]];
    const original = buildWorkbook(rows);
    const property = fc.asyncProperty(
      fc.nat(original.length - 1),
      fc.nat(255),
      async (index, byte) => {
        const result = await readRows(original.with(index, byte)).catch((error) => error);
        expect([rows, expect.any(ImportFileError)]).toContainEqual(result);
      },
    );
    await fc.assert(property, { seed: 7, numRuns: 150 });
  });
});

describe('refusals', () => {
  test.each([
    ['empty', Buffer.from(' \n,,\n')],
    ['pdf', Buffer.from('%PDF-1.7')],
    ['image', Buffer.from('ffd8ffe0', 'hex')],
    ['legacyExcel', COMPOUND_FILE_HEADER],
    ['passwordProtected', [...COMPOUND_FILE_HEADER, ...Buffer.from('EncryptedPackage', 'utf16le')]],
    ['webPage', Buffer.from('\r\n<html><body><table><tr><td>Date</td></tr></table>')],
    ['unsupported', zipSync({ 'content.xml': strToU8('<office/>') })],
    ['damaged', buildWorkbook().slice(0, 900)],
    ['damaged', declareSheetSize(10)],
    ['encoding', Buffer.from('Item\nDécor', 'latin1')],
    ['unmatchedQuote', Buffer.from('Item,Amount\n"Dhol,500\nTent,900')],
    ['tooLargeUnpacked', declareSheetSize(MAX_UNPACKED_BYTES)],
    ['tooManyRows', Buffer.from(`Amount${'\n1'.repeat(MAX_ROW_COUNT + 1)}`)],
    ['tooManyRows', buildWorkbookWithRow('<row r="1048576"><c r="A1048576"><v>1</v></c></row>')],
    ['tooManyRows', Buffer.from(`Amount${'\n'.repeat(2 * MAX_ROW_COUNT)}1`)],
    ['tooManyColumns', buildWorkbookWithRow('<row r="2"><c r="XFD2"><v>1</v></c></row>')],
  ])('case %# is refused as %s', async (code, bytes) => {
    await expect(readRows(bytes)).rejects.toMatchObject({ code });
  });

  test('a file over 10 MB is refused before it is read', async () => {
    const document = { sizeBytes: MAX_FILE_BYTES + 1, readBytes: jest.fn() };

    await expect(readSpreadsheet(document)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(document.readBytes).not.toHaveBeenCalled();
  });
});

test('a chart sheet is left out, and the next sheet keeps its merged cells', async () => {
  const list = { rows: [['Haldi'], [null, 5]], mergedRanges: ['A1:A2'] };
  const workbook = buildWorkbookFile({ Chart: [['x']], List: list }).bytes;
  const bytes = editPart(workbook, 'xl/_rels/workbook.xml.rels', '/worksheet"', '/chartsheet"');

  expect(await readSpreadsheet(toPickedFile({ name: 'Book.xlsx', bytes }))).toMatchObject([
    { name: 'List', mergedRanges: [{ columnIndex: 0, firstRowIndex: 0, lastRowIndex: 1 }] },
  ]);
});
