// The parts of the Firebase SDK that differ on a phone. The other suites run its Node build.

import { randomBytes } from 'node:crypto';
import { buildSync } from 'esbuild';
import { createMemoryKeyValueStorage } from '../../../dev/memoryKeyValueStorage';
import { MEDIA_CHUNK_BYTES } from '../../../src/domain/familyLimits';
import { createAccount } from '../support/accounts';
import { startFamilyDevices } from '../support/familyDevices';
import { stopDevices } from '../support/TestDevice';
import { waitUntil } from '../support/waitUntil';
import { readCollection } from '../support/workspaces';

const ENTRY_SOURCE = `
  export { Bytes } from 'firebase/firestore';
  export { createEmulatorCloud } from '../../../dev/emulatorCloud';
  export { getAuthPersistence } from '../../../src/platform/authPersistence';`;

const [bundle] = buildSync({
  stdin: { contents: ENTRY_SOURCE, resolveDir: __dirname },
  bundle: true,
  write: false,
  format: 'cjs',
  platform: 'neutral',
  conditions: ['react-native'],
  external: ['@react-native-async-storage/async-storage'],
}).outputFiles;

// Evaluates the bundle anew, as a launch does.
function loadBundle(asyncStorage = createMemoryKeyValueStorage()) {
  const bundleModule = {};
  new Function('module', 'require', bundle.text)(bundleModule, () => asyncStorage);
  return bundleModule.exports;
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  return stopDevices();
});

describe('the session', () => {
  let asyncStorage, account;

  async function runLaunch(runTask) {
    const { createEmulatorCloud, getAuthPersistence } = loadBundle(asyncStorage);
    const cloud = createEmulatorCloud({ getAuthPersistence });
    return runTask(cloud).finally(cloud.terminate);
  }

  const readUserId = (cloud) => new Promise((resolve) => cloud.watchUserId(resolve));

  beforeEach(async () => {
    asyncStorage = createMemoryKeyValueStorage();
    account = await createAccount();
    await runLaunch((cloud) => cloud.signIn(account.token));
  });

  test('authenticates the first call of the next launch', async () => {
    const output = await runLaunch((cloud) => cloud.callFunction('listMemberships'));
    expect(output).toEqual({ memberships: [], invitations: [] });
  });

  test('survives an offline launch', async () => {
    // The SDK does not clear the timeout of a failed request.
    jest.useFakeTimers();
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    expect(await runLaunch(readUserId)).toBe(account.userId);
    expect(fetch).toHaveBeenCalled();
  });

  test('does not survive signing out', async () => {
    await runLaunch((cloud) => cloud.signOut());
    expect(await runLaunch(readUserId)).toBeNull();
  });
});

test('a full media chunk decodes without overflowing the stack', async () => {
  const { family, editor } = await startFamilyDevices();
  const bytes = randomBytes(MEDIA_CHUNK_BYTES);
  const attachment = await editor.createReceipt(bytes);
  await waitUntil(() => editor.getCurrentVersion(attachment).remote_key);
  const [{ segments }] = await readCollection(family.workspaceId, 'media_chunks');

  const { Bytes } = loadBundle();
  const decodedSegments = segments.map((segment) =>
    Bytes.fromBase64String(segment.toString('base64')).toUint8Array(),
  );

  expect(bytes.equals(Buffer.concat(decodedSegments))).toBe(true);
});
