import { execFileSync } from 'node:child_process';
import { addDays, countDaysBetween, getLatestAllowedDate, toCalendarDate } from '../dates';

// Jest fixes the time zone to India for the whole run, so California needs its own process.
function evaluateInCalifornia(expression) {
  const script = `const dates = require(${JSON.stringify(require.resolve('../dates'))}); String(${expression})`;
  return execFileSync(process.execPath, ['--require', 'esbuild-register', '--print', script], {
    env: { ...process.env, TZ: 'America/Los_Angeles' },
    encoding: 'utf8',
  }).trim();
}

test('01:00 in India on 5 February is dated 5 February', () => {
  expect(toCalendarDate('2027-02-04T19:30:00.000Z')).toBe('2027-02-05');
});

test('1 August reads 1 August in California', () => {
  expect(evaluateInCalifornia("dates.toLocalDate('2027-08-01').toDateString()")).toBe(
    'Sun Aug 01 2027',
  );
});

test('a late evening in California keeps its local date', () => {
  expect(evaluateInCalifornia("dates.toCalendarDate('2027-08-02T06:30:00.000Z')")).toBe(
    '2027-08-01',
  );
});

test('a day that daylight saving shortens counts as one day', () => {
  expect(evaluateInCalifornia("dates.countDaysBetween('2027-03-14', '2027-03-15')")).toBe('1');
});

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('countDaysBetween is negative for an earlier end date', () => {
  expect(countDaysBetween('2027-01-02', '2026-12-30')).toBe(-3);
});

test('the latest allowed date after a leap day is the end of February', () => {
  expect(getLatestAllowedDate('2028-02-29')).toBe('2030-02-28');
});
