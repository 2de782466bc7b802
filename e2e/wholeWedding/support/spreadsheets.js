// The vendor and gift lists that the whole wedding imports. Amounts are in rupees.

import times from 'lodash/times';
import { buildCsvFile, buildWorkbookFile, formatSheetDate } from '../../../dev/sampleSpreadsheets';

const ENVELOPE_RUPEES = [501, 1_100, 2_100, 5_100, 11_000];

/** Returns a workbook of 19 vendors. */
export function buildVendorFile() {
  const dueDate = formatSheetDate(30);
  return buildWorkbookFile({
    Vendors: [
      ['Vendor', 'Category', 'Contract', 'Advance', 'Paid by', 'Due date'],
      ['Annapurna Caterers', 'Catering', 9_00_000, 2_00_000, 'Papa', formatSheetDate(-2)],
      ['Rajmahal Lawns', 'Venue', 6_00_000, 1_50_000, 'Mummy', dueDate],
      ['Kanak Jewellers', 'Jewellery', 4_00_000, 1_00_000, 'Papa'],
      ['Raja Band', 'Music', 80_000],
      ...times(15, (index) => [
        `Stall ${index + 1}`,
        'Décor',
        40_000,
        10_000.25,
        'Chachaji',
        dueDate,
      ]),
    ],
  });
}

/** Returns a CSV file of 298 gifts: 59 envelopes of each amount, and 3 gifts in kind. */
export function buildGiftFile() {
  return buildCsvFile([
    ['Guest', 'Amount', 'Gift', 'Event'],
    ...times(295, (index) => [`मेहमान ${index + 1}`, ENVELOPE_RUPEES[index % 5], '', 'Reception']),
    ['Nani', '', 'Gold earrings', 'Wedding'],
    ['Mrs Joshi', '', 'Dinner set', 'Reception'],
    ['Mr Rao', '', 'Silver plate', 'Reception'],
  ]);
}
