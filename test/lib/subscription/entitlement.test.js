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
const INACTIVE_RESPONSE = { active: false, trialUsed: false, expiresAt: null, isRevoked: false };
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

test('an active response replaces expiresAt', () => {
  const response = { active: true, trialUsed: true, expiresAt: '2027-03-01T12:00:00.000Z' };

  expect(mergeEntitlement(CACHED, response, NOW_MS)).toEqual({
    ...response,
    lastCheckedAt: '2027-01-20T12:00:00.000Z',
  });
});

test('an inactive response keeps the cached entitlement', () => {
  expect(mergeEntitlement(CACHED, INACTIVE_RESPONSE, NOW_MS)).toMatchObject({
    active: true,
    expiresAt: CACHED.expiresAt,
  });
});

test('a revocation ends access at once', () => {
  const entitlement = mergeEntitlement(CACHED, { ...INACTIVE_RESPONSE, isRevoked: true }, NOW_MS);

  expect(getEntitlementStatus(entitlement, NOW_MS)).toBe('expired');
});

test('trialUsed never resets', () => {
  expect(mergeEntitlement(CACHED, INACTIVE_RESPONSE, NOW_MS).trialUsed).toBe(true);
});

describe.each(['2027-02-02', '2027-03-01'])('after an inactive response on %s', (day) => {
  const ended = mergeEntitlement(CACHED, INACTIVE_RESPONSE, Date.parse(day));

  test('setting the clock back does not reactivate the subscription', () => {
    const entitlement = mergeEntitlement(ended, INACTIVE_RESPONSE, NOW_MS);

    expect(getEntitlementStatus(entitlement, NOW_MS)).toBe('expired');
  });

  test('an active response at an earlier time restores access', () => {
    const entitlement = mergeEntitlement(ended, CACHED, NOW_MS);

    expect(getEntitlementStatus(entitlement, NOW_MS)).toBe('active');
  });
});
