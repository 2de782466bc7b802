// The parts of a table's total.

import * as fc from 'fast-check';
import sumBy from 'lodash/sumBy';
import { listLargestParts } from '../breakdown';

function listParts(pairs) {
  return listLargestParts(
    pairs,
    ([key]) => key,
    ([, paise]) => paise,
  );
}

test('the parts add up to the total', () => {
  const pairsArbitrary = fc.array(fc.tuple(fc.nat(12), fc.integer()), { maxLength: 60 });

  fc.assert(
    fc.property(pairsArbitrary, (pairs) => {
      expect(sumBy(listParts(pairs), 'paise')).toBe(sumBy(pairs, 1));
    }),
    { seed: 1 },
  );
});

test('beyond five parts, the smallest are merged', () => {
  const parts = listParts([1, 6, 2, 5, 3, 4].map((paise) => [`key ${paise}`, paise]));

  expect(parts.map(({ paise }) => paise)).toEqual([6, 5, 4, 3, 3]);
  expect(parts.at(-1).isRemainder).toBe(true);
});

test('a part whose entries cancel out is left out', () => {
  expect(
    listParts([
      ['music', 500],
      ['venue', 100],
      ['music', -500],
    ]),
  ).toEqual([{ key: 'venue', paise: 100 }]);
});
