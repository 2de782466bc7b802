// Shortens the cells of a sheet for display.

import truncate from 'lodash/truncate';
import { joinDetails } from '../../utils/text';

const MAX_CELL_LENGTH = 40;

/** Returns the start of `cell` on one line. */
export function shortenCell(cell) {
  const text = String(cell).slice(0, 2 * MAX_CELL_LENGTH);
  return truncate(text.replace(/\s+/g, ' '), { length: MAX_CELL_LENGTH, omission: '…' });
}

/** Joins the first `cellCount` non-empty `cells`. */
export function summarizeCells(cells, cellCount = 4) {
  const filledCells = cells.filter((cell) => cell !== '');
  return joinDetails(...filledCells.slice(0, cellCount).map(shortenCell));
}
