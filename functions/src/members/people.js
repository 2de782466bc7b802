// Links members to Person records. Only the server writes `Person.user_id`.

import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { buildAuditEntries } from '../../../src/domain/auditEntries';
import { personSchema } from '../../../src/domain/entities/person';
import { UNTRASHED_FIELDS } from '../../../src/domain/trash';

/** Returns the Person records that are linked to the user of `scope`. */
export function listLinkedPeople(scope) {
  return scope.findRecords('person', 'user_id', scope.access.userId);
}

/** Returns the `{ before, after }` write that merges `fields` into `person`. */
export function buildPersonUpdate(scope, person, fields) {
  return { before: person, after: { ...person, ...fields, updated_at: scope.now } };
}

function buildPersonCreation({ workspaceId, access, now }, name) {
  const person = {
    ...v.parse(personSchema, { name }),
    id: randomUUID(),
    entity: 'person',
    workspace_id: workspaceId,
    user_id: access.userId,
    created_by: access.userId,
    created_at: now,
    updated_at: now,
  };
  return { before: null, after: person };
}

/** Stores the `{ before, after }` `writes`, with audit entries by the user of `scope`. */
export function savePersonChanges(scope, writes) {
  const { workspaceId, access, now } = scope;
  const people = writes.map(({ after }) => after);
  const context = { operationId: randomUUID(), workspaceId, access, at: now };
  scope.saveChanges(people, buildAuditEntries(writes, people, context));
}

/**
 * Leaves the user of `scope` linked to exactly one untrashed Person, and returns its id: that of
 * `personId`, or of a new Person called `name` when `personId` is null.
 * It reads and then writes, so call it after the transaction's other reads.
 */
export async function linkPerson(scope, personId, name) {
  const { userId } = scope.access;
  const person = personId && (await scope.getRecord('person', personId));
  const writes = (await listLinkedPeople(scope))
    .filter(({ id }) => id !== personId)
    .map((previous) => buildPersonUpdate(scope, previous, { user_id: null }));
  if (!person) {
    writes.push(buildPersonCreation(scope, name));
  } else if (person.user_id !== userId || person.deleted_at) {
    writes.push(buildPersonUpdate(scope, person, { ...UNTRASHED_FIELDS, user_id: userId }));
  }
  savePersonChanges(scope, writes);
  return person?.id ?? writes.at(-1).after.id;
}
