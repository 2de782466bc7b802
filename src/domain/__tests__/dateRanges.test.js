import { isInRange, RANGE_PRESETS, setRangeBound } from '../dateRanges';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

test.each([
  ['last7Days', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['financialYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['financialYear', '2027-04-01', '2027-04-01', '2028-03-31'],
])('%s on %s runs from %s to %s', (preset, today, startDate, endDate) => {
  expect(RANGE_PRESETS[preset](today)).toEqual({ startDate, endDate });
});

test('a range includes both of its bounds and nothing outside them', () => {
  const dates = ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'];

  expect(dates.filter((date) => isInRange(date, JANUARY))).toEqual(['2027-01-01', '2027-01-31']);
});

test('a start after the end moves the end with it', () => {
  expect(setRangeBound(JANUARY, 'startDate', '2027-02-05')).toEqual({
    startDate: '2027-02-05',
    endDate: '2027-02-05',
  });
});
