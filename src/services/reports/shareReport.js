// Hands a report to the share sheet in one of its formats.

import { writeHtml } from './pdf/reportHtml';
import { writeCsv, writeWorkbook } from './spreadsheetExport';
import { writeText } from './textExport';

const SPREADSHEET_FORMATS = {
  xlsx: {
    mime: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    writeBytes: writeWorkbook,
  },
  csv: { mime: 'text/csv', writeBytes: writeCsv },
};

/** `format` is pdf, xlsx, csv or text. Rejects when the file cannot be written or shared. */
export async function shareReport({ sharePdf, shareFile, shareText }, report, format) {
  if (format === 'text') return shareText(writeText(report));
  const name = `${report.fileStem}.${format}`;
  if (format === 'pdf') return sharePdf({ name, html: writeHtml(report) });
  const { mime, writeBytes } = SPREADSHEET_FORMATS[format];
  return shareFile({ name, mime, bytes: writeBytes(report) });
}
