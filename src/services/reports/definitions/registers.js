// The gold register and the gift book.

import { isInRange } from '../../../domain/dateRanges';
import { calculateGoldPayable, toMilligrams } from '../../../domain/gold';
import { summarizeGifts, summarizeGold } from '../../../domain/registerTotals';
import { getRecordName } from '../../../utils/recordSummary';
import { translateKey } from '../cellFormats';
import { sortByDate } from './entryRows';

function listInRange(records, entity, range) {
  return sortByDate(records.listActive(entity).filter(({ date }) => isInRange(date, range)));
}

function buildPurchaseRow(records, purchase) {
  return {
    record: purchase,
    date: purchase.date,
    item: purchase.item,
    jeweller: getRecordName(records, 'vendor', purchase.vendor_id),
    purity: purchase.purity,
    milligrams: toMilligrams(purchase.grams),
    ratePaise: purchase.rate_paise_per_g,
    makingPaise: purchase.making_paise || null,
    totalPaise: purchase.total_paise,
    taxPaise: purchase.tax_paise || null,
    exchangePaise: purchase.exchange_paise || null,
    payablePaise: calculateGoldPayable(purchase),
  };
}

/** Lists each purchase, then the grams and value of each purity. */
export function defineGoldReport(records, { range }) {
  const purchases = listInRange(records, 'gold_purchase', range);
  const { totalPaise, milligrams, payablePaise, purchaseCount, purities } =
    summarizeGold(purchases);
  const purchaseTable = {
    name: 'purchases',
    columns: {
      date: 'column',
      item: 'title',
      jeweller: 'detail',
      purity: 'detail',
      milligrams: 'column',
      ratePaise: 'detail',
      makingPaise: 'detail',
      totalPaise: 'amount',
      taxPaise: 'detail',
      exchangePaise: 'detail',
      payablePaise: 'column',
    },
    summedKeys: [
      'milligrams',
      'makingPaise',
      'totalPaise',
      'taxPaise',
      'exchangePaise',
      'payablePaise',
    ],
    rows: purchases.map((purchase) => buildPurchaseRow(records, purchase)),
  };
  const purityTable = {
    name: 'purities',
    columns: {
      purity: 'title',
      purchaseCount: 'column',
      milligrams: 'column',
      totalPaise: 'amount',
    },
    summedKeys: ['purchaseCount', 'milligrams', 'totalPaise'],
    rows: purities.filter((purity) => purity.purchaseCount > 0),
  };
  return {
    summary: { totalPaise, milligrams, payablePaise, purchaseCount },
    tables: [purchaseTable, purityTable],
    note: translateKey('reports:notes.gold'),
  };
}

/** The worth of a gold or item gift has its own column, outside the cash total. */
export function defineGiftReport(records, { range }) {
  const gifts = listInRange(records, 'gift', range);
  const { cashPaise, countByType } = summarizeGifts(gifts);
  const table = {
    name: 'gifts',
    columns: {
      date: 'column',
      guest: 'title',
      relation: 'column',
      event: 'column',
      type: 'column',
      giftCashPaise: 'amount',
      description: 'detail',
      worthPaise: 'detail',
    },
    summedKeys: ['giftCashPaise'],
    rows: gifts.map((gift) => ({
      record: gift,
      date: gift.date,
      guest: gift.guest,
      relation: gift.relation,
      event: getRecordName(records, 'event', gift.event_id),
      type: translateKey(`gifts:types.${gift.type}`),
      description: gift.description,
      [gift.type === 'cash' ? 'giftCashPaise' : 'worthPaise']: gift.amount_paise,
    })),
  };
  return {
    summary: {
      giftCashPaise: cashPaise,
      envelopeCount: countByType.cash,
      goldGiftCount: countByType.gold,
      itemGiftCount: countByType.item,
    },
    tables: [table],
  };
}
