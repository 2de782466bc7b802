// Reads through the records that earlier operations have written.

import RecordOverlay from '../RecordOverlay';
import RecordSet from '../RecordSet';

const storedDue = { entity: 'due', id: 'stored', vendor_id: 'first' };
const newDue = { entity: 'due', id: 'new', vendor_id: 'first' };
let overlay;

beforeEach(() => {
  overlay = new RecordOverlay(new RecordSet().mergeRecords([storedDue]));
  overlay.writeRecords([newDue]);
});

test('a query returns stored and written records', () => {
  expect(overlay.findRecords('due', 'vendor_id', 'first')).toEqual([storedDue, newDue]);
});

test('a repeated query follows records whose field has changed', () => {
  overlay.findRecords('due', 'vendor_id', 'first');
  const movedDues = [storedDue, newDue].map((due) => ({ ...due, vendor_id: 'second' }));
  overlay.writeRecords(movedDues);

  expect(overlay.findRecords('due', 'vendor_id', 'first')).toEqual([]);
  expect(overlay.findRecords('due', 'vendor_id', 'second')).toEqual(movedDues);
});

test('only the last version of a written record is listed', () => {
  overlay.writeRecords([{ ...newDue, label: 'Final' }]);
  expect(overlay.listWrittenRecords()).toEqual([{ ...newDue, label: 'Final' }]);
});
