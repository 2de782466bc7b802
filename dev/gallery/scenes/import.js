// Gallery scenes of the spreadsheet import.

import { strToU8 } from 'fflate';
import {
  buildCsvFile,
  buildExpenseRows,
  buildWorkbookFile,
  formatSheetDate,
} from '../../sampleSpreadsheets';

const PREVIEW = ['Choose a file', 'Preview rows'];

function buildFamilyWorkbook() {
  return buildWorkbookFile({
    Kharcha: [
      ['Shaadi ka hisaab'],
      ['Date', 'Particulars', 'Category', 'Amount (Rs)', 'Paid by', 'Bill no'],
      [formatSheetDate(-40), 'Card printing', 'Invitations', 'Rs. 21,500/-', 'Papa'],
      [formatSheetDate(-25), 'Sherwani', 'Clothes', '1.2 lakh', 'Mummy'],
      [formatSheetDate(-9), 'Dry fruit boxes', 'Gifts', 8450.5, 'Nani'],
      [formatSheetDate(-9), 'Dry fruit boxes', 'Gifts', 8450.5, 'Nani'],
      ['31/02/2027', 'Dhol', 'Music', 5000],
      [formatSheetDate(-2), 'Turbans', 'Clothes', 'ask Mama'],
      [],
      ['', 'Total', '', 163401],
    ],
    Vendors: [
      ['Vendor', 'Category', 'Contract', 'Advance', 'Due date'],
      ['Sur Shehnai Party', 'Music', 80000, 15000, formatSheetDate(30)],
      ['Roshni Lights', 'Decoration', '1.4L'],
      ['Annapurna Caterers', 'Catering', '9L', '2L'],
    ],
    Shagun: [
      ['नाम', 'रिश्ता', 'शगुन'],
      ['उषा त्रिपाठी', 'मौसी', '२,१००'],
      ['Mr Rao', 'Neighbour', 'Dinner set'],
    ],
  });
}

function buildWarningsFile() {
  return buildCsvFile([
    ['Item', 'Category', 'Amount', 'Advance', 'Status'],
    ['Banquet hall', 'Venue', 200000, 50000],
    ['Tea for the cooks', 'Catering', 600],
    ['ATM cash', 'Other', 20000, 20000],
    ['Extra chairs', 'Decor', 4000, 4000, 'Refunded'],
    ['???? ????', 'Rituals', 1100, 1100],
    ['Total', '', 225700, 75100],
    [],
    ['Papa', 'Other', 225700, 75100],
    ['Total', '', 225700, 75100],
    ['Mama’s share', 'Other', 25000, 25000],
  ]);
}

function buildVendorWarningsFile() {
  return buildCsvFile([
    ['Vendor', 'Category', 'Total', 'Advance', 'Final payment'],
    ['Sur Shehnai Party', 'Music', 80000, 15000, 40000],
    ['Roshni Lights', 'Decor', 140000, 20000],
    ['Roshni Lights', 'Decor', '', 25000],
    ['Roshni Lights', 'Decor', '', 25000],
    ['Gulab Tents', 'Decor', 90000, 10000],
    ['Gulab Tents', 'Decor', '', 'ask Papa'],
  ]);
}

function defineScene(name, steps, { buildFile = buildFamilyWorkbook, height } = {}) {
  return {
    name: `import-${name}`,
    prepareServices: (services) => services.queueDocument(buildFile()),
    steps: ['More', 'Import', ...steps],
    height,
  };
}

// Lets three writes through, then leaves each later one to `handleWrite`.
function defineInterruptedScene(name, handleWrite) {
  function limitWrites({ keyValueStorage }) {
    const { setItem } = keyValueStorage;
    let writeCount = 0;
    keyValueStorage.setItem = (key, value) => {
      writeCount += 1;
      return writeCount > 3 ? handleWrite() : setItem(key, value);
    };
  }
  const buildFile = () => buildCsvFile(buildExpenseRows(500));
  return defineScene(name, [...PREVIEW, limitWrites, 'expenses', { waitFor: '198 of' }], {
    buildFile,
  });
}

export default [
  defineScene('file', []),
  defineScene('file-refused', ['Choose a file'], {
    buildFile: () => ({ name: 'Book1.csv', bytes: strToU8('Item\nDécor', true) }),
  }),
  defineScene('columns', ['Choose a file', { waitFor: 'Headings' }], { height: 1300 }),
  defineScene('columns-choice', ['Choose a file', 'Amount:']),
  defineScene('columns-missing', PREVIEW, { buildFile: () => buildCsvFile('Dhol,900\nTea,80') }),
  defineScene('preview', PREVIEW),
  defineScene('preview-duplicates', [...PREVIEW, 'To check']),
  defineScene('preview-warnings', [...PREVIEW, 'To check'], {
    buildFile: buildWarningsFile,
    height: 1300,
  }),
  defineScene('preview-skipped', [...PREVIEW, 'Skipped']),
  defineScene('preview-vendors', [{ role: 'radio', name: 'Vendors' }, ...PREVIEW]),
  defineScene('preview-vendor-warnings', [{ role: 'radio', name: 'Vendors' }, ...PREVIEW], {
    buildFile: buildVendorWarningsFile,
    height: 1100,
  }),
  defineScene('preview-pending', PREVIEW, {
    buildFile: () => buildCsvFile('Item,Category,Amount,Pending\nDhol,Music,4000,11000'),
  }),
  defineScene('preview-gifts', [{ role: 'radio', name: 'Gifts' }, ...PREVIEW]),
  defineScene('preview-empty', PREVIEW, { buildFile: () => buildCsvFile('Category,Amount') }),
  defineInterruptedScene('progress', () => new Promise(() => {})),
  defineInterruptedScene('failure', () => Promise.reject(new Error('ENOSPC'))),
  defineScene('summary', [...PREVIEW, 'Import 3 expenses', { waitFor: 'imported' }]),
];
