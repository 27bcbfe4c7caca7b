import { createAppStoreBilling } from '../../../services/billing/createAppStoreBilling';

const TRANSACTION = {
  id: '41',
  productId: 'esquadro_monthly',
  isVerified: true,
  expirationMs: Date.parse('2027-02-01T00:00:00Z'),
};

function createStoreKit({
  current = [],
  unfinished = [],
  latest = null,
  product,
  purchaseResult,
} = {}) {
  return {
    listCurrentEntitlements: jest.fn().mockResolvedValue(current),
    listUnfinishedTransactions: jest.fn().mockResolvedValue(unfinished),
    getLatestTransaction: jest.fn().mockResolvedValue(latest),
    getProduct: jest.fn().mockResolvedValue(product),
    purchase: jest.fn().mockResolvedValue(purchaseResult),
    finishTransaction: jest.fn().mockResolvedValue(),
    syncPurchases: jest.fn().mockResolvedValue('success'),
  };
}

function createBilling(storeState) {
  return createAppStoreBilling(createStoreKit(storeState));
}

test('a verified current entitlement is active until its expiration', async () => {
  const entitlement = await createBilling({
    current: [TRANSACTION],
    latest: TRANSACTION,
  }).getEntitlement();

  expect(entitlement).toEqual({
    active: true,
    trialUsed: true,
    expiresAt: '2027-02-01T00:00:00.000Z',
    isRevoked: false,
  });
});

test('a billing grace period extends expiresAt', async () => {
  const billing = createBilling({
    current: [{ ...TRANSACTION, graceExpirationMs: Date.parse('2027-02-17T00:00:00Z') }],
  });

  expect((await billing.getEntitlement()).expiresAt).toBe('2027-02-17T00:00:00.000Z');
});

test('an unverified transaction grants nothing', async () => {
  const billing = createBilling({ current: [{ ...TRANSACTION, isVerified: false }] });

  expect((await billing.getEntitlement()).active).toBe(false);
});

test('a lapsed transaction marks the trial as used', async () => {
  expect(await createBilling({ latest: TRANSACTION }).getEntitlement()).toMatchObject({
    active: false,
    trialUsed: true,
  });
});

test('a refunded transaction is reported as revoked', async () => {
  const billing = createBilling({ latest: { ...TRANSACTION, revocationMs: Date.now() } });

  expect((await billing.getEntitlement()).isRevoked).toBe(true);
});

test('a check finishes the verified transactions that arrived while the app was closed', async () => {
  const storeKit = createStoreKit({
    unfinished: [TRANSACTION, { ...TRANSACTION, id: '42', isVerified: false }],
  });

  await createAppStoreBilling(storeKit).getEntitlement();

  expect(storeKit.finishTransaction.mock.calls).toEqual([['41']]);
});

test.each([
  ['success', 'purchased'],
  ['pending', 'pending'],
  ['userCancelled', 'cancelled'],
])('the purchase result %s becomes %s', async (purchaseResult, expectedOutcome) => {
  expect(await createBilling({ purchaseResult }).purchase('monthly')).toBe(expectedOutcome);
});

test('an unknown purchase result rejects', async () => {
  await expect(createBilling({ purchaseResult: 'unknown' }).purchase('monthly')).rejects.toThrow(
    'unknown',
  );
});

test.each([
  [{ hasFreeTrial: true, isEligibleForIntroOffer: true }, true],
  [{ hasFreeTrial: false, isEligibleForIntroOffer: true }, false],
  [{ hasFreeTrial: true, isEligibleForIntroOffer: false }, false],
])('trial eligibility for %j is %s', async (product, expected) => {
  expect(await createBilling({ product }).isTrialEligible()).toBe(expected);
});

test('restore returns the entitlement that the sync brought', async () => {
  const storeKit = createStoreKit();
  storeKit.syncPurchases.mockImplementation(async () =>
    storeKit.listCurrentEntitlements.mockResolvedValue([TRANSACTION]),
  );

  expect((await createAppStoreBilling(storeKit).restore()).active).toBe(true);
});
