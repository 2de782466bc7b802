// The move to the cloud: resuming, restarting, closing, and uploads that the app would never send.

import { randomUUID } from 'node:crypto';
import sortBy from 'lodash/sortBy';
import { buildUpload, createPaidWorkspace, uploadWedding } from '../../../dev/emulators/seeding';
import { callAs } from '../../../dev/emulators/server';
import { buildSampleWedding } from '../../../dev/sampleWedding';
import { createWeddingBuilder } from '../../../dev/weddingBuilder';
import { LOCAL_USER_ID } from '../../../src/domain/ids';
import { reassignAuditEntry, reassignRecord } from '../../../src/domain/reassignment';
import { calculateTotals } from '../../../src/domain/totals';
import { createAccount } from '../support/accounts';
import { buildCreation, submitChanges } from '../support/batches';
import { getOutcome, getRefusal } from '../support/refusals';
import { expirePlan, readCollection, readRecords, readWorkspace } from '../support/workspaces';

let admin;
let workspaceId;
let uploadId;
let wedding;
let payment;

beforeEach(async () => {
  admin = await createAccount();
  workspaceId = await createPaidWorkspace(admin);
  uploadId = randomUUID();
  wedding = createWeddingBuilder({ time: Date.now() - 60_000 });
  payment = wedding.createRecord('payment', { mode: 'cash' });
  wedding.reverseEntry(payment);
  wedding.trashRecord(wedding.createRecord('expense'));
});

function callUpload(name, input) {
  return callAs(admin, name, { workspace_id: workspaceId, upload_id: uploadId, ...input });
}

async function sendChunks(chunks) {
  await callUpload('startUpload');
  for (const chunk of chunks) await callUpload('uploadChunk', chunk);
}

// Uploads the wedding with `records` added or replaced, and returns what the server stored.
async function uploadWith(...records) {
  wedding.records = wedding.records.mergeRecords(records);
  await uploadWedding(admin, workspaceId, wedding);
  return readRecords(workspaceId);
}

describe('a finished upload', () => {
  const getAssignment = () => ({ workspaceId, fromUserId: LOCAL_USER_ID, toUserId: admin.userId });

  test('keeps ids, seq and trash, with the account as the author', async () => {
    const expected = wedding.records
      .listEveryRecord()
      .map((record) => reassignRecord(record, getAssignment()));
    expect(sortBy((await uploadWith()).listEveryRecord(), 'id')).toEqual(sortBy(expected, 'id'));
  });

  test('keeps the history in order', async () => {
    await uploadWith();
    const expected = wedding.auditEntries.map((entry, index) => ({
      ...reassignAuditEntry(entry, getAssignment()),
      server_seq: index + 1,
    }));
    expect(sortBy(await readCollection(workspaceId, 'audit_entries'), 'server_seq')).toEqual(
      expected,
    );
  });

  test('of the sample wedding has its totals', async () => {
    wedding = buildSampleWedding();
    expect(calculateTotals(await uploadWith())).toEqual(calculateTotals(wedding.records));
  });

  test("links the Admin to the local owner's Person", async () => {
    const { membership } = await uploadWedding(admin, workspaceId, wedding);
    expect(membership).toMatchObject({
      is_ready: true,
      person_id: wedding.findByName('person', 'Rohan').id,
    });
  });

  test('continues the cash sequence', async () => {
    await uploadWith();
    const change = buildCreation({ wedding }, 'cash_entry', { kind: 'withdrawal' });
    await submitChanges({ workspaceId }, admin, change);
    expect((await readRecords(workspaceId)).getRecord('cash_entry', change.id).seq).toBe(3);
  });

  test('returns the same output when it is finished again', async () => {
    const { chunks, summary } = buildUpload(wedding);
    await sendChunks(chunks);
    const first = await callUpload('finishUpload', summary);
    expect(await callUpload('finishUpload', summary)).toEqual(first);
  });

  test.each(['startUpload', 'uploadChunk', 'finishUpload', 'cancelUpload'])(
    'is closed to %s',
    async (name) => {
      const { chunks, summary } = buildUpload(wedding);
      await uploadWith();
      expect(await getOutcome(callUpload(name, { ...chunks[0], ...summary }))).toBe(
        'upload_closed',
      );
    },
  );
});

