import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { buildDeleteChange, buildOperation } from '../operations';
import { calculateTotals } from '../totals';
import { getSpendPaise } from './support/queries';

let builder;
beforeEach(() => {
  builder = createWeddingBuilder({ time: '2027-01-08T00:00:00.000Z' });
});

test('a trashed record holds who deleted it and when', () => {
  const task = builder.createRecord('task');
  builder.setTime('2027-01-09T06:00:00.000Z');

  expect(builder.trashRecord(task)).toMatchObject({
    deleted_by: 'local',
    deleted_at: '2027-01-09T06:00:00.000Z',
  });
});

test('trashing a trashed record changes nothing', () => {
  const task = builder.trashRecord(builder.createRecord('task'));

  expect(builder.submitOperation(buildOperation(buildDeleteChange(task)))).toEqual([]);
});

test.each(['expense', 'gold_purchase'])('a trashed %s leaves the spend', (entity) => {
  builder.trashRecord(builder.createRecord(entity));

  expect(getSpendPaise(builder)).toBe(0);
});

test.each([
  ['vendor', 'vendor_id'],
  ['category', 'category_id'],
  ['event', 'event_id'],
  ['person', 'payer_id'],
])('a trashed %s keeps its spending', (entity, field) => {
  const record = builder.createRecord(entity);
  builder.createRecord('expense', { [field]: record.id, amount_paise: 300_00 });
  builder.createRecord('payment', { [field]: record.id, amount_paise: 400_00 });
  builder.trashRecord(record);

  expect(getSpendPaise(builder)).toBe(700_00);
});

test('a trashed vendor is owed nothing', () => {
  builder.trashRecord(builder.createRecord('vendor', { contract_amount_paise: 50_000_00 }));

  expect(calculateTotals(builder.records).outstandingPaise).toBe(0);
});

describe.each([
  ['vendor', 'due', 'vendor_id'],
  ['vendor', 'attachment', 'owner_id'],
  ['shopping_list', 'shopping_item', 'list_id'],
  ['expense', 'attachment', 'owner_id'],
])('parent %s with child %s', (parentEntity, childEntity, field) => {
  let parent;
  let child;
  const createChild = () =>
    builder.createRecord(childEntity, { [field]: parent.id, owner_type: parentEntity });
  const listActiveChildIds = () => builder.records.listActive(childEntity).map(({ id }) => id);

  beforeEach(() => {
    parent = builder.createRecord(parentEntity);
    child = createChild();
  });

  test('the child is trashed with the parent', () => {
    builder.trashRecord(parent);

    expect(listActiveChildIds()).toEqual([]);
  });

  test('restoring brings back the child trashed with it and not one trashed earlier', () => {
    builder.trashRecord(createChild());
    builder.restoreRecord(builder.trashRecord(parent));

    expect(listActiveChildIds()).toEqual([child.id]);
  });

  test('the child cannot be restored while the parent is trashed', () => {
    builder.trashRecord(parent);

    expect(() => builder.restoreRecord(child)).toThrow('parent_in_trash');
  });

  test('a child added to the trashed parent is trashed with it', () => {
    builder.trashRecord(parent);

    expect(createChild().deleted_with_id).toBe(parent.id);
  });
});

test('an attachment is not a child of another entity that has the id of its owner', () => {
  const attachment = builder.createRecord('attachment');
  builder.trashRecord(builder.createRecord('task', { id: attachment.owner_id }));

  expect(builder.records.listActive('attachment')).toEqual([attachment]);
});
