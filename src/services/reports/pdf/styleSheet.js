// The CSS of a printed report. It uses system fonts and fetches nothing.

import { LIGHT_COLORS as colors } from '../../../constants/colors';
import { BAR_HEIGHT, CELL, PAGE } from './pageLayout';

const BADGE_RULES = ['primary', 'success', 'warning', 'error', 'neutral']
  .map((tone) => `.${tone} { color: ${colors[tone]}; background: ${colors[`${tone}Container`]}; }`)
  .join('\n');

// iOS ignores @page margins and Android has no margin option, so each page pads itself.
export const STYLE_SHEET = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
body {
  width: ${PAGE.width}px; color: ${colors.text}; overflow-wrap: break-word;
  font: ${CELL.fontSize}px/${CELL.lineHeight}px -apple-system, Roboto, 'Segoe UI', 'Noto Sans', sans-serif;
}
section { padding: ${PAGE.margin}px ${PAGE.margin}px 0; }
section + section { page-break-before: always; }
header { display: flex; gap: 24px; padding-bottom: 8px; white-space: nowrap; font-size: 11px;
  color: ${colors.textSecondary}; border-bottom: 1px solid ${colors.border}; }
header :first-child { flex: 1; overflow: hidden; text-overflow: ellipsis; }
.cover { margin-top: 14px; padding: 20px 22px; border-radius: 14px; color: ${colors.onPrimary};
  background: linear-gradient(135deg, ${colors.gradientStart}, ${colors.gradientEnd}); }
.cover p { font-size: 14px; line-height: 22px; }
h1 { font-size: 28px; line-height: 40px; }
.summary { display: flex; gap: 8px; margin-top: 10px; }
.summary div { flex: 1; padding: 10px 12px; border: 1px solid ${colors.border}; border-radius: 12px; }
.summary div:first-child { color: ${colors.primary}; border-color: ${colors.primary}; }
.summary b { display: block; font-size: 17px; line-height: 26px; white-space: nowrap; }
.note { margin-top: 10px; }
.note, .empty, small { display: block; font-size: ${CELL.detailFontSize / CELL.fontSize}em; font-weight: 400;
  color: ${colors.textSecondary}; }
.empty { padding: 28px; text-align: center; }
h2 { padding: 18px 0 6px; font-size: 15px; line-height: 22px; }
h2 small { float: right; font-size: 11px; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { padding: ${CELL.paddingY}px ${CELL.paddingX / CELL.fontSize}em; text-align: left; vertical-align: top; }
th { vertical-align: bottom; font-size: 0.92em; color: ${colors.primary}; background: ${colors.primaryContainer}; }
td { border-bottom: 1px solid ${colors.border}; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
td.number, td.date { white-space: nowrap; }
.reversed td { color: ${colors.textSecondary}; }
.reversed .summed { text-decoration: line-through; }
.totals td { font-weight: 700; background: ${colors.background}; border-top: 2px solid ${colors.text}; }
.badge { margin-left: 4px; padding: 1px 7px; border-radius: 9px; font-size: 0.8em; line-height: 1;
  font-weight: 600; white-space: nowrap; }
${BADGE_RULES}
.bar { position: relative; height: ${BAR_HEIGHT}px; }
.bar i { position: absolute; left: 0; top: 2px; height: 10px; border-radius: 3px; background: ${colors.border}; }
.bar i + i { top: 4px; height: 6px; }
`;
