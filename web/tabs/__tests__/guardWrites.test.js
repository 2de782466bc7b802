// Storage of a tab that has released the lock.

import { createMemoryKeyValueStorage } from '../../../dev/memoryKeyValueStorage';
import { guardWrites } from '../guardWrites';

test.each(['setItem', 'removeItem'])(
  '%s changes nothing after the lock is released',
  async (method) => {
    const controller = new AbortController();
    const storage = guardWrites(createMemoryKeyValueStorage(), controller.signal);
    await storage.setItem('key', 'first');

    controller.abort();

    await expect(storage[method]('key', 'second')).rejects.toHaveProperty('name', 'AbortError');
    expect(await storage.getItem('key')).toBe('first');
  },
);
