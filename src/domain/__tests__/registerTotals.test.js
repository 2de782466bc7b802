import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import {
  hasLargeGuestCash,
  summarizeGifts,
  summarizeGold,
  summarizeShopping,
} from '../registerTotals';

function createRecords(entity, rows) {
  const builder = createWeddingBuilder();
  return rows.map((values) => builder.createRecord(entity, values));
}

test('gold weights add up by purity without floating-point error', () => {
  const purchases = createRecords('gold_purchase', [
    { grams: 0.1 },
    { grams: 0.2 },
    { grams: 5, purity: '24K' },
  ]);

  expect(summarizeGold(purchases).purities).toMatchObject([
    { purity: '24K', milligrams: 5000 },
    { purity: '22K', milligrams: 300 },
    { purity: '18K', milligrams: 0 },
  ]);
});

test('tax and old gold change the payable sum but not the total value', () => {
  const purchases = createRecords('gold_purchase', [
    { grams: 10.5, making_paise: 5_000_00, tax_paise: 2_197_50, exchange_paise: 20_000_00 },
  ]);

  expect(summarizeGold(purchases)).toMatchObject({
    totalPaise: 73_250_00,
    payablePaise: 55_447_50,
  });
});

test('the actual cost of a shopping list counts bought items only', () => {
  const items = createRecords('shopping_item', [
    { qty: 4, est_paise: 18_000_00, actual_paise: 16_000_00, bought: true },
    { est_paise: 500_00, bought: true },
    { est_paise: 6_000_00, actual_paise: 6_500_00, bought: false },
  ]);

  expect(summarizeShopping(items)).toEqual({
    itemCount: 3,
    boughtCount: 2,
    estimatedPaise: 24_500_00,
    actualPaise: 16_000_00,
    unboughtEstimatePaise: 6_000_00,
  });
});

test('the cash total leaves out the worth of gold and item gifts', () => {
  const gifts = createRecords('gift', [
    { amount_paise: 5_100_00 },
    { type: 'gold', amount_paise: 35_000_00 },
  ]);

  expect(summarizeGifts(gifts)).toEqual({
    giftCount: 2,
    cashPaise: 5_100_00,
    countByType: { cash: 1, gold: 1, item: 0 },
  });
});

test.each([
  [{ amount_paise: 49_999_99 }, false],
  [{ amount_paise: 50_000_00 }, true],
  [{ amount_paise: 50_000_00, type: 'gold' }, false],
])('₹1,50,000 in cash and then %j is a large cash total: %s', (secondGift, expected) => {
  expect(
    hasLargeGuestCash(createRecords('gift', [{ amount_paise: 1_50_000_00 }, secondGift])),
  ).toBe(expected);
});
