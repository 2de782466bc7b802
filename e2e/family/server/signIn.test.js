// Sign-in by e-mailed code.

import { randomUUID } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import times from 'lodash/times';
import { callAs, serverServices } from '../../../dev/emulators/server';
import { getSignInReference } from '../../../functions/src/accounts/signIn';
import { getRateLimitReference, RATE_LIMITS } from '../../../functions/src/rateLimits';
import { createAccount, createEmail } from '../support/accounts';
import { writeDocument } from '../support/documents';
import { listMessages, readSignInCode } from '../support/mailbox';
import { getOutcome, getRefusal, listOutcomes } from '../support/refusals';

jest.mock('firebase-functions/logger');

let email;

beforeEach(() => {
  email = createEmail();
});

async function requestCode() {
  await callAs(null, 'requestCode', { email });
  const code = await readSignInCode(email);
  return { code, wrongCode: code === '000000' ? '000001' : '000000' };
}

function verifyCode(code) {
  return callAs(null, 'verifyCode', { email, code });
}

async function signIn() {
  const { token } = await verifyCode((await requestCode()).code);
  return JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;
}

async function failAttempts(attemptCount) {
  const codes = await requestCode();
  for (let index = 0; index < attemptCount; index += 1)
    await getRefusal(verifyCode(codes.wrongCode));
  return codes;
}

// Moves the stored times back. A mocked clock would also expire the deadlines of gRPC calls.
function backdateSignInState(minuteCount) {
  const decrement = FieldValue.increment(-minuteCount * 60_000);
  const reference = getSignInReference(serverServices, email);
  return writeDocument(reference, { expires_at_ms: decrement, locked_until_ms: decrement });
}

describe('accounts', () => {
  test('a first sign-in creates an account with a verified address', async () => {
    expect(await serverServices.auth.getUser(await signIn())).toMatchObject({
      email,
      emailVerified: true,
    });
  });

  test('a later sign-in reaches the same account', async () => {
    const { userId } = await createAccount(email);
    expect(await signIn()).toBe(userId);
  });

  test('an account that claimed the address without proof is not reused', async () => {
    const unverified = await serverServices.auth.createUser({ email });
    expect(await signIn()).not.toBe(unverified.uid);
  });

  test('an address is trimmed and lower-cased', async () => {
    await callAs(null, 'requestCode', { email: `  ${email.toUpperCase()} ` });
    expect(await getOutcome(verifyCode(await readSignInCode(email)))).toBe('ok');
  });

  test.each([false, true])(
    'replies are the same when the address has an account: %s',
    async (hasAccount) => {
      if (hasAccount) await createAccount(email);
      const replies = [
        await getRefusal(verifyCode('123456')),
        await callAs(null, 'requestCode', { email }),
        await getRefusal(verifyCode((await requestCode()).wrongCode)),
      ];
      expect(replies).toEqual([
        { code: 'code_expired' },
        {},
        { code: 'code_wrong', attempts_left: 4 },
      ]);
    },
  );

  test.each(['', 'meera', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com', 7])(
    'the address %j is refused',
    async (address) => {
      const refusal = await getRefusal(callAs(null, 'requestCode', { email: address }));
      expect(refusal).toEqual({ code: 'invalid_input', field: 'email', message: 'emailInvalid' });
    },
  );
});

describe('a code', () => {
  test('is stored without its digits or its address', async () => {
    await requestCode();
    const snapshot = await getSignInReference(serverServices, email).get();
    expect({ id: snapshot.id, ...snapshot.data() }).toEqual({
      id: expect.stringMatching(/^[\da-f]{64}$/),
      code_hash: expect.stringMatching(/^[\da-f]{64}$/),
      expires_at_ms: expect.any(Number),
      failed_count: 0,
      locked_until_ms: 0,
      delete_at: expect.anything(),
    });
  });

  test('works once, even when it is sent twice at the same time', async () => {
    const { code } = await requestCode();
    expect(await listOutcomes([verifyCode(code), verifyCode(code)])).toEqual([
      'code_expired',
      'ok',
    ]);
  });

  test.each([
    [9, 'ok'],
    [10, 'code_expired'],
  ])('after %i minutes gives %s', async (minuteCount, expected) => {
    const { code } = await requestCode();
    await backdateSignInState(minuteCount);
    expect(await getOutcome(verifyCode(code))).toBe(expected);
  });

  test('is mailed in Hindi on request', async () => {
    await callAs(null, 'requestCode', { email, language: 'hi' });
    const [{ subject }] = await listMessages(email);
    expect(subject).toMatch(/^\d{6} आपका Toran साइन-इन कोड है$/);
  });

  test('that cannot be mailed is reported', async () => {
    const services = { sendMail: () => Promise.reject(new Error('Connection refused')) };
    expect(await getOutcome(callAs(null, 'requestCode', { email }, { services }))).toBe(
      'mail_failed',
    );
  });
});

describe('wrong attempts', () => {
  test('the fifth locks the address for 15 minutes', async () => {
    const { wrongCode } = await failAttempts(4);
    expect(await getRefusal(verifyCode(wrongCode))).toEqual({
      code: 'address_locked',
      retry_after_seconds: 900,
    });
  });

  test('a locked address refuses the right code', async () => {
    const { code } = await failAttempts(5);
    expect(await getOutcome(verifyCode(code))).toBe('address_locked');
  });

  test.each([
    [14, 'address_locked'],
    [15, 'ok'],
  ])('signing in %i minutes after a lock gives %s', async (minuteCount, expected) => {
    await failAttempts(5);
    await backdateSignInState(minuteCount);
    expect(await getOutcome(signIn())).toBe(expected);
  });

  test('the count survives a new request', async () => {
    await failAttempts(3);
    const { wrongCode } = await requestCode();
    expect(await getRefusal(verifyCode(wrongCode))).toEqual({
      code: 'code_wrong',
      attempts_left: 1,
    });
  });

  test('simultaneous attempts are all counted', async () => {
    const { wrongCode } = await requestCode();
    const outcomes = await listOutcomes(times(7, () => verifyCode(wrongCode)));
    expect(outcomes).toEqual([
      ...times(3, () => 'address_locked'),
      ...times(4, () => 'code_wrong'),
    ]);
  });
});

describe('the production rate limits', () => {
  function requestFrom(forwardedFor, address) {
    const services = { rateLimits: RATE_LIMITS, sendMail: async () => {} };
    const headers = { 'x-forwarded-for': forwardedFor };
    return callAs(null, 'requestCode', { email: address }, { services, headers });
  }

  async function countAccepted(requestCount, sendRequest) {
    const outcomes = [];
    while (outcomes.length < requestCount) outcomes.push(await getOutcome(sendRequest()));
    return outcomes.indexOf('rate_limited');
  }

  test('an address gets 5 codes an hour, whoever asks', async () => {
    expect(await countAccepted(6, () => requestFrom(randomUUID(), email))).toBe(5);
  });

  test('a caller gets 40 codes an hour, whatever it prepends to the forwarding header', async () => {
    const caller = randomUUID();
    expect(
      await countAccepted(41, () => requestFrom(`${randomUUID()}, ${caller}`, createEmail())),
    ).toBe(40);
  });

  test('a limit resets after its window', async () => {
    await countAccepted(6, () => requestFrom(randomUUID(), email));
    const reference = getRateLimitReference(serverServices, 'codesPerAddress', email);
    const windowEndMs = (await reference.get()).get('delete_at').toMillis();
    await writeDocument(reference, { delete_at: new Date(windowEndMs - 60 * 60_000) });
    expect(await getOutcome(requestFrom(randomUUID(), email))).toBe('ok');
  });
});
