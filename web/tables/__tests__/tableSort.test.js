// The sort order of a table.

import { getNextSort, sortItems } from '../tableSort';

const getValue = (value) => value;

test('amounts sort by value, including negative amounts and zero', () => {
  expect(sortItems([900, -5000, 10_000, 0], getValue, 'ascending')).toEqual([
    -5000, 0, 900, 10_000,
  ]);
});

test('text sorts alphabetically in any case, with embedded numbers in order', () => {
  expect(sortItems(['Taxi 10', 'band', 'Taxi 2'], getValue, 'ascending')).toEqual([
    'band',
    'Taxi 2',
    'Taxi 10',
  ]);
});

test('dates sort across months and years', () => {
  expect(sortItems(['2026-12-31', '2027-02-01', '2027-01-15'], getValue, 'descending')).toEqual([
    '2027-02-01',
    '2027-01-15',
    '2026-12-31',
  ]);
});

test.each(['ascending', 'descending'])('empty values come last when %s', (direction) => {
  expect(sortItems([null, 'Papa', undefined], getValue, direction)[0]).toBe('Papa');
});

test.each(['ascending', 'descending'])('ties keep their order when %s', (direction) => {
  expect(sortItems(['b', 'c', 'a'], () => 1, direction)).toEqual(['b', 'c', 'a']);
});

test('three presses on an amount column sort descending, ascending, then not at all', () => {
  const column = { key: 'amount', type: 'amount' };
  const firstSort = getNextSort(null, column);
  const secondSort = getNextSort(firstSort, column);

  expect([firstSort.direction, secondSort.direction]).toEqual(['descending', 'ascending']);
  expect(getNextSort(secondSort, column)).toBeNull();
});

test('a text column starts ascending whatever was sorted before', () => {
  const sort = { key: 'amount', direction: 'ascending' };

  expect(getNextSort(sort, { key: 'name', type: 'text' })).toEqual({
    key: 'name',
    direction: 'ascending',
  });
});
