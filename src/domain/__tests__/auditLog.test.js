import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import texts from '../../i18n/locales/en/activity.json';
import { AUDITED_FIELDS, listActivitySections, listRecordHistory } from '../auditLog';

let builder;

beforeEach(() => {
  builder = createWeddingBuilder({ time: '2027-02-04T10:00:00+05:30' });
});

function listActivity(filters) {
  return listActivitySections(builder.auditEntries, filters)
    .flatMap(({ items }) => items)
    .map(({ action, entity }) => `${action} ${entity}`);
}

function listHistoryActions(record) {
  return listRecordHistory(builder.auditEntries, record).map(({ action }) => action);
}

test('entries are grouped by local date, newest first, whatever their stored order', () => {
  builder.setTime('2027-02-05T01:00:00+05:30');
  builder.createRecord('task');
  builder.setTime('2027-02-04T23:59:00+05:30');
  builder.createRecord('gift');

  expect(
    listActivitySections(builder.auditEntries, {}).map(({ key, items }) => [key, items[0].entity]),
  ).toEqual([
    ['2027-02-05', 'task'],
    ['2027-02-04', 'gift'],
  ]);
});

test('a derived entry is listed only under its own record type', () => {
  builder.createRecord('expense', { mode: 'cash' });

  expect(listActivity({})).not.toContain('create cash_entry');
  expect(listActivity({ entity: 'cash_entry' })).toEqual(['create cash_entry']);
});

test("the person filter keeps only that person's entries", () => {
  builder.createRecord('task');
  builder.auditEntries.at(-1).actor_id = 'papa';

  expect(listActivity({ actorId: 'papa' })).toEqual(['create task']);
});

test('a finished upload is not listed as an edit', () => {
  const attachment = builder.createRecord('attachment');
  builder.updateRecord(attachment, { remote_key: `local_${attachment.id}` });

  expect(listHistoryActions(attachment)).toEqual(['create']);
});

test('a reversal has the history of its original', () => {
  const reversal = builder.reverseEntry(builder.createRecord('payment'));

  expect(listHistoryActions(reversal)).toEqual(['reverse', 'create']);
});

test('exactly the audited fields have labels', () => {
  expect(new Set(Object.keys(texts.fields))).toEqual(new Set(Object.values(AUDITED_FIELDS).flat()));
});
