import * as fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';
import times from 'lodash/times';
import { fillRecordDefaults } from '../../../dev/recordDefaults';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { applyOperation } from '../applyOperation';
import { ENTITY_NAMES, RULES_BY_ENTITY } from '../entities';
import { buildCreateChange, buildReverseChange, buildUpdateChange } from '../operations';
import { LOCAL_ACCESS } from '../permissions';

const NOW = '2027-01-08T06:00:00.000Z';
const UNKNOWN_ID = '11111111-1111-4111-8111-111111111111';

let builder;
beforeEach(() => {
  builder = createWeddingBuilder({ time: '2027-01-01T00:00:00.000Z' });
});

function buildStampedOperation(changes, overrides) {
  return {
    id: builder.createId(),
    actor_id: 'local',
    at: NOW,
    date: '2027-01-08',
    changes,
    ...overrides,
  };
}

function applyInput(input) {
  const { records, workspaceId } = builder;
  return applyOperation(records, input, {
    workspaceId,
    access: LOCAL_ACCESS,
    now: NOW,
    lastCashSeq: 0,
  });
}

function applyChanges(changes, overrides) {
  return applyInput(buildStampedOperation(changes, overrides));
}

function buildDefaultChange(entity, values = {}) {
  return buildCreateChange(entity, builder.createId(), fillRecordDefaults(builder, entity, values));
}

test('a refused change discards the changes before it', () => {
  const changes = [
    buildDefaultChange('cash_entry'),
    buildDefaultChange('due', { vendor_id: UNKNOWN_ID }),
  ];

  expect(applyChanges(changes)).toEqual({
    rejection: { code: 'not_found', details: { entity: 'vendor', id: UNKNOWN_ID } },
    changedRecords: [],
    auditEntries: [],
    lastCashSeq: 0,
  });
});

test('the same operation derives the same records and audit entries', () => {
  const operation = buildStampedOperation([buildDefaultChange('payment', { mode: 'cash' })]);
  const result = applyInput(operation);

  expect(result.changedRecords).toHaveLength(2);
  expect(applyInput(operation)).toEqual(result);
});

test('a second create with the same id is refused', () => {
  const { id } = builder.createRecord('expense');

  expect(() => builder.createRecord('expense', { id })).toThrow('already_exists');
});

describe('audit entries', () => {
  test('record each create, edit, delete and restore with both versions', () => {
    const created = builder.createRecord('task');
    const edited = builder.updateRecord(created, { status: 'done' });
    const trashed = builder.trashRecord(created);
    const restored = builder.restoreRecord(created);

    expect(builder.auditEntries.filter((entry) => entry.entity_id === created.id)).toMatchObject([
      { action: 'create', before: null, after: created, actor_id: 'local' },
      { action: 'update', before: created, after: edited },
      { action: 'delete', before: edited, after: trashed },
      { action: 'restore', before: trashed, after: restored },
    ]);
  });

  test('file a reversal under the original and mark its cash entry as derived', () => {
    const payment = builder.createRecord('payment', { mode: 'cash' });

    expect(applyChanges([buildReverseChange(payment, 'Typo')]).auditEntries).toMatchObject([
      { action: 'reverse', entity_id: payment.id, is_derived: false },
      { action: 'reverse', entity_id: payment.cash_entry_id, is_derived: true },
    ]);
  });
});

describe('concurrent edits', () => {
  let staleChange;
  let stored;
  beforeEach(() => {
    const expense = builder.createRecord('expense', { mode: 'cash', amount_paise: 100_00 });
    staleChange = buildUpdateChange(expense, { amount_paise: 200_00 });
    builder.setTime('2027-01-05T00:00:00.000Z');
    stored = builder.updateRecord(expense, { amount_paise: 300_00 });
  });

  test('a later edit wins', () => {
    const { changedRecords } = applyChanges([staleChange], { at: '2027-01-06T00:00:00.000Z' });

    expect(changedRecords[0]).toMatchObject({ id: stored.id, amount_paise: 200_00 });
  });

  test('an earlier edit changes no record and is kept in the audit log', () => {
    expect(applyChanges([staleChange], { at: '2027-01-04T00:00:00.000Z' })).toMatchObject({
      rejection: null,
      changedRecords: [],
      auditEntries: [{ is_superseded: true, before: stored, after: { amount_paise: 200_00 } }],
    });
  });

  test('a later edit does not undo a trashing', () => {
    const { deleted_at } = builder.trashRecord(stored);

    expect(applyChanges([staleChange]).changedRecords).toMatchObject([
      { amount_paise: 200_00, deleted_at },
    ]);
  });

  test('an edit on a slow clock wins over the version that its author saw', () => {
    builder.setTime('2026-12-25T00:00:00.000Z');

    expect(builder.updateRecord(stored, { amount_paise: 400_00 })).toMatchObject({
      amount_paise: 400_00,
      updated_at: '2027-01-05T00:00:00.001Z',
    });
  });
});

