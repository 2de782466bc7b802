import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { buildOperation, buildUpdateChange } from '../operations';
import { getDenialCode, LOCAL_ACCESS } from '../permissions';

const NOW = '2027-01-08T10:00:00.000Z';
const FAMILY_ACCESS = {
  userId: 'mummy',
  role: 'editor',
  plan: 'family',
  planExpiresAt: '2028-01-01T00:00:00.000Z',
};

test.each([
  ['admin', 'restore', 'task', null],
  ['admin', 'update', 'workspace', null],
  ['editor', 'create', 'expense', null],
  ['editor', 'reverse', 'payment', null],
  ['editor', 'delete', 'vendor', null],
  ['editor', 'restore', 'task', 'role_forbidden'],
  ['editor', 'update', 'workspace', 'role_forbidden'],
  ['editor', 'update', 'category', 'role_forbidden'],
  ['editor', 'create', 'event', 'role_forbidden'],
  ['viewer', 'create', 'expense', 'role_forbidden'],
  ['viewer', 'update', 'task', 'role_forbidden'],
  [null, 'create', 'expense', 'not_member'],
])('role %s asking to %s %s gets denial code %s', (role, action, entity, expectedCode) => {
  expect(getDenialCode({ ...FAMILY_ACCESS, role }, { action, entity }, NOW)).toBe(expectedCode);
});

test.each([
  ['2027-01-08T10:00:00.001Z', null],
  [NOW, 'plan_lapsed'],
  [null, 'plan_lapsed'],
])('a plan with expiry %s gives an Admin denial code %s', (planExpiresAt, expectedCode) => {
  const access = { ...FAMILY_ACCESS, role: 'admin', planExpiresAt };

  expect(getDenialCode(access, { action: 'create', entity: 'expense' }, NOW)).toBe(expectedCode);
});

describe('completing a task that someone else created', () => {
  function completeTask(access) {
    const builder = createWeddingBuilder({ time: NOW });
    const change = buildUpdateChange(builder.createRecord('task'), { status: 'done' });
    return builder.submitOperation(buildOperation(change), access);
  }

  test('is allowed for an Editor', () => {
    expect(completeTask(FAMILY_ACCESS)).toMatchObject([{ status: 'done', created_by: 'local' }]);
  });

  test.each([
    ['for a Viewer', { ...FAMILY_ACCESS, role: 'viewer' }, 'role_forbidden'],
    ['after the plan has lapsed', { ...FAMILY_ACCESS, planExpiresAt: NOW }, 'plan_lapsed'],
    ['during a move to the cloud', { ...LOCAL_ACCESS, isMovingToCloud: true }, 'moving_to_cloud'],
  ])('is refused %s', (_title, access, expectedCode) => {
    expect(() => completeTask(access)).toThrow(expectedCode);
  });
});
