// Condenses a report row for a narrow medium: the on-screen preview, or a text message.

import { formatCell, listCellTexts } from './cellFormats';

/** Returns `{ title, details, figures, amountPaise, statusText }`; `details` and `figures` are texts. */
export function summarizeRow({ columns, titleKey, amountColumn }, row) {
  const otherColumns = columns.filter(({ role }) => role === 'column' || role === 'detail');
  return {
    title: row[titleKey],
    details: listCellTexts(
      otherColumns.filter(({ isNumeric }) => !isNumeric),
      row,
    ),
    figures: listCellTexts(
      otherColumns.filter(({ isNumeric }) => isNumeric),
      row,
    ),
    amountPaise: row[amountColumn.key] ?? null,
    statusText: formatCell({ type: 'status' }, row.status),
  };
}