describe('an interrupted upload', () => {
  let chunks;
  let summary;

  beforeEach(async () => {
    ({ chunks, summary } = buildUpload(wedding));
    await sendChunks([chunks[0]]);
  });

  test('resumes at the next chunk', async () => {
    expect(await callUpload('startUpload')).toEqual({ next_chunk_index: 1 });
  });

  test('ignores a chunk that is sent again', async () => {
    await Promise.all([sendChunks(chunks), sendChunks(chunks)]);
    expect((await callUpload('finishUpload', summary)).last_server_seq).toBe(summary.record_count);
  });

  test('refuses a chunk that skips one', async () => {
    const refusal = await getRefusal(callUpload('uploadChunk', { chunk_index: 2 }));
    expect(refusal).toEqual({ code: 'chunk_out_of_order', next_chunk_index: 1 });
  });

  test('cannot finish with a chunk missing', async () => {
    const refusal = await getRefusal(callUpload('finishUpload', summary));
    expect(refusal).toEqual({ code: 'upload_mismatch', field: 'audit_entry_count' });
  });

  test('cannot finish when a total differs by one paisa', async () => {
    await sendChunks(chunks);
    const totals = { ...summary.totals, actualSpendPaise: 1 };
    const refusal = await getRefusal(callUpload('finishUpload', { ...summary, totals }));
    expect(refusal).toEqual({ code: 'upload_mismatch', field: 'actualSpendPaise' });
  });

  test('leaves no document when it is cancelled', async () => {
    await sendChunks(chunks);
    await callUpload('cancelUpload');
    expect(await readCollection(workspaceId, 'records')).toEqual([]);
    expect(await readCollection(workspaceId, 'audit_entries')).toEqual([]);
  });

  test('refuses a chunk that arrives after it is cancelled', async () => {
    await callUpload('cancelUpload');
    expect(await getOutcome(callUpload('uploadChunk', chunks[0]))).toBe('upload_not_found');
  });

  test('leaves nothing in a new upload of other data', async () => {
    wedding = createWeddingBuilder({ seed: 2 });
    expect((await uploadWith()).listAll('payment')).toEqual([]);
  });

  test('stops when the plan lapses', async () => {
    await expirePlan(workspaceId);
    expect(await getOutcome(callUpload('uploadChunk', chunks[1]))).toBe('plan_lapsed');
  });

  test('refuses a chunk with too many items', async () => {
    const chunk = { chunk_index: 1, records: Array(401).fill(payment) };
    expect(await getOutcome(callUpload('uploadChunk', chunk))).toBe('invalid_input');
  });
});

describe('a forged upload', () => {
  test('cannot edit a payment', async () => {
    const refusal = await getRefusal(uploadWith({ ...payment, amount_paise: 1 }));
    expect(refusal).toMatchObject({
      code: 'invalid_record',
      entity: 'payment',
      field: 'amount_paise',
    });
  });

  test('cannot add a member', async () => {
    const member = { ...payment, entity: 'member', role: 'admin' };
    expect(await getRefusal(uploadWith(member))).toMatchObject({
      code: 'invalid_record',
      field: 'entity',
    });
  });

  test('cannot extend the plan', async () => {
    const { plan_expires_at } = await readWorkspace(workspaceId);
    const records = await uploadWith({
      ...wedding.records.getWorkspace(),
      plan_expires_at: '2200-01-01T00:00:00.000Z',
    });
    expect(records.getWorkspace()).not.toHaveProperty('plan_expires_at');
    expect(await readWorkspace(workspaceId)).toMatchObject({ plan_expires_at });
  });

  test('cannot attribute a record or its history to another account', async () => {
    const { userId } = await createAccount();
    wedding.auditEntries = wedding.auditEntries.map((entry) => ({
      ...entry,
      actor_id: userId,
      after: { ...entry.after, created_by: userId },
    }));
    const owner = wedding.findByName('person', 'Rohan');
    const records = await uploadWith(
      { ...payment, created_by: userId },
      { ...owner, user_id: userId },
    );
    const stored = [records.listEveryRecord(), await readCollection(workspaceId, 'audit_entries')];
    expect(JSON.stringify(stored)).not.toContain(userId);
  });

  test('gives the Admin a Person when it has none', async () => {
    const records = await uploadWith({ ...wedding.findByName('person', 'Rohan'), user_id: null });
    expect(records.findRecords('person', 'user_id', admin.userId)).toMatchObject([
      { name: 'Admin' },
    ]);
  });

  test('cannot make a record win every later edit with a future time', async () => {
    const records = await uploadWith({
      ...wedding.records.getWorkspace(),
      updated_at: '2200-01-01T00:00:00.000Z',
    });
    expect(Date.parse(records.getWorkspace().updated_at)).toBeLessThanOrEqual(Date.now());
  });

  test('cannot repeat an audit entry', async () => {
    wedding.auditEntries.push(wedding.auditEntries[0]);
    expect(await getRefusal(uploadWith())).toMatchObject({
      code: 'invalid_record',
      entity: 'audit_entry',
    });
  });
});
