import { createPlayBilling } from '../../../services/billing/createPlayBilling';

const PAID_PHASE = { priceAmountMicros: 49900000, formattedPrice: 'R$ 49,90' };
const BASE_OFFER = { offerId: null, offerToken: 'base', pricingPhases: [PAID_PHASE] };
const TRIAL_OFFER = {
  offerId: 'trial',
  offerToken: 'trial',
  pricingPhases: [{ priceAmountMicros: 0, formattedPrice: 'Grátis' }, PAID_PHASE],
};
const PURCHASE = {
  productIds: ['esquadro_monthly'],
  purchaseToken: 'token',
  purchaseState: 1,
  isAcknowledged: false,
};
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 2 };

function createBilling({
  offers = [BASE_OFFER],
  purchases = [],
  launchCode = 0,
  update = { responseCode: 1 },
} = {}) {
  const listeners = new Set();
  const play = {
    listOffers: jest.fn().mockResolvedValue(offers),
    listPurchases: jest.fn().mockResolvedValue(purchases),
    acknowledgePurchase: jest.fn().mockResolvedValue(),
    launchBillingFlow: jest.fn(async () => {
      if (launchCode === 0) listeners.forEach((listener) => listener({ purchases: [], ...update }));
      return launchCode;
    }),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  return { play, billing: createPlayBilling(play) };
}

test('a purchased subscription is active for 24 hours', async () => {
  const { billing } = createBilling({ purchases: [PURCHASE] });

  expect(await billing.getEntitlement()).toMatchObject({
    active: true,
    expiresAt: '2027-01-12T11:00:00.000Z',
  });
});

test('a check acknowledges a purchase completed while the app was closed', async () => {
  const { billing, play } = createBilling({
    purchases: [PURCHASE, { ...PURCHASE, purchaseToken: 'old', isAcknowledged: true }],
  });

  await billing.getEntitlement();

  expect(play.acknowledgePurchase.mock.calls).toEqual([['token']]);
});

test('a pending purchase is neither granted nor acknowledged', async () => {
  const { billing, play } = createBilling({ purchases: [PENDING_PURCHASE] });

  expect((await billing.getEntitlement()).active).toBe(false);
  expect(play.acknowledgePurchase).not.toHaveBeenCalled();
});

test('a store error rejects instead of reading as inactive', async () => {
  const { billing, play } = createBilling();
  play.listPurchases.mockRejectedValue(new Error('responseCode 2'));

  await expect(billing.getEntitlement()).rejects.toThrow('responseCode 2');
});

test('the price is that of the base plan', async () => {
  const { billing } = createBilling({ offers: [TRIAL_OFFER, BASE_OFFER] });

  expect(await billing.getPriceText()).toBe('R$ 49,90');
});

test('the user is not eligible when Play lists no free offer', async () => {
  expect(await createBilling().billing.isTrialEligible()).toBe(false);
});

test('a purchase uses the trial offer when Play lists one', async () => {
  const { billing, play } = createBilling({ offers: [BASE_OFFER, TRIAL_OFFER] });

  await billing.purchase('monthly');

  expect(play.launchBillingFlow).toHaveBeenCalledWith('esquadro_monthly', 'trial');
});

test.each([
  ['a completed payment', { update: { responseCode: 0, purchases: [PURCHASE] } }, 'purchased'],
  ['a deferred payment', { update: { responseCode: 0, purchases: [PENDING_PURCHASE] } }, 'pending'],
  ['a dismissed sheet', { update: { responseCode: 1 } }, 'cancelled'],
  ['an owned subscription', { launchCode: 7, purchases: [PURCHASE] }, 'purchased'],
])('maps %s to its outcome', async (_description, storeState, expectedOutcome) => {
  expect(await createBilling(storeState).billing.purchase('monthly')).toBe(expectedOutcome);
});

test('a purchase rejects when the purchase dialog cannot open', async () => {
  await expect(createBilling({ launchCode: 3 }).billing.purchase('monthly')).rejects.toThrow(
    'responseCode 3',
  );
});
