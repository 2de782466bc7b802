// Sizes a report's columns and splits its rows into A4 pages. All lengths are CSS pixels.
// WebKit, which prints on iOS, does not repeat a table's header, so each page has its own table.

import sum from 'lodash/sum';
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
const CAPITAL_EXTRA_WIDTH_EM = 0.18;
const MIN_TITLE_WIDTH = 170;
const TITLE_WEIGHT = 20;
// In a short text, a few wide characters outweigh the average.
const COLUMN_PADDING_LENGTH = 1.5;
const MAX_TEXT_COLUMN_LENGTH = 22;
const MAX_HEADER_LINE_LENGTH = 13;

const RUNNING_HEADER_HEIGHT = 30;
// The table's title, and a header row of two lines.
const TABLE_HEADING_HEIGHT = 92;

/** Estimates the number of lines that `text` takes in `width`. */
export function estimateLineCount(text, fontSize, width) {
  const capitalCount = text.match(/[A-Z]/g)?.length ?? 0;
  const widthEm = text.length * CHARACTER_WIDTH_EM + capitalCount * CAPITAL_EXTRA_WIDTH_EM;
  return Math.ceil((widthEm * fontSize) / width);
}

function measureColumnWidth(table, column) {
  const textLength = measureColumnLength(table, column);
  const length = Math.max(
    column.type === 'text' ? Math.min(textLength, MAX_TEXT_COLUMN_LENGTH) : textLength,
    Math.min(column.label.length, MAX_HEADER_LINE_LENGTH),
  );
  return (
    Math.ceil((length + COLUMN_PADDING_LENGTH) * CELL.fontSize * CHARACTER_WIDTH_EM) +
    2 * CELL.paddingX
  );
}

// The title column takes most of any spare width. With none to spare, `scale` shrinks the table.
function layOutColumns(table) {
  const columns = table.columns.filter(({ role }) => role !== 'detail' && role !== 'badge');
  const widths = columns.map((column) =>
    column.role === 'title' ? MIN_TITLE_WIDTH : measureColumnWidth(table, column),
  );
  const weights = columns.map(({ role }) => (role === 'title' ? TITLE_WEIGHT : 1));
  const sparePerWeight = Math.max(0, CONTENT_WIDTH - sum(widths)) / sum(weights);
  return {
    columns: columns.map((column, index) => ({
      ...column,
      width: widths[index] + weights[index] * sparePerWeight,
    })),
    scale: Math.min(1, CONTENT_WIDTH / sum(widths)),
  };
}

function layOutRow({ columns, detailColumns, titleKey }, row) {
  const texts = columns.map((column) => formatCell(column, row[column.key]));
  const detailText = joinDetails(...listCellTexts(detailColumns, row, row[titleKey]));
  const statusText = formatCell({ type: 'status' }, row.status);
  const paddedBadgeText = statusText && `  ${statusText} `;
  const lineCounts = columns.map(({ role, type, width }, index) => {
    if (type !== 'text') return 1;
    const textWidth = width - 2 * CELL.paddingX;
    if (role !== 'title') return estimateLineCount(texts[index], CELL.fontSize, textWidth);
    return (
      estimateLineCount(texts[index] + paddedBadgeText, CELL.fontSize, textWidth) +
      estimateLineCount(detailText, CELL.detailFontSize, textWidth)
    );
  });
  const textHeight = Math.max(...lineCounts) * CELL.lineHeight;
  const height = textHeight + 2 * CELL.paddingY + 1 + (row.bar ? BAR_HEIGHT : 0);
  return { row, texts, detailText, statusText, height };
}

/**
 * Returns the pages of `tables`, each a list of `{ table, columns, scale, lines, isContinued }`.
 * `coverHeight` is what the first page's heading takes. A short table is not split, and the
 * totals never start a page alone.
 */
export function paginateTables(tables, coverHeight) {
  const bodyHeight = PAGE.height - 2 * PAGE.margin - RUNNING_HEADER_HEIGHT;
  const pages = [[]];
  let freeHeight = bodyHeight - coverHeight;

  for (const table of tables) {
    const { columns, scale } = layOutColumns(table);
    const detailColumns = table.columns.filter(({ role }) => role === 'detail');
    const layOutLine = (row) =>
      layOutRow({ columns, detailColumns, titleKey: table.titleKey }, row);
    const groups = table.rows.length > 0 ? table.rows.map((row) => [layOutLine(row)]) : [[]];
    if (table.totals) groups.at(-1).push(layOutLine(table.totals));

    const tableHeight = TABLE_HEADING_HEIGHT + sumBy(groups.flat(), 'height');
    const isKeptWhole = table !== tables[0] && tableHeight < bodyHeight / 2;
    const startHeight = isKeptWhole
      ? tableHeight
      : TABLE_HEADING_HEIGHT + sumBy(groups[0], 'height');

    groups.forEach((lines, index) => {
      const height = sumBy(lines, 'height');
      const needsPageBreak = (index === 0 ? startHeight : height) > freeHeight;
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
