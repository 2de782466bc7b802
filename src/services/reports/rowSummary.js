// Condenses a report row for a narrow medium: the on-screen preview, or a text message.

import partition from 'lodash/partition';
import { formatCell, listCellTexts } from './cellFormats';

/** Returns `{ title, details, figures, amountPaise, statusText }`; `details` and `figures` are texts. */
export function summarizeRow({ columns, titleKey, amountColumn }, row) {
  const title = row[titleKey];
  const [figureColumns, detailColumns] = partition(
    columns.filter(({ role }) => role === 'column' || role === 'detail'),
    'isNumeric',
  );
  return {
    title,
    details: listCellTexts(detailColumns, row, title),
    figures: listCellTexts(figureColumns, row, title),
    amountPaise: row[amountColumn.key] ?? null,
    statusText: formatCell({ type: 'status' }, row.status),
  };
}
