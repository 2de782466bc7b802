// The sample wedding's gold purchases and shopping lists.

import { calculateGoldGst, calculateGoldTotal } from '../../src/domain/gold';
import { buildCreateStep } from './steps';

const LIST_CREATION_DAY = -56;

// Day, item, grams, purity, then rate, making charges and old gold in rupees.
export const GOLD_PURCHASES = [
  [-55, 'Bridal necklace', 38.2, '22K', 6_450, 24_000, 0],
  [-37, 'Bangles, one pair', 20.5, '22K', 6_480, 11_000, 42_000],
  [-26, 'Ring for Arjun', 4.2, '18K', 5_300, 3_500, 0],
  [-14, 'Lakshmi coin', 5, '24K', 7_080, 600, 0],
  [-5, 'Mangalsutra', 10.5, '22K', 6_500, 5_000, 0],
];

// List, category.
const SHOPPING_LISTS = [
  ['Trousseau', 'Clothes'],
  ['Puja samagri', 'Rituals'],
  ['Return gifts', 'Gifts'],
];

// List, name, quantity, estimate in rupees, assignee, then the day bought and its cost, if bought.
export const SHOPPING_ITEMS = [
  ['Trousseau', 'Kanjivaram saree', 1, 30_000, 'Mummy', -49, 32_000],
  ['Trousseau', 'Silk suits', 4, 18_000, 'Mummy', -35, 16_000],
  ['Trousseau', 'Bridal juttis', 2, 6_000, 'Rohan', -23, 6_500],
  ['Trousseau', 'Pashmina shawl', 1, 14_000, 'Papa', -9, 15_000],
  ['Trousseau', 'Chooda set', 1, 8_000, 'Mummy'],
  ['Trousseau', 'Suitcases', 2, 12_000, 'Rohan'],
  ['Puja samagri', 'Havan kund', 1, 2_000, 'Chachaji', -20, 1_850],
  ['Puja samagri', 'Red chunni', 2, 1_500, 'Mummy', -15, 1_400],
  ['Puja samagri', 'Coconuts', 21, 900, 'Chachaji'],
  ['Puja samagri', 'Haldi and chandan', 1, 700, null],
  ['Return gifts', 'Shagun envelopes', 300, 3_000, 'Rohan', -7, 2_700],
  ['Return gifts', 'Brass diyas', 150, 37_500, 'Mummy'],
  ['Return gifts', 'Potli bags', 150, 9_000, null],
];

function buildGoldStep([day, item, grams, purity, rateRupees, makingRupees, exchangeRupees]) {
  const bill = { grams, rate_paise_per_g: rateRupees * 100, making_paise: makingRupees * 100 };
  const taxRupees = Math.round(calculateGoldGst(calculateGoldTotal(bill)) / 100);
  return buildCreateStep(day, 'gold_purchase', {
    ...bill,
    item,
    purity,
    tax_paise: taxRupees * 100,
    exchange_paise: exchangeRupees * 100,
    category: 'Jewellery',
    vendor: 'Kanak Jewellers',
    is_on_account: true,
    mode: 'card',
    payer: grams > 30 ? 'Papa' : 'Mummy',
    event: 'Wedding',
  });
}

function buildItemSteps([list, name, qty, estimateRupees, assignee, day, costRupees]) {
  function markBought(builder) {
    const item = builder.findByName('shopping_item', name);
    const spending = { date: builder.today, mode: 'upi', payer_id: item.assignee_id };
    builder.updateRecord(item, { bought: true, actual_paise: costRupees * 100 }, { spending });
  }
  const values = { list, name, qty, est_paise: estimateRupees * 100, assignee };
  const createStep = buildCreateStep(LIST_CREATION_DAY, 'shopping_item', values);
  return costRupees ? [createStep, { day, applyStep: markBought }] : [createStep];
}

export const REGISTER_STEPS = [
  ...GOLD_PURCHASES.map(buildGoldStep),
  ...SHOPPING_LISTS.map(([name, category]) =>
    buildCreateStep(LIST_CREATION_DAY, 'shopping_list', { name, category }),
  ),
  ...SHOPPING_ITEMS.flatMap(buildItemSteps),
];
