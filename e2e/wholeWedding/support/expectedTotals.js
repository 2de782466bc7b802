// The whole wedding's totals in paise, in plain arithmetic that uses none of the app's code.

import sum from 'lodash/sum';

export const BUDGET = 45_00_000_00;

// 38.255 g × ₹6,500.50 = ₹2,48,676.6275, and 3% of the value is ₹8,210.2989.
export const GOLD_VALUE = 2_48_676_63 + 25_000_00;
export const GOLD_PAYABLE = GOLD_VALUE + 8_210_30;

const CATERER_ADVANCE = 2_00_000_00;
const CATERER_INSTALMENT = 5_00_000_00;
const VENUE_ADVANCE = 1_50_000_00;
const VENUE_CASH_REFUND = 30_000_00;
const JEWELLER_ADVANCE = 1_00_000_00;
const STALL_ADVANCES = 15 * 10_000_25;
const STUDIO_ADVANCE = 75_000_00;
const BAND_ADVANCE = 20_000_00;
const LEHENGA = 1_25_000_75;
const PUJA_THALI = 16_000_00;
const TAXI = 4_200_00;
const CASH_TEMPO = 11_000_50;
const CASH_TAILOR = 7_000_00;
const WITHDRAWAL = 2_00_000_00;
const DEPOSIT = 50_000_00;

export const GIFTS_ADDED_TO_CASH = 51_000_00 + 21_000_00;
export const CASH_GIFTS =
  59 * (501_00 + 1_100_00 + 2_100_00 + 5_100_00 + 11_000_00) + GIFTS_ADDED_TO_CASH;

export const SPEND_BY_CATEGORY = {
  Catering: CATERER_ADVANCE + CATERER_INSTALMENT,
  Jewellery: GOLD_PAYABLE,
  Venue: VENUE_ADVANCE - VENUE_CASH_REFUND,
  Décor: STALL_ADVANCES,
  Clothes: LEHENGA + CASH_TAILOR,
  Photos: STUDIO_ADVANCE,
  Travel: TAXI,
  Gifts: 0,
  Music: BAND_ADVANCE,
  'Make-up': 0,
  Rituals: PUJA_THALI,
  Other: CASH_TEMPO,
};
export const SPEND = sum(Object.values(SPEND_BY_CATEGORY));
export const EXPENSES = LEHENGA + PUJA_THALI + TAXI + CASH_TEMPO + CASH_TAILOR;
export const SPEND_BY_EVENT = {
  Mehendi: 0,
  Haldi: 0,
  Sangeet: LEHENGA,
  Wedding: BAND_ADVANCE,
  Reception: 0,
  'No event': SPEND - LEHENGA - BAND_ADVANCE,
};

export const VENUE_CONTRACT = 6_00_000_00 - VENUE_CASH_REFUND;
const CONTRACTS =
  9_00_000_00 + VENUE_CONTRACT + 4_00_000_00 + 80_000_00 + 15 * 40_000_00 + 3_00_000_00;
export const OUTSTANDING = CONTRACTS - (SPEND - EXPENSES);

export const PAID_ON_DUES = CATERER_INSTALMENT + STUDIO_ADVANCE;
export const OVERDUE = 7_00_000_00 - CATERER_INSTALMENT;
export const OPEN_DUES = OVERDUE + 4_50_000_00 + 15 * 29_999_75;

export const CASH_BALANCE =
  WITHDRAWAL + GIFTS_ADDED_TO_CASH + VENUE_CASH_REFUND - CASH_TEMPO - CASH_TAILOR - DEPOSIT;

/** Before settling up. Mummy's refund went into the shared cash, so her whole advance counts. */
export const CONTRIBUTIONS = {
  Papa: CATERER_ADVANCE + CATERER_INSTALMENT + JEWELLER_ADVANCE + TAXI + WITHDRAWAL - DEPOSIT,
  Mummy: VENUE_ADVANCE + LEHENGA + STUDIO_ADVANCE + GOLD_PAYABLE - JEWELLER_ADVANCE,
  Chachaji: STALL_ADVANCES + BAND_ADVANCE,
  Rohan: PUJA_THALI,
};
export const CONTRIBUTION_TOTAL = sum(Object.values(CONTRIBUTIONS));

const MUMMY_SHARE = Math.round(CONTRIBUTION_TOTAL / 3);
export const SHARES = {
  Papa: CONTRIBUTION_TOTAL - MUMMY_SHARE,
  Mummy: MUMMY_SHARE,
  Chachaji: 0,
  Rohan: 0,
};

export const DASHBOARD_TOTALS = {
  'Remaining of ₹45,00,000': BUDGET - SPEND,
  Spent: SPEND,
  'Still owed': OUTSTANDING,
  'Free to spend': BUDGET - SPEND - OUTSTANDING,
  'Cash in hand': CASH_BALANCE,
};
