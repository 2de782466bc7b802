// Writes a report as a self-contained HTML document of A4 pages.

import escape from 'lodash/escape';
import max from 'lodash/max';
import { LIGHT_COLORS } from '../../../constants/colors';
import { STATUS_APPEARANCE } from '../../../constants/statusAppearance';
import i18n from '../../../i18n';
import { joinDetails } from '../../../utils/text';
import { formatCell } from '../cellFormats';
import { CELL, CONTENT_WIDTH, estimateLineCount, paginateTables } from './pageLayout';
import { STYLE_SHEET } from './styleSheet';

// The cover's padding, its subtitle and the summary, as STYLE_SHEET sizes them.
const COVER_BASE_HEIGHT = 160;
const COVER_TEXT_WIDTH = CONTENT_WIDTH - 44;

function estimateCoverHeight({ weddingName, title, note }) {
  const estimateHeight = (text, fontSize, lineHeight) =>
    estimateLineCount(text, fontSize, COVER_TEXT_WIDTH) * lineHeight;
  return (
    COVER_BASE_HEIGHT +
    estimateHeight(weddingName, 14, 22) +
    estimateHeight(title, 28, 40) +
    estimateHeight(note ?? '', CELL.detailFontSize, CELL.lineHeight)
  );
}

function renderCover({ weddingName, title, subtitle, summary, note }) {
  const figures = summary.map(
    (figure) =>
      `<div><small>${escape(figure.label)}</small><b>${escape(formatCell(figure, figure.value))}</b></div>`,
  );
  return `<div class="cover"><p>${escape(weddingName)}</p><h1>${escape(title)}</h1><p>${escape(subtitle)}</p></div>
<div class="summary">${figures.join('')}</div>${note ? `<p class="note">${escape(note)}</p>` : ''}`;
}

function renderBar({ value, total, color }, fullValue) {
  const getWidth = (part) => `width:${((100 * Math.max(0, part)) / fullValue).toFixed(2)}%`;
  return `<div class="bar"><i style="${getWidth(total)}"></i><i style="${getWidth(value)};background:${LIGHT_COLORS[color]}"></i></div>`;
}

function renderTitleExtras({ row, statusText, detailText }, fullBarValue) {
  const tone = STATUS_APPEARANCE[row.status]?.tone;
  const badge = statusText && ` <span class="badge ${tone}">${escape(statusText)}</span>`;
  const details = detailText && `<small>${escape(detailText)}</small>`;
  return badge + details + (row.bar ? renderBar(row.bar, fullBarValue) : '');
}

// Every bar of a table has the same scale.
function getFullBarValue({ rows }) {
  return rows[0]?.bar ? max(rows.flatMap(({ bar }) => [bar.value, bar.total, 1])) : null;
}

function renderTable({ table, columns, scale, lines, isContinued }) {
  const title = isContinued ? i18n.t('reports:continued', { title: table.title }) : table.title;
  const fullBarValue = getFullBarValue(table);
  const legend = fullBarValue ? `<small>${escape(i18n.t('reports:notes.bars'))}</small>` : '';
  const classNames = columns.map(
    ({ type, isNumeric, isSummed }) => `${isNumeric ? 'number' : type}${isSummed ? ' summed' : ''}`,
  );
  const headers = columns.map(
    ({ label, width }, index) =>
      `<th class="${classNames[index]}" style="width:${Math.floor(width * scale)}px">${escape(label)}</th>`,
  );
  const rows = lines.map((line) => {
    const cells = line.texts.map((text, index) => {
      const extras = columns[index].role === 'title' ? renderTitleExtras(line, fullBarValue) : '';
      return `<td class="${classNames[index]}">${escape(text)}${extras}</td>`;
    });
    return `<tr class="${line.row === table.totals ? 'totals' : (line.row.status ?? '')}">${cells.join('')}</tr>`;
  });
  return `<h2>${escape(title)}${legend}</h2><table style="font-size:${scale.toFixed(3)}em">
<thead><tr>${headers.join('')}</tr></thead><tbody>${rows.join('\n')}</tbody></table>
${rows.length === 0 ? `<p class="empty">${escape(i18n.t('reports:noEntries'))}</p>` : ''}`;
}

function renderPage(report, blocks, pageIndex, pageCount) {
  const isFirstPage = pageIndex === 0;
  const heading = isFirstPage
    ? joinDetails(i18n.t('appName'), report.preparedOn)
    : joinDetails(report.title, report.subtitle, report.weddingName);
  const pageLabel = i18n.t('reports:page', { pageNumber: pageIndex + 1, pageCount });
  return `<section><header><span>${escape(heading)}</span><span>${escape(pageLabel)}</span></header>
${isFirstPage ? renderCover(report) : ''}${blocks.map(renderTable).join('')}</section>`;
}

/** Returns the document. All text is escaped, and its content security policy forbids any request. */
export function writeHtml(report) {
  const pages = paginateTables(report.tables, estimateCoverHeight(report));
  return `<!DOCTYPE html>
<html lang="${i18n.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escape(`${report.title} - ${report.weddingName}`)}</title><style>${STYLE_SHEET}</style></head>
<body>${pages.map((blocks, index) => renderPage(report, blocks, index, pages.length)).join('\n')}</body></html>`;
}