describe('an operation from a fast clock', () => {
  const FUTURE_STAMP = { at: '2031-01-01T00:00:00.000Z', date: '2031-01-01' };

  test('takes the time of the server', () => {
    const { changedRecords } = applyChanges([buildDefaultChange('task')], FUTURE_STAMP);

    expect(changedRecords).toMatchObject([{ created_at: NOW, updated_at: NOW }]);
  });

  test('cannot date a reversal in the future', () => {
    const change = buildReverseChange(builder.createRecord('payment'), 'Typo');

    expect(applyChanges([change], FUTURE_STAMP).changedRecords).toMatchObject([
      { date: '2027-01-08' },
    ]);
  });

  test('cannot move the two-year limit', () => {
    const change = buildDefaultChange('expense', { date: '2031-01-01' });

    expect(applyChanges([change], FUTURE_STAMP).rejection.code).toBe('date_too_far');
  });
});

describe('a hand-made operation', () => {
  const deeplyNestedArray = times(50_000).reduce((inner) => [inner], []);

  test.each([
    ['an id that is no UUID', 'id', '../other', 'invalid_input'],
    ['another actor', 'actor_id', 'papa', 'actor_mismatch'],
    ['a time that is no timestamp', 'at', 'yesterday', 'invalid_input'],
    ['no changes', 'changes', [], 'invalid_input'],
    ['an unknown action', 'changes.0.action', 'purge', 'invalid_input'],
    ['the member entity', 'changes.0.entity', 'member', 'invalid_input'],
    ['a prototype property as entity', 'changes.0.entity', 'constructor', 'invalid_input'],
    ['an update without previous_fields', 'changes.0.action', 'update', 'invalid_input'],
    [
      'an update of a missing record',
      'changes.0',
      buildUpdateChange({ entity: 'task', id: UNKNOWN_ID }, {}),
      'not_found',
    ],
    ['null fields', 'changes.0.fields', null, 'invalid_input'],
    ['a negative amount', 'changes.0.fields.amount_paise', -1, 'invalid_input'],
    ['an amount as text', 'changes.0.fields.amount_paise', '100', 'invalid_input'],
    ['a NaN amount', 'changes.0.fields.amount_paise', NaN, 'invalid_input'],
    ['a BigInt amount', 'changes.0.fields.amount_paise', BigInt(100), 'invalid_input'],
    ['a deeply nested field', 'changes.0.fields.extra', deeplyNestedArray, 'invalid_input'],
    ['a missing category', 'changes.0.fields.category_id', UNKNOWN_ID, 'not_found'],
  ])('with %s is refused', (_title, path, value, expectedCode) => {
    const operation = set(buildStampedOperation([buildDefaultChange('expense')]), path, value);

    expect(applyInput(operation).rejection.code).toBe(expectedCode);
  });

  test.each([
    ['person', 'user_id', null],
    ['payment', 'reverses_id', null],
    ['expense', 'payment_id', null],
    ['cash_entry', 'seq', 1],
    ['task', 'created_by', 'local'],
  ])('cannot set %s.%s', (entity, field, expectedValue) => {
    const change = set(buildDefaultChange(entity), ['fields', field], UNKNOWN_ID);

    expect(applyChanges([change]).changedRecords[0][field]).toBe(expectedValue);
  });

  test('cannot set a plan field on the workspace', () => {
    const change = set(
      buildUpdateChange(builder.records.getWorkspace(), {}),
      'fields.plan',
      'family',
    );

    expect(applyChanges([change]).changedRecords[0]).not.toHaveProperty('plan');
  });

  test('cannot create a second workspace', () => {
    const change = buildCreateChange(
      'workspace',
      UNKNOWN_ID,
      { name: 'Other' },
      { owner_name: 'Asha' },
    );

    expect(applyChanges([change]).rejection.code).toBe('action_not_allowed');
  });

  test('is refused when it is an arbitrary value', () => {
    const property = fc.property(fc.anything(), (input) => {
      expect(applyInput(input).rejection.code).toBe('invalid_input');
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  test.each(ENTITY_NAMES)(
    'with an arbitrary value in a field of %s stores only what JSON preserves',
    (entity) => {
      const change = buildDefaultChange(entity);
      const fieldPaths = Object.keys(RULES_BY_ENTITY[entity].schema.entries).map(
        (field) => `fields.${field}`,
      );
      const paths = fc.constantFrom(
        ...fieldPaths,
        'id',
        'options',
        'options.spending',
        'options.payment_id',
      );
      const property = fc.property(
        paths,
        fc.anything({ withBigInt: true, withDate: true, maxDepth: 1 }),
        (path, value) => {
          const { changedRecords } = applyChanges([set(cloneDeep(change), path, value)]);

          expect(JSON.parse(JSON.stringify(changedRecords))).toEqual(changedRecords);
        },
      );
      fc.assert(property, { seed: 1, numRuns: 150 });
    },
  );
});
