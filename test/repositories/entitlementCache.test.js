import { EMPTY_ENTITLEMENT } from '../../lib/subscription/entitlement';
import { readCachedEntitlement } from '../../repositories/entitlementCache';

test.each([
  ['missing', async () => null],
  ['invalid', async () => '{"active":"yes"}'],
  ['unreadable', () => Promise.reject(new Error('Could not decrypt the value'))],
])('reads a cache that is %s as the empty entitlement', async (_, getItem) => {
  expect(await readCachedEntitlement({ getItem })).toEqual(EMPTY_ENTITLEMENT);
});
