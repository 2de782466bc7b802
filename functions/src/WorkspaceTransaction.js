// One workspace inside a Firestore transaction, as seen by one user. Every change to its members or
// records also writes the workspace document, so reading that document detects every conflict
// and queries run outside the transaction.

import pick from 'lodash/pick';
import { getRecordKey } from '../../src/domain/ids';
import { isPlanLapsed } from '../../src/domain/permissions';
import { getLookupKey, toRecord, toRecordDocument } from './recordDocuments';
import { createRefusal } from './refusal';
import { listDocumentData, readDocuments, runTransaction, VERSION_INCREMENT } from './transactions';

/** Returns the reference of the workspace document. */
export function getWorkspaceReference(firestore, workspaceId) {
  return firestore.collection('workspaces').doc(workspaceId);
}

/** Returns the membership that a client receives for the documents `workspace` and `member`. */
export function buildMembership(workspace, member) {
  return {
    ...pick(member, [
      'workspace_id',
      'status',
      'role',
      'display_name',
      'person_id',
      'invited_by_name',
    ]),
    member_id: member.id,
    workspace_name: workspace.name,
    plan_expires_at: getPlanExpiry(workspace),
    is_ready: workspace.is_ready,
  };
}

function getPlanExpiry(workspace) {
  return workspace?.plan_expires_at?.toDate().toISOString() ?? null;
}

export class WorkspaceTransaction {
  /** Reads the workspace document and the member document of `userId`. Either may be null. */
  static async open(transaction, reference, userId) {
    const memberReference = reference.collection('members').doc(userId);
    const [workspace, member] = await readDocuments(transaction, [reference, memberReference]);
    return new WorkspaceTransaction({ transaction, reference, userId, workspace, member });
  }

  constructor({ transaction, reference, userId, workspace, member }) {
    this.transaction = transaction;
    this.reference = reference;
    this.workspaceId = reference.id;
    this.workspace = workspace;
    this.member = member;
    this.now = new Date().toISOString();
    this.access = {
      userId,
      role: workspace && member?.status === 'active' ? member.role : null,
      plan: 'family',
      planExpiresAt: getPlanExpiry(workspace),
    };
  }

  assertMember() {
    if (!this.access.role) throw createRefusal('not_member');
  }

  assertAdmin() {
    this.assertMember();
    if (this.access.role !== 'admin') throw createRefusal('role_forbidden');
  }

  assertPlanActive() {
    if (isPlanLapsed(this.access, this.now)) throw createRefusal('plan_lapsed');
  }

  getCollection(name) {
    return this.reference.collection(name);
  }

  /** Returns the data of the documents `ids` in `collectionName`, or null where there is none. */
  readDocuments(collectionName, ids) {
    const collection = this.getCollection(collectionName);
    return readDocuments(
      this.transaction,
      ids.map((id) => collection.doc(id)),
    );
  }

  /** Returns every member document: invited, active and removed. */
  async listMembers() {
    return listDocumentData(await this.getCollection('members').get());
  }

  /** Returns the record of each document id in `keys`, or null where there is none. */
  async readRecords(keys) {
    const documents = await this.readDocuments('records', keys);
    return documents.map((document) => document && toRecord(document));
  }

  async getRecord(entity, id) {
    const [record] = await this.readRecords([getRecordKey({ entity, id })]);
    return record;
  }

  findRecords(entity, field, value) {
    return this.findRecordsByLookupKeys([getLookupKey(entity, field, value)]);
  }

  /** Returns the records that have any of `lookupKeys`, of which there are at most 30. */
  async findRecordsByLookupKeys(lookupKeys) {
    const query = this.getCollection('records').where(
      'lookup_keys',
      'array-contains-any',
      lookupKeys,
    );
    return listDocumentData(await query.get()).map(toRecord);
  }

  updateWorkspace(fields) {
    this.workspace = { ...this.workspace, ...fields };
    this.transaction.update(this.reference, fields);
  }

  saveMember(member) {
    this.transaction.set(this.getCollection('members').doc(member.id), member);
    this.transaction.update(this.reference, VERSION_INCREMENT);
  }

  deleteMember(member) {
    this.transaction.delete(this.getCollection('members').doc(member.id));
    this.transaction.update(this.reference, VERSION_INCREMENT);
  }

  /** Stores `records` and `auditEntries`, each with the next `server_seq` of its collection. */
  saveChanges(records, auditEntries) {
    const { last_server_seq, last_audit_seq } = this.workspace;
    records.forEach((record, index) => {
      const reference = this.getCollection('records').doc(getRecordKey(record));
      this.transaction.set(reference, toRecordDocument(record, last_server_seq + index + 1));
    });
    auditEntries.forEach((entry, index) => {
      const reference = this.getCollection('audit_entries').doc(entry.id);
      this.transaction.create(reference, { ...entry, server_seq: last_audit_seq + index + 1 });
    });
    this.updateWorkspace({
      name: records.find(({ entity }) => entity === 'workspace')?.name ?? this.workspace.name,
      last_server_seq: last_server_seq + records.length,
      last_audit_seq: last_audit_seq + auditEntries.length,
    });
  }
}

/** Runs `update(scope)`, where `scope` is the WorkspaceTransaction of `caller`, and returns its result. */
export function runInWorkspace({ firestore }, caller, workspaceId, update) {
  const reference = getWorkspaceReference(firestore, workspaceId);
  return runTransaction(firestore, async (transaction) =>
    update(await WorkspaceTransaction.open(transaction, reference, caller.userId)),
  );
}
