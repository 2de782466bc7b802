// The Billing of a build that has no app store adapter.

import { unavailableBilling } from '../billing';

test.each([
  ['getOffer', null],
  ['purchaseYear', { status: 'unavailable' }],
  ['restore', []],
  ['entitlement', null],
])('%s resolves to %j', async (methodName, expected) => {
  expect(await unavailableBilling[methodName]()).toEqual(expected);
});
