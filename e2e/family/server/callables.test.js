// What every callable shares: the HTTP transport, the session check and input validation.

import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  createUserWithEmailAndPassword,
  getAuth,
  signInWithCustomToken,
} from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import {
  EMULATOR_FIREBASE_CONFIG,
  EMULATOR_HOST,
  EMULATOR_PORTS,
} from '../../../dev/emulators/addresses';
import { callAs } from '../../../dev/emulators/server';
import { buildFakeReceipt } from '../../../dev/functions/fakeReceipts';
import { CALLABLES } from '../../../functions/src/callables';
import { FUNCTIONS_REGION } from '../../../src/domain/familyLimits';
import { createAccount, createEmail } from '../support/accounts';
import { readSignInCode } from '../support/mailbox';
import { getOutcome } from '../support/refusals';
import { addMember, createFamily } from '../support/workspaces';

describe('over HTTP', () => {
  let app;

  beforeEach(() => {
    app = initializeApp(EMULATOR_FIREBASE_CONFIG, randomUUID());
    connectAuthEmulator(getAuth(app), `http://${EMULATOR_HOST}:${EMULATOR_PORTS.auth}`, {
      disableWarnings: true,
    });
    connectFunctionsEmulator(
      getFunctions(app, FUNCTIONS_REGION),
      EMULATOR_HOST,
      EMULATOR_PORTS.functions,
    );
  });

  afterEach(() => deleteApp(app));

  async function callFunction(name, input) {
    return (await httpsCallable(getFunctions(app, FUNCTIONS_REGION), name)(input)).data;
  }

  test('a mailed code gives a session that lists its workspaces', async () => {
    const { admin, workspaceId } = await createFamily({ roles: [] });
    await callFunction('requestCode', { email: admin.email });
    const code = await readSignInCode(admin.email);
    const { token } = await callFunction('verifyCode', { email: admin.email, code });
    await signInWithCustomToken(getAuth(app), token);

    const { memberships } = await callFunction('listMemberships');

    expect(memberships).toMatchObject([{ workspace_id: workspaceId, role: 'admin' }]);
  });

  test('a password session is not accepted', async () => {
    await createUserWithEmailAndPassword(getAuth(app), createEmail(), randomUUID());
    const call = callFunction('leaveWorkspace', { workspace_id: randomUUID() });
    expect(await getOutcome(call)).toBe('unauthenticated');
  });
});

describe('access', () => {
  const ADMIN_CALLABLES = [
    'inviteMember',
    'cancelInvitation',
    'changeRole',
    'removeMember',
    'recordPurchase',
    'startUpload',
    'uploadChunk',
    'finishUpload',
    'cancelUpload',
  ];
  const names = Object.keys(CALLABLES);
  let family;
  let input;

  beforeAll(async () => {
    family = await createFamily();
    family.nonMember = await createAccount();
    family.removed = await addMember(family, 'admin');
    await callAs(family.removed, 'leaveWorkspace', { workspace_id: family.workspaceId });
    input = {
      workspace_id: family.workspaceId,
      member_id: family.editor.userId,
      role: 'admin',
      email: createEmail(),
      display_name: 'Sunita',
      receipt: buildFakeReceipt(randomUUID()),
      upload_id: randomUUID(),
      chunk_index: 0,
      record_count: 0,
      audit_entry_count: 0,
      totals: {},
    };
  });

  test.each(names.filter((name) => !['requestCode', 'verifyCode'].includes(name)))(
    '%s refuses a signed-out caller',
    async (name) => {
      expect(await getOutcome(callAs(null, name, input))).toBe('unauthenticated');
    },
  );

  test.each(names)('%s refuses input that is not an object', async (name) => {
    expect(await getOutcome(callAs(family.admin, name, 'text'))).toBe('invalid_input');
  });

  test.each(ADMIN_CALLABLES)('%s refuses everyone but an active Admin', async (name) => {
    const callers = [family.editor, family.viewer, family.removed, family.nonMember];
    const outcomes = await Promise.all(
      callers.map((caller) => getOutcome(callAs(caller, name, input))),
    );
    expect(outcomes).toEqual(['role_forbidden', 'role_forbidden', 'not_member', 'not_member']);
  });

  test.each(['workspace_id', 'member_id'])('a path in %s is refused', async (field) => {
    const call = callAs(family.admin, 'changeRole', {
      ...input,
      [field]: `${input[field]}/members/x`,
    });
    expect(await getOutcome(call)).toBe('invalid_input');
  });
});
