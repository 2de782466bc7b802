import { calculateTotals, listCategoryTotals } from '../../src/domain/totals';
import { listVendorAccounts } from '../../src/domain/vendorAccounts';
import { buildLargeWedding } from '../largeWedding';
import { buildSampleWedding } from '../sampleWedding';

afterAll(() => jest.useRealTimers());

describe.each(['00:05', '09:41', '23:50'])(
  'the sample wedding built on 8 January at %s',
  (time) => {
    const now = new Date(`2027-01-08T${time}:00+05:30`);
    let builder;
    beforeAll(() => {
      jest.useFakeTimers({ now });
      builder = buildSampleWedding();
    });

    test('is 37 days away', () => {
      expect(builder.records.getWorkspace().wedding_date).toBe('2027-02-14');
    });

    test('has ₹20,79,818 spent, ₹15,79,000 owed and ₹68,000 in hand', () => {
      expect(calculateTotals(builder.records)).toMatchObject({
        actualSpendPaise: 20_79_818_00,
        outstandingPaise: 15_79_000_00,
        cashBalancePaise: 68_000_00,
      });
    });

    test('is over budget only on clothes', () => {
      const rows = listCategoryTotals(builder.records).filter(
        (row) => row.spentPaise > row.category.budget_paise,
      );

      expect(rows).toMatchObject([{ category: { name: 'Clothes' }, spentPaise: 4_22_500_00 }]);
    });

    test('has one overdue due', () => {
      const overdueBalances = listVendorAccounts(builder.records)
        .flatMap((account) => account.dueBalances)
        .filter(({ due, openPaise }) => openPaise > 0 && due.due_date < '2027-01-08');

      expect(overdueBalances).toMatchObject([{ openPaise: 75_000_00 }]);
    });

    test('has a history in time order that ends before now', () => {
      const timestamps = [...builder.auditEntries.map(({ at }) => at), now.toISOString()];

      expect(timestamps).toEqual([...timestamps].sort());
    });
  },
);

describe('a large wedding', () => {
  const buildRecords = (seed) => buildLargeWedding({ recordCount: 500, seed }).records;

  test('has exactly the requested number of records', () => {
    expect(buildRecords(3).listEveryRecord()).toHaveLength(500);
  });

  test('is determined by its seed', () => {
    expect(calculateTotals(buildRecords(1))).toEqual(calculateTotals(buildRecords(1)));
    expect(calculateTotals(buildRecords(1))).not.toEqual(calculateTotals(buildRecords(2)));
  });
});
