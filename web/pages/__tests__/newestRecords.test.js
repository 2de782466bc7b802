// The selection of the dashboard's latest spending.

import * as fc from 'fast-check';
import { sortNewestFirst } from '../../../src/utils/daySections';
import { listNewestRecords } from '../newestRecords';

const recordArbitrary = fc.record({
  id: fc.nat(),
  date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-01-02'),
  created_at: fc.constantFrom('2027-01-02T09:00:00.000Z', '2027-01-02T10:00:00.000Z'),
});

test('the newest records are the first rows of the fully sorted list', () => {
  fc.assert(
    fc.property(fc.array(recordArbitrary, { maxLength: 30 }), (records) => {
      expect(listNewestRecords(records, 4)).toEqual(sortNewestFirst(records).slice(0, 4));
    }),
    { seed: 1 },
  );
});
