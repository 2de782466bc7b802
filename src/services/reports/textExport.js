// Writes a report as a plain-text message.

import { formatRupees } from '../../domain/money';
import i18n from '../../i18n';
import { joinDetails } from '../../utils/text';
import { formatCell } from './cellFormats';
import { summarizeRow } from './rowSummary';

function formatRow(table, row) {
  const { title, details, figures, amountPaise, statusText } = summarizeRow(table, row);
  const status = statusText && ` (${statusText})`;
  return `• ${formatRupees(amountPaise)} – ${title}${status}\n  ${joinDetails(...details, ...figures)}`;
}

function listTableLines(table) {
  const lines = table.rows.map((row) => formatRow(table, row));
  return [table.title, ...(lines.length > 0 ? lines : [i18n.t('reports:noEntries')])];
}

/** Returns the heading, summary and rows of a report whose every row has an amount. */
export function writeText({ title, subtitle, weddingName, preparedOn, summary, tables, note }) {
  const summaryLines = summary.map(
    (figure) => `${figure.label}: ${formatCell(figure, figure.value)}`,
  );
  return [
    [`${subtitle}: ${title}`, weddingName, preparedOn],
    [...summaryLines, note],
    ...tables.map(listTableLines),
  ]
    .map((lines) => lines.filter(Boolean).join('\n'))
    .join('\n\n');
}
