import {
  EMPTY_ENTITLEMENT,
  getEntitlementStatus,
  mergeEntitlement,
} from '../../../lib/subscription/entitlement';

const CACHED = {
  active: true,
  trialUsed: true,
  expiresAt: '2027-02-01T12:00:00.000Z',
  lastCheckedAt: null,
};
const INACTIVE_ANSWER = { active: false, trialUsed: false, expiresAt: null, isRevoked: false };
const NOW_MS = Date.parse('2027-01-20T12:00:00.000Z');

test.each([
  ['2027-02-01T12:00:00.000Z', 'active'],
  ['2027-02-01T12:00:00.001Z', 'unconfirmed'],
  ['2027-02-08T12:00:00.000Z', 'unconfirmed'],
  ['2027-02-08T12:00:00.001Z', 'expired'],
])('at %s an entitlement that expires on 1 February at noon is %s', (now, expectedStatus) => {
  expect(getEntitlementStatus(CACHED, Date.parse(now))).toBe(expectedStatus);
});

test('the empty entitlement has status none', () => {
  expect(getEntitlementStatus(EMPTY_ENTITLEMENT, NOW_MS)).toBe('none');
});

test('an active answer replaces expiresAt', () => {
  const answer = { active: true, trialUsed: true, expiresAt: '2027-03-01T12:00:00.000Z' };

  expect(mergeEntitlement(CACHED, answer, NOW_MS)).toEqual({
    ...answer,
    lastCheckedAt: '2027-01-20T12:00:00.000Z',
  });
});

test('an inactive answer keeps the cached entitlement', () => {
  expect(mergeEntitlement(CACHED, INACTIVE_ANSWER, NOW_MS)).toMatchObject({
    active: true,
    expiresAt: CACHED.expiresAt,
  });
});

test('a revocation ends access at once', () => {
  const entitlement = mergeEntitlement(CACHED, { ...INACTIVE_ANSWER, isRevoked: true }, NOW_MS);

  expect(getEntitlementStatus(entitlement, NOW_MS)).toBe('expired');
});

test('trialUsed never resets', () => {
  expect(mergeEntitlement(CACHED, INACTIVE_ANSWER, NOW_MS).trialUsed).toBe(true);
});
