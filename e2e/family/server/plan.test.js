// Creating a workspace and paying for its plan.

import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { promisify } from 'node:util';
import moment from 'moment';
import { ADMIN_ENVIRONMENT, PROJECT_ID } from '../../../dev/emulators/addresses';
import { createPaidWorkspace } from '../../../dev/emulators/seeding';
import { buildRequest, callAs } from '../../../dev/emulators/server';
import { buildFakeReceipt } from '../../../dev/functions/fakeReceipts';
import { CALLABLES } from '../../../functions/src/callables';
import productionFunctions from '../../../functions/src/index';
import { createAccount } from '../support/accounts';
import { getOutcome } from '../support/refusals';
import { readWorkspace, setPlanExpiry } from '../support/workspaces';

const EXPIRY = '2100-03-01T10:00:00.000Z';
const RENEWED_EXPIRY = '2101-03-01T10:00:00.000Z';

let admin;
let workspace_id;
let receipt;

function createWorkspace(account, fields) {
  return callAs(account, 'createWorkspace', {
    workspace_id,
    name: 'Meera & Arjun',
    display_name: 'Rohan',
    ...fields,
  });
}

function recordPurchase(fields) {
  return callAs(admin, 'recordPurchase', { workspace_id, receipt, ...fields });
}

async function readExpiry() {
  return (await readWorkspace(workspace_id)).plan_expires_at?.toDate().toISOString() ?? null;
}

beforeEach(async () => {
  admin = await createAccount();
  workspace_id = randomUUID();
  receipt = buildFakeReceipt(randomUUID());
  await createWorkspace(admin, { plan_expires_at: EXPIRY, is_ready: true });
});

describe('createWorkspace', () => {
  test('makes an unpaid workspace, whatever plan fields the client sends', async () => {
    const { memberships } = await callAs(admin, 'listMemberships');
    expect(memberships).toMatchObject([
      { workspace_id, role: 'admin', plan_expires_at: null, is_ready: false },
    ]);
  });

  test('keeps the plan when it is repeated', async () => {
    await setPlanExpiry(workspace_id, EXPIRY);
    expect((await createWorkspace(admin)).membership.plan_expires_at).toBe(EXPIRY);
  });

  test("refuses the id of another account's workspace", async () => {
    expect(await getOutcome(createWorkspace(await createAccount()))).toBe('already_exists');
  });
});

describe('recordPurchase', () => {
  test('counts the year from now after a lapse', async () => {
    await setPlanExpiry(workspace_id, '2020-01-01T00:00:00.000Z');
    await recordPurchase();
    expect(
      moment
        .utc()
        .add(1, 'year')
        .diff(await readExpiry(), 'hours'),
    ).toBe(0);
  });

  test('counts the year from the expiry of an active plan, whatever expiry the client sends', async () => {
    await setPlanExpiry(workspace_id, EXPIRY);
    const output = await recordPurchase({ plan_expires_at: '2200-01-01T00:00:00.000Z' });
    expect(output).toEqual({ plan_expires_at: RENEWED_EXPIRY });
  });

  test('adds one year for a receipt that is sent twice at the same time', async () => {
    await setPlanExpiry(workspace_id, EXPIRY);
    await Promise.all([recordPurchase(), recordPurchase()]);
    expect(await readExpiry()).toBe(RENEWED_EXPIRY);
  });

  test('refuses a receipt that paid for another workspace', async () => {
    await recordPurchase({ workspace_id: await createPaidWorkspace(admin) });
    expect(await getOutcome(recordPurchase())).toBe('receipt_already_used');
  });

  test('restores the paid year, and no more, to a workspace that was erased and created again', async () => {
    const original = await recordPurchase();
    await callAs(admin, 'deleteAccount');
    admin = await createAccount();
    await createWorkspace(admin);
    expect(await recordPurchase()).toEqual(original);
  });
});

describe('the production functions', () => {
  test("refuse the fake billing's receipt", async () => {
    const call = productionFunctions.recordPurchase.run(
      buildRequest(admin, { workspace_id, receipt }),
    );
    expect([await getOutcome(call), await readExpiry()]).toEqual(['receipt_invalid', null]);
  });

  test('include no development callable', () => {
    expect(Object.keys(productionFunctions)).toEqual(Object.keys(CALLABLES));
  });
});

describe('scripts/grantPlan.js', () => {
  function grantPlan(workspaceId, reference) {
    const options = ['--project', PROJECT_ID, '--workspace', workspaceId, '--reference', reference];
    return promisify(execFile)(
      'node',
      ['-r', 'esbuild-register', 'scripts/grantPlan.js', ...options],
      {
        env: { ...process.env, ...ADMIN_ENVIRONMENT },
      },
    );
  }

  test('grants one year per reference', async () => {
    await setPlanExpiry(workspace_id, EXPIRY);
    const reference = randomUUID();
    await grantPlan(workspace_id, reference);
    await grantPlan(workspace_id, reference);
    expect(await readExpiry()).toBe(RENEWED_EXPIRY);
  });

  test('fails for an unknown workspace and names it', async () => {
    const unknownId = randomUUID();
    await expect(grantPlan(unknownId, randomUUID())).rejects.toMatchObject({
      code: 1,
      stderr: `Workspace ${unknownId} does not exist\n`,
    });
  });
});
