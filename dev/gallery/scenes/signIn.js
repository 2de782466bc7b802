// Gallery scenes of sign-in, choosing a wedding and the first download.

import range from 'lodash/range';
import { createWeddingBuilder } from '../../weddingBuilder';
import { prepareFamily } from '../familyServices';
import { createRefusingCallable, suspendRequest } from '../scriptedCloud';

const OPEN = 'Sign in to family workspace';
const REQUEST_CODE = [OPEN, { label: 'E-mail address', text: 'rohan@example.com' }, 'Send code'];
const ENTER_CODE = [...REQUEST_CODE, { label: '6-digit code', text: '482913' }];

// The device holds no local wedding.
function buildScene(name, steps, options) {
  const prepareServices = prepareFamily({ session: 'signedOut', ...options });
  return {
    name: `signin-${name}`,
    buildWedding: null,
    prepareServices: (services) => prepareServices(services, createWeddingBuilder()),
    steps,
  };
}

function refuseCode(code, details) {
  return { callables: { verifyCode: createRefusingCallable(code, details) } };
}

function suspendDownload({ cloud }) {
  const firstPage = { items: range(1000).map((id) => ({ entity: 'task', id })), cursor: 1000 };
  cloud.fetchLastCursor = async () => 2400;
  cloud.fetchPage = async ({ cursor }) => (cursor === 0 ? firstPage : suspendRequest());
}

export default [
  { name: 'signin-unavailable', buildWedding: null, steps: [OPEN] },
  buildScene('email', [OPEN]),
  buildScene('email-invalid', [OPEN, { label: 'E-mail address', text: 'rohan@' }, 'Send code']),
  buildScene('email-unreachable', REQUEST_CODE, { isOnline: false }),
  buildScene('code', [...REQUEST_CODE, { label: '6-digit code', text: '482' }]),
  buildScene('code-wrong', ENTER_CODE, refuseCode('code_wrong', { attempts_left: 4 })),
  buildScene('code-expired', ENTER_CODE, refuseCode('code_expired')),
  buildScene('code-locked', ENTER_CODE, refuseCode('address_locked', { retry_after_seconds: 900 })),
  buildScene('invitation', ENTER_CODE, { memberships: [], invitations: [{ role: 'editor' }] }),
  buildScene('weddings', ENTER_CODE, {
    memberships: [{}, { workspace_id: 'other', workspace_name: 'Kavya & Dev', role: 'viewer' }],
  }),
  buildScene('weddings-none', ENTER_CODE, { memberships: [] }),
  buildScene('weddings-loading', ENTER_CODE, { callables: { listMemberships: suspendRequest } }),
  buildScene('weddings-offline', [OPEN], { session: 'signedIn', isOnline: false }),
  buildScene(
    'session-expired',
    [{ waitFor: 'Meera & Arjun' }, ({ cloud }) => cloud.server.setState({ account: null })],
    { session: 'open' },
  ),
  buildScene('download', [suspendDownload, ...ENTER_CODE, 'Meera & Arjun']),
  buildScene('download-offline', [], { session: 'open', isOnline: false }),
  buildScene('download-removed', [], { session: 'open', role: null }),
];
