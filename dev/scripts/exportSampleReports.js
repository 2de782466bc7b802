// Writes every report of the sample wedding in each format and language, for reviewing their layout.
// Usage: npm run sample-reports -- <output_directory>

import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { getToday } from '../../src/domain/dates';
import i18n, { LANGUAGE_NAMES } from '../../src/i18n';
import { writeHtml } from '../../src/services/reports/pdf/reportHtml';
import {
  buildReport,
  buildVendorStatement,
  REPORT_KINDS,
} from '../../src/services/reports/reportCatalog';
import { writeCsv, writeWorkbook } from '../../src/services/reports/spreadsheetExport';
import { launchChromium } from '../browser';
import { buildSampleWedding } from '../sampleWedding';

function buildReportsByName(builder) {
  const { records } = builder;
  const today = getToday();
  const caterer = builder.findByName('vendor', 'Annapurna Caterers');
  return new Map([
    ...REPORT_KINDS.map((kind) => [kind, buildReport(records, kind, { range: null, today })]),
    ['statement', buildVendorStatement(records, caterer, today)],
  ]);
}

async function exportReports(outputDirectory) {
  await mkdir(outputDirectory, { recursive: true });
  const builder = buildSampleWedding();
  const browser = await launchChromium();
  const page = await browser.newPage();
  for (const language of Object.keys(LANGUAGE_NAMES)) {
    await i18n.changeLanguage(language);
    for (const [name, report] of buildReportsByName(builder)) {
      const stem = path.join(outputDirectory, `${language}-${name}`);
      await page.setContent(writeHtml(report));
      await page.pdf({ path: `${stem}.pdf`, preferCSSPageSize: true });
      await writeFile(`${stem}.xlsx`, writeWorkbook(report));
      await writeFile(`${stem}.csv`, writeCsv(report));
    }
  }
  await browser.close();
}

exportReports(process.argv[2] ?? 'screenshots/reports');
