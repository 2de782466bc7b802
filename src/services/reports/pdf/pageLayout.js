// Sizes a report's columns and splits its rows into A4 pages. All lengths are CSS pixels.
// WebKit, which prints on iOS, does not repeat a table's header, so each page has its own table.

import sumBy from 'lodash/sumBy';
import { joinDetails } from '../../../utils/text';
import { formatCell, listCellTexts, measureColumnLength } from '../cellFormats';

export const PAGE = { width: 793, height: 1122, margin: 44 };
export const CELL = {
  fontSize: 13,
  detailFontSize: 11.5,
  lineHeight: 18,
  paddingX: 8,
  paddingY: 5,
};
export const BAR_HEIGHT = 14;
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

// Wider than the average of the system fonts, so that an estimated row is not too short.
const CHARACTER_WIDTH_EM = 0.58;
const MIN_TITLE_WIDTH = 190;
const MAX_TEXT_COLUMN_LENGTH = 22;
const MAX_HEADER_LINE_LENGTH = 13;
const BADGE_PADDING_LENGTH = 3;
const RUNNING_HEADER_HEIGHT = 30;
// The table's title, and a header row of two lines.
const TABLE_HEADING_HEIGHT = 92;

/** Estimates the number of lines that `length` characters take in `width`. */
export function estimateLineCount(length, fontSize, width) {
  return Math.ceil((length * fontSize * CHARACTER_WIDTH_EM) / width);
}

function measureColumnWidth(table, column) {
  const textLength = measureColumnLength(table, column);
  const length = Math.max(
    column.type === 'text' ? Math.min(textLength, MAX_TEXT_COLUMN_LENGTH) : textLength,
    Math.min(column.label.length, MAX_HEADER_LINE_LENGTH),
  );
  return Math.ceil(length * CELL.fontSize * CHARACTER_WIDTH_EM) + 2 * CELL.paddingX;
}

// The title column takes the remaining width. If that is too little, `scale` shrinks the table.
function layOutColumns(table) {
  const columns = table.columns
    .filter(({ role }) => role !== 'detail' && role !== 'badge')
    .map((column) => ({
      ...column,
      width: column.role === 'title' ? 0 : measureColumnWidth(table, column),
    }));
  const fixedWidth = sumBy(columns, 'width');
  const titleWidth = Math.max(MIN_TITLE_WIDTH, CONTENT_WIDTH - fixedWidth);
  return {
    columns: columns.map((column) => ({ ...column, width: column.width || titleWidth })),
    scale: CONTENT_WIDTH / (fixedWidth + titleWidth),
  };
}

function layOutRow(columns, detailColumns, row) {
  const texts = columns.map((column) => formatCell(column, row[column.key]));
  const detailText = joinDetails(...listCellTexts(detailColumns, row));
  const statusText = formatCell({ type: 'status' }, row.status);
  const badgeLength = statusText ? statusText.length + BADGE_PADDING_LENGTH : 0;
  const lineCounts = columns.map(({ role, width }, index) => {
    const textWidth = width - 2 * CELL.paddingX;
    if (role !== 'title') return estimateLineCount(texts[index].length, CELL.fontSize, textWidth);
    return (
      estimateLineCount(texts[index].length + badgeLength, CELL.fontSize, textWidth) +
      estimateLineCount(detailText.length, CELL.detailFontSize, textWidth)
    );
  });
  const textHeight = Math.max(...lineCounts) * CELL.lineHeight;
  const height = textHeight + 2 * CELL.paddingY + 1 + (row.bar ? BAR_HEIGHT : 0);
  return { row, texts, detailText, statusText, height };
}

/**
 * Returns the pages of `tables`, each a list of `{ table, columns, scale, lines, isContinued }`.
 * `coverHeight` is what the first page's heading takes. The totals never start a page alone.
 */
export function paginateTables(tables, coverHeight) {
  const bodyHeight = PAGE.height - 2 * PAGE.margin - RUNNING_HEADER_HEIGHT;
  const pages = [[]];
  let freeHeight = bodyHeight - coverHeight;

  for (const table of tables) {
    const { columns, scale } = layOutColumns(table);
    const detailColumns = table.columns.filter(({ role }) => role === 'detail');
    const layOutLine = (row) => layOutRow(columns, detailColumns, row);
    const groups = table.rows.length > 0 ? table.rows.map((row) => [layOutLine(row)]) : [[]];
    if (table.totals) groups.at(-1).push(layOutLine(table.totals));

    groups.forEach((lines, index) => {
      const height = sumBy(lines, 'height');
      const needsPageBreak = height + (index === 0 ? TABLE_HEADING_HEIGHT : 0) > freeHeight;
      if (needsPageBreak) {
        pages.push([]);
        freeHeight = bodyHeight;
      }
      if (needsPageBreak || index === 0) {
        pages.at(-1).push({ table, columns, scale, lines: [], isContinued: index > 0 });
        freeHeight -= TABLE_HEADING_HEIGHT;
      }
      pages
        .at(-1)
        .at(-1)
        .lines.push(...lines);
      freeHeight -= height;
    });
  }
  return pages;
}
