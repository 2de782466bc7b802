// Which failures of a Firestore transaction are retried.

import { GrpcStatus } from 'firebase-admin/firestore';
import { runTransaction } from '../transactions';

function createFirestoreThatFailsOnce(message) {
  const error = Object.assign(new Error(message), { code: GrpcStatus.INVALID_ARGUMENT });
  return { runTransaction: jest.fn((update) => update()).mockRejectedValueOnce(error) };
}

test('a transaction that the server closed is run again', async () => {
  const firestore = createFirestoreThatFailsOnce('Transaction is invalid or closed.');

  expect(await runTransaction(firestore, () => 'saved')).toBe('saved');
});

test('a transaction with an invalid write is not run again', async () => {
  const firestore = createFirestoreThatFailsOnce('The document is too large.');

  await expect(runTransaction(firestore, () => 'saved')).rejects.toThrow('too large');
});
