// Prepares a gallery scene's services for family mode, with the scene's wedding in a scripted cloud.

import mapValues from 'lodash/mapValues';
import moment from 'moment';
import { LOCAL_USER_ID } from '../../src/domain/ids';
import { storeSettings } from '../storedSettings';
import { createScriptedCloud, suspendRequest } from './scriptedCloud';

const ACCOUNT = { userId: 'rohan', email: 'rohan@example.com' };

export const RELATIVES = [
  { name: 'Papa', role: 'editor' },
  { name: 'Mummy', role: 'admin' },
  { name: 'Dadi', role: 'viewer' },
  { name: 'Neha', role: 'editor', status: 'invited' },
];

/** Returns the ISO timestamp `dayCount` days from now. */
export function getTimestampInDays(dayCount) {
  return moment().add(dayCount, 'days').toISOString();
}

function buildMember(records, { name, role, status = 'active' }) {
  const id = name.toLowerCase();
  const person = records.listAll('person').find((candidate) => candidate.name === name);
  return {
    id,
    email: `${id}@example.com`,
    display_name: name,
    role,
    status,
    person_id: person?.id,
  };
}

function toFamilyRecord(record) {
  return mapValues(record, (value) => (value === LOCAL_USER_ID ? ACCOUNT.userId : value));
}

/**
 * Returns a scene's `prepareServices`. `session` is `open` (in the family wedding), `signedIn` or
 * `signedOut`. `memberships` and `invitations` hold overrides of the wedding's own membership.
 * Other options override the `serverState` of `createScriptedCloud`.
 */
export function prepareFamily({
  session = 'open',
  role = 'admin',
  relatives = RELATIVES,
  memberships = [{}],
  invitations = [],
  callables,
  serviceOverrides,
  ...serverOverrides
} = {}) {
  return async (services, { records, workspaceId }) => {
    const buildMembership = (overrides) => ({
      workspace_id: workspaceId,
      workspace_name: records.getWorkspace().name,
      role,
      invited_by_name: 'Mummy',
      is_ready: true,
      ...overrides,
    });
    const serverState = {
      account: ACCOUNT,
      isOnline: true,
      role,
      planExpiresAt: getTimestampInDays(268),
      members: [{ name: 'Rohan', role }, ...relatives].map((row) => buildMember(records, row)),
      records: records.listEveryRecord().map(toFamilyRecord),
      ...serverOverrides,
    };
    const cloud = createScriptedCloud(serverState, {
      listMemberships: () => ({
        memberships: memberships.map(buildMembership),
        invitations: invitations.map(buildMembership),
      }),
      createWorkspace: () => ({ membership: buildMembership({ is_ready: false }) }),
      processOperationBatch: suspendRequest,
      ...callables,
    });
    Object.assign(services, { cloud }, serviceOverrides);

    await storeSettings(services, {
      account: session === 'signedOut' ? null : ACCOUNT,
      activeWedding: session === 'open' ? { userId: ACCOUNT.userId, workspaceId } : null,
    });
  };
}
