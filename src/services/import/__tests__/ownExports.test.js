// Importing the files that Toran's own reports export.

import { buildSampleWedding } from '../../../../dev/sampleWedding';
import { createWeddingBuilder } from '../../../../dev/weddingBuilder';
import { summarizeGifts } from '../../../domain/registerTotals';
import { calculateTotals } from '../../../domain/totals';
import i18n from '../../../i18n';
import { buildReport } from '../../reports/reportCatalog';
import { writeCsv, writeWorkbook } from '../../reports/spreadsheetExport';
import { importFile, previewFile } from './support/importing';

const WRITERS = { csv: writeCsv, xlsx: writeWorkbook };
const sample = buildSampleWedding();

function exportReport(reportKind, format) {
  const report = buildReport(sample.records, reportKind, { range: null, today: sample.today });
  return { name: `report.${format}`, bytes: WRITERS[format](report) };
}

async function importIntoNewWedding(kind, file) {
  return (await importFile(kind, file, { builder: createWeddingBuilder() })).records;
}

describe.each(['en', 'hi'])('in language %s', (language) => {
  beforeAll(() => i18n.changeLanguage(language));

  test.each(['csv', 'xlsx'])('the %s full ledger gives the same spend', async (format) => {
    const records = await importIntoNewWedding('expense', exportReport('ledger', format));

    expect(calculateTotals(records).actualSpendPaise).toBe(
      calculateTotals(sample.records).actualSpendPaise,
    );
  });

  test.each(['csv', 'xlsx'])('the %s gift book gives the same gifts', async (format) => {
    const records = await importIntoNewWedding('gift', exportReport('gifts', format));

    expect(summarizeGifts(records.listActive('gift'))).toEqual(
      summarizeGifts(sample.records.listActive('gift')),
    );
  });

  test.each(['csv', 'xlsx'])(
    'the %s vendor dues give the same amount still owed',
    async (format) => {
      const records = await importIntoNewWedding('vendor', exportReport('dues', format));

      expect(calculateTotals(records).outstandingPaise).toBe(
        calculateTotals(sample.records).outstandingPaise,
      );
    },
  );

  test('the full ledger adds nothing to the wedding that it came from', async () => {
    const { entries } = await previewFile('expense', exportReport('ledger', 'csv'), {
      builder: sample,
    });

    expect(entries).toEqual([]);
  });
});
