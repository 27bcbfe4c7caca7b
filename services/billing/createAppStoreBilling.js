import { PRODUCT_IDS } from '../../constants/subscription';

const OUTCOMES = { success: 'purchased', pending: 'pending', userCancelled: 'cancelled' };

function isVerifiedSubscription({ productId, isVerified }) {
  return isVerified && productId === PRODUCT_IDS.monthly;
}

export function createAppStoreBilling(storeKit) {
  async function finishTransactions() {
    const transactions = await storeKit.listUnfinishedTransactions();
    for (const { id } of transactions.filter(isVerifiedSubscription)) {
      await storeKit.finishTransaction(id);
    }
  }

  async function getEntitlement() {
    const current = (await storeKit.listCurrentEntitlements()).find(isVerifiedSubscription);
    const latest = await storeKit.getLatestTransaction(PRODUCT_IDS.monthly);
    await finishTransactions();
    // During a billing grace period expirationMs is already in the past.
    const expiresAtMs = current && Math.max(current.expirationMs, current.graceExpirationMs ?? 0);
    return {
      active: Boolean(current),
      trialUsed: Boolean(latest),
      expiresAt: current ? new Date(expiresAtMs).toISOString() : null,
      isRevoked: !current && Boolean(latest?.revocationMs),
    };
  }

  return {
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getEntitlement,

    async getPriceText() {
      return (await storeKit.getProduct(PRODUCT_IDS.monthly)).displayPrice;
    },

    async isTrialEligible() {
      // StoreKit can report eligibility when no offer is configured.
      const product = await storeKit.getProduct(PRODUCT_IDS.monthly);
      return product.hasFreeTrial && product.isEligibleForIntroOffer;
    },

    async purchase(plan) {
      const result = await storeKit.purchase(PRODUCT_IDS[plan]);
      if (!OUTCOMES[result]) throw new Error(`Unknown StoreKit purchase result ${result}`);
      return OUTCOMES[result];
    },

    async restore() {
      await storeKit.syncPurchases();
      return getEntitlement();
    },
  };
}
